import type { Messages } from '../messages';

export const catalog: Messages['catalog'] = {
  search: 'Hledat název nebo autora',
  allSubjects: 'Vše',
  firstBooks: 'Vhodné na začátek',
  allBooks: 'Veškerá klasika',
  minutes: '%{minutes} min',
  hours: '%{hours} h',
  approximateTime: 'Asi %{time}',
  difficulties: { easy: 'Lehká', medium: 'Střední', hard: 'Těžká' },
  offline: {
    title: 'Katalog vyžaduje připojení',
    message: 'Knihy ve své knihovně můžete číst dál.',
  },
  noMatch: {
    title: 'Žádné knihy nenalezeny',
    message: 'Zadejte jiný název, autora nebo téma v angličtině.',
    showAll: 'Zobrazit všechny knihy',
  },
  empty: {
    title: 'Katalog je prázdný',
    message: 'Můžete si importovat vlastní knihy.',
  },
  detail: {
    published: 'Rok vydání',
    readingTime: 'Doba čtení',
    difficulty: 'Obtížnost',
    read: 'Číst',
    open: 'Otevřít',
    cancelDownload: 'Zrušit stahování',
    about: 'O knize',
  },
};
