import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../hooks/contexts';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
  /** Shows a cross instead of the back arrow. */
  isModal?: boolean;
}

/** The bar of a pushed screen. The child is its one action. */
export function StackHeader({ title, isModal, children }: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { getText } = useLocalization();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={getText(isModal ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
      />
      {title !== undefined && (
        <AppText role="heading" variant="subtitle" numberOfLines={1} isCentered style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
