import { LANGUAGES, replacePairLanguage, type LanguagePair } from '@glosa/domain';
import type { ReactNode } from 'react';
import { OptionRow } from '../../components/OptionRow';
import { useLocalization, useSession } from '../../hooks/contexts';
import { useSettings } from '../../hooks/useRecords';
import { useShowError } from '../../hooks/useToast';
import { saveDefaultLanguagePair } from '../../services/account/userSettings';

/** Edits one side of the default language pair. */
export function DefaultLanguageRow({ side }: { side: keyof LanguagePair }): ReactNode {
  const session = useSession();
  const { getText } = useLocalization();
  const showError = useShowError();
  const { defaultSourceLang, defaultTargetLang } = useSettings();
  const pair = { source: defaultSourceLang, target: defaultTargetLang };
  return (
    <OptionRow
      icon={side === 'source' ? 'book-outline' : 'language-outline'}
      title={getText(side === 'source' ? 'settings.translateFrom' : 'settings.translateTo')}
      options={LANGUAGES.map((value) => ({ value, label: getText(`common.languages.${value}`) }))}
      value={pair[side]}
      onChange={(language) =>
        void saveDefaultLanguagePair(session, replacePairLanguage(pair, side, language)).catch(showError)
      }
    />
  );
}
