import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { parseFinding } from '../../domain/cases/findingText';
import { useScaledWindow } from '../../hooks/useScaledWindow';
import type { CaseDetail, CaseOption } from '../../schemas/api';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Row';
import { FindingImage } from './FindingImage';

interface Props {
  clinicalCase: CaseDetail;
  option: CaseOption;
}

/** The result of one examination or investigation. */
export function FindingCard({ clinicalCase, option }: Props): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useScaledWindow();
  const { label, costWeight, image, reply } = option;
  return (
    <Card>
      <Row wrap={isNarrow} spaceBetween>
        <AppText role="heading" variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        {costWeight > 0 && (
          <AppText variant="caption" color="textMuted">
            {t('player.investigation.cost', { cost: costWeight })}
          </AppText>
        )}
      </Row>
      {image && <FindingImage clinicalCase={clinicalCase} image={image} title={label} />}
      <View style={styles.lines}>
        {parseFinding(reply).map((spans, lineIndex) => (
          <AppText key={lineIndex} color="textSecondary">
            {spans.map(({ text, isAbnormal }, spanIndex) =>
              isAbnormal ? (
                <AppText key={spanIndex} variant="bodyStrong" color="warning">
                  {text}
                </AppText>
              ) : (
                text
              ),
            )}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  lines: { gap: spacing.xs },
});
