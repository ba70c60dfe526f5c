import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SheetController } from '../../hooks/useSheet';
import { SCREEN_PADDING, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ToastView } from '../ToastHost';
import { SheetSurface } from './SheetSurface';
import { useSheetAnimation } from './useSheetAnimation';

const BACKDROP_OPACITY = 0.45;
/**
 * `onModalHide` precedes the dismissal of the iOS view controller, and UIKit drops a picker or a modal that is
 * presented in between. `onDismiss` follows the dismissal, but Android does not emit it.
 */
const HIDDEN_EVENT_PROP = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

interface SheetProps extends PropsWithChildren {
  controller: SheetController;
  title?: string;
  /** Gives the sheet the full height and leaves padding and scrolling to its children, such as a FlatList. */
  isFullHeight?: boolean;
  /** Leaves the screen undimmed, for a sheet whose controls change it. */
  isBackdropClear?: boolean;
}

/** A modal bottom sheet. Its children are mounted only while it is open. */
export function Sheet({ controller, title, isFullHeight, isBackdropClear, children }: SheetProps): ReactNode {
  const { isVisible, closeSheet, handleHidden } = controller;
  const animationProps = useSheetAnimation();
  const { top, left, right } = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [isFullyOpen, setIsFullyOpen] = useState(false);

  const heading = title !== undefined && (
    <AppText role="heading" variant="subtitle" style={styles.title}>
      {title}
    </AppText>
  );
  return (
    <Modal
      {...animationProps}
      isVisible={isVisible}
      statusBarTranslucent
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      // The default backdrop is an unlabelled control that screen readers focus first.
      customBackdrop={<View style={styles.backdrop} />}
      backdropOpacity={isBackdropClear ? 0 : BACKDROP_OPACITY}
      onBackButtonPress={closeSheet}
      onModalShow={() => setIsFullyOpen(true)}
      onModalWillHide={() => setIsFullyOpen(false)}
      {...{ [HIDDEN_EVENT_PROP]: handleHidden }}
      style={styles.modal}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: top + SPACING.xl, paddingLeft: left, paddingRight: right }]}
        >
          <Pressable aria-hidden onPress={closeSheet} style={StyleSheet.absoluteFill} />
          <SheetSurface draggableContent={heading} onClose={closeSheet} isFullHeight={isFullHeight}>
            {isFullHeight ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
          </SheetSurface>
        </KeyboardAvoidingView>
        {/* Blocks the second tap of a double tap, which would hit the backdrop or a control that slides by. */}
        {!isFullyOpen && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        {isVisible && <ToastView showsErrorsOnly />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  container: { flex: 1, justifyContent: 'flex-end' },
  title: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.lg },
});
