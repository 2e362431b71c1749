import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, sizes, type Tone } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { Row } from './Row';

interface Props {
  /** One tone per segment; null for a segment not yet reached. */
  segments: readonly (Tone | null)[];
  /** Spoken label. */
  label: string;
}

/** Returns the segments of a linear flow: completed, current, then not yet reached. */
export function getStepSegments(currentIndex: number, stepCount: number): (Tone | null)[] {
  return Array.from({ length: stepCount }, (_, index) => {
    if (index === currentIndex) return 'brand';
    return index < currentIndex ? 'success' : null;
  });
}

export function StepBar({ segments, label }: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Row accessible role="progressbar" aria-label={label} gap="xs">
      {segments.map((tone, index) => (
        <View
          key={index}
          style={[styles.segment, tone ? { backgroundColor: tones[tone].fill } : styles.unreached]}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: { flex: 1, height: sizes.bar, borderRadius: radii.round },
  // Translucent, so that it is visible on the page and on a tinted card.
  unreached: { backgroundColor: colors.controlBorder, opacity: 0.3 },
}));
