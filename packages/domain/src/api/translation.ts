import { tokenizeText } from '@glosa/text';
import { z } from 'zod';
import { languageSchema } from '../languages';

export const MAX_LOOKUP_LENGTH = 100;
export const MAX_LOOKUP_WORD_COUNT = 8;
export const MAX_INFLECTED_FORM_COUNT = 120;

export const translateRequestSchema = z
  .object({
    text: z
      .string()
      .max(MAX_LOOKUP_LENGTH, { abort: true })
      .refine((text) => tokenizeText(text).length > 0, 'must contain a word')
      .refine(
        (text) => tokenizeText(text).length <= MAX_LOOKUP_WORD_COUNT,
        `must contain at most ${MAX_LOOKUP_WORD_COUNT} words`,
      ),
    source: languageSchema,
    target: languageSchema,
  })
  .refine(({ source, target }) => source !== target, { path: ['target'], error: 'must differ from source' });
export type TranslateRequest = z.infer<typeof translateRequestSchema>;

export const partOfSpeechSchema = z.enum([
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'determiner',
  'article',
  'numeral',
  'preposition',
  'conjunction',
  'particle',
  'interjection',
  'properNoun',
  'phrasalVerb',
  'idiom',
]);
export type PartOfSpeech = z.infer<typeof partOfSpeechSchema>;

export const genderSchema = z.enum(['masculine', 'feminine', 'neuter']);
export type Gender = z.infer<typeof genderSchema>;

export const wordGrammarSchema = z.object({
  lemma: z.string().max(MAX_LOOKUP_LENGTH),
  partOfSpeech: partOfSpeechSchema.nullable(),
  gender: genderSchema.nullable(),
  /** IPA, without slashes. */
  pronunciation: z
    .string()
    .max(2 * MAX_LOOKUP_LENGTH)
    .nullable(),
  /** The look-up keys of the lemma's inflected forms, which the Reader underlines once it is saved. */
  forms: z.array(z.string().max(MAX_LOOKUP_LENGTH)).max(MAX_INFLECTED_FORM_COUNT),
});
export type WordGrammar = z.infer<typeof wordGrammarSchema>;

export const lexicalEntrySchema = wordGrammarSchema.extend({
  /** Best first. */
  translations: z.array(z.string()).min(1),
});
export type LexicalEntry = z.infer<typeof lexicalEntrySchema>;

/** An expression that can include the looked-up word. The device matches it against the sentence. */
const expressionSchema = lexicalEntrySchema.extend({
  /** True when an object can follow the first word: `give it up`. */
  isSeparable: z.boolean(),
});
export type Expression = z.infer<typeof expressionSchema>;

export const translateResponseSchema = z.object({
  translation: z.string(),
  alternatives: z.array(z.string()),
  lexicalEntries: z.array(lexicalEntrySchema),
  expressions: z.array(expressionSchema),
  /** True when the text has no entry and `translation` joins the translations of its words. */
  isWordByWord: z.boolean(),
});
export type TranslateResponse = z.infer<typeof translateResponseSchema>;
