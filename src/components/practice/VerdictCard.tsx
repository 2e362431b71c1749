import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TonedIcon } from '../../constants/icons';
import {
  getAnswerOutcome,
  getSolutionText,
  type AnswerOutcome,
} from '../../domain/practice/feedback';
import type { PracticeItem } from '../../domain/practice/items';
import type { PracticeAnswer } from '../../domain/practice/run';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { playHaptic } from '../haptics';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { ItemExplanation } from './ItemExplanation';

const outcomeIcons: Record<AnswerOutcome, TonedIcon> = {
  correct: { icon: 'checkmark-circle', tone: 'success' },
  wrong: { icon: 'close-circle', tone: 'danger' },
  incomplete: { icon: 'close-circle', tone: 'danger' },
  timeout: { icon: 'alarm', tone: 'danger' },
};

interface Props {
  item: PracticeItem;
  answer: PracticeAnswer;
}

/** Shows, speaks and plays the haptic of the verdict on an answer just given. */
export function VerdictCard({ item, answer }: Props): ReactElement {
  const { t } = useTranslation();
  const { correct, chosenIndexes } = answer;
  const outcome = getAnswerOutcome(item, answer);
  const { icon, tone } = outcomeIcons[outcome];
  const missingCount = item.correctIndexes.length - chosenIndexes.length;
  const verdict = t(`practice.verdicts.${outcome}`, { count: missingCount });
  const solution = t('practice.solution', { solution: getSolutionText(item) });

  useAnnouncement(correct ? verdict : `${verdict}. ${solution}`);
  useEffect(() => playHaptic(correct ? 'success' : 'error'), [correct]);

  return (
    <Card>
      <Row>
        <Icon name={icon} color={tone} />
        <AppText role="heading" variant="heading" color={tone} style={styles.verdict}>
          {verdict}
        </AppText>
      </Row>
      {/* On a small screen, the correct option may have scrolled out of view. */}
      {!correct && !item.multi && <AppText variant="bodyStrong">{solution}</AppText>}
      <ItemExplanation item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  verdict: { flexShrink: 1 },
});
