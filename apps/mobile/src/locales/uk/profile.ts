import type { Messages } from '../messages';

export const profile: Messages['profile'] = {
  dayCount: { one: '%{count} день', few: '%{count} дні', many: '%{count} днів', other: '%{count} дня' },
  currentStreak: 'Поточна серія',
  longestStreak: 'Найдовша',
  readDay: '%{day}: день із книжкою',
  missedDay: '%{day}: без читання',
  booksFinished: 'Дочитано книжок',
  wordsTranslated: 'Перекладено слів',
  pagesRead: 'Прочитано сторінок',
  chartPeriod: 'За %{dayCount} днів',
  pageCount: {
    one: '%{count} сторінка',
    few: '%{count} сторінки',
    many: '%{count} сторінок',
    other: '%{count} сторінки',
  },
  total: 'Усього',
  today: 'Сьогодні',
  noPagesRead: 'Прочитайте сьогодні сторінку, щоб почати серію.',
  signOut: 'Вийти',
  signOutTitle: 'Вийти з акаунта?',
  signOutMessage: 'Ваші книжки залишаться на цьому пристрої до наступного входу.',
  signOutPendingMessage:
    'Деякі зміни ще не синхронізовано. Вони залишаться на цьому пристрої й синхронізуються, коли ви знову ввійдете.',
  sync: {
    syncNow: 'Синхронізувати зараз',
    syncing: 'Синхронізація…',
    syncedJustNow: 'Щойно синхронізовано',
    syncedAt: 'Синхронізовано: %{time}',
    failed: 'Помилка синхронізації',
    pending: {
      one: '%{count} зміна в черзі',
      few: '%{count} зміни в черзі',
      many: '%{count} змін у черзі',
      other: '%{count} зміни в черзі',
    },
    rejected: {
      one: 'Не вдалося синхронізувати %{count} зміну',
      few: 'Не вдалося синхронізувати %{count} зміни',
      many: 'Не вдалося синхронізувати %{count} змін',
      other: 'Не вдалося синхронізувати %{count} зміни',
    },
  },
};
