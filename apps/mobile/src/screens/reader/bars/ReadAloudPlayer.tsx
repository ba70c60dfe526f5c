import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useLocalization } from '../../../hooks/contexts';
import { RADII } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useTheme';
import { useReader } from '../readerContext';
import { BAR_HEIGHT } from '../usePageFrame';
import { MAX_BAR_FONT_SCALE, ReaderBar } from './ReaderBar';

/** Takes the footer's space, so that it covers no text. */
export function ReadAloudPlayer(): ReactNode {
  const styles = useStyles();
  const { getText } = useLocalization();
  const player = useStore(useReader().readAloudStore);
  const { isPlaying, rate } = player;
  return (
    <ReaderBar edge="bottom">
      <View style={styles.player}>
        <Touchable
          aria-label={getText('reader.readAloud.speed', { rate })}
          onPress={() => player.cycleRate()}
          style={styles.sideButton}
        >
          <AppText variant="labelStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} isCentered>
            {getText('reader.readAloud.rate', { rate })}
          </AppText>
        </Touchable>
        <IconButton
          icon="play-skip-back"
          iconSize={20}
          label={getText('reader.readAloud.previous')}
          onPress={player.readPreviousSentence}
        />
        <IconButton
          icon={isPlaying ? 'pause-circle' : 'play-circle'}
          iconSize={40}
          color="accent"
          label={getText(isPlaying ? 'reader.readAloud.pause' : 'reader.readAloud.resume')}
          onPress={isPlaying ? player.pauseReading : player.resumeReading}
        />
        <IconButton
          icon="play-skip-forward"
          iconSize={20}
          label={getText('reader.readAloud.next')}
          onPress={player.readNextSentence}
        />
        <IconButton
          icon="close"
          iconSize={22}
          label={getText('reader.readAloud.stop')}
          onPress={player.stopReading}
          style={styles.sideButton}
        />
      </View>
    </ReaderBar>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  player: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
  },
  sideButton: { width: 64, height: BAR_HEIGHT, justifyContent: 'center' },
}));
