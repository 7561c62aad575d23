import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useReducedMotion } from './animation';
import { Backdrop } from './Backdrop';
import { KeyboardAvoidingView } from './KeyboardContainers';
import {
  createModalQueue,
  ModalQueueContext,
  useModalQueue,
} from './useModalQueue';

const ANIMATION_DURATION_MS = 200;
// react-native-animatable replaces a duration of 0 with its default of 1,000 ms.
const REDUCED_ANIMATION_DURATION_MS = 1;

export interface ModalControls {
  isVisible: boolean;
  /** Called for the backdrop, Android's back button and Escape. */
  onClose: () => void;
  /** Called after the exit animation. */
  onHidden?: () => void;
}

interface AppModalProps extends ModalControls {
  label: string;
  position: 'bottom' | 'center';
  children: ReactNode;
}

/** The only importer of react-native-modal. */
export function AppModal({
  isVisible,
  onClose,
  onHidden,
  label,
  position,
  children,
}: AppModalProps): ReactElement {
  const { isPresentable, markPresented, markHidden } = useModalQueue(isVisible);
  const [nestedQueue] = useState(createModalQueue);
  const window = useWindowDimensions();
  // On Android the window's height can exclude the system bars.
  const height = Math.max(window.height, useSafeAreaFrame().height);
  const paddingTop = useSafeAreaInsets().top;
  const durationMs = useReducedMotion()
    ? REDUCED_ANIMATION_DURATION_MS
    : ANIMATION_DURATION_MS;
  return (
    <Modal
      isVisible={isPresentable}
      aria-label={label}
      onBackButtonPress={onClose}
      onModalWillShow={markPresented}
      onModalHide={() => {
        markHidden();
        onHidden?.();
      }}
      animationIn={position === 'bottom' ? 'slideInUp' : 'fadeIn'}
      animationOut={position === 'bottom' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={1}
      customBackdrop={<Backdrop onPress={onClose} />}
      deviceWidth={window.width}
      deviceHeight={height}
      useNativeDriverForBackdrop={Platform.OS !== 'web'}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, styles[position], { paddingTop }]}
      >
        <ModalQueueContext value={nestedQueue}>{children}</ModalQueueContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
});
