import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Modal } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface Props {
  visible: boolean;
  /** Called by the Android back button and by VoiceOver's escape gesture. */
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An edge-to-edge modal. It is a separate native window, so it has its own gesture root. */
export function AppModal({ visible, onClose, ...rootProps }: Props): ReactElement {
  // A modal would otherwise stay above the screen that a mail link opens.
  const isShown = useIsFocused() && visible;

  useEffect(() => {
    if (isShown) Keyboard.dismiss();
  }, [isShown]);

  return (
    <Modal
      visible={isShown}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView {...rootProps} onAccessibilityEscape={onClose} />
    </Modal>
  );
}
