import type { Messages } from '../messages';

export const translation: Messages['translation'] = {
  save: 'Uložit do slovníku',
  saved: 'Uloženo ✓',
  unavailable: 'Překlad není dostupný — zkusit znovu',
  unavailableHint: 'Uložte si výraz teď, překlad se doplní později.',
  notFound: 'Překlad nebyl nalezen',
  notFoundHint: 'Výraz si můžete uložit a doplnit vlastní překlad.',
  unsupported: 'Tento jazyk není podporován',
  unsupportedHint: 'Pokud je kniha v jednom z osmi dostupných jazyků, vyberte ho.',
  sameLanguage: 'Do jakého jazyka překládat?',
  sameLanguageHint: 'Tato kniha už je v jazyce, do kterého překládáte.',
  chooseLanguage: 'Vybrat jazyk',
  languagesTitle: 'Jazyky této knihy',
  sourceLanguage: 'Jazyk knihy',
  targetLanguage: 'Jazyk překladu',
  wordByWord: 'slovo od slova',
  singleWord: 'Jen „%{text}“',
  meaningsTitle: 'Významy',
  meaningCount: {
    one: '%{count} význam',
    few: '%{count} významy',
    many: '%{count} významu',
    other: '%{count} významů',
  },
  editedTranslationKept: 'Váš vlastní překlad zůstal zachován. Změnit ho můžete ve Slovníku.',
};
