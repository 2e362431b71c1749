import { subHours } from 'date-fns';

import { playCase } from '../../../dev/testing/playCase';
import type { PlayPlan } from '../../../dev/testing/playCase';
import { getNode } from '../../../src/domain/cases/flow';
import { buildItemBank } from '../../../src/domain/practice/items';
import type { PracticeItem } from '../../../src/domain/practice/items';
import { applySubmission, createRun } from '../../../src/domain/practice/run';
import type { PracticeMode } from '../../../src/domain/practice/run';
import {
  convertToFlashSession,
  convertToQuizAttempt,
  KINDS_BY_MODE,
} from '../../../src/domain/practice/runRecords';
import { shuffleItems } from '../../../src/domain/shuffle';
import type { CaseAttempt, CaseDetail, Language, SheetNote } from '../../../src/schemas/api';
import { fetchItems } from '../../support/learners';
import type { Learner } from '../../support/learners';

export async function fetchUnlockedCases(learner: Learner, language: Language) {
  const summaries = (await fetchItems(learner, 'cases')).filter(({ locked }) => !locked);
  const requests = summaries.map(({ id }) => learner.api.fetchCase({ caseId: id, language }));
  return (await Promise.all(requests)) as CaseDetail[];
}

export async function storeAttempt(
  learner: Learner,
  clinicalCase: CaseDetail,
  plan: PlayPlan = {},
  { ageHours = 0, ...overrides }: Partial<CaseAttempt> & { ageHours?: number } = {},
) {
  const { attempt } = playCase(plan, clinicalCase);
  const id = crypto.randomUUID();
  const time = subHours(new Date(), ageHours).toISOString();
  const times = { startedAt: time, updatedAt: time, completedAt: attempt.completedAt && time };
  await learner.api.putRecord('attempts', id, { ...attempt, ...times, ...overrides, id });
  return id;
}

interface RunOptions {
  ageHours?: number;
  /** One answer in this many is wrong. 1 makes every answer correct. */
  mistakeInterval?: number;
  /** Applied to the items before they are answered, to make them differ from the library. */
  editItems?: (items: PracticeItem[]) => PracticeItem[];
}

/** Stores a finished run. */
export async function storeRun(
  learner: Learner,
  mode: PracticeMode,
  { ageHours = 0, mistakeInterval = 3, editItems = (items) => items }: RunOptions = {},
) {
  const { contentKind, recordKind } = KINDS_BY_MODE[mode];
  const bank = buildItemBank(await fetchItems(learner, contentKind));
  const id = crypto.randomUUID();
  const time = subHours(new Date(), ageHours);
  const shuffledItems = shuffleItems([...bank.itemsById.values()], id);
  const items = editItems(shuffledItems.slice(0, mode === 'flash' ? 10 : 20));
  let run = createRun({ id, mode, itemIds: items.map((item) => item.id) }, time);
  for (const [index, item] of items.entries()) {
    const wrongIndexes = [(item.correctIndexes[0]! + 1) % item.options.length];
    const chosenIndexes = index % mistakeInterval === 1 ? wrongIndexes : item.correctIndexes;
    const elapsedMs = item.stem.length * 80;
    run = applySubmission(run, { item, chosenIndexes, elapsedMs }, bank, time);
  }
  const record = mode === 'flash' ? convertToFlashSession(run) : convertToQuizAttempt(run);
  await learner.api.putRecord(recordKind, id, record);
  return id;
}

/** Writes as a phone that has never seen the note, so a second text causes a conflict. */
export async function storeNote(learner: Learner, sheetId: string, fields: Partial<SheetNote>) {
  await learner.api.putRecord('notes', sheetId, {
    bookmarked: false,
    note: '',
    baseNote: '',
    updatedAt: new Date().toISOString(),
    ...fields,
  });
}

/** A plan that makes only `ratio` of the useful choices of each checklist. */
function planPartialPath(clinicalCase: CaseDetail, ratio: number): PlayPlan {
  function selectOptionIds(nodeId: string) {
    const usefulIds = getNode(clinicalCase, nodeId)
      .options.filter(({ isKey, isUseful, disposition }) => (isKey || isUseful) && !disposition)
      .map(({ id }) => id);
    return usefulIds.slice(0, Math.ceil(usefulIds.length * ratio));
  }
  return {
    history: selectOptionIds('history'),
    exam: selectOptionIds('exam'),
    investigation: selectOptionIds('investigation'),
    actions: selectOptionIds('management'),
  };
}

/** Stores a week of improving results, with `currentCase` left in progress. */
export async function storeStudyHistory(learner: Learner, currentCase: CaseDetail) {
  await learner.api.updateUser({ displayName: 'Inès' });
  const unlockedCases = await fetchUnlockedCases(learner, currentCase.language);
  const finishedCases = unlockedCases.filter(({ id }) => id !== currentCase.id);
  for (const [index, ratio] of [0.1, 0.4, 0.3, 0.7].entries()) {
    const ageHours = (3 - index) * 27;
    const clinicalCase = finishedCases[index]!;
    const plan = planPartialPath(clinicalCase, ratio);
    await storeAttempt(learner, clinicalCase, plan, { ageHours, confidence: 'fairly_sure' });
    await storeRun(learner, 'flash', { ageHours, mistakeInterval: index + 2 });
    await storeRun(learner, 'quiz', { ageHours, mistakeInterval: index + 2 });
  }
  const openSheets = (await fetchItems(learner, 'sheets')).filter(({ locked }) => !locked);
  for (const { id } of openSheets.slice(0, 4)) await storeNote(learner, id, { bookmarked: true });
  await storeAttempt(learner, currentCase, { stopAtNodeId: 'investigation' });
}
