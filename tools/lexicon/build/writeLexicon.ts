import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'libsql';

/** `batch` is a JSON object of keys and values, because each call into libsql has a fixed cost. */
type RowProducer = (insertBatch: (batch: string) => void) => Promise<void>;

async function writeDatabase(path: string, produceRows: RowProducer): Promise<void> {
  const database = new Database(path);
  try {
    database.exec(
      'PRAGMA journal_mode = OFF; BEGIN; CREATE TABLE lexicon (key TEXT NOT NULL, value TEXT NOT NULL)',
    );
    const insertion = database.prepare('INSERT INTO lexicon SELECT key, value FROM json_each(?)');
    await produceRows((batch) => insertion.run([batch]));
    database.exec('CREATE UNIQUE INDEX lexicon_key ON lexicon (key); COMMIT');
  } finally {
    database.close();
  }
}

/** Replaces `outputPath` atomically: a reader sees the previous file or the complete new one. */
export async function writeLexicon(outputPath: string, produceRows: RowProducer): Promise<void> {
  mkdirSync(dirname(outputPath), { recursive: true });
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  try {
    await writeDatabase(temporaryPath, produceRows);
    renameSync(temporaryPath, outputPath);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}
