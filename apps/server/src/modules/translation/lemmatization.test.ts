import type { Language } from '@glosa/domain';
import { expect, it } from 'vitest';
import { listLemmas, lookUpText } from './test/lookUpText';

it.each<[Language, string, string, string]>([
  ['en', 'regular plural', 'houses', 'house'],
  ['en', 'doubled consonant', 'stopped', 'stop'],
  ['en', 'irregular verb', 'went', 'go'],
  ['en', 'irregular plural', 'mice', 'mouse'],
  ['en', 'superlative', 'happiest', 'happy'],
  ['en', 'possessive', 'sister’s', 'sister'],
  ['en', 'contraction', "mother'll", 'mother'],
  ['en', 'contracted past tense', "whisper'd", 'whisper'],
  ['en', 'dropped g', 'talkin’', 'talk'],
  ['en', 'old verb ending', 'walketh', 'walk'],
  ['pl', 'case ending', 'książkami', 'książka'],
  ['pl', 'irregular verb', 'szedł', 'iść'],
  ['pl', 'superlative', 'najpiękniejszego', 'piękny'],
  ['pl', 'verb without its reflexive particle', 'bała', 'bać się'],
  ['uk', 'case ending', 'мріями', 'мрія'],
  ['uk', 'vowel alternation', 'ночі', 'ніч'],
  ['uk', 'irregular verb', 'ішов', 'іти'],
  ['uk', 'typographic apostrophe', 'сім’єю', "сім'я"],
  ['uk', 'poetic adjective ending', 'чорнії', 'чорний'],
  ['cs', 'case ending', 'knihami', 'kniha'],
  ['cs', 'past tense', 'pracovaly', 'pracovat'],
  ['cs', 'old infinitive', 'dělati', 'dělat'],
  ['cs', 'prefixed irregular verb', 'přijdeš', 'přijít'],
  ['cs', 'vowel alternation', 'stolem', 'stůl'],
  ['de', 'strong verb', 'ging', 'gehen'],
  ['de', 'umlaut plural', 'Häusern', 'Haus'],
  ['de', 'participle of a separable verb', 'eingeladen', 'einladen'],
  ['de', 'declined adjective', 'schönsten', 'schön'],
  ['de', 'old spelling', 'Thüren', 'Tür'],
  ['es', 'irregular verb', 'tuvieron', 'tener'],
  ['es', 'two clitics', 'dímelo', 'decir'],
  ['es', 'gerund with a clitic', 'mirándola', 'mirar'],
  ['es', 'past tense with a clitic', 'preguntóle', 'preguntar'],
  ['es', 'feminine plural', 'hermosas', 'hermoso'],
  ['it', 'irregular verb', 'andò', 'andare'],
  ['it', 'irregular plural', 'uomini', 'uomo'],
  ['it', 'elision', 'dell’acqua', 'acqua'],
  ['it', 'two clitics', 'portarglielo', 'portare'],
  ['it', 'truncation', 'cammin', 'cammino'],
  ['it', 'dropped initial vowel', '’nferno', 'inferno'],
  ['it', 'stress mark', 'sùbito', 'subito'],
  ['it', 'old noun ending', 'bontate', 'bontà'],
  ['it', 'listed old form', 'puose', 'porre'],
  ['fr', 'irregular plural', 'yeux', 'œil'],
  ['fr', 'irregular verb', 'vinrent', 'venir'],
  ['fr', 'inverted subject', 'dit-il', 'dire'],
  ['fr', 'inverted subject after t', 'demanda-t-elle', 'demander'],
  ['fr', 'elision', 'l’homme', 'homme'],
  ['fr', 'ligature typed as two letters', 'soeurs', 'sœur'],
])('reduces the %s %s "%s" to "%s"', (language, _formClass, form, lemma) => {
  expect(listLemmas(language, form)?.slice(0, 2)).toContain(lemma);
});

it.each<[Language, string, RegExp]>([
  ['pl', 'ludzie', /^(people|man|person|human)$/],
  ['cs', 'šel', /^(go|went|walked)$/],
  ['cs', 'lidé', /^(people|man|person|human)$/],
  ['cs', 'nejkrásnějšího', /beautiful|loveliest/],
])('translates the irregular %s form "%s"', (language, form, translationPattern) => {
  expect(lookUpText(language, form)?.lexicalEntries[0]?.translations).toContainEqual(
    expect.stringMatching(translationPattern),
  );
});

it.each([
  ['neighbours', 'neighbors'],
  ['recognised', 'recognized'],
  ['theatres', 'theaters'],
])('translates British "%s" like American "%s"', (britishForm, americanForm) => {
  const response = lookUpText('en', americanForm);
  expect(response?.lexicalEntries[0]?.translations).toContain(lookUpText('en', britishForm)?.translation);
});

it.each<[string, Language, string]>([
  ['nezpíval', 'en', 'not to sing'],
  ['nebojí', 'en', 'not to be afraid'],
  ['nechceš', 'en', 'not to want'],
  ['neřekla', 'en', 'not to say'],
  ['nezpíval', 'pl', 'nie śpiewać'],
])('negates the dictionary form of Czech "%s" in %s', (form, target, translation) => {
  expect(lookUpText('cs', form, target)?.translation).toBe(translation);
});

it('splits a German compound into three parts', () => {
  expect(listLemmas('de', 'Elefantenfensterkatze')).toEqual(['Elefant', 'Fenster', 'Katze']);
});

it('glosses the parts of an unlisted German compound', () => {
  expect(lookUpText('de', 'Elefantenfenstern')).toMatchObject({
    translation: 'elephant window',
    isWordByWord: true,
  });
});

it.each(['qzxwv', 'constructor'.repeat(9), '1984'])('has no answer for "%s"', (text) => {
  expect(lookUpText('en', text)).toBeNull();
});
