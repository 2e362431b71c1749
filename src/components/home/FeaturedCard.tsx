import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { CaseSummary } from '../../schemas/api';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { LockIcon } from '../LockIcon';
import { Row } from '../Row';

interface Props {
  label: string;
  title: string;
  description: string;
  actionLabel: string;
  /** The case that the button opens. Without it, the button opens the Case Library. */
  targetCase?: Pick<CaseSummary, 'id' | 'locked'>;
  /** Rendered above the button. */
  children?: ReactNode;
}

export function FeaturedCard({
  label,
  title,
  description,
  actionLabel,
  targetCase,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();

  function openTarget(): void {
    if (!targetCase) {
      navigation.navigate('Tabs', { screen: 'CasesTab' });
    } else if (targetCase.locked) {
      navigation.navigate('Paywall', { lockedItem: { kind: 'case', id: targetCase.id } });
    } else {
      navigation.navigate('CasePlayer', { caseId: targetCase.id });
    }
  }

  return (
    <Card prominent tone="brand" style={styles.card}>
      <View style={styles.texts}>
        <Row spaceBetween>
          <AppText variant="label" color="brand" style={styles.label}>
            {label}
          </AppText>
          {targetCase?.locked && <LockIcon />}
        </Row>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
      {children}
      <Button label={actionLabel} trailingIcon="arrow-forward" onPress={openTarget} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  texts: { gap: spacing.xs },
  label: { flexShrink: 1 },
});
