import { LANGUAGES } from '@glosa/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OptionRow } from '../../components/OptionRow';
import { useLocalization, useSession } from '../../hooks/contexts';
import { useInstalledDictionaries } from '../../hooks/useOfflineDictionary';
import { useSettings } from '../../hooks/useRecords';
import { getErrorMessageKey } from '../../locales/getErrorMessageKey';
import { fetchDictionaryList } from '../../services/offlineDictionaries/dictionaryRequests';
import { OfflineDictionaryRow } from './OfflineDictionaryRow';

/** The installed dictionaries, then the others of one target language. */
export function OfflineDictionaryGroups(): ReactNode {
  const { api } = useSession();
  const { getText } = useLocalization();
  const { defaultSourceLang, defaultTargetLang } = useSettings();
  const [target, setTarget] = useState(defaultTargetLang);
  const installedDictionaries = useInstalledDictionaries();
  const {
    data: serverList,
    error,
    isPending,
    isFetching,
    refetch,
  } = useQuery({
    // A download can add a size to the server's list, so the list is fetched again after each one.
    queryKey: ['offlineDictionaries', installedDictionaries],
    queryFn: ({ signal }) => fetchDictionaryList(api, signal),
    placeholderData: keepPreviousData,
  });

  const installedSources = installedDictionaries
    .filter((pair) => pair.target === target)
    .map((pair) => pair.source);
  const availableSources = [...new Set([defaultSourceLang, ...LANGUAGES])].filter(
    (source) => source !== target && !installedSources.includes(source),
  );
  return (
    <>
      {installedDictionaries.length > 0 && (
        <ListGroup title={getText('offlineDictionaries.installed')}>
          {installedDictionaries.map((dictionary) => (
            <OfflineDictionaryRow key={dictionary.id} pair={dictionary} serverList={serverList} />
          ))}
        </ListGroup>
      )}
      <ListGroup title={getText('offlineDictionaries.available')}>
        {error ? (
          <ListRow
            icon="cloud-offline-outline"
            label={getText(getErrorMessageKey(error))}
            description={getText('offlineDictionaries.listUnavailable')}
          />
        ) : (
          <OptionRow
            icon="language-outline"
            title={getText('settings.translateTo')}
            options={LANGUAGES.map((value) => ({ value, label: getText(`common.languages.${value}`) }))}
            value={target}
            onChange={setTarget}
          />
        )}
        {!error &&
          availableSources.map((source) => (
            <OfflineDictionaryRow
              key={source}
              pair={{ source, target }}
              serverList={serverList}
              isLoading={isPending}
            />
          ))}
      </ListGroup>
      {error && <Button label={getText('common.retry')} isBusy={isFetching} onPress={() => void refetch()} />}
    </>
  );
}
