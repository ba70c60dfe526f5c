import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { LexiconWriter } from './lexiconWriter';

type RowProducer = (writer: LexiconWriter) => Promise<void>;

async function writeDatabase(path: string, produceRows: RowProducer): Promise<void> {
  const writer = new LexiconWriter(path);
  try {
    writer.createTables();
    await produceRows(writer);
    writer.completeFile();
  } finally {
    writer.close();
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
