import { updateSavedWord, type SavedWord } from '@glosa/domain';
import { updateRecord } from '../records/updateRecord';
import type { UserSession } from '../session/userSession';

/** Applies a change to the current record. Nothing is written if `applyChange` returns its argument. */
export async function editWord(
  session: UserSession,
  wordId: string,
  applyChange: (word: SavedWord, now: number) => SavedWord,
): Promise<void> {
  const word = session.tables.word.getRecord(wordId);
  if (!word) throw new RangeError(`wordId must identify a loaded word, received ${wordId}`);
  const editedWord = applyChange(word, session.dependencies.getCurrentTime());
  if (editedWord !== word) await updateRecord(session, 'word', editedWord);
}

/** Blank `text` restores the fetched translation. */
export function setWordTranslation(session: UserSession, wordId: string, text: string): Promise<void> {
  return editWord(session, wordId, (word, now) => {
    const editedTranslation = text.trim() || null;
    if (editedTranslation === word.editedTranslation) return word;
    return updateSavedWord(word, { editedTranslation }, now);
  });
}

export function setWordNote(session: UserSession, wordId: string, note: string): Promise<void> {
  return editWord(session, wordId, (word, now) =>
    note === word.note ? word : updateSavedWord(word, { note }, now),
  );
}

export function deleteWord(session: UserSession, wordId: string): Promise<void> {
  return editWord(session, wordId, (word, now) => updateSavedWord(word, { deletedAt: now }, now));
}

export function restoreWord(session: UserSession, wordId: string): Promise<void> {
  return editWord(session, wordId, (word, now) => updateSavedWord(word, { deletedAt: null }, now));
}
