import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../constants/icons';
import { fontScaleLimits, radii } from '../constants/theme';
import type { Tone } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const MARKER_SIZE = 28;

interface Props {
  round: boolean;
  /** Fills the marker. */
  tone?: Tone;
  /** Replaces `text`. */
  icon?: IconName;
  text?: string;
}

/** Returns "A" for `index` 0, "B" for 1, and so on. */
export function getOptionLetter(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}

/** The decorative letter, rank or tick at the start of a choice. */
export function ChoiceMarker({ round, tone, icon, text }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.marker,
        round && styles.round,
        !text && !tone && styles.empty,
        tone && { backgroundColor: colors[tone] },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={18} color="background" />
      ) : (
        <AppText
          variant="badge"
          color={tone ? 'background' : 'textSecondary'}
          maxFontSizeMultiplier={fontScaleLimits.fixedArea}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.surfaceRaised,
  },
  round: { borderRadius: radii.round },
  empty: { borderWidth: 1.5, borderColor: colors.controlBorder, backgroundColor: colors.surface },
}));
