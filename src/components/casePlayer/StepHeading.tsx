import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePlayerLayout } from '../../hooks/usePlayerLayout';
import { AppText } from '../AppText';

interface Props {
  title: string;
  hint: string;
  /** The case's own prompt for the step, which may be empty. */
  prompt?: string;
}

export function StepHeading({ title, hint, prompt }: Props): ReactElement | null {
  const { isMinimal } = usePlayerLayout();
  useAnnouncement(`${title} ${hint}`);
  if (isMinimal) return null;
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {!!prompt && <AppText>{prompt}</AppText>}
      <AppText variant="caption" color="textSecondary">
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
