import type { Messages } from '../messages';

export const translation: Messages['translation'] = {
  save: 'Zapisz w słowniku',
  saved: 'Zapisano ✓',
  unavailable: 'Tłumaczenie niedostępne — ponów',
  unavailableHint: 'Zapisz teraz, a tłumaczenie pojawi się później.',
  notFound: 'Nie znaleziono tłumaczenia',
  notFoundHint: 'Możesz zapisać słowo i dodać własne tłumaczenie.',
  unsupported: 'Ten język nie jest obsługiwany',
  unsupportedHint: 'Jeśli książka jest w jednym z ośmiu dostępnych języków, wybierz go.',
  sameLanguage: 'Na jaki język tłumaczyć?',
  sameLanguageHint: 'Ta książka jest już w języku, na który tłumaczysz.',
  chooseLanguage: 'Wybierz język',
  languagesTitle: 'Języki tej książki',
  sourceLanguage: 'Język książki',
  targetLanguage: 'Język tłumaczenia',
  wordByWord: 'słowo po słowie',
  singleWord: 'Tylko „%{text}”',
  meaningsTitle: 'Znaczenia',
  meaningCount: {
    one: '%{count} znaczenie',
    few: '%{count} znaczenia',
    many: '%{count} znaczeń',
    other: '%{count} znaczenia',
  },
  editedTranslationKept: 'Twoje tłumaczenie zostało zachowane. Możesz je zmienić w Słowniku.',
};
