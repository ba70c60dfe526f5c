import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RADII, SCREEN_PADDING, SPACING } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useTheme';

interface SheetNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  onPress?: () => void;
}

/** Takes the place of a translation. */
export function SheetNotice({ icon, title, message, onPress }: SheetNoticeProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} size={22} color={onPress ? 'accent' : 'textMuted'} />
      <View style={styles.texts}>
        <AppText variant="labelStrong" color={onPress ? 'accent' : 'text'} numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {message}
        </AppText>
      </View>
    </>
  );
  if (!onPress) return <View style={styles.notice}>{content}</View>;
  return (
    <Touchable aria-label={title} accessibilityHint={message} onPress={() => onPress()} style={styles.notice}>
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SCREEN_PADDING,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2 },
}));
