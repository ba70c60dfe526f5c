import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect, Text } from 'react-native-svg';
import { FONTS } from '../theme/tokens';

export const APP_NAME = 'Glosa';

const GRADIENT_COLORS = ['#4A90D9', '#1F5AA6'] as const;
const UNDERLINE_COLOR = '#FBBF24';
const CORNER_RADIUS_RATIO = 0.26;

/** The app's mark: an underlined initial. It has the same colors in every theme. */
export function AppLogo({ size = 72 }: { size?: number }): ReactNode {
  const borderRadius = size * CORNER_RADIUS_RATIO;
  return (
    <View aria-hidden style={[styles.shadow, { width: size, height: size, borderRadius }]}>
      <LinearGradient
        colors={GRADIENT_COLORS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={{ borderRadius }}
      >
        <Svg width={size} height={size} viewBox="0 0 72 72">
          <Text
            x={36}
            y={48}
            textAnchor="middle"
            fontFamily={FONTS.serifSemiBold}
            fontSize={44}
            fill="#FFFFFF"
          >
            {APP_NAME.charAt(0)}
          </Text>
          <Rect x={21} y={53} width={30} height={4} rx={2} fill={UNDERLINE_COLOR} />
        </Svg>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({ shadow: { boxShadow: '0 6px 16px rgba(37, 105, 189, 0.3)' } });
