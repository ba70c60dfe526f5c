import type { Messages } from '../messages';

export const offlineDictionaries: Messages['offlineDictionaries'] = {
  title: 'Słowniki offline',
  introduction: 'Tłumacz dowolne formy słów i wyrażenia bez internetu, w pociągu czy w samolocie.',
  installed: 'Na tym urządzeniu',
  available: 'Do pobrania',
  listUnavailable: 'Nie udało się wczytać listy słowników.',
  licenses: 'Źródła i licencje',
  megabytes: '%{size} MB',
  unknownSize: 'Kilka MB',
  usedSpace: 'Zajmuje %{size}',
  preparing: 'Przygotowywanie…',
  progress: '%{percent} z %{size}',
  updateAvailable: 'Dostępna aktualizacja',
  ready: 'Słownik %{pair} działa już offline',
  actions: {
    download: 'Pobierz słownik %{pair}',
    update: 'Zaktualizuj słownik %{pair}',
    cancel: 'Anuluj pobieranie słownika %{pair}',
    remove: 'Usuń słownik %{pair}',
  },
  removal: {
    title: 'Usunąć słownik %{pair}?',
    message: 'Tłumaczenie znów będzie wymagać połączenia. Twoje zapisane słowa zostaną.',
    confirm: 'Usuń',
  },
  offer: {
    title: 'Tłumacz też bez internetu',
    message: 'Pobierz słownik %{pair}',
  },
  errors: {
    downloadFailed: 'Nie pobrano słownika. %{reason}',
    damaged: 'Plik dotarł uszkodzony. Spróbuj ponownie.',
    appOutdated: 'Najpierw zaktualizuj aplikację Glosa.',
  },
};
