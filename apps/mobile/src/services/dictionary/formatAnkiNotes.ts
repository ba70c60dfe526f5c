import { getWordTranslation, type SavedWord } from '@glosa/domain';
import Papa from 'papaparse';
import { formatLanguagePair } from '../../locales/formatWord';
import { splitContext } from './contextSegments';
import { mapInChunks } from './mapInChunks';
import { hasTranslation } from './reviewDeck';

/** https://docs.ankiweb.net/importing/text-files.html#file-headers */
const FILE_HEADERS = [
  '#separator:Tab',
  '#html:true',
  '#notetype:Basic',
  '#tags:glosa',
  '#columns:Front\tBack',
];

/** `[` is escaped too, because Anki interprets `[sound:…]`. */
function escapeField(text: string): string {
  return text
    .replace(/[&<>[\t]/g, (character) => `&#${character.charCodeAt(0)};`)
    .replace(/\r\n?|\n/g, '<br>');
}

/** Anki detects duplicates by the first field, so it holds exactly what identifies a saved word. */
function formatFront({ text, sourceLang, targetLang }: SavedWord): string {
  return `${escapeField(text)}<br><small>${formatLanguagePair({ source: sourceLang, target: targetLang })}</small>`;
}

function formatBack(word: SavedWord): string {
  const sentence = splitContext(word)
    .map(({ text, isMarked }) => (isMarked ? `<b>${escapeField(text)}</b>` : escapeField(text)))
    .join('');
  return [escapeField(getWordTranslation(word)), sentence && `<i>${sentence}</i>`, escapeField(word.note)]
    .filter(Boolean)
    .join('<br><br>');
}

/** Returns an Anki text import with one note for each word that has a translation. */
export async function formatAnkiNotes(words: SavedWord[]): Promise<string> {
  const rowChunks = await mapInChunks(words.filter(hasTranslation), (chunk) =>
    Papa.unparse(
      chunk.map((word) => [formatFront(word), formatBack(word)]),
      // Anki skips an unquoted row that starts with `#` as a comment.
      { delimiter: '\t', newline: '\n', quotes: true },
    ),
  );
  return [...FILE_HEADERS, ...rowChunks].join('\n');
}
