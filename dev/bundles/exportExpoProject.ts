import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ROOT_DIRECTORY } from '../paths';

const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Writes the production bundles of the Expo project in `workspace` to its `dist` directory. */
export async function exportExpoProject(
  workspace: string,
  exportArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  await promisify(execFile)(process.execPath, [expoCliPath, 'export', ...exportArguments], {
    cwd: join(ROOT_DIRECTORY, workspace),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
  });
}
