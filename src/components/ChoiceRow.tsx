import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { TonedIcon } from '../constants/icons';
import { radii, sizes, spacing } from '../constants/theme';
import { useScaledWindow } from '../hooks/useScaledWindow';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { ChoiceMarker } from './ChoiceMarker';
import { playHaptic } from './haptics';
import { Touchable } from './Touchable';

export type ChoiceVerdict = 'correct' | 'wrong' | 'missed' | 'dimmed';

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
  const { isNarrow } = useScaledWindow();
  const highlight = highlights[verdict ?? (checked ? 'checked' : 'unchecked')];
  const markerIcon = verdict || !letter ? highlight?.icon : undefined;

  function handlePress(): void {
    playHaptic('selection');
    onPress?.();
  }

  const accessories = (
    <>
      {!!trailingLabel && (
        <AppText variant="captionStrong" color={highlight?.tone ?? 'textMuted'}>
          {trailingLabel}
        </AppText>
      )}
      {trailing}
    </>
  );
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
      <ChoiceMarker
        round={role === 'radio'}
        tone={highlight?.tone}
        icon={markerIcon}
        text={letter}
      />
      <View style={styles.texts}>
        <AppText color={verdict === 'dimmed' ? 'textMuted' : 'text'}>{label}</AppText>
        {!!description && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
        {isNarrow && accessories}
      </View>
      {!isNarrow && accessories}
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
  texts: { flex: 1, alignItems: 'flex-start' },
}));
