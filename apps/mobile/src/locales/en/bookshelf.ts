export const bookshelf = {
  import: 'Import',
};
