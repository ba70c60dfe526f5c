import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { ROOT_DIRECTORY, SERVER_ARGUMENTS } from '../paths';
import { createApiClient, type ApiClient } from './apiClient';
import { createServerDependencies, type ServerDependencies } from './createServerDependencies';

const LISTENING_URL_PATTERN = /"message":"Server listening".*"url":"([^"]+)"/;

export interface ServerProcess extends ApiClient {
  pid: number | undefined;
  /** The lines written so far to stdout and stderr. */
  logLines: string[];
  /** Sends SIGTERM and waits for the exit. */
  close: () => Promise<void>;
}

/** Starts the real API as a child process. `createServerDependencies` provides `environment`. */
export async function startServerProcess(
  environment: Record<string, string>,
  nodeArguments = SERVER_ARGUMENTS,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment, LOG_LEVEL: 'log' },
  });
  const exit = once(child, 'close');
  const logLines: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logLines.push(line);
        const listeningUrl = LISTENING_URL_PATTERN.exec(line)?.[1];
        if (listeningUrl) resolve(listeningUrl);
      });
    }
    exit.then(
      ([exitCode]) => reject(new Error(`The server exited with status ${exitCode}:\n${logLines.join('\n')}`)),
      reject,
    );
  });

  return {
    ...createApiClient(url),
    pid: child.pid,
    logLines,
    async close() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}

/**
 * Starts the real API on a temporary database that `close` drops. Tests that translate or build a dictionary need
 * this instead of `startTestServer`, because the worker thread and the build process inherit its TypeScript loader.
 */
export async function startTestServerProcess(): Promise<ServerProcess & ServerDependencies> {
  const dependencies = await createServerDependencies();
  const server = await startServerProcess(dependencies.environment);
  return { ...dependencies, ...server, close: () => server.close().then(dependencies.close) };
}
