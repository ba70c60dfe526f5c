import type { Messages } from '../messages';

export const bookshelf: Messages['bookshelf'] = {
  import: 'Importuj',
};
