import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { calculateInputDigest } from './calculateInputDigest';

it.each([
  ['changes when an input is edited', 'words.tsv', 'edited', true],
  ['changes when an input is added', 'build.ts', '', true],
  ['stays the same when an input is saved unchanged', 'words.tsv', 'original', false],
  ['stays the same when a test is added', 'build.test.ts', '', false],
])('%s', (_description, fileName, text, isChangeExpected) => {
  const directory = mkdtempSync(join(tmpdir(), 'glosa-inputs-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, 'words.tsv'), 'original');
  const originalDigest = calculateInputDigest([directory]);

  writeFileSync(join(directory, fileName), text);

  expect(calculateInputDigest([directory]) !== originalDigest).toBe(isChangeExpected);
});
