import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import {
  isModalDismissing,
  recordModalDismissal,
  waitForModalDismissal,
} from '../../../context/modalDismissal';
import { DoubleTapBlocker } from './DoubleTapBlocker';

interface ModalLayerProps {
  /** The accessible name. */
  label: string;
  /** Called for Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A transparent full-screen `Modal` that is safe to mount in the commit that unmounts another. */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  useLayoutEffect(() => recordModalDismissal, []);

  useEffect(() => {
    // Otherwise the input under the modal gets its keyboard back when the modal closes.
    Keyboard.dismiss();
    const showModal = (): void => setIsVisible(true);
    if (isModalDismissing()) void waitForModalDismissal().then(showModal);
    else showModal();
  }, []);

  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={onRequestClose}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        {children}
        <DoubleTapBlocker />
      </GestureHandlerRootView>
    </Modal>
  );
}
