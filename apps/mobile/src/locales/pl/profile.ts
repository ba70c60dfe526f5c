import type { Messages } from '../messages';

export const profile: Messages['profile'] = {
  dayCount: { one: '%{count} dzień', few: '%{count} dni', many: '%{count} dni', other: '%{count} dnia' },
  currentStreak: 'Obecna seria',
  longestStreak: 'Najdłuższa',
  readDay: '%{day}: dzień z książką',
  missedDay: '%{day}: bez czytania',
  booksFinished: 'Ukończone książki',
  wordsTranslated: 'Przetłumaczone słowa',
  pagesRead: 'Przeczytane strony',
  chartPeriod: 'Ostatnie %{dayCount} dni',
  pageCount: {
    one: '%{count} strona',
    few: '%{count} strony',
    many: '%{count} stron',
    other: '%{count} strony',
  },
  total: 'Łącznie',
  today: 'Dziś',
  noPagesRead: 'Przeczytaj dziś stronę, by zacząć serię.',
  signOut: 'Wyloguj się',
  signOutTitle: 'Chcesz się wylogować?',
  signOutMessage: 'Twoje książki zostaną na tym urządzeniu do następnego logowania.',
  signOutPendingMessage:
    'Część zmian czeka na synchronizację. Zostaną na tym urządzeniu i zsynchronizują się, gdy znów się tu zalogujesz.',
  sync: {
    syncNow: 'Synchronizuj teraz',
    syncing: 'Synchronizowanie…',
    syncedJustNow: 'Zsynchronizowano przed chwilą',
    syncedAt: 'Zsynchronizowano: %{time}',
    failed: 'Błąd synchronizacji',
    pending: {
      one: '%{count} zmiana do wysłania',
      few: '%{count} zmiany do wysłania',
      many: '%{count} zmian do wysłania',
      other: '%{count} zmiany do wysłania',
    },
    rejected: {
      one: 'Nie udało się zsynchronizować %{count} zmiany',
      few: 'Nie udało się zsynchronizować %{count} zmian',
      many: 'Nie udało się zsynchronizować %{count} zmian',
      other: 'Nie udało się zsynchronizować %{count} zmiany',
    },
  },
};
