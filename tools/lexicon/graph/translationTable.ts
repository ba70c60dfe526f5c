import { LANGUAGES, type Language, type PartOfSpeech } from '@glosa/domain';
import { getOrCreate } from '../collections';

type PartOfSpeechList = readonly PartOfSpeech[];

/** A word of another language. */
export interface Translation {
  id: number;
  /** An index into `LANGUAGES`. */
  languageIndex: number;
  text: string;
  /** Those of the edges that lead to it, in the order of their addition. */
  partsOfSpeech: PartOfSpeechList;
  /** The summed weight of the edges that lead to it. */
  evidence: number;
  /** Set by `assignTranslationFrequencies`. Null for a word that its language's frequency table lacks. */
  frequency: number | null;
  /** True for a dialect or offensive word, which is never offered. */
  isExcluded: boolean;
}

const EMPTY_LIST: PartOfSpeechList = [];

export class TranslationTable {
  private readonly translations: Translation[] = [];
  private readonly textIndexes = new Map<Language, Map<string, Translation>>();
  private readonly extendedLists = new Map<PartOfSpeechList, Map<PartOfSpeech, PartOfSpeechList>>();

  findByText(language: Language, text: string): Translation | undefined {
    return this.textIndexes.get(language)?.get(text);
  }

  getById(id: number): Translation {
    const translation = this.translations[id];
    if (translation === undefined)
      throw new RangeError(`id must be below ${this.translations.length}, received ${id}`);
    return translation;
  }

  ensureTranslation(language: Language, text: string): Translation {
    return this.findByText(language, text) ?? this.addTranslation(language, text);
  }

  /** Translations with the same parts of speech share one list. */
  addPartOfSpeech(translation: Translation, partOfSpeech: PartOfSpeech): void {
    const list = translation.partsOfSpeech;
    if (list.includes(partOfSpeech)) return;
    const extensions = getOrCreate(this.extendedLists, list, () => new Map());
    translation.partsOfSpeech = getOrCreate(extensions, partOfSpeech, () => [...list, partOfSpeech]);
  }

  private addTranslation(language: Language, text: string): Translation {
    const translation: Translation = {
      id: this.translations.length,
      languageIndex: LANGUAGES.indexOf(language),
      text,
      partsOfSpeech: EMPTY_LIST,
      evidence: 0,
      frequency: null,
      isExcluded: false,
    };
    this.translations.push(translation);
    getOrCreate(this.textIndexes, language, () => new Map()).set(text, translation);
    return translation;
  }
}
