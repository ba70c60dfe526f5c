import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const DATA_DIRECTORY = join(ROOT_DIRECTORY, 'data/lexicon');
