// The child process of `writeAllLanguages`. Arguments: <lexicon path> [own entries directory]

import { LexiconWriter } from './lexiconWriter';
import { writeQueuedLanguages } from './writeQueuedLanguages';

const [lexiconPath = '', ownDirectory = null] = process.argv.slice(2);
const writer = new LexiconWriter(lexiconPath);
writeQueuedLanguages(writer, ownDirectory);
writer.close();
