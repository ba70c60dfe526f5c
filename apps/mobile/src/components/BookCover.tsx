import { COVER_HEIGHT, COVER_WIDTH, createCoverSvg, type CoverOptions } from '@glosa/cover';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { createStylesHook } from '../theme/useTheme';

const SPINE_COLORS = ['rgba(0, 0, 0, 0.28)', 'rgba(255, 255, 255, 0.2)', 'rgba(255, 255, 255, 0)'] as const;
const CORNER_RADII = {
  borderTopLeftRadius: 3,
  borderBottomLeftRadius: 3,
  borderTopRightRadius: 7,
  borderBottomRightRadius: 7,
};

interface BookCoverProps extends Pick<CoverOptions, 'palette' | 'motif'> {
  title: string;
  author: string;
  /** Without a loadable image, the cover is typeset from the title and author. */
  imageUri: string | null;
  width: number;
}

export function calculateCoverHeight(width: number): number {
  return (width * COVER_HEIGHT) / COVER_WIDTH;
}

export const BookCover = memo(function BookCover({
  title,
  author,
  imageUri,
  width,
  palette,
  motif,
}: BookCoverProps): ReactNode {
  const styles = useStyles();
  const gradientId = useId();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const height = calculateCoverHeight(width);
  return (
    <View aria-hidden testID="book-cover" style={[styles.shadow, { width, height }]}>
      <View style={styles.clip}>
        {imageUri !== null && imageUri !== failedUri ? (
          <Image
            source={{ uri: imageUri }}
            contentFit="cover"
            style={StyleSheet.absoluteFill}
            onError={() => setFailedUri(imageUri)}
          />
        ) : (
          <SvgXml
            xml={createCoverSvg({ title, author, palette, motif, gradientId })}
            width={width}
            height={height}
          />
        )}
        <LinearGradient
          colors={SPINE_COLORS}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.spine}
        />
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  shadow: { ...CORNER_RADII, backgroundColor: colors.surface, boxShadow: '0 2px 6px rgba(0, 0, 0, 0.22)' },
  clip: { ...CORNER_RADII, flex: 1, overflow: 'hidden' },
  spine: { position: 'absolute', top: 0, bottom: 0, left: 0, width: '7%' },
}));
