import { onTestFinished, vi } from 'vitest';

/** Fixes `Date` until the current test ends, also for a server in this process. Timers keep running. */
export function setSystemTime(time: number | string): void {
  vi.setSystemTime(time);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}
