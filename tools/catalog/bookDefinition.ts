import { ILLUSTRATION_NAMES, MOTIF_NAMES, PALETTE_NAMES } from '@glosa/cover';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

const DEFINITION_DIRECTORY = fileURLToPath(new URL('../../data/catalog', import.meta.url));

function createPatternSchema(flags: string): z.ZodType<RegExp, string> {
  return z.string().transform((pattern) => new RegExp(pattern, flags));
}

const sourceSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('text'),
    /** A file in an npm package. */
    path: z.string(),
    encoding: z.enum(['utf8', 'latin1']).default('utf8'),
    /** Line numbers start at 1, and the range includes both ends. */
    firstLine: z.int().min(1),
    lastLine: z.int().min(1),
  }),
  z.strictObject({ type: z.literal('sonnets') }),
]);
export type BookSource = z.infer<typeof sourceSchema>;

export const textRulesSchema = z.strictObject({
  /** Applied in order, before the text is parsed. `^` and `$` match at each line. */
  replacements: z
    .array(
      z.strictObject({ reason: z.string(), pattern: createPatternSchema('gm'), replacement: z.string() }),
    )
    .default([]),
  /** For each depth of the contents, the blocks that are its headings. A capture group selects the title. */
  headingPatterns: z.array(createPatternSchema('s')).min(1).max(2),
  isVerse: z.boolean().default(false),
  /** For a source that types italics as capitals. Text that matches `except` keeps its capitals. */
  capitalsAsItalics: z.strictObject({ except: createPatternSchema('g').optional() }).optional(),
});
export type TextRules = z.infer<typeof textRulesSchema>;

const bookDefinitionSchema = z.strictObject({
  title: z.string(),
  author: z.string(),
  translator: z.string().optional(),
  publicationYear: z.int(),
  description: z.string(),
  subjects: z.array(z.string()).min(1),
  cover: z.strictObject({
    palette: z.enum(PALETTE_NAMES),
    motif: z.enum([...MOTIF_NAMES, ...ILLUSTRATION_NAMES]),
  }),
  source: sourceSchema,
  textRules: textRulesSchema,
});
export type BookDefinition = z.infer<typeof bookDefinitionSchema>;

export function listBookNames(): string[] {
  return readdirSync(DEFINITION_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => basename(fileName, '.json'));
}

export function readBookDefinition(bookName: string): BookDefinition {
  const path = join(DEFINITION_DIRECTORY, `${bookName}.json`);
  const result = bookDefinitionSchema.safeParse(JSON.parse(readFileSync(path, 'utf8')));
  if (!result.success) throw new Error(`${path} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}
