import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { typography } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PracticePlayer } from '../../hooks/usePracticePlayer';
import { useScaledWindow } from '../../hooks/useScaledWindow';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Row } from '../Row';

interface Props {
  player: PracticePlayer;
}

/** A vignette shows no specialty, which would hint at its diagnosis. */
export function ItemStem({ player }: Props): ReactElement {
  const { t } = useTranslation();
  const { run, item, itemNumber, itemCount } = player;
  const hasLargeType = !useScaledWindow().isShort;
  const position = t(`practice.${run.mode}.position`, { number: itemNumber, total: itemCount });
  useAnnouncement(`${position}. ${item.stem}`);

  if (run.mode === 'flash') {
    return (
      <Card prominent>
        <AppText role="heading" variant="label" color="textMuted">
          {position}
        </AppText>
        <AppText variant={hasLargeType ? 'lead' : 'body'}>{item.stem}</AppText>
      </Card>
    );
  }
  return (
    <>
      <Row wrap>
        <Badge label={t(`common.specialties.${item.specialty}`)} />
        <Badge tone="info" label={t(item.multi ? 'practice.quiz.multi' : 'practice.quiz.single')} />
      </Row>
      <AppText role="heading" variant="heading" style={styles.question}>
        {item.stem}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  question: { lineHeight: typography.lead.lineHeight },
});
