import type { CatalogEntry } from '@glosa/domain';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { WordFilter } from '../services/dictionary/wordFilter';

export type TabRoutes = {
  Bookshelf: undefined;
  /** A new `sourceRouteKey` clears the search, also when `subject` is the same as before. */
  Catalog: { subject: string; sourceRouteKey: string } | undefined;
  Dictionary: undefined;
  Profile: undefined;
};

export type SignedInRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ShelfManager: undefined;
  BookDetail: { entry: CatalogEntry };
  /** With `previewLocator`, the Reader opens at that page and leaves the reading position as it is. */
  Reader: { bookId: string; previewLocator?: string };
  WordDetail: { wordId: string };
  Review: { filter: WordFilter };
  Settings: undefined;
  OfflineDictionaries: undefined;
  ReaderDefaults: undefined;
  About: undefined;
  DeleteAccount: undefined;
};

export type SignedOutRoutes = {
  Welcome: undefined;
  ResetRequest: { email: string };
  ResetConfirm: { email: string };
};

export type SignedOutScreenProps<Name extends keyof SignedOutRoutes> = NativeStackScreenProps<
  SignedOutRoutes,
  Name
>;

export type SignedInScreenProps<Name extends keyof SignedInRoutes> = NativeStackScreenProps<
  SignedInRoutes,
  Name
>;

export function useSignedInNavigation(): NativeStackNavigationProp<SignedInRoutes> {
  return useNavigation<NativeStackNavigationProp<SignedInRoutes>>();
}
