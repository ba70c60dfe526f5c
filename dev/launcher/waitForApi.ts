import { setTimeout as sleep } from 'node:timers/promises';
import { LaunchError } from './runLauncher';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

export async function waitForApi(apiUrl: string): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  for (;;) {
    try {
      await fetch(`${apiUrl}/health`, { signal });
      return;
    } catch (cause) {
      if (signal.aborted) {
        throw new LaunchError(`The API did not answer at ${apiUrl} within ${STARTUP_TIMEOUT_MS} ms.`, {
          cause,
        });
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
