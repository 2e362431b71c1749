import type { CaseAttempt, Confidence } from '../../schemas/api';
import { CORRECT_FINAL_POINTS } from '../cases/scoring';
import { getAccuracy, type Accuracy } from './answerStatistics';

export const MIN_CALIBRATION_ATTEMPT_COUNT = 5;

/** The accuracy, in percent, that each confidence level stands for. */
const EXPECTED_PERCENTAGES: Record<Confidence, number> = {
  certain: 90,
  fairly_sure: 70,
  unsure: 40,
};
const CONFIDENCE_LEVELS = Object.keys(EXPECTED_PERCENTAGES) as Confidence[];
const TOLERANCE_PERCENTAGE_POINTS = 20;

export interface ConfidenceAccuracy extends Accuracy {
  confidence: Confidence;
}

export interface Calibration {
  /** The number of first attempts that have a confidence. */
  attemptCount: number;
  /** The levels that the learner used, from most to least confident. */
  levels: ConfidenceAccuracy[];
  /** Null below MIN_CALIBRATION_ATTEMPT_COUNT. */
  verdict: 'overconfident' | 'underconfident' | 'calibrated' | null;
}

function getVerdict(levels: ConfidenceAccuracy[], attemptCount: number): Calibration['verdict'] {
  if (attemptCount < MIN_CALIBRATION_ATTEMPT_COUNT) return null;

  // The two sums stay apart, so that opposite errors at two levels do not cancel out.
  let overestimate = 0;
  let underestimate = 0;
  for (const { confidence, answerCount, correctCount } of levels) {
    const error = EXPECTED_PERCENTAGES[confidence] * answerCount - 100 * correctCount;
    if (error > 0) overestimate += error;
    else underestimate -= error;
  }
  const meanError = (overestimate + underestimate) / attemptCount;
  if (meanError <= TOLERANCE_PERCENTAGE_POINTS) return 'calibrated';
  return overestimate >= underestimate ? 'overconfident' : 'underconfident';
}

/**
 * Compares confidence with accuracy on the first completed attempt of each case, because its
 * debrief reveals the diagnosis. `completedAttempts` is ordered from earliest to latest.
 */
export function getCalibration(completedAttempts: readonly CaseAttempt[]): Calibration {
  const firstAttemptsByCaseId = new Map<string, CaseAttempt>();
  for (const attempt of completedAttempts) {
    if (!firstAttemptsByCaseId.has(attempt.caseId)) {
      firstAttemptsByCaseId.set(attempt.caseId, attempt);
    }
  }
  const diagnoses = [...firstAttemptsByCaseId.values()].map(({ confidence, scoreByStep }) => ({
    confidence,
    correct: (scoreByStep.diagnosis ?? 0) >= CORRECT_FINAL_POINTS,
  }));
  const levels = CONFIDENCE_LEVELS.map((confidence) => ({
    confidence,
    ...getAccuracy(diagnoses.filter((diagnosis) => diagnosis.confidence === confidence)),
  })).filter(({ answerCount }) => answerCount > 0);
  const attemptCount = levels.reduce((sum, { answerCount }) => sum + answerCount, 0);
  return { attemptCount, levels, verdict: getVerdict(levels, attemptCount) };
}
