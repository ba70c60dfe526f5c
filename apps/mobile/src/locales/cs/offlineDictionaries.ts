import type { Messages } from '../messages';

export const offlineDictionaries: Messages['offlineDictionaries'] = {
  title: 'Offline slovníky',
  introduction: 'Překládejte libovolné tvary slov i slovní spojení bez připojení, ve vlaku i v letadle.',
  installed: 'V tomto zařízení',
  available: 'Ke stažení',
  listUnavailable: 'Seznam slovníků se nepodařilo načíst.',
  licenses: 'Zdroje a licence',
  megabytes: '%{size} MB',
  unknownSize: 'Několik MB',
  usedSpace: 'Zabírá %{size}',
  preparing: 'Připravuje se…',
  progress: '%{percent} z %{size}',
  updateAvailable: 'Dostupná aktualizace',
  ready: 'Slovník %{pair} už funguje offline',
  actions: {
    download: 'Stáhnout slovník %{pair}',
    update: 'Aktualizovat slovník %{pair}',
    cancel: 'Zrušit stahování slovníku %{pair}',
    remove: 'Odebrat slovník %{pair}',
  },
  removal: {
    title: 'Odebrat slovník %{pair}?',
    message: 'Překlad bude znovu vyžadovat připojení. Vaše uložená slova zůstanou.',
    confirm: 'Odebrat',
  },
  offer: {
    title: 'Překládejte i bez připojení',
    message: 'Stáhněte si slovník %{pair}',
  },
  errors: {
    downloadFailed: 'Slovník se nepodařilo stáhnout. %{reason}',
    damaged: 'Soubor dorazil poškozený. Zkuste to znovu.',
    appOutdated: 'Nejprve aktualizujte aplikaci Glosa.',
  },
};
