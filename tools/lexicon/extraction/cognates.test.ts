import { expect, it } from 'vitest';
import { findCognates } from './cognates';

it('respells a Russian word into a Ukrainian stem', () => {
  expect(findCognates(['экскурсия'], ['екскурсія'])).toMatchObject([{ translation: 'екскурсія' }]);
});

it('drops a word that has no Ukrainian stem', () => {
  expect(findCognates(['лошадь'], ['кінь'])).toEqual([]);
});
