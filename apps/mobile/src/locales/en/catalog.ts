export const catalog = {
  search: 'Search by title or author',
  allSubjects: 'All',
  firstBooks: 'Good first books',
  allBooks: 'All classics',
  minutes: '%{minutes} min',
  hours: '%{hours} h',
  approximateTime: 'About %{time}',
  difficulties: { easy: 'Easy', medium: 'Medium', hard: 'Hard' },
  offline: {
    title: 'Catalog needs a connection',
    message: 'The books on your shelf are still here to read.',
  },
  noMatch: {
    title: 'No books found',
    message: 'Try another title, author or subject.',
    showAll: 'Show all books',
  },
  empty: {
    title: 'The catalog is empty',
    message: 'You can import your own books on the Bookshelf.',
  },
  detail: {
    published: 'Published',
    readingTime: 'Reading time',
    difficulty: 'Difficulty',
    read: 'Read',
    open: 'Open',
    cancelDownload: 'Cancel download',
    about: 'About this book',
  },
};
