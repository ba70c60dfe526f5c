import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The headless shell is first, because it opens a page with a fraction of the full browser's CPU time. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or else the first Chromium on `PATH`. */
export function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find((path) => existsSync(path));
  if (executablePath === undefined) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium, or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}
