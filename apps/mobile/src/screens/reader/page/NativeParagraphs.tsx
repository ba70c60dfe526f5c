import type { NativeParagraph } from '@glosa/page-layout';
import type { ReactNode } from 'react';
import { ScrollView, Text, type ViewStyle } from 'react-native';
import { useTheme } from '../../../theme/useTheme';
import { StyledRuns } from '../StyledRuns';

interface NativeParagraphsProps {
  paragraphs: NativeParagraph[];
  style: ViewStyle;
}

/** It scrolls only if a system font is wider than the layout's estimate, so that no text is cut off. */
export function NativeParagraphs({ paragraphs, style }: NativeParagraphsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView testID="reader-native-text" alwaysBounceVertical={false} persistentScrollbar style={style}>
      {paragraphs.map((paragraph) => (
        <Text
          key={paragraph.start}
          allowFontScaling={false}
          style={{
            marginTop: paragraph.spaceBefore,
            fontFamily: paragraph.font.face,
            fontSize: paragraph.font.styleSize,
            lineHeight: paragraph.lineHeight,
            textAlign: paragraph.align,
            writingDirection: paragraph.isRightToLeft ? 'rtl' : 'ltr',
            color: colors.text,
          }}
        >
          <StyledRuns block={paragraph.block} range={paragraph} baseFace={paragraph.font.face} />
        </Text>
      ))}
    </ScrollView>
  );
}
