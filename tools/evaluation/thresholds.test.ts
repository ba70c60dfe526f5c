import { expect, it } from 'vitest';
import { listRegressions } from './thresholds';

it('reports a pair below its threshold', () => {
  expect(listRegressions([{ source: 'en', target: 'de', coverage: 98, top1: 90, top5: 95 }])).toEqual([
    'en-de coverage must be at least 98.5, received 98.0',
  ]);
});
