import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Finding } from '../../domain/cases/evidence';
import { useScaledWindow } from '../../hooks/useScaledWindow';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Row } from '../Row';

interface Props {
  findings: Finding[];
}

export function FindingList({ findings }: Props): ReactElement[] {
  const { t } = useTranslation();
  const { isNarrow } = useScaledWindow();
  return findings.map(({ direction, text, status }, index) => (
    <Row key={index} accessible style={styles.row}>
      <Icon
        name={direction === 'for' ? 'add-circle' : 'remove-circle'}
        color={direction === 'for' ? 'success' : 'danger'}
        label={t(`debrief.evidence.directions.${direction}`)}
      />
      <View style={[styles.texts, !isNarrow && styles.sideBySide]}>
        <AppText style={styles.text}>{text}</AppText>
        {status !== 'obtained' && (
          <Badge
            tone={status === 'missed' ? 'warning' : 'info'}
            label={t(`debrief.evidence.${status}`)}
          />
        )}
      </View>
    </Row>
  ));
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  sideBySide: { flexDirection: 'row', justifyContent: 'space-between' },
  text: { flexShrink: 1 },
});
