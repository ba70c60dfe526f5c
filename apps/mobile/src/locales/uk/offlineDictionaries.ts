import type { Messages } from '../messages';

export const offlineDictionaries: Messages['offlineDictionaries'] = {
  title: 'Офлайн-словники',
  introduction: 'Перекладайте будь-які форми слів і вислови без інтернету, у потязі чи в літаку.',
  installed: 'На цьому пристрої',
  available: 'Доступні для завантаження',
  listUnavailable: 'Не вдалося завантажити список словників.',
  licenses: 'Джерела та ліцензії',
  megabytes: '%{size} МБ',
  unknownSize: 'Кілька МБ',
  usedSpace: 'Займає %{size}',
  preparing: 'Підготовка…',
  progress: '%{percent} з %{size}',
  updateAvailable: 'Є оновлення',
  ready: 'Словник %{pair} уже працює офлайн',
  actions: {
    download: 'Завантажити словник %{pair}',
    update: 'Оновити словник %{pair}',
    cancel: 'Скасувати завантаження словника %{pair}',
    remove: 'Видалити словник %{pair}',
  },
  removal: {
    title: 'Видалити словник %{pair}?',
    message: 'Для перекладу знову буде потрібне з’єднання. Ваші збережені слова залишаться.',
    confirm: 'Видалити',
  },
  offer: {
    title: 'Перекладайте без інтернету',
    message: 'Завантажте словник %{pair}',
  },
  errors: {
    downloadFailed: 'Словник не завантажено. %{reason}',
    damaged: 'Файл надійшов пошкодженим. Спробуйте ще раз.',
    appOutdated: 'Спершу оновіть застосунок Glosa.',
  },
};
