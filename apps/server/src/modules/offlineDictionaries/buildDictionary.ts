import { offlineDictionarySchema, type LanguagePair } from '@glosa/domain';
import { encodeDictionary, type DictionarySource } from '@glosa/translator';
import { fork, type ForkOptions } from 'node:child_process';
import { hash } from 'node:crypto';
import { constants, gzipSync } from 'node:zlib';
import { z } from 'zod';
import { DICTIONARY_BUILD_PROCESS_PATH } from '../../paths';

const builtDictionarySchema = z.object({
  dictionary: offlineDictionarySchema,
  gzipContent: z.instanceof(Buffer),
});
export type BuiltDictionary = z.infer<typeof builtDictionarySchema>;

/** Blocks the thread while it ranks every headword of the pair. The API calls `runBuildProcess` instead. */
export function buildDictionary(source: DictionarySource, version: string): BuiltDictionary {
  const content = encodeDictionary(source);
  const gzipContent = gzipSync(content, { level: constants.Z_BEST_COMPRESSION });
  return {
    dictionary: {
      ...source.store.pair,
      version,
      byteCount: content.length,
      sha256: hash('sha256', content),
      downloadByteCount: gzipContent.length,
    },
    gzipContent,
  };
}

/** Builds from the lexicon file in a child process, whose exit also returns the build's memory to the system. */
export async function runBuildProcess(
  { source, target }: LanguagePair,
  options: Pick<ForkOptions, 'signal' | 'timeout' | 'execArgv'>,
): Promise<BuiltDictionary> {
  const message = await new Promise((resolve, reject) => {
    fork(DICTIONARY_BUILD_PROCESS_PATH, [source, target], { ...options, serialization: 'advanced' })
      .once('message', resolve)
      .on('error', reject)
      .once('close', (exitCode, signalName) =>
        reject(new Error(`The build process of ${source}-${target} exited with ${signalName ?? exitCode}`)),
      );
  });
  return builtDictionarySchema.parse(message);
}
