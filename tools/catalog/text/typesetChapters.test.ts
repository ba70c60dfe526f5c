import { expect, it } from 'vitest';
import { textRulesSchema } from '../bookDefinition';
import { typesetChapters } from './typesetChapters';

const rules = textRulesSchema.parse({ headingPatterns: ['^VOLUME', '^CHAPTER'] });

it('starts a chapter at each heading pattern', async () => {
  expect(await typesetChapters('VOLUME I\n\nCHAPTER I\n\nTea & _cake_ were served.', rules)).toEqual([
    { headingLines: ['Volume I'], depth: 0, elements: [] },
    { headingLines: ['Chapter I'], depth: 1, elements: ['<p>Tea &amp; <em>cake</em> were served.</p>'] },
  ]);
});

it('rejects text before the first heading', async () => {
  await expect(typesetChapters('Produced by a volunteer.', rules)).rejects.toThrow('headingPatterns');
});
