import { LANGUAGES, type Language, type LanguagePair } from '@glosa/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLocalization, useSession } from '../../hooks/contexts';
import { useShowError } from '../../hooks/useToast';
import { formatLanguagePair } from '../../locales/formatWord';
import { NATIVE_LANGUAGE_NAMES } from '../../locales/nativeLanguageNames';
import { saveDefaultLanguagePair } from '../../services/account/userSettings';
import { SPACING } from '../../theme/tokens';

const OTHER_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');

/** The first screen of an account that has no language pair. One tap chooses a pair that includes English. */
export function LanguageChoiceScreen(): ReactNode {
  const session = useSession();
  const { getText } = useLocalization();
  const showError = useShowError();
  const [isLearningEnglish, setIsLearningEnglish] = useState(true);

  function getPair(language: Language): LanguagePair {
    return isLearningEnglish ? { source: 'en', target: language } : { source: language, target: 'en' };
  }

  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.header}>
          <AppLogo size={56} />
          <AppText role="heading" variant="headline" isCentered>
            {getText('auth.languageChoice.title')}
          </AppText>
        </View>
        <SegmentedControl
          options={[
            { value: true, label: getText('common.languages.en') },
            { value: false, label: getText('auth.languageChoice.otherLanguage') },
          ]}
          value={isLearningEnglish}
          onChange={setIsLearningEnglish}
        />
        <ListGroup title={getText(isLearningEnglish ? 'settings.translateTo' : 'settings.translateFrom')}>
          {OTHER_LANGUAGES.map((language) => (
            <ListRow
              key={language}
              label={
                isLearningEnglish ? NATIVE_LANGUAGE_NAMES[language] : getText(`common.languages.${language}`)
              }
              value={formatLanguagePair(getPair(language))}
              hasChevron
              onPress={() => void saveDefaultLanguagePair(session, getPair(language)).catch(showError)}
            />
          ))}
        </ListGroup>
        <AppText variant="label" color="textMuted" isCentered>
          {getText('auth.languageChoice.hint')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.lg, paddingTop: SPACING.xxl },
});
