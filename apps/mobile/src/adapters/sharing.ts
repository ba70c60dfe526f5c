import { shareAsync } from 'expo-sharing';
import type { SharedFile } from '../services/dependencies';

/** iOS derives the type from the file's extension, and Android from `mimeType`. */
export function shareFile({ uri, fileName, mimeType }: SharedFile): Promise<void> {
  return shareAsync(uri, { mimeType, dialogTitle: fileName });
}
