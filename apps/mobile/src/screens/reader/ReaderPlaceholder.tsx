import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { useLocalization } from '../../hooks/contexts';
import { SPACING } from '../../theme/tokens';

/** A book usually opens sooner, and a skeleton would only flash. */
const SKELETON_DELAY_MS = 250;
const SKELETON_LINE_COUNT = 12;
const SKELETON_PARAGRAPH_LINE_COUNT = 4;

/** Stands in for the pages of a book that is not open. */
export function ReaderPlaceholder({ children }: PropsWithChildren): ReactNode {
  return (
    <Screen>
      <StackHeader />
      {children}
    </Screen>
  );
}

export function ReaderSkeleton(): ReactNode {
  const { getText } = useLocalization();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  if (!isVisible) return null;
  return (
    <ReaderPlaceholder>
      <View accessible role="progressbar" aria-label={getText('common.loading')} style={styles.lines}>
        {Array.from({ length: SKELETON_LINE_COUNT }, (_, index) => (
          <Skeleton
            key={index}
            height={14}
            width={(index + 1) % SKELETON_PARAGRAPH_LINE_COUNT === 0 ? '60%' : '100%'}
          />
        ))}
      </View>
    </ReaderPlaceholder>
  );
}

const styles = StyleSheet.create({ lines: { gap: SPACING.lg, padding: SPACING.xl } });
