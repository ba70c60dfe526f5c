import type { UiLanguage } from '@glosa/domain';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { createBookRecord } from '../../../test/bookImport';
import { createDictionaryWord, type WordFields } from '../../../test/dictionaryFixtures';
import { createTestSession, TEST_USER_ID } from '../../../test/testDependencies';
import { createLocalization } from '../../locales/localization';
import { getUserDirectory } from '../storageKeys';
import { exportWords, type ExportFormat } from './exportWords';

const BOOK = createBookRecord('Emma');

async function readExport(
  format: ExportFormat,
  words: WordFields[],
  language: UiLanguage = 'en',
): Promise<string> {
  const session = await createTestSession();
  await session.tables.book.putRecords([BOOK]);
  await exportWords(
    session,
    words.map((fields) => createDictionaryWord(fields)),
    format,
    createLocalization(language),
  );
  const { fileStorage } = session.dependencies;
  const directory = `${getUserDirectory(TEST_USER_ID)}/exports`;
  const [fileName] = await fileStorage.listDirectory(directory);
  // Unlike `readText`, this keeps a byte order mark.
  return Buffer.from(await fileStorage.readBytes(`${directory}/${fileName}`)).toString();
}

function parseCsv(content: string): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(content, { header: true }).data;
}

describe('CSV', () => {
  it('has a byte order mark, a header and CRLF row separators', async () => {
    const createdAt = new Date(2026, 0, 5, 23, 30).getTime();
    const content = await readExport('csv', [
      { text: 'turtle', editedTranslation: 'żółw', bookId: BOOK.id, createdAt, knownAt: createdAt },
    ]);
    expect(content).toBe(
      '\uFEFF"Word","Translation","From","To","Context","Note","Book","Saved","Reviews"\r\n' +
        '"turtle","żółw","en","pl","The turtle is here.","","Emma","2026-01-05",1',
    );
  });

  it('uses semicolons in Polish', async () => {
    expect(await readExport('csv', [{ text: 'house' }], 'pl')).toContain('\r\n"house";"dom";');
  });

  it.each(['=1+1', '+1', '-ing', '@home', '=1+1\nsecond line'])('keeps the note %j as text', async (note) => {
    expect(parseCsv(await readExport('csv', [{ text: 'house', note }]))).toMatchObject([
      { Note: `'${note}` },
    ]);
  });

  it('keeps quotes, separators and line breaks in one cell', async () => {
    const note = 'a "b", c;\nd';
    expect(parseCsv(await readExport('csv', [{ text: 'house', note }]))).toMatchObject([{ Note: note }]);
  });

  it('has one row for each word across chunks', async () => {
    const texts = Array.from({ length: 1001 }, (_, index) => `word${index}`);
    const content = await readExport(
      'csv',
      texts.map((text) => ({ text })),
    );
    expect(parseCsv(content).map((row) => row.Word)).toEqual(texts);
  });
});

describe('Anki', () => {
  it('has the file headers and a note with the sentence for each translated word', async () => {
    const content = await readExport('anki', [{ text: 'house' }, { text: 'mist', translation: '' }]);
    expect(content.split('\n')).toEqual([
      '#separator:Tab',
      '#html:true',
      '#notetype:Basic',
      '#tags:glosa',
      '#columns:Front\tBack',
      '"house<br><small>EN → PL</small>"\t"dom<br><br><i>The <b>house</b> is here.</i>"',
    ]);
  });

  it.each([
    ['<b>R&D</b>', '&#60;b&#62;R&#38;D&#60;/b&#62;'],
    ['[sound:a.mp3]', '&#91;sound:a.mp3]'],
    ['a\tb\r\n#c', 'a&#9;b<br>#c'],
    ['"quoted"', '""quoted""'],
  ])('escapes the note %j', async (note, expectedText) => {
    expect(await readExport('anki', [{ text: 'house', context: '', note }])).toContain(
      `\t"dom<br><br>${expectedText}"`,
    );
  });
});
