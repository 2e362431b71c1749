import { expect, test } from '@playwright/test';
import * as fc from 'fast-check';

import { RECORD_KINDS } from '../../src/domain/sync/recordEntry';
import type { SheetNote } from '../../src/schemas/api';
import { apiUrl } from '../support/environment';
import { signUpLearner } from '../support/learners';
import { EXERCISE_KINDS, FAULTS, SimulatedPhone } from './simulatedPhone';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 25);
const HOUR_MS = 3_600_000;

const phoneIndex = fc.constantFrom(0, 1);
/** Two cases and two sheets, so that the phones often change the same record. */
const itemIndex = fc.constantFrom(0, 1);
const kind = fc.constantFrom('attempts', ...EXERCISE_KINDS);

const step = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      phoneIndex,
      action: fc.constantFrom('advance', 'advance', 'finish'),
      kind,
      itemIndex,
    }),
  },
  { weight: 1, arbitrary: fc.record({ phoneIndex, action: fc.constant('delete'), kind }) },
  {
    weight: 2,
    arbitrary: fc.record({ phoneIndex, action: fc.constantFrom('write', 'bookmark'), itemIndex }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      phoneIndex,
      action: fc.constant('sync'),
      faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 3 }),
    }),
  },
  { weight: 1, arbitrary: fc.record({ phoneIndex, action: fc.constant('restart') }) },
  {
    weight: 1,
    arbitrary: fc.record({
      phoneIndex,
      action: fc.constant('shiftClock'),
      hours: fc.integer({ min: -48, max: 48 }),
    }),
  },
);

type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

function runStep(phone: SimulatedPhone, nextStep: Step) {
  switch (nextStep.action) {
    case 'advance':
      return phone.advanceExercise(nextStep.kind, nextStep.itemIndex);
    case 'finish':
      return phone.finishExercise(nextStep.kind, nextStep.itemIndex);
    case 'delete':
      return phone.deleteExercise(nextStep.kind);
    case 'write':
      return phone.writeNote(nextStep.itemIndex);
    case 'bookmark':
      return phone.toggleBookmark(nextStep.itemIndex);
    case 'sync':
      return phone.syncWithFaults(nextStep.faults);
    case 'restart':
      return phone.startApp();
    case 'shiftClock':
      return phone.shiftClock(nextStep.hours * HOUR_MS);
  }
}

function expectNoLostCompletion(phones: SimulatedPhone[]) {
  const deletedIds = phones.flatMap((phone) => phone.deletedIds);
  const deletedFinishTimes = phones.flatMap((phone) => phone.deletedFinishTimes);
  const expectedFinishTimes = phones
    .flatMap((phone) => phone.completions)
    .filter(({ id, time }) => !deletedIds.includes(id) && !deletedFinishTimes.includes(time))
    .map(({ time }) => time);
  expect(phones[0]!.listFinishTimes()).toEqual(expect.arrayContaining(expectedFinishTimes));
}

function expectNoLostNote(phones: SimulatedPhone[], storedNotes: SheetNote[]) {
  const replacedTexts = phones.flatMap((phone) => phone.replacedNotes);
  const expectedTexts = phones
    .flatMap((phone) => phone.writtenNotes)
    .filter((text) => !replacedTexts.includes(text));
  const storedTexts = storedNotes.flatMap(({ note, conflictingNote }) => [
    note,
    ...(conflictingNote?.split('\n\n') ?? []),
  ]);
  expect(storedTexts).toEqual(expect.arrayContaining(expectedTexts));
}

async function checkSchedule(schedule: Step[]) {
  const learner = await signUpLearner(apiUrl);
  const phones = [new SimulatedPhone(learner, 0), new SimulatedPhone(learner, 1)];
  for (const phone of phones) await phone.startApp();

  for (const nextStep of schedule) await runStep(phones[nextStep.phoneIndex]!, nextStep);
  for (const phone of [...phones, ...phones]) await phone.syncUntilIdle();

  const server = await learner.api.fetchChanges(null);
  for (const phone of phones) {
    for (const recordKind of RECORD_KINDS) {
      expect(new Set(phone.repository.getRecords(recordKind))).toEqual(
        new Set<unknown>(server[recordKind]),
      );
    }
  }
  expectNoLostCompletion(phones);
  expectNoLostNote(phones, server.notes);
}

test('two phones and the server end equal, and lose no result or note, whatever the faults', async () => {
  test.setTimeout(SCHEDULE_COUNT * 20_000);
  const schedules = fc.array(step, { minLength: 20, maxLength: 50 });

  await fc.assert(fc.asyncProperty(schedules, checkSchedule), {
    seed: 2027,
    numRuns: SCHEDULE_COUNT,
  });
});
