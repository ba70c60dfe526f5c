import { setTimeout as sleep } from 'node:timers/promises';
import { LaunchError } from './runLauncher';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

export async function waitForServer(url: string): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  for (;;) {
    try {
      await fetch(url, { signal });
      return;
    } catch (cause) {
      if (signal.aborted) {
        throw new LaunchError(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms.`, {
          cause,
        });
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
