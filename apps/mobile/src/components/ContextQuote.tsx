import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useLocalization } from '../hooks/contexts';
import type { ContextSegment } from '../services/dictionary/contextSegments';
import { SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';

/** Has one length for every word, so that it gives no hint. */
const MASK = '______';

interface ContextQuoteProps {
  segments: ContextSegment[];
  /** Hides the marked segments, from screen readers too. */
  isMasked?: boolean;
}

/** The sentence of a saved word, with the word marked. */
export function ContextQuote({ segments, isMasked }: ContextQuoteProps): ReactNode {
  const styles = useStyles();
  const { getText } = useLocalization();
  const maskedLabel = segments
    .map(({ text, isMarked }) => (isMarked ? `(${getText('dictionary.review.omittedWord')})` : text))
    .join('');
  return (
    <View style={styles.quote}>
      <AppText variant="quote" aria-label={isMasked ? maskedLabel : undefined}>
        {segments.map(({ text, isMarked }, index) =>
          isMarked ? (
            <Text key={index} testID="context-mark" style={styles.mark}>
              {isMasked ? MASK : text}
            </Text>
          ) : (
            text
          ),
        )}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  quote: { alignSelf: 'stretch', paddingLeft: SPACING.md, borderLeftWidth: 3, borderColor: colors.accent },
  mark: { borderRadius: 4, backgroundColor: colors.selection },
}));
