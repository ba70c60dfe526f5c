import type { Language } from '@glosa/domain';
import { describe, expect, it } from 'vitest';
import { createEntry, findMarkedClause } from '../../test/contextFixtures';
import { getKey } from './clause';
import { selectFittingEntries } from './homographs';

const ENTRIES = [
  createEntry('see', 'verb', 'saw'),
  createEntry('saw', 'noun'),
  createEntry('saw', 'verb'),
  createEntry('leave', 'noun'),
  createEntry('leave', 'verb', 'left'),
  createEntry('left', 'adjective'),
  createEntry('rose', 'noun'),
  createEntry('rise', 'verb', 'rose'),
  createEntry('lay', 'verb'),
  createEntry('lie', 'verb', 'lay'),
  createEntry('bed', 'noun'),
  createEntry('bed', 'verb'),
  createEntry('still', 'adverb'),
  createEntry('still', 'verb'),
  createEntry('weather', 'verb', 'weathered'),
  createEntry('weathered', 'noun'),
  createEntry('group', 'noun'),
  createEntry('group', 'verb'),
  createEntry('would', 'verb'),
  createEntry('will', 'verb', 'would'),
  createEntry('essen', 'verb'),
  createEntry('Essen', 'noun'),
  createEntry('porte', 'noun'),
  createEntry('porter', 'verb', 'porte'),
];

describe('selectFittingEntries', () => {
  it.each<[Language, string, string]>([
    ['en', 'He took the *saw.', 'saw noun'],
    ['en', 'Then she *saw it.', 'see verb'],
    ['en', 'We must *saw it in two.', 'saw verb'],
    ['en', 'It is time to *leave.', 'leave verb'],
    ['en', 'It stood on the *left.', 'left adjective'],
    ['en', 'They had *left.', 'leave verb'],
    ['en', 'They *rose early.', 'rise verb'],
    ['en', 'She *lay awake.', 'lie verb'],
    ['en', 'He was sent to *bed.', 'bed noun'],
    ['en', 'He went from group to *group.', 'group noun'],
    ['en', 'He *would say so.', 'would verb'],
    ['en', 'She *still hoped.', 'still adverb'],
    ['en', 'It was the *weathered house.', 'weather verb'],
    ['en', 'It was not his. *Saw it myself.', 'see verb'],
    ['de', 'Das *Essen ist fertig.', 'Essen noun'],
    ['de', 'Wir wollen das *essen.', 'essen verb'],
    ['fr', 'Il *porte un chapeau.', 'porter verb'],
  ])('in the %s text "%s" puts "%s" first', (language, text, expected) => {
    const clause = findMarkedClause(text);
    const entries = ENTRIES.filter(({ forms }) => forms.includes(getKey(clause, clause.tappedIndex)));

    const [entry] = selectFittingEntries(entries, clause, language);

    expect(`${entry?.lemma} ${entry?.partOfSpeech}`).toBe(expected);
  });
});
