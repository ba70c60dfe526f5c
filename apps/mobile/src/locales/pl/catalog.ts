import type { Messages } from '../messages';

export const catalog: Messages['catalog'] = {
  search: 'Szukaj tytułu lub autora',
  allSubjects: 'Wszystkie',
  firstBooks: 'Dobre na początek',
  allBooks: 'Cała klasyka',
  minutes: '%{minutes} min',
  hours: '%{hours} godz.',
  approximateTime: 'Około %{time}',
  difficulties: { easy: 'Łatwy', medium: 'Średni', hard: 'Trudny' },
  offline: {
    title: 'Katalog wymaga połączenia',
    message: 'Książki z Twojej półki nadal możesz czytać.',
  },
  noMatch: {
    title: 'Nie znaleziono książek',
    message: 'Wpisz inny tytuł, autora lub temat po angielsku.',
    showAll: 'Pokaż wszystkie książki',
  },
  empty: {
    title: 'Katalog jest pusty',
    message: 'Możesz zaimportować własne książki.',
  },
  detail: {
    published: 'Rok wydania',
    readingTime: 'Czas czytania',
    difficulty: 'Poziom',
    read: 'Czytaj',
    open: 'Otwórz',
    cancelDownload: 'Anuluj pobieranie',
    about: 'O książce',
  },
};
