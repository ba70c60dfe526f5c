import type { PairRow } from '../tables';

export function formatRows(rows: PairRow[]): string[] {
  return rows.map((row) => `${row.headword} ${row.partOfSpeech} ${row.translation} ${row.rank}`);
}
