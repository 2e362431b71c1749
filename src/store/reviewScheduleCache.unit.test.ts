import { FSRSAlgorithm } from 'ts-fsrs';

import { buildAnswer, buildRun } from '../../dev/testing/practiceBuilders';
import { createTestServer } from '../../dev/testing/testDevice';
import {
  restartOffline,
  runBackgroundTasks,
  setUpFakeTimers,
  startSyncedPhone,
} from '../../dev/testing/testRuntime';
import type { TestRuntime } from '../../dev/testing/testRuntime';

setUpFakeTimers();
afterEach(() => jest.restoreAllMocks());

const runs = [buildRun({ answers: [buildAnswer()] })];

function getSchedule(phone: TestRuntime) {
  return phone.session.reviewScheduleCache.getSchedule('quiz', runs);
}

it('replays no answer after a restart', async () => {
  const phone = await startSyncedPhone(createTestServer());
  const schedule = getSchedule(phone);
  await runBackgroundTasks();
  const replayAnswer = jest.spyOn(FSRSAlgorithm.prototype, 'next_state');

  const restartedPhone = await restartOffline(phone);

  expect(getSchedule(restartedPhone)).toEqual(schedule);
  expect(replayAnswer).not.toHaveBeenCalled();
});

it('derives the schedule again if storage refused it', async () => {
  const phone = await startSyncedPhone(createTestServer());
  phone.device.storage.capacity = phone.device.storage.getSize();
  const schedule = getSchedule(phone);
  await runBackgroundTasks();

  const restartedPhone = await restartOffline(phone);

  expect(getSchedule(restartedPhone)).toEqual(schedule);
});

it('stores nothing after sign-out', async () => {
  const phone = await startSyncedPhone(createTestServer());
  getSchedule(phone);

  await phone.accountActions.signOut();
  await runBackgroundTasks();

  expect(await phone.device.storage.getAllKeys()).toEqual([]);
});
