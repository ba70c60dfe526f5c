import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { databaseUrlSchema } from './config/serverConfig';
import { openDatabase } from './database/database.service';
import { unwrapQueryError } from './database/databaseErrors';
import { listEpubPaths } from './modules/catalog/import/epubFiles';
import { importOperatorFiles } from './modules/catalog/import/importOperatorFiles';

const USAGE =
  'Usage: DATABASE_URL=postgres://user:password@host/glosa npm run catalog:import -- <file or directory>...';

async function listArgumentPaths(): Promise<string[]> {
  const { positionals } = parseArgs({ allowPositionals: true });
  // npm runs a script in the package's directory, and passes the caller's as INIT_CWD.
  const absolutePaths = positionals.map((path) => resolve(process.env.INIT_CWD ?? '.', path));
  return (await Promise.all(absolutePaths.map(listEpubPaths))).flat();
}

try {
  const paths = await listArgumentPaths();
  if (paths.length === 0) throw new Error(`The arguments name no .epub file.\n${USAGE}`);
  const { data: databaseUrl } = databaseUrlSchema.safeParse(process.env.DATABASE_URL);
  if (!databaseUrl) throw new Error(`DATABASE_URL must be a postgres:// URL.\n${USAGE}`);

  const database = await openDatabase(databaseUrl);
  const { added, replaced, unchanged, failed } = await importOperatorFiles(database, paths, console.log);
  await database.onApplicationShutdown();
  console.log(`${added} added, ${replaced} replaced, ${unchanged} unchanged, ${failed} failed`);
  if (failed > 0) process.exitCode = 1;
} catch (error) {
  console.error(String(unwrapQueryError(error)));
  process.exit(1);
}
