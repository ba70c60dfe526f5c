import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { APP_NAME, AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { FormScrollView } from '../../components/FormScrollView';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { Touchable } from '../../components/Touchable';
import { useAppStores, useLocalization } from '../../hooks/contexts';
import { useSheet } from '../../hooks/useSheet';
import { useUiLanguageChoice } from '../../hooks/useUiLanguageChoice';
import { joinDetails } from '../../locales/formatWord';
import { NATIVE_LANGUAGE_NAMES } from '../../locales/nativeLanguageNames';
import type { SignedOutScreenProps } from '../../navigation/routes';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { CredentialsForm } from './CredentialsForm';
import { TranslationSample } from './TranslationSample';

/** A shorter window omits the sample and shrinks the logo, so that the form needs no scrolling. */
const MIN_FULL_LAYOUT_HEIGHT = 720;
const COMPACT_LOGO_SIZE = 52;

function UiLanguageButton(): ReactNode {
  const styles = useStyles();
  const { language } = useLocalization();
  const uiLanguageChoice = useUiLanguageChoice();
  const sheet = useSheet();
  return (
    <>
      <Touchable
        aria-label={joinDetails([uiLanguageChoice.title, NATIVE_LANGUAGE_NAMES[language]])}
        onPress={sheet.openSheet}
        style={styles.languageButton}
      >
        <Icon name="globe-outline" size={16} color="textMuted" />
        <AppText variant="labelMedium" color="textMuted">
          {NATIVE_LANGUAGE_NAMES[language]}
        </AppText>
        <Icon name="chevron-down" size={14} color="textMuted" />
      </Touchable>
      <OptionSheet controller={sheet} {...uiLanguageChoice} />
    </>
  );
}

export function WelcomeScreen({ navigation }: SignedOutScreenProps<'Welcome'>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { getText } = useLocalization();
  const isCompact = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  const expiredSessionEmail = useStore(useAppStores().auth, (state) => state.expiredSessionEmail);

  return (
    <Screen
      backdrop={
        <LinearGradient colors={[colors.accentContainer, colors.background]} style={styles.gradient} />
      }
    >
      <FormScrollView>
        <View style={styles.brand}>
          <UiLanguageButton />
          <AppLogo size={isCompact ? COMPACT_LOGO_SIZE : undefined} />
          <AppText role="heading" variant="serifDisplay" style={styles.name}>
            {APP_NAME}
          </AppText>
          <AppText color="textMuted" isCentered>
            {getText('auth.tagline')}
          </AppText>
        </View>
        {!isCompact && <TranslationSample />}
        {expiredSessionEmail !== null && (
          <View role="alert" style={styles.notice}>
            <AppText variant="label" color="warning" isCentered>
              {getText('auth.sessionExpired')}
            </AppText>
          </View>
        )}
        <CredentialsForm
          initialEmail={expiredSessionEmail ?? ''}
          onResetPassword={(email) => navigation.navigate('ResetRequest', { email })}
        />
      </FormScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '45%' },
  brand: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
  name: { marginTop: SPACING.sm },
  languageButton: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.full,
    backgroundColor: colors.background,
  },
  notice: { padding: SPACING.md, borderRadius: RADII.control, backgroundColor: colors.warningContainer },
}));
