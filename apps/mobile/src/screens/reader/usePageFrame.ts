import type { Rectangle } from '@glosa/page-layout';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

export const BAR_HEIGHT = MIN_TOUCH_SIZE;
const SIDE_MARGIN_WIDTH_SHARE = 1 / 15;
const VERTICAL_MARGIN = SPACING.xs;

export interface PageFrame {
  /** The size of the area between the two bars. */
  width: number;
  height: number;
  /** The distances from that area to the top and the bottom of the screen. */
  headerHeight: number;
  footerHeight: number;
  /** Relative to that area. */
  textArea: Rectangle;
}

/** Derived from the window, so that the first page does not wait for a layout event. */
export function usePageFrame(): PageFrame {
  const { width, height: windowHeight } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return useMemo(() => {
    const headerHeight = top + BAR_HEIGHT;
    const footerHeight = BAR_HEIGHT + Math.max(bottom, SPACING.sm);
    const height = windowHeight - headerHeight - footerHeight;
    const margin = Math.round(
      Math.max(
        width * SIDE_MARGIN_WIDTH_SHARE,
        (width - MAX_CONTENT_WIDTH) / 2,
        Math.max(left, right) + SPACING.sm,
      ),
    );
    const textArea = {
      left: margin,
      top: VERTICAL_MARGIN,
      width: width - 2 * margin,
      height: height - 2 * VERTICAL_MARGIN,
    };
    return { width, height, headerHeight, footerHeight, textArea };
  }, [bottom, left, right, top, width, windowHeight]);
}
