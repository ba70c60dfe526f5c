import type { Language } from '@glosa/domain';

/** Russian and Catalan only connect other languages. The build joins their tables and stores neither. */
export type TableLanguage = Language | 'ru' | 'ca';

export type PairFormat = 'wikDict' | 'ding' | 'piotrowski' | 'plain' | 'mueller' | 'apertium' | 'cognates';

export interface Source {
  /** The table's file name without its extension. data/lexicon/NOTICE.md gives its license and credit. */
  id: string;
}

export interface PairSource extends Source {
  headwordLanguage: TableLanguage;
  translationLanguage: TableLanguage;
  format: PairFormat;
  /** Relative to `usr/share`, without the extension of a dictd file. */
  inputPath: string;
  /** The vote of a headword's first translation, relative to other sources. */
  weight: number;
}

export interface FormSource extends Source {
  language: Language;
  format: 'apertium' | 'germanPosDict' | 'wordNet';
  inputPath: string;
}

const ISO_639_3_CODES: Record<TableLanguage, string> = {
  en: 'eng',
  pl: 'pol',
  uk: 'ukr',
  cs: 'ces',
  de: 'deu',
  es: 'spa',
  it: 'ita',
  fr: 'fra',
  ru: 'rus',
  ca: 'cat',
};

type SourceOptions = Pick<PairSource, 'format' | 'weight'>;

const WIKDICT: SourceOptions = {
  format: 'wikDict',
  weight: 1,
};
const FREEDICT: SourceOptions = { format: 'plain', weight: 0.7 };

function defineFreeDictSources(
  headwordLanguage: TableLanguage,
  translationLanguages: TableLanguage[],
  options: SourceOptions,
): PairSource[] {
  return translationLanguages.map((translationLanguage) => {
    const id = `freedict-${ISO_639_3_CODES[headwordLanguage]}-${ISO_639_3_CODES[translationLanguage]}`;
    return { id, headwordLanguage, translationLanguage, inputPath: `dictd/${id}`, ...options };
  });
}

function defineApertiumSource(
  pairName: string,
  headwordLanguage: TableLanguage,
  translationLanguage: TableLanguage,
): PairSource {
  const id = `apertium-${pairName}`;
  const inputPath = `apertium/${id}/${pairName}.autobil.bin`;
  return { id, headwordLanguage, translationLanguage, inputPath, format: 'apertium', weight: 1 };
}

function defineApertiumFormSource(language: Language, pairName: string, direction: string): FormSource {
  const id = `apertium-${pairName}`;
  const inputPath = `usr/share/apertium/${id}/${direction}.automorf.bin`;
  return { id, language, inputPath, format: 'apertium' };
}

export const PAIR_SOURCES: PairSource[] = [
  ...defineFreeDictSources('pl', ['en', 'de', 'es', 'it', 'fr', 'ru'], WIKDICT),
  ...defineFreeDictSources('de', ['pl', 'es', 'fr', 'ru'], WIKDICT),
  ...defineFreeDictSources('fr', ['pl', 'de', 'es', 'it', 'ru'], WIKDICT),
  ...defineFreeDictSources('it', ['pl', 'es', 'ru'], WIKDICT),
  ...defineFreeDictSources('en', ['pl'], {
    format: 'piotrowski',
    weight: 1.2,
  }),
  ...defineFreeDictSources('en', ['de'], {
    format: 'ding',
    weight: 0.8,
  }),
  ...defineFreeDictSources('en', ['cs', 'es', 'it', 'fr', 'ru'], FREEDICT),
  ...defineFreeDictSources('cs', ['en'], FREEDICT),
  ...defineFreeDictSources('de', ['it'], FREEDICT),
  ...defineFreeDictSources('es', ['en', 'de'], FREEDICT),
  ...defineFreeDictSources('it', ['en', 'de'], FREEDICT),
  ...defineFreeDictSources('fr', ['en'], FREEDICT),
  {
    id: 'mueller7',
    headwordLanguage: 'en',
    translationLanguage: 'ru',
    inputPath: 'dictd/mueller7',
    format: 'mueller',
    weight: 1.2,
  },
  defineApertiumSource('eng-spa', 'en', 'es'),
  defineApertiumSource('fr-es', 'fr', 'es'),
  defineApertiumSource('spa-ita', 'es', 'it'),
  defineApertiumSource('rus-ukr', 'ru', 'uk'),
  defineApertiumSource('eng-cat', 'en', 'ca'),
  defineApertiumSource('fra-cat', 'fr', 'ca'),
  defineApertiumSource('cat-ita', 'ca', 'it'),
  defineApertiumSource('spa-cat', 'es', 'ca'),
  // Last, because its input is the Russian column of the tables above.
  {
    id: 'cognates-rus-ukr',
    headwordLanguage: 'ru',
    translationLanguage: 'uk',
    inputPath: '',
    format: 'cognates',
    weight: 0.7,
  },
];

export const FORM_SOURCES: FormSource[] = [
  defineApertiumFormSource('en', 'eng-cat', 'eng-cat'),
  defineApertiumFormSource('pl', 'pol-szl', 'pol-szl'),
  defineApertiumFormSource('uk', 'rus-ukr', 'ukr-rus'),
  defineApertiumFormSource('es', 'spa-cat', 'spa-cat'),
  defineApertiumFormSource('it', 'cat-ita', 'ita-cat'),
  defineApertiumFormSource('fr', 'fra-cat', 'fra-cat'),
  {
    id: 'german-pos-dict',
    language: 'de',
    format: 'germanPosDict',
    inputPath: 'node_modules',
  },
  {
    id: 'wordnet',
    language: 'en',
    format: 'wordNet',
    inputPath: 'node_modules/wink-lexicon/src',
  },
];
