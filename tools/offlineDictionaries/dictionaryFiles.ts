import { existsSync, mkdirSync, readFileSync, readSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import {
  createPairId,
  offlineDictionarySchema,
  type LanguagePair,
  type OfflineDictionary,
} from '@glosa/domain';
import { runBuildProcess } from '@glosa/server/modules/offlineDictionaries/buildDictionary';
import { GENERATED_DIRECTORY } from '@glosa/server/paths';
import type { RangeReader } from '@glosa/translator';

const OUTPUT_DIRECTORY = join(GENERATED_DIRECTORY, 'offline-dictionaries');

export interface DictionaryFile extends OfflineDictionary {
  path: string;
}

/** Builds the dictionary of `pair` as the API does, unless an earlier run built it from `lexiconVersion`. */
export async function ensureDictionaryFile(
  pair: LanguagePair,
  lexiconVersion: string,
): Promise<DictionaryFile> {
  const path = join(OUTPUT_DIRECTORY, `${createPairId(pair)}.bin`);
  const metadataPath = `${path}.json`;
  if (existsSync(metadataPath)) {
    const dictionary = offlineDictionarySchema.parse(JSON.parse(readFileSync(metadataPath, 'utf8')));
    if (dictionary.version === lexiconVersion) return { ...dictionary, path };
  }

  // The build is the server's work, so it keeps the JIT when a benchmark runs without one.
  const execArgv = process.execArgv.filter((argument) => argument !== '--jitless');
  const { dictionary, gzipContent } = await runBuildProcess(pair, { execArgv });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  rmSync(metadataPath, { force: true });
  writeFileSync(path, gunzipSync(gzipContent));
  writeFileSync(metadataPath, JSON.stringify(dictionary));
  return { ...dictionary, path };
}

export function createRangeReader(fileDescriptor: number): RangeReader {
  return (offset, byteCount) => {
    const bytes = new Uint8Array(byteCount);
    return bytes.subarray(0, readSync(fileDescriptor, bytes, 0, byteCount, offset));
  };
}
