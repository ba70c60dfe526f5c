import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useLocalization, useSession, useSyncEngine } from '../../hooks/contexts';
import { RADII, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { describeSyncState } from './describeSyncState';

const AVATAR_SIZE = 52;

/** The user's address and the state of sync. Pressing it starts a sync. */
export function AccountSummary({ now }: { now: number }): ReactNode {
  const styles = useStyles();
  const localization = useLocalization();
  const { email } = useSession().user;
  const syncEngine = useSyncEngine();
  const { icon, color, text } = describeSyncState(useStore(syncEngine.store), now, localization);
  return (
    <Touchable
      accessibilityHint={localization.getText('profile.sync.syncNow')}
      onPress={() => void syncEngine.requestSync()}
      style={styles.row}
    >
      <View aria-hidden style={styles.avatar}>
        <AppText variant="title" color="onAccent" allowFontScaling={false}>
          {email.charAt(0).toUpperCase()}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </AppText>
        <View style={styles.status}>
          <Icon name={icon} size={16} color={color} />
          <AppText variant="caption" color="textMuted" style={styles.texts}>
            {text}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
}));
