import type { RecordsByType, RecordType } from '@glosa/domain';
import type { UserSession } from '../session/userSession';

/**
 * The one write path for a change that the user makes. Screens see it at once. The queue entry is stored before
 * the record, so that a process killed in between cannot leave a stored change that never syncs.
 */
export function updateRecord<Type extends RecordType>(
  { tables, syncQueue }: Pick<UserSession, 'tables' | 'syncQueue'>,
  type: Type,
  record: RecordsByType[Type],
): Promise<void> {
  return tables[type].putRecords([record], syncQueue.addEntry(type, record.id));
}
