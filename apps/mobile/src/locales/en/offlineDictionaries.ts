export const offlineDictionaries = {};
