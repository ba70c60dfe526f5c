import { auth } from './auth';
import { bookshelf } from './bookshelf';
import { catalog } from './catalog';
import { common } from './common';
import { dictionary } from './dictionary';
import { offlineDictionaries } from './offlineDictionaries';
import { profile } from './profile';
import { reader } from './reader';
import { settings } from './settings';
import { translation } from './translation';

export const pl = {
  auth,
  bookshelf,
  catalog,
  common,
  dictionary,
  offlineDictionaries,
  profile,
  reader,
  settings,
  translation,
};
