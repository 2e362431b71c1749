import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { breakpoints, spacing } from '../../constants/theme';
import { findWrongDiagnosis, getCorrectDiagnosis } from '../../domain/cases/evidence';
import type { AttemptState } from '../../domain/cases/flow';
import { getPenalties, MAX_TOTAL_SCORE } from '../../domain/cases/scoring';
import { useScaledWindow } from '../../hooks/useScaledWindow';
import type { CaseAttempt } from '../../schemas/api';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { ScoreRing } from '../ScoreRing';
import { SafetyWarning } from './SafetyWarning';
import { StepScores } from './StepScores';

interface Props {
  attempt: CaseAttempt;
  /** Without it, the card shows the stored scores alone. */
  state: AttemptState | undefined;
}

export function ScoreCard({ attempt, state }: Props): ReactElement {
  const { t } = useTranslation();
  const { width } = useScaledWindow();
  const isStacked = width < breakpoints.sideBySideWidth;
  const score = attempt.totalScore ?? 0;
  const max = MAX_TOTAL_SCORE;
  const spokenTotal = t('debrief.score.spoken', { label: t('debrief.score.total'), score, max });

  return (
    <Card prominent>
      <View style={[styles.summary, !isStacked && styles.sideBySide]}>
        <ScoreRing score={score} maxScore={max} label={spokenTotal} />
        {state && <DiagnosisVerdict state={state} centered={isStacked} />}
      </View>
      {state && <SafetyWarning state={state} centered={isStacked} />}
      <StepScores
        scoreByStep={attempt.scoreByStep}
        penalties={state && getPenalties(state.clinicalCase, state.chosenIds)}
      />
    </Card>
  );
}

function DiagnosisVerdict({
  state,
  centered,
}: {
  state: AttemptState;
  centered: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const wrongDiagnosis = findWrongDiagnosis(state);
  const { confidence } = state.attempt;
  return (
    <View style={centered ? styles.centeredVerdict : styles.verdict}>
      {wrongDiagnosis ? (
        <Badge tone="danger" icon="close" label={t('debrief.score.wrong')} />
      ) : (
        <Badge tone="success" icon="checkmark" label={t('debrief.score.correct')} />
      )}
      <AppText role="heading" variant="title" centered={centered}>
        {getCorrectDiagnosis(state.clinicalCase).label}
      </AppText>
      {wrongDiagnosis && (
        <AppText variant="caption" color="textSecondary" centered={centered}>
          {t('debrief.score.yourDiagnosis', { label: wrongDiagnosis.label })}
        </AppText>
      )}
      {confidence && (
        <AppText variant="caption" color="textSecondary" centered={centered}>
          {t('debrief.score.confidence', { level: t(`player.diagnosis.confidence.${confidence}`) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  sideBySide: { flexDirection: 'row' },
  verdict: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  centeredVerdict: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.xs },
});
