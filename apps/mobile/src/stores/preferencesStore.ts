import type { UiLanguage } from '@glosa/domain';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage, TimeOfDay } from '../services/dependencies';
import { getDeviceKey } from '../services/storageKeys';

export type PageThemeName = 'light' | 'sepia' | 'dark';
export type ReviewDirection = 'wordToTranslation' | 'translationToWord' | 'cloze';

/** The settings that belong to the device and do not sync. Null follows the system. */
export interface Preferences {
  uiLanguage: UiLanguage | null;
  colorScheme: 'light' | 'dark' | null;
  bookshelfView: 'grid' | 'list';
  bookshelfSort: 'lastOpened' | 'title' | 'progress';
  pageTheme: PageThemeName | null;
  fontSize: number | null;
  lineSpacing: number;
  typeface: 'serif' | 'sans';
  textAlignment: 'left' | 'justified';
  underlinesSavedWords: boolean;
  reviewDirection: ReviewDirection;
  /** Null turns the daily reminder off. */
  reminderTime: TimeOfDay | null;
  /** The pairs whose offline dictionary the Translation Sheet has offered. */
  offeredDictionaryPairIds: string[];
}

const DEFAULT_PREFERENCES: Preferences = {
  uiLanguage: null,
  colorScheme: null,
  bookshelfView: 'grid',
  bookshelfSort: 'lastOpened',
  pageTheme: null,
  fontSize: null,
  lineSpacing: 1.55,
  typeface: 'serif',
  textAlignment: 'justified',
  underlinesSavedWords: true,
  reviewDirection: 'wordToTranslation',
  reminderTime: null,
  offeredDictionaryPairIds: [],
};

export type PreferencesStore = Mutate<StoreApi<Preferences>, [['zustand/persist', unknown]]>;

/** The store holds the defaults until `persist.rehydrate` resolves. */
export function createPreferencesStore(storage: KeyValueStorage): PreferencesStore {
  return createStore<Preferences>()(
    persist(() => DEFAULT_PREFERENCES, {
      name: getDeviceKey('preferences'),
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
