import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Finding } from '../../domain/cases/evidence';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Row } from '../Row';

interface Props {
  findings: Finding[];
}

export function FindingList({ findings }: Props): ReactElement[] {
  const { t } = useTranslation();
  return findings.map(({ direction, text, status }, index) => (
    <Row key={index} accessible style={styles.row}>
      <Icon
        name={direction === 'for' ? 'add-circle' : 'remove-circle'}
        color={direction === 'for' ? 'success' : 'danger'}
        label={t(`debrief.evidence.directions.${direction}`)}
      />
      <AppText style={styles.text}>{text}</AppText>
      {status !== 'obtained' && (
        <Badge
          tone={status === 'missed' ? 'warning' : 'info'}
          label={t(`debrief.evidence.${status}`)}
        />
      )}
    </Row>
  ));
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
