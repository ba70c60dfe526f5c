import { languageSchema, type Language } from '@glosa/domain';
import Database from 'libsql';
import { z } from 'zod';

/** Each call into libsql has a fixed cost, and each statement locks the file. */
const BATCH_ROW_COUNT = 1000;
const LOCK_TIMEOUT_MS = 120_000;

const queueRowSchema = z.tuple([languageSchema]).optional();

export type LexiconRow = [key: string, value: string];

/** One process's connection to a lexicon file under construction. Several processes can write at once. */
export class LexiconWriter {
  private readonly database: Database.Database;

  constructor(readonly path: string) {
    this.database = new Database(path);
    // A failed build deletes the file, so it needs no journal.
    this.database.exec(
      `PRAGMA busy_timeout = ${LOCK_TIMEOUT_MS}; PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF`,
    );
  }

  createTables(): void {
    this.database.exec('CREATE TABLE lexicon (key TEXT NOT NULL, value TEXT NOT NULL)');
    this.database.exec('CREATE TABLE language_queue (language TEXT NOT NULL)');
  }

  enqueueLanguage(language: Language): void {
    this.database.prepare('INSERT INTO language_queue VALUES (?)').run([language]);
  }

  /** Returns each queued language to one process only, and then null. */
  dequeueLanguage(): Language | null {
    const [row] = this.database
      .prepare(
        'DELETE FROM language_queue WHERE rowid = (SELECT min(rowid) FROM language_queue) RETURNING language',
      )
      .raw()
      .all();
    return queueRowSchema.parse(row)?.[0] ?? null;
  }

  insertRows(rows: Iterable<LexiconRow>): void {
    const batchInsertion = this.prepareInsertion(BATCH_ROW_COUNT);
    let parameters: string[] = [];
    let rowCount = 0;
    for (const [key, value] of rows) {
      parameters.push(key, value);
      if (++rowCount < BATCH_ROW_COUNT) continue;
      batchInsertion.run(parameters);
      parameters = [];
      rowCount = 0;
    }
    if (rowCount > 0) this.prepareInsertion(rowCount).run(parameters);
  }

  /** Indexes the rows and flushes the file to disk. */
  completeFile(): void {
    this.database.exec('DROP TABLE language_queue; PRAGMA synchronous = FULL');
    this.database.exec('CREATE UNIQUE INDEX lexicon_key ON lexicon (key)');
  }

  close(): void {
    this.database.close();
  }

  private prepareInsertion(rowCount: number): Database.Statement {
    return this.database.prepare(`INSERT INTO lexicon VALUES ${Array(rowCount).fill('(?, ?)').join()}`);
  }
}
