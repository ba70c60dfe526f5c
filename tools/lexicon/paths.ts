import { join } from 'node:path';
import { ROOT_DIRECTORY } from '../paths';

export const DATA_DIRECTORY = join(ROOT_DIRECTORY, 'data/lexicon');
export const OWN_DIRECTORY = join(DATA_DIRECTORY, 'glosa');
