import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppStores } from '../../hooks/contexts';
import { SheetSurface } from './SheetSurface';
import { useSheetAnimation } from './useSheetAnimation';

interface InlineSheetProps extends PropsWithChildren {
  isVisible: boolean;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

/** A bottom sheet that leaves the screen behind it usable. Its parent must fill the screen. */
export function InlineSheet({ isVisible, onClose, onHeightChange, children }: InlineSheetProps): ReactNode {
  const animationProps = useSheetAnimation();
  const { left, right } = useSafeAreaInsets();
  const { toast } = useAppStores();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isVisible) return;
    toast.setState({ inlineSheetHeight: height });
    return () => toast.setState({ inlineSheetHeight: 0 });
  }, [height, isVisible, toast]);

  // The newest back handler runs first, so subscribing on open precedes the navigator's.
  useEffect(() => {
    if (!isVisible || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible, onClose]);

  return (
    <Modal
      {...animationProps}
      isVisible={isVisible}
      coverScreen={false}
      hasBackdrop={false}
      style={[styles.modal, { paddingLeft: left, paddingRight: right }]}
    >
      <SheetSurface
        draggableContent={children}
        onClose={onClose}
        onLayout={({ nativeEvent: { layout } }) => {
          setHeight(layout.height);
          onHeightChange(layout.height);
        }}
      />
    </Modal>
  );
}

const styles = StyleSheet.create({ modal: { margin: 0, justifyContent: 'flex-end' } });
