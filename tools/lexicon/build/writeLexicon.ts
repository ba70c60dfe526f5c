import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'libsql';

/** One statement inserts this many rows, because each call into libsql has a fixed cost. */
const BATCH_ROW_COUNT = 2000;

function writeDatabase(path: string, rows: Iterable<[key: string, value: string]>): void {
  const database = new Database(path);
  try {
    database.exec(
      'PRAGMA journal_mode = OFF; BEGIN; CREATE TABLE lexicon (key TEXT NOT NULL, value TEXT NOT NULL)',
    );
    const insertion = database.prepare('INSERT INTO lexicon SELECT key, value FROM json_each(?)');
    let members: string[] = [];
    const flushBatch = (): void => {
      insertion.run([`{${members.join(',')}}`]);
      members = [];
    };
    for (const [key, value] of rows) {
      members.push(`${JSON.stringify(key)}:${JSON.stringify(value)}`);
      if (members.length === BATCH_ROW_COUNT) flushBatch();
    }
    flushBatch();
    database.exec('CREATE UNIQUE INDEX lexicon_key ON lexicon (key); COMMIT');
  } finally {
    database.close();
  }
}

/** Replaces `outputPath` atomically: a reader sees the previous file or the complete new one. */
export function writeLexicon(outputPath: string, rows: Iterable<[key: string, value: string]>): void {
  mkdirSync(dirname(outputPath), { recursive: true });
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  try {
    writeDatabase(temporaryPath, rows);
    renameSync(temporaryPath, outputPath);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}
