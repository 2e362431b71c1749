import { useKeyboardState } from 'react-native-keyboard-controller';

import { useScaledWindow } from './useScaledWindow';

interface PlayerLayout {
  /** The window is short for its font size, so the vital signs scroll with the chat. */
  isShort: boolean;
  /** The keyboard is open in a short window, so only the content and its input remain. */
  isMinimal: boolean;
}

export function usePlayerLayout(): PlayerLayout {
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { isShort } = useScaledWindow();
  return { isShort, isMinimal: isShort && isKeyboardVisible };
}
