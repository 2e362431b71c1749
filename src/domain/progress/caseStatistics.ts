import type { CaseAttempt } from '../../schemas/api';
import { MAIN_STEPS, type MainStep } from '../cases/flow';
import { MAX_STEP_SCORES } from '../cases/scoring';
import { compareTimestamps } from '../timestamps';
import { getCalibration, type Calibration } from './calibration';

export interface StepAverage {
  step: MainStep;
  /** The mean share of the step's points, from 0 to 1. */
  ratio: number;
}

export interface CaseStatistics {
  /** The total of each completed attempt, from earliest to latest. */
  scores: number[];
  averageScore: number;
  /** Undefined when every step always earned all its points. */
  weakestStep: StepAverage | undefined;
  calibration: Calibration;
}

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function findWeakestStep(completedAttempts: readonly CaseAttempt[]): StepAverage | undefined {
  return MAIN_STEPS.map((step) => {
    const meanScore = getMean(completedAttempts.map(({ scoreByStep }) => scoreByStep[step] ?? 0));
    return { step, ratio: Math.max(meanScore / MAX_STEP_SCORES[step], 0) };
  })
    .filter(({ ratio }) => ratio < 1)
    .sort((first, second) => first.ratio - second.ratio)[0];
}

/** Returns null until an attempt is completed. */
export function getCaseStatistics(attempts: readonly CaseAttempt[]): CaseStatistics | null {
  const completedAttempts = attempts
    .filter(({ status }) => status === 'completed')
    .sort((first, second) => compareTimestamps(first.completedAt ?? '', second.completedAt ?? ''));
  if (completedAttempts.length === 0) return null;

  const scores = completedAttempts.map(({ totalScore }) => totalScore ?? 0);
  return {
    scores,
    averageScore: Math.round(getMean(scores)),
    weakestStep: findWeakestStep(completedAttempts),
    calibration: getCalibration(completedAttempts),
  };
}
