import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns a temporary directory that holds `files`, by name, in `subdirectory`. */
export function createOwnDirectory(subdirectory: 'entries' | 'forms', files: Record<string, string>): string {
  const directory = mkdtempSync(join(tmpdir(), 'glosa-entries-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  mkdirSync(join(directory, subdirectory));
  for (const [name, text] of Object.entries(files)) writeFileSync(join(directory, subdirectory, name), text);
  return directory;
}
