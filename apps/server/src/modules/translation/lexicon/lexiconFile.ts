import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import Database from 'libsql';

/** Holds the inner pages of the table and of its index. A larger cache measured slower. */
const PAGE_CACHE_KIB = 4000;
const LAST_CODE_POINT = '\u{10FFFF}';

/** Read-only access to the key-value table of a lexicon file. */
export class LexiconFile {
  private readonly database: Database.Database;
  private readonly valueQuery: Database.Statement;

  constructor(path: string) {
    if (!existsSync(path))
      throw new Error(`The lexicon file ${path} does not exist. Run "npm run lexicon:build".`);
    // libsql ignores its `readonly` option. `immutable` skips file locks: a build replaces the file, never edits it.
    this.database = new Database(`${pathToFileURL(path).href}?mode=ro&immutable=1`);
    this.database.exec(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
    // One read transaction for the connection's lifetime; otherwise each look-up opens and closes its own.
    this.database.exec('BEGIN');
    this.valueQuery = this.database.prepare('SELECT value FROM lexicon WHERE key = ?').raw();
  }

  getValue(key: string): string | null {
    const row = this.valueQuery.get([key]);
    return Array.isArray(row) ? String(row[0]) : null;
  }

  /** Yields the keys that start with `prefix`, without it, in byte order. */
  *listKeys(prefix: string): Generator<string> {
    const query = this.database
      .prepare('SELECT key FROM lexicon WHERE key >= ? AND key < ? ORDER BY key')
      .raw();
    for (const row of query.iterate([prefix, prefix + LAST_CODE_POINT]))
      if (Array.isArray(row)) yield String(row[0]).slice(prefix.length);
  }

  close(): void {
    this.database.close();
  }
}
