import { expect, it } from 'vitest';
import { formatRows } from '../test/formatRows';
import { parseDingArticle } from './ding';

it('removes object placeholders', () => {
  expect(formatRows(parseDingArticle('open sth. /x/ <v>\netw. öffnen <v, trans>\n'))).toEqual([
    'open verb öffnen 3',
  ]);
});

it('moves the stress mark before its syllable', () => {
  expect(parseDingArticle('alarm /ɐlˈɑːm/\nAlarm <masc>\n')).toMatchObject([{ pronunciation: 'əˈlɑːm' }]);
});

it('leaves out a plural', () => {
  expect(parseDingArticle('doors /dˈɔːz/\nTüren <pl>\n')).toEqual([]);
});
