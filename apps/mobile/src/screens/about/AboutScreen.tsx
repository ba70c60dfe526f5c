import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { APP_NAME, AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useLocalization } from '../../hooks/contexts';
import { useShowError } from '../../hooks/useToast';
import { joinDetails } from '../../locales/formatWord';
import { SPACING } from '../../theme/tokens';
import { CREDIT_GROUPS, getLicenseUrl } from './credits';

export function AboutScreen(): ReactNode {
  const { getText } = useLocalization();
  const showError = useShowError('common.errors.linkFailed');
  const version = Constants.expoConfig?.version;

  function openLicense(license: string): void {
    Linking.openURL(getLicenseUrl(license)).catch(showError);
  }

  return (
    <Screen>
      <StackHeader title={getText('settings.about.title')} />
      <ScreenScrollView>
        <View style={styles.header}>
          <AppLogo size={64} />
          <AppText variant="serifHeadline" style={styles.name}>
            {APP_NAME}
          </AppText>
          {version !== undefined && (
            <AppText variant="label" color="textMuted">
              {getText('settings.about.version', { version })}
            </AppText>
          )}
        </View>
        {CREDIT_GROUPS.map(({ titleKey, credits }) => (
          <ListGroup key={titleKey} title={getText(titleKey)}>
            {credits.map(([name, authors, license]) => (
              <ListRow
                key={name}
                label={name}
                description={joinDetails([authors, license])}
                accessory={<Icon name="open-outline" size={16} color="textMuted" />}
                onPress={() => openLicense(license)}
              />
            ))}
          </ListGroup>
        ))}
        <AppText variant="label" color="textMuted" isCentered>
          {getText('settings.about.catalogNotice')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingTop: SPACING.lg },
  name: { marginTop: SPACING.md },
});
