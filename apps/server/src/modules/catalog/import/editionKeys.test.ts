import { expect, it } from 'vitest';
import { createWorkKey } from './editionKeys';

it.each([
  ['MOBY DICK', 'Herman Melville'],
  ['Moby-Dick; or, The Whale', 'Herman Melville'],
  ['Moby-Dick', 'Melville, Herman'],
  ['Moby-Dick', 'Sir Herman Melville'],
])('treats "%s" by %s as an edition of Moby-Dick', (title, author) => {
  expect(createWorkKey(title, author)).toBe(createWorkKey('Moby-Dick', 'Herman Melville'));
});

it.each([
  ['Poems', 'Charlotte Brontë'],
  ['Poems: Volume 2', 'Emily Brontë'],
])('distinguishes "%s" by %s from Poems by Emily Brontë', (title, author) => {
  expect(createWorkKey(title, author)).not.toBe(createWorkKey('Poems', 'Emily Brontë'));
});
