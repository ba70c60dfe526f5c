import { LANGUAGE_PAIRS, translateResponseSchema, type Language } from '@glosa/domain';
import { LEXICON_TABLES, translateText, type LexiconStore } from '@glosa/translator';
import { afterAll, describe, expect, it } from 'vitest';
import { LEXICON_PATH } from '../../../paths';
import { Lexicon } from './lexicon';

const lexicon = new Lexicon(LEXICON_PATH);
afterAll(() => lexicon.close());

function lookUpText(source: Language, text: string, target: Language = source === 'en' ? 'pl' : 'en') {
  return translateText(lexicon.createStore({ source, target }), text);
}

function listLemmas(source: Language, text: string) {
  return lookUpText(source, text)?.lexicalEntries.map(({ lemma }) => lemma);
}

describe('lemmatization', () => {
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
});

describe('ranking', () => {
  const WATER = {
    en: 'water',
    pl: 'woda',
    uk: 'вода',
    cs: 'voda',
    de: 'Wasser',
    es: 'agua',
    it: 'acqua',
    fr: 'eau',
  };

  it.each(LANGUAGE_PAIRS)('translates "water" from $source to $target', ({ source, target }) => {
    const response = translateResponseSchema.parse(lookUpText(source, WATER[source], target));
    expect(response.translation).toBe(WATER[target]);
  });

  it.each<[Language, Language, string, string]>([
    ['en', 'pl', 'house', 'dom'],
    ['en', 'pl', 'covered', 'pokrywać'],
    ['en', 'pl', "ship's", 'statek'],
    ['en', 'cs', 'house', 'dům'],
    ['en', 'uk', 'light', 'світло'],
    ['en', 'uk', 'our', 'наш'],
    ['pl', 'en', 'dom', 'house'],
    ['fr', 'en', 'dire', 'say'],
  ])('puts the common %s-%s translation of "%s" first', (source, target, text, translation) => {
    expect(lookUpText(source, text, target)?.translation).toBe(translation);
  });

  it('offers every lexical entry of a homograph, the more frequent first', () => {
    expect(listLemmas('en', 'saw')?.slice(0, 2)).toEqual(['see', 'saw']);
  });

  it('puts the lemma of a listed homograph first, and keeps the other reading', () => {
    expect(listLemmas('cs', 'let')?.slice(0, 2)).toEqual(['rok', 'let']);
  });

  it('puts a lemma before its inflected form that an open dictionary lists as a headword', () => {
    expect(lookUpText('cs', 'týdny')?.translation).toBe('week');
  });

  it('translates a dialect word but does not offer it as a translation', () => {
    expect(lookUpText('pl', 'zawżdy')?.translation).toBe('always');
    expect(JSON.stringify(lookUpText('en', 'always'))).not.toContain('zawżdy');
  });

  it('carries the entries of both letter cases', () => {
    expect(listLemmas('de', 'essen')).toEqual(expect.arrayContaining(['essen', 'Essen']));
  });

  it('ignores letter case and punctuation', () => {
    expect(lookUpText('de', '„ESSEN!“')).toEqual(lookUpText('de', 'essen'));
  });

  it('gives a grammar note for an article without an equivalent', () => {
    expect(lookUpText('en', 'the')?.translation).toBe('(rodzajnik określony)');
  });

  it('never inverts a grammar note', () => {
    expect(
      lexicon.createStore({ source: 'pl', target: 'en' }).getValue('entries', '(rodzajnik określony)'),
    ).toBeNull();
  });
});

describe('grammar', () => {
  it.each([
    ['Tisch', 'masculine'],
    ['Tür', 'feminine'],
    ['Haus', 'neuter'],
  ])('gives the gender of German "%s"', (noun, gender) => {
    expect(lookUpText('de', noun)?.lexicalEntries[0]).toMatchObject({ partOfSpeech: 'noun', gender });
  });

  it('gives the pronunciation of an English word', () => {
    expect(lookUpText('en', 'light')?.lexicalEntries[0]?.pronunciation).toBe('laɪt');
  });

  it('lists the inflected forms of the lemma', () => {
    expect(lookUpText('en', 'gave')?.lexicalEntries[0]?.forms).toEqual(
      expect.arrayContaining(['give', 'gives', 'gave', 'given', 'giving']),
    );
  });

  it('leaves verb forms out of the forms of a noun', () => {
    expect(lookUpText('en', 'house')?.lexicalEntries[0]?.forms).toEqual(['house', 'houses']);
  });
});

describe('phrases', () => {
  it.each<[Language, string, string]>([
    ['en', 'in spite of', 'in spite of'],
    ['en', 'gave up', 'give up'],
    ['en', 'gave it up', 'give up'],
    ['en', 'made up her mind', "make up one's mind"],
    ['pl', 'się bała', 'bać się'],
  ])('finds the %s expression in "%s"', (language, text, lemma) => {
    const response = lookUpText(language, text);
    expect([response?.lexicalEntries[0]?.lemma, response?.isWordByWord]).toEqual([lemma, false]);
  });

  it('glosses any other phrase word by word, without grammar notes', () => {
    expect(lookUpText('en', 'the old house')).toMatchObject({ translation: 'stary dom', isWordByWord: true });
  });

  it('marks an unknown word of a gloss instead of echoing it', () => {
    expect(lookUpText('en', 'old qzxwv house')?.translation).toBe('stary … dom');
  });
});

describe('Lexicon', () => {
  it('lists every key that a look-up reads', () => {
    const store = lexicon.createStore({ source: 'uk', target: 'en' });
    const keys = new Map(LEXICON_TABLES.map((table) => [table, new Set(lexicon.listKeys('uk', table))]));
    const listedStore: LexiconStore = {
      pair: store.pair,
      getValue: (table, key) => (keys.get(table)?.has(key) ? store.getValue(table, key) : null),
    };
    expect(translateText(listedStore, 'ночі')).toEqual(translateText(store, 'ночі'));
  });

  it('carries the licence notices', () => {
    expect(lexicon.getNotices()).toContain('FreeDict');
  });

  it('names the build command when the file is missing', () => {
    expect(() => new Lexicon(`${LEXICON_PATH}.missing`)).toThrow('npm run lexicon:build');
  });
});
