import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { durationsMs } from '../constants/theme';

const enteringAnimation = FadeInDown.duration(durationsMs.medium);

/** Fades its children in on mount. Reanimated skips the animation under reduced motion. */
export function Reveal(viewProps: ViewProps): ReactElement {
  return <Animated.View entering={enteringAnimation} {...viewProps} />;
}
