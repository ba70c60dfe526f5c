import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { useLocalization } from '../../hooks/contexts';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { BottomBar } from './BottomBar';

interface TaskProgressBarProps {
  title: string;
  subject: string;
  percent: number;
  onCancel: () => void;
}

/** An import or a download. The spinner is native, so it keeps turning while the JavaScript thread is busy. */
export function TaskProgressBar({ title, subject, percent, onCancel }: TaskProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const { getText } = useLocalization();
  return (
    <BottomBar
      icon={<ActivityIndicator aria-hidden color={colors.accent} />}
      action={<Button isCompact variant="text" label={getText('common.cancel')} onPress={onCancel} />}
    >
      <AppText variant="labelStrong" numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
        {subject}
      </AppText>
      <ProgressBar percent={percent} style={styles.progressBar} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({ progressBar: { marginTop: SPACING.sm } });
