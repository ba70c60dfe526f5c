import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';
import { RADII, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { FormScrollView } from './FormScrollView';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  icon: IconName;
  heading: string;
  message: string;
  isDestructive?: boolean;
}

/** A pushed screen that explains one action. The children are its form. */
export function FormScreen({
  title,
  icon,
  heading,
  message,
  isDestructive,
  children,
}: FormScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <Screen>
      <StackHeader title={title} />
      <FormScrollView>
        <View style={[styles.iconCircle, isDestructive && styles.destructiveCircle]}>
          <Icon name={icon} size={32} color={isDestructive ? 'danger' : 'accent'} />
        </View>
        <AppText role="heading" variant="title" isCentered>
          {heading}
        </AppText>
        <AppText color="textMuted" isCentered style={styles.message}>
          {message}
        </AppText>
        {children}
      </FormScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  iconCircle: {
    alignSelf: 'center',
    marginTop: SPACING.lg,
    padding: 20,
    borderRadius: RADII.full,
    backgroundColor: colors.accentContainer,
  },
  destructiveCircle: { backgroundColor: colors.surface },
  message: { marginBottom: SPACING.sm },
}));
