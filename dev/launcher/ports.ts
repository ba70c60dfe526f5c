import { formatIssues } from '@glosa/server/common/formatIssues';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { z } from 'zod';
import { ALL_INTERFACES_ADDRESS, LOOPBACK_ADDRESS } from '../network';
import { LaunchError } from './runLauncher';

const portSchema = z.coerce.number().int().min(1).max(65_535);
const portsSchema = z.object({
  PORT: portSchema.default(3000),
  METRO_PORT: portSchema.default(8081),
  PREVIEW_PORT: portSchema.default(8082),
});
export type Ports = z.infer<typeof portsSchema>;

async function assertPortIsFree(variableName: string, port: number, host: string): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new LaunchError(
      `Port ${port} is not available (${String(error)}).\n` +
        `Stop the process that uses it, or set ${variableName} to a free port.`,
    );
  }
  await once(server.close(), 'close');
}

/** Reads the ports of the API, Metro and the preview from `environment`, and checks that they are free. */
export async function resolvePorts(environment: NodeJS.ProcessEnv): Promise<Ports> {
  const result = portsSchema.safeParse(environment);
  if (!result.success) throw new LaunchError(formatIssues(result.error.issues));
  for (const [variableName, port] of Object.entries(result.data)) {
    // macOS lets a wildcard and a loopback listener share a port, so each is checked.
    for (const host of [LOOPBACK_ADDRESS, ALL_INTERFACES_ADDRESS])
      await assertPortIsFree(variableName, port, host);
  }
  return result.data;
}
