import { useEffect, useRef, type ComponentType, type ReactNode } from 'react';
import { Platform, type ModalProps } from 'react-native';

const PresetModal = jest.requireActual<{ default: ComponentType<ModalProps> }>(
  '@react-native/jest-preset/jest/mocks/Modal',
).default;

/** Adds the `onDismiss` event of iOS, which the preset's mock never emits. */
export default function ModalMock(props: ModalProps): ReactNode {
  const { visible = true, onDismiss } = props;
  const wasVisibleRef = useRef(visible);

  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisibleRef.current && !visible) onDismiss?.();
    wasVisibleRef.current = visible;
  }, [onDismiss, visible]);

  return <PresetModal {...props} />;
}
