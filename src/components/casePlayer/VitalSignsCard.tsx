import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { flagVitalSigns, type VitalSignName } from '../../domain/cases/vitalSigns';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlayerLayout } from '../../hooks/usePlayerLayout';
import type { CaseDetail, CaseNode } from '../../schemas/api';
import { AppText } from '../AppText';
import { Card } from '../Card';

const flagSuffixes = { high: ' ↑', low: ' ↓', normal: '' };

interface Props {
  clinicalCase: CaseDetail;
  /** Shows this event's vital signs instead of those on arrival. */
  event?: CaseNode;
}

export function VitalSignsCard({ clinicalCase, event }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { isShort } = usePlayerLayout();
  const { vitalSigns } = event ?? clinicalCase;
  if (!vitalSigns) return null;

  const abnormalTone = event ? 'danger' : 'warning';
  const flags = flagVitalSigns(vitalSigns, clinicalCase.ageGroup);
  const readings: [VitalSignName, string][] = [
    ['heartRate', formatNumber(vitalSigns.heartRate)],
    ['bloodPressure', `${vitalSigns.systolicPressure}/${vitalSigns.diastolicPressure}`],
    ['respiratoryRate', formatNumber(vitalSigns.respiratoryRate)],
    ['oxygenSaturation', formatPercent(vitalSigns.oxygenSaturation / 100)],
    ['temperature', `${formatNumber(vitalSigns.temperature, 1)}°`],
  ];

  return (
    <Card style={styles.card}>
      {readings.map(([name, value]) => {
        const flag = flags[name] ?? 'normal';
        const spokenName = t(`player.vitals.${name}.full`);
        return (
          <View
            key={name}
            accessible
            aria-label={`${spokenName} ${value}, ${t(`player.vitals.flags.${flag}`)}`}
            style={styles.reading}
          >
            <AppText variant="small" color="textMuted">
              {t(`player.vitals.${name}.short`)}
            </AppText>
            <AppText
              tabular
              variant={isShort ? 'captionStrong' : 'bodyStrong'}
              color={flag === 'normal' ? 'text' : abnormalTone}
            >
              {value + flagSuffixes[flag]}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, padding: spacing.sm },
  reading: { flexGrow: 1, alignItems: 'center' },
});
