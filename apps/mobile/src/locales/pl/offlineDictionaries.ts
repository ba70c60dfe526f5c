import type { Messages } from '../messages';

export const offlineDictionaries: Messages['offlineDictionaries'] = {};
