import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_HEIGHT, usePageFrame } from '../usePageFrame';

/** The bars have a fixed height, because the pages are laid out for the space between them. */
export const MAX_BAR_FONT_SCALE = 1.3;

interface ReaderBarProps extends PropsWithChildren {
  edge: 'top' | 'bottom';
  /** How far the bar extends past the text on each side, to align the glyphs of its icon buttons with it. */
  overhang?: number;
  gap?: number;
}

export function ReaderBar({ edge, overhang = 0, gap, children }: ReaderBarProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, usePageFrame().textArea.left - overhang);
  return (
    <View style={[styles.bar, { gap, marginHorizontal, marginTop: edge === 'top' ? top : 0 }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: BAR_HEIGHT, flexDirection: 'row', alignItems: 'center' } });
