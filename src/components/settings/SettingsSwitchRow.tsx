import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs, radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { playHaptic } from '../haptics';
import { Touchable } from '../Touchable';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface Props extends Pick<SettingsRowProps, 'icon' | 'label' | 'description'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SettingsSwitchRow({ value, onChange, ...rowProps }: Props): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.short }) },
    ],
  }));

  function toggleValue(): void {
    playHaptic('selection');
    onChange(!value);
  }

  return (
    <Touchable role="switch" aria-checked={value} onPress={toggleValue}>
      <SettingsRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    padding: spacing.xxs,
    paddingRight: spacing.xxs + THUMB_TRAVEL,
    borderRadius: radii.round,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { backgroundColor: colors.brandFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.onBrand,
  },
}));
