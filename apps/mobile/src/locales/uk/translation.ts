import type { Messages } from '../messages';

export const translation: Messages['translation'] = {
  save: 'Зберегти у словник',
  saved: 'Збережено ✓',
  unavailable: 'Переклад недоступний — повторити',
  unavailableHint: 'Збережіть зараз, а переклад з’явиться пізніше.',
  notFound: 'Перекладу не знайдено',
  notFoundHint: 'Можна зберегти слово й додати власний переклад.',
  unsupported: 'Ця мова не підтримується',
  unsupportedHint: 'Якщо книжка написана однією з восьми доступних мов, виберіть її.',
  sameLanguage: 'Якою мовою перекладати?',
  sameLanguageHint: 'Ця книжка вже написана мовою перекладу.',
  chooseLanguage: 'Вибрати мову',
  languagesTitle: 'Мови цієї книжки',
  sourceLanguage: 'Мова книжки',
  targetLanguage: 'Мова перекладу',
  wordByWord: 'дослівно',
  singleWord: 'Лише «%{text}»',
  meaningsTitle: 'Значення',
  meaningCount: {
    one: '%{count} значення',
    few: '%{count} значення',
    many: '%{count} значень',
    other: '%{count} значення',
  },
  editedTranslationKept: 'Ваш власний переклад залишився. Його можна змінити у Словнику.',
};
