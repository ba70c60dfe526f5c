import { readOwnSenses, type OwnSense } from '../own/ownEntries';
import { createOwnDirectory } from './createOwnDirectory';

/** Returns the senses of `files`, which holds the text of each entries file by name. */
export function readSenseFiles(files: Record<string, string>): OwnSense[] {
  return readOwnSenses(createOwnDirectory('entries', files));
}
