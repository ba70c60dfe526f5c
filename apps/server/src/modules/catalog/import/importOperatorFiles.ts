import { BookParseError } from '@glosa/book-parser';
import type { DatabaseService } from '../../../database/database.service';
import { isConnectionError, unwrapQueryError } from '../../../database/databaseErrors';
import { readEpubFile } from './epubFiles';
import { importEdition, type ImportOutcome } from './importEdition';

export type ImportCounts = Record<ImportOutcome | 'failed', number>;

function describeFailure(error: unknown): string {
  return error instanceof BookParseError
    ? `${error.code}: ${error.message}`
    : String(unwrapQueryError(error));
}

/** Reports one line for each path. It continues after a bad file, and rejects when the database is unreachable. */
export async function importOperatorFiles(
  database: DatabaseService,
  paths: string[],
  reportLine: (line: string) => void,
): Promise<ImportCounts> {
  const counts: ImportCounts = { added: 0, replaced: 0, unchanged: 0, failed: 0 };
  for (const [index, path] of paths.entries()) {
    const progress = `[${index + 1}/${paths.length}]`;
    try {
      const outcome = await importEdition(database, await readEpubFile(path), 'operator');
      counts[outcome] += 1;
      reportLine(`${progress} ${outcome} ${path}`);
    } catch (error) {
      if (isConnectionError(error)) throw error;
      counts.failed += 1;
      reportLine(`${progress} failed ${path} (${describeFailure(error)})`);
    }
  }
  return counts;
}
