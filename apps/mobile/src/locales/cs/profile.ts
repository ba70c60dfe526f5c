import type { Messages } from '../messages';

export const profile: Messages['profile'] = {
  dayCount: { one: '%{count} den', few: '%{count} dny', many: '%{count} dne', other: '%{count} dní' },
  currentStreak: 'Aktuální série',
  longestStreak: 'Nejdelší',
  readDay: '%{day}: den s knihou',
  missedDay: '%{day}: bez čtení',
  booksFinished: 'Dočtené knihy',
  wordsTranslated: 'Přeložená slova',
  pagesRead: 'Přečtené stránky',
  chartPeriod: 'Posledních %{dayCount} dní',
  pageCount: {
    one: '%{count} stránka',
    few: '%{count} stránky',
    many: '%{count} stránky',
    other: '%{count} stránek',
  },
  total: 'Celkem',
  today: 'Dnes',
  noPagesRead: 'Přečtěte si dnes stránku a začněte sérii.',
  signOut: 'Odhlásit se',
  signOutTitle: 'Chcete se odhlásit?',
  signOutMessage: 'Vaše knihy zůstanou v tomto zařízení do příštího přihlášení.',
  signOutPendingMessage:
    'Některé změny ještě nejsou synchronizované. Zůstanou v tomto zařízení a odešlou se, až se tu znovu přihlásíte.',
  sync: {
    syncNow: 'Synchronizovat',
    syncing: 'Synchronizace…',
    syncedJustNow: 'Právě synchronizováno',
    syncedAt: 'Synchronizováno: %{time}',
    failed: 'Synchronizace selhala',
    pending: {
      one: '%{count} změna k odeslání',
      few: '%{count} změny k odeslání',
      many: '%{count} změny k odeslání',
      other: '%{count} změn k odeslání',
    },
    rejected: {
      one: '%{count} změnu se nepodařilo synchronizovat',
      few: '%{count} změny se nepodařilo synchronizovat',
      many: '%{count} změny se nepodařilo synchronizovat',
      other: '%{count} změn se nepodařilo synchronizovat',
    },
  },
};
