import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** Returns a list's `refreshControl`, which spins until `refreshContent` resolves. */
export function useRefreshControl(refreshContent: () => Promise<void>): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshContent();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void runRefresh()}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
