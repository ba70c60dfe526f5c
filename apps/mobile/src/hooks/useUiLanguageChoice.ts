import { UI_LANGUAGES, type UiLanguage } from '@glosa/domain';
import type { Option } from '../components/sheet/OptionSheet';
import { NATIVE_LANGUAGE_NAMES } from '../locales/nativeLanguageNames';
import { useLocalization } from './contexts';
import { usePreference } from './usePreference';

interface UiLanguageChoice {
  title: string;
  options: Option<UiLanguage | null>[];
  value: UiLanguage | null;
  onChange: (value: UiLanguage | null) => void;
}

/** Returns the props of an `OptionSheet` that sets the interface language. */
export function useUiLanguageChoice(): UiLanguageChoice {
  const { getText } = useLocalization();
  const [value, onChange] = usePreference('uiLanguage');
  const options = [
    { value: null, label: getText('settings.followDevice') },
    ...UI_LANGUAGES.map((language) => ({ value: language, label: NATIVE_LANGUAGE_NAMES[language] })),
  ];
  return { title: getText('settings.uiLanguage'), options, value, onChange };
}
