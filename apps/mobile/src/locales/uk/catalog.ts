import type { Messages } from '../messages';

export const catalog: Messages['catalog'] = {
  search: 'Назва або автор',
  allSubjects: 'Усі',
  firstBooks: 'З чого почати',
  allBooks: 'Уся класика',
  minutes: '%{minutes} хв',
  hours: '%{hours} год',
  approximateTime: 'Близько %{time}',
  difficulties: { easy: 'Легкий', medium: 'Середній', hard: 'Складний' },
  offline: {
    title: 'Для каталогу потрібне з’єднання',
    message: 'Книжки з вашої полиці можна читати й далі.',
  },
  noMatch: {
    title: 'Книжок не знайдено',
    message: 'Введіть іншу назву, автора або тему англійською.',
    showAll: 'Показати всі книжки',
  },
  empty: {
    title: 'Каталог порожній',
    message: 'Ви можете імпортувати власні книжки.',
  },
  detail: {
    published: 'Рік видання',
    readingTime: 'Час читання',
    difficulty: 'Рівень',
    read: 'Читати',
    open: 'Відкрити',
    cancelDownload: 'Скасувати завантаження',
    about: 'Про книжку',
  },
};
