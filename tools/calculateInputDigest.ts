import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { ROOT_DIRECTORY } from './paths';

const INPUT_FILE_NAME = /(?<!\.test)\.(?:ts|json|tsv|gz|aff|dic)$/;

function listInputFiles(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path, { recursive: true, encoding: 'utf8' })
    .filter((name) => INPUT_FILE_NAME.test(name))
    .sort()
    .map((name) => join(path, name));
}

/**
 * Returns the SHA-256 of a build's inputs: their contents, because a checkout changes modification times.
 * `paths` are files, or directories of code and data. A relative path starts at the repository's root.
 */
export function calculateInputDigest(paths: string[]): string {
  const hash = createHash('sha256');
  for (const filePath of paths.flatMap((path) => listInputFiles(resolve(ROOT_DIRECTORY, path))))
    hash.update(relative(ROOT_DIRECTORY, filePath)).update(readFileSync(filePath));
  return hash.digest('hex');
}
