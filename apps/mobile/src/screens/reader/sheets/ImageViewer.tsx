import type { ImageBlock } from '@glosa/book-parser';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { useLocalization, useSession } from '../../../hooks/contexts';
import { getBookImageUri } from '../../../services/books/bookFiles';
import { DARK_THEME, PAGE_THEMES } from '../../../theme/themes';
import { SPACING } from '../../../theme/tokens';
import { ThemeContext } from '../../../theme/useTheme';
import { useReader } from '../readerContext';
import type { ReaderSheetProps } from './sheetRequest';
import { useImageZoom } from './useImageZoom';

export function ImageViewer({ controller, block }: ReaderSheetProps & { block: ImageBlock }): ReactNode {
  const session = useSession();
  const { bookId } = useReader();
  const { getText } = useLocalization();
  const frame = useWindowDimensions();
  const { top, right } = useSafeAreaInsets();
  const fitScale = Math.min(frame.width / block.width, frame.height / block.height);
  const imageSize = { width: block.width * fitScale, height: block.height * fitScale };
  const { zoomGesture, zoomStyle } = useImageZoom(imageSize, frame);
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={controller.closeSheet}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView>
        <GestureDetector gesture={zoomGesture}>
          <View collapsable={false} style={styles.backdrop}>
            <Animated.View style={zoomStyle}>
              <Image
                accessible
                accessibilityLabel={block.description ?? getText('reader.image')}
                source={getBookImageUri(session, bookId, block.imageName)}
                cachePolicy="none"
                allowDownscaling={false}
                style={[styles.image, imageSize]}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <ThemeContext value={DARK_THEME}>
          <IconButton
            icon="close"
            background="raised"
            label={getText('common.close')}
            onPress={controller.closeSheet}
            style={[styles.closeButton, { top: top + SPACING.sm, right: right + SPACING.lg }]}
          />
        </ThemeContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: PAGE_THEMES.dark.page,
  },
  image: { backgroundColor: PAGE_THEMES.light.page },
  closeButton: { position: 'absolute' },
});
