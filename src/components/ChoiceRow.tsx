import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { TonedIcon } from '../constants/icons';
import { radii, sizes, spacing } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type ChoiceVerdict = 'correct' | 'wrong' | 'missed' | 'dimmed';

const MARKER_SIZE = 28;

const highlights: Record<ChoiceVerdict | 'checked' | 'unchecked', TonedIcon | null> = {
  checked: { icon: 'checkmark', tone: 'brand' },
  correct: { icon: 'checkmark', tone: 'success' },
  wrong: { icon: 'close', tone: 'danger' },
  missed: { icon: 'alert', tone: 'warning' },
  dimmed: null,
  unchecked: null,
};

interface Props {
  /** A radio has a round marker and a checkbox a square one. */
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  /** Omit to make the row read-only. */
  onPress?: () => void;
  description?: string;
  /** Shown in the marker until a verdict's icon replaces it. */
  letter?: string;
  verdict?: ChoiceVerdict;
  trailingLabel?: string;
  trailing?: ReactNode;
}

export function ChoiceRow({
  role,
  label,
  checked,
  onPress,
  description,
  letter,
  verdict,
  trailingLabel,
  trailing,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const highlight = highlights[verdict ?? (checked ? 'checked' : 'unchecked')];
  const markerIcon = verdict || !letter ? highlight?.icon : undefined;

  function handlePress(): void {
    playHaptic('selection');
    onPress?.();
  }

  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={!onPress}
      onPress={handlePress}
      style={[
        styles.row,
        highlight && {
          borderColor: colors[highlight.tone],
          backgroundColor: tones[highlight.tone].tint,
        },
      ]}
    >
      <View
        aria-hidden
        style={[
          styles.marker,
          role === 'radio' && styles.roundMarker,
          !letter && !highlight && styles.emptyMarker,
          highlight && { backgroundColor: colors[highlight.tone] },
        ]}
      >
        {markerIcon ? (
          <Icon name={markerIcon} size={18} color="background" />
        ) : (
          <AppText
            variant="badge"
            color={highlight ? 'background' : 'textSecondary'}
            maxFontSizeMultiplier={1.4}
          >
            {letter}
          </AppText>
        )}
      </View>
      <View style={styles.texts}>
        <AppText color={verdict === 'dimmed' ? 'textMuted' : 'text'}>{label}</AppText>
        {!!description && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {!!trailingLabel && (
        <AppText
          variant="captionStrong"
          color={highlight?.tone ?? 'textMuted'}
          style={styles.trailingLabel}
        >
          {trailingLabel}
        </AppText>
      )}
      {trailing}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.surfaceRaised,
  },
  roundMarker: { borderRadius: radii.round },
  emptyMarker: {
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
  trailingLabel: { maxWidth: '30%', textAlign: 'right' },
}));
