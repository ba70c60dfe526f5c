import { parseServerConfig } from '@glosa/server/config/serverConfig';
import { createServer } from '@glosa/server/createServer';
import { createApiClient, type ApiClient } from './apiClient';
import { createServerDependencies, type ServerDependencies } from './createServerDependencies';

export interface TestServer extends ApiClient, ServerDependencies {
  app: Awaited<ReturnType<typeof createServer>>;
}

/**
 * Starts the real API in this process, on a temporary database that `close` drops. It needs SWC's decorator
 * metadata, which vitest's `api` project has; elsewhere use `startServerProcess`.
 */
export async function startTestServer(environment: Record<string, string> = {}): Promise<TestServer> {
  const dependencies = await createServerDependencies();
  try {
    const config = parseServerConfig({ ...dependencies.environment, LOG_LEVEL: 'error', ...environment });
    const app = await createServer(config);
    await app.listen(config.PORT, config.HOST);
    return {
      ...dependencies,
      ...createApiClient(await app.getUrl()),
      app,
      async close() {
        await app.close();
        await dependencies.close();
      },
    };
  } catch (error) {
    await dependencies.close();
    throw error;
  }
}
