import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getScoreTone, spacing } from '../../constants/theme';
import { findWrongDiagnosis, getCorrectDiagnosis } from '../../domain/cases/evidence';
import { findChosenDisposition, type AttemptState } from '../../domain/cases/flow';
import { getHarmfulActions } from '../../domain/cases/remarks';
import { getPenalties, MAX_TOTAL_SCORE } from '../../domain/cases/scoring';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CaseAttempt } from '../../schemas/api';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { ProgressRing } from '../ProgressRing';
import { Row } from '../Row';
import { StepScores } from './StepScores';

const RING_SIZE = 104;
const RING_STROKE_WIDTH = 9;

interface Props {
  attempt: CaseAttempt;
  /** Without it, the card shows the stored scores alone. */
  state: AttemptState | undefined;
}

export function ScoreCard({ attempt, state }: Props): ReactElement {
  const { t } = useTranslation();
  const score = attempt.totalScore ?? 0;
  const max = MAX_TOTAL_SCORE;
  const spokenTotal = t('debrief.score.spoken', { label: t('debrief.score.total'), score, max });
  useAnnouncement(spokenTotal);
  return (
    <Card prominent>
      <Row wrap gap="lg" style={styles.summary}>
        <ProgressRing
          label={spokenTotal}
          progress={score / max}
          tone={getScoreTone(score / max)}
          size={RING_SIZE}
          strokeWidth={RING_STROKE_WIDTH}
        >
          <AppText tabular variant="hero" allowFontScaling={false}>
            {score}
          </AppText>
          <AppText variant="badge" color="textMuted" maxFontSizeMultiplier={1.3}>
            {t('debrief.score.outOf', { max })}
          </AppText>
        </ProgressRing>
        {state && <DiagnosisVerdict state={state} />}
      </Row>
      <StepScores
        scoreByStep={attempt.scoreByStep}
        penalties={state && getPenalties(state.clinicalCase, state.chosenIds)}
      />
    </Card>
  );
}

function DiagnosisVerdict({ state }: { state: AttemptState }): ReactElement {
  const { t } = useTranslation();
  const wrongDiagnosis = findWrongDiagnosis(state);
  const harmfulCount = getHarmfulActions(state).length;
  const { confidence } = state.attempt;
  return (
    <View style={styles.verdict}>
      {wrongDiagnosis ? (
        <Badge tone="danger" icon="close" label={t('debrief.score.wrong')} />
      ) : (
        <Badge tone="success" icon="checkmark" label={t('debrief.score.correct')} />
      )}
      <AppText role="heading" variant="title">
        {getCorrectDiagnosis(state.clinicalCase).label}
      </AppText>
      {wrongDiagnosis && (
        <AppText variant="caption" color="textSecondary">
          {t('debrief.score.yourDiagnosis', { label: wrongDiagnosis.label })}
        </AppText>
      )}
      {confidence && (
        <AppText variant="caption" color="textSecondary">
          {t('debrief.score.confidence', { level: t(`player.diagnosis.confidence.${confidence}`) })}
        </AppText>
      )}
      {harmfulCount > 0 && (
        <Badge
          tone="danger"
          icon="warning"
          label={t('debrief.score.harmful', { count: harmfulCount })}
        />
      )}
      {findChosenDisposition(state)?.isHarmful && (
        <Badge tone="danger" icon="warning" label={t('debrief.score.unsafeDisposition')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'center' },
  // On a narrow phone the verdict wraps under the ring, so that a long word is never split.
  verdict: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 176,
    alignItems: 'flex-start',
    gap: spacing.xs,
  },
});
