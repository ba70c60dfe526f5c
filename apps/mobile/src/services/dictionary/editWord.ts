import { updateSavedWord } from '@glosa/domain';
import { changeRecord } from '../records/changeRecord';
import type { UserSession } from '../session/userSession';

/** Blank `text` restores the fetched translation. */
export function setWordTranslation(session: UserSession, wordId: string, text: string): Promise<void> {
  return changeRecord(session, 'word', wordId, (word, now) => {
    const editedTranslation = text.trim() || null;
    if (editedTranslation === word.editedTranslation) return word;
    return updateSavedWord(word, { editedTranslation }, now);
  });
}

export function setWordNote(session: UserSession, wordId: string, note: string): Promise<void> {
  return changeRecord(session, 'word', wordId, (word, now) =>
    note === word.note ? word : updateSavedWord(word, { note }, now),
  );
}

export function deleteWord(session: UserSession, wordId: string): Promise<void> {
  return changeRecord(session, 'word', wordId, (word, now) => updateSavedWord(word, { deletedAt: now }, now));
}

export function restoreWord(session: UserSession, wordId: string): Promise<void> {
  return changeRecord(session, 'word', wordId, (word, now) =>
    updateSavedWord(word, { deletedAt: null }, now),
  );
}
