import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs, radii, spacing, typography } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Row } from '../Row';

const DOT_DELAYS_MS = [0, 100, 200];

export function TypingIndicator(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row accessible role="img" aria-label={t('player.history.typing')} gap="xs" style={styles.dots}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <PulsingDot key={delayMs} delayMs={delayMs} />
      ))}
    </Row>
  );
}

function PulsingDot({ delayMs }: { delayMs: number }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(0.4);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withRepeat(withTiming(1, { duration: durationsMs.long }), -1, true);
    opacity.set(withDelay(delayMs, pulse));
  }, [delayMs, opacity]);

  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  dots: { height: typography.body.lineHeight },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
}));
