import { getWordTranslation, type LanguagePair, type SavedWord } from '@glosa/domain';
import { useMemo, useState } from 'react';
import { useSession } from '../../../hooks/contexts';
import { useRecordList } from '../../../hooks/useRecords';
import {
  findDefaultInterpretation,
  findSavedWords,
  type SavedWordsByInterpretation,
} from '../../../services/translation/findSavedWords';
import {
  createInterpretation,
  type Interpretation,
  type TextSelection,
} from '../../../services/translation/interpretation';

export interface TranslationChoice {
  /** The untranslated selection while there are no interpretations. */
  interpretation: Interpretation;
  /** The chosen alternative, else the user's own translation, else the best one. */
  translation: string | null;
  alternatives: string[];
  savedWord: SavedWord | undefined;
  /** False again after another alternative is chosen. */
  isSaved: boolean;
  chooseInterpretation: (interpretation: Interpretation) => void;
  /** Null returns to the default. */
  chooseTranslation: (translation: string | null) => void;
}

/** Holds what the user has chosen among `interpretations`. New interpretations reset the choice. */
export function useTranslationChoice(
  pair: LanguagePair | null,
  selection: TextSelection,
  positionLocator: string,
  interpretations: Interpretation[],
): TranslationChoice {
  const { user } = useSession();
  const words = useRecordList('word').records;
  const untranslated = useMemo(
    () => createInterpretation(selection.blockText, [selection.range]),
    [selection],
  );
  const savedWords = useMemo<SavedWordsByInterpretation>(
    () =>
      pair
        ? findSavedWords(words, user.id, pair, interpretations.length > 0 ? interpretations : [untranslated])
        : new Map(),
    [interpretations, pair, untranslated, user.id, words],
  );

  const [lastChoice, setLastChoice] = useState<{
    interpretation: Interpretation;
    translation: string | null;
  }>();
  const choice = lastChoice && interpretations.includes(lastChoice.interpretation) ? lastChoice : undefined;
  const interpretation =
    choice?.interpretation ??
    findDefaultInterpretation(interpretations, savedWords, positionLocator) ??
    untranslated;

  const savedWord = savedWords.get(interpretation);
  const ownTranslation = (savedWord && getWordTranslation(savedWord)) || null;
  const { translations } = interpretation;
  return {
    interpretation,
    translation: choice?.translation ?? ownTranslation ?? translations[0] ?? null,
    alternatives:
      ownTranslation === null || translations.includes(ownTranslation)
        ? translations
        : [ownTranslation, ...translations],
    savedWord,
    isSaved: savedWord !== undefined && (choice?.translation ?? ownTranslation) === ownTranslation,
    chooseInterpretation: (chosenInterpretation) =>
      setLastChoice({ interpretation: chosenInterpretation, translation: null }),
    chooseTranslation: (translation) => setLastChoice({ interpretation, translation }),
  };
}
