import type { RecordsByType, RecordType } from '@glosa/domain';
import type { UserSession } from '../session/userSession';
import { updateRecord } from './updateRecord';

/** Applies a change to the current version of a record. Nothing is written if `applyChange` returns its argument. */
export async function changeRecord<Type extends RecordType>(
  session: UserSession,
  type: Type,
  id: string,
  applyChange: (record: RecordsByType[Type], now: number) => RecordsByType[Type],
): Promise<void> {
  const record = session.tables[type].getRecord(id);
  if (!record) throw new RangeError(`id must identify a loaded ${type} record, received ${id}`);
  const changedRecord = applyChange(record, session.dependencies.getCurrentTime());
  if (changedRecord !== record) await updateRecord(session, type, changedRecord);
}
