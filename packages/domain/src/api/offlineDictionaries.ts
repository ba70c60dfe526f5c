import { z } from 'zod';
import { languageSchema, type LanguagePair } from '../languages';

/** The device holds a download in memory until it is verified. */
const MAX_DICTIONARY_BYTE_COUNT = 100_000_000;

const sha256Schema = z.string().regex(/^[\da-f]{64}$/, 'must be a SHA-256 digest in lowercase hexadecimal');

export const offlineDictionaryParametersSchema = z
  .object({ source: languageSchema, target: languageSchema })
  .refine((pair) => pair.source !== pair.target, { path: ['target'], error: 'must differ from source' });

export const offlineDictionaryFileParametersSchema = z.object({ sha256: sha256Schema });
export type OfflineDictionaryFileParameters = z.infer<typeof offlineDictionaryFileParametersSchema>;

export const offlineDictionarySchema = z.object({
  source: languageSchema,
  target: languageSchema,
  /** The version of the lexicon that the file was built from. */
  version: z.string(),
  /** `byteCount` and `sha256` describe the uncompressed file, as the device stores it. */
  byteCount: z.int().min(1).max(MAX_DICTIONARY_BYTE_COUNT),
  sha256: sha256Schema,
  /** The size of the gzip-encoded response. */
  downloadByteCount: z.int().min(1),
});
export type OfflineDictionary = z.infer<typeof offlineDictionarySchema>;

export const offlineDictionaryListSchema = z.object({
  version: z.string(),
  /** The pairs that are already built from `version`. Any other pair is built on request. */
  items: z.array(offlineDictionarySchema),
});
export type OfflineDictionaryList = z.infer<typeof offlineDictionaryListSchema>;

export const offlineDictionaryStatusSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('preparing') }),
  z.object({ status: z.literal('ready'), dictionary: offlineDictionarySchema }),
]);
export type OfflineDictionaryStatus = z.infer<typeof offlineDictionaryStatusSchema>;

export function createPairId({ source, target }: LanguagePair): string {
  return `${source}-${target}`;
}
