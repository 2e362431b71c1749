import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface Props {
  children: ReactNode;
}

/**
 * Ignores touches for an instant after mounting, so that the second tap of a double tap cannot
 * press the button that replaced the first one.
 */
export function DoubleTapGuard({ children }: Props): ReactElement {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View style={[styles.content, isBlocking && styles.blocking]}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  blocking: { pointerEvents: 'box-only' },
});
