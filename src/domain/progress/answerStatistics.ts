import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { Specialty } from '../../schemas/api';
import { groupAnswers } from '../practice/answerHistory';
import type { PracticeAnswer } from '../practice/run';

const MIN_WEAK_SPECIALTY_ANSWER_COUNT = 10;

export interface Accuracy {
  correctCount: number;
  answerCount: number;
  /** From 0 to 1. It is 0 when there is no answer. */
  ratio: number;
}

export interface SpecialtyAccuracy extends Accuracy {
  specialty: Specialty;
}

export function getAccuracy(answers: readonly { correct: boolean }[]): Accuracy {
  const answerCount = answers.length;
  const correctCount = answers.filter(({ correct }) => correct).length;
  return { correctCount, answerCount, ratio: answerCount === 0 ? 0 : correctCount / answerCount };
}

/** Lists the answered specialties from most to least accurate. A tie puts more answers last. */
export function getSpecialtyAccuracies(answers: readonly PracticeAnswer[]): SpecialtyAccuracy[] {
  return [...groupAnswers(answers, 'specialty')]
    .map(([specialty, specialtyAnswers]) => ({ specialty, ...getAccuracy(specialtyAnswers) }))
    .sort(
      (first, second) =>
        second.ratio - first.ratio ||
        first.answerCount - second.answerCount ||
        first.specialty.localeCompare(second.specialty),
    );
}

export function findWeakSpecialty(
  quizAnswers: readonly PracticeAnswer[],
): SpecialtyAccuracy | undefined {
  return getSpecialtyAccuracies(quizAnswers).findLast(
    ({ answerCount }) => answerCount >= MIN_WEAK_SPECIALTY_ANSWER_COUNT,
  );
}

/** Counts the answers given on the calendar day of `date`, in the phone's time zone. */
export function countAnswersOnDay(answers: readonly PracticeAnswer[], date: Date): number {
  const dayStart = startOfDay(date).toISOString();
  const dayEnd = endOfDay(date).toISOString();
  return answers.filter(({ answeredAt }) => answeredAt >= dayStart && answeredAt <= dayEnd).length;
}
