import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';
import { parse } from 'yaml';

import logins from '../../dev/accounts.json';
import { playCase } from '../../dev/testing/playCase';
import type { PlayPlan } from '../../dev/testing/playCase';
import { getManagementOptions, getNode } from '../../src/domain/cases/flow';
import { MAX_STEP_SCORES } from '../../src/domain/cases/scoring';
import { buildTopicIndex, matchHistoryOptions } from '../../src/domain/history';
import type { TopicIndex } from '../../src/domain/history';
import type { CaseDetail, CaseOption, Language } from '../../src/schemas/api';
import { libraryApiUrl, projectRoot } from '../support/environment';
import { fetchItems, signInLearner } from '../support/learners';
import type { Learner } from '../support/learners';

const casesDirectory = path.join(projectRoot, 'server/seed_content/cases');
const keyQuestionsDirectory = path.join(projectRoot, 'dev/library/keyQuestions');

const readYaml = (directory: string, fileName: string) =>
  parse(readFileSync(path.join(directory, fileName), 'utf8'));
const getIds = (options: CaseOption[]) => options.map(({ id }) => id);

/** The best path, changed by the choices that lead to `eventId`. */
function planPathToEvent(clinicalCase: CaseDetail, eventId: string): PlayPlan {
  const isTrigger = ({ nextNodeId }: CaseOption) => nextNodeId === eventId;
  const node = clinicalCase.nodes.find(({ options }) => options.some(isTrigger))!;
  const trigger = node.options.find(isTrigger)!;
  if (trigger.disposition) return { disposition: trigger.id };
  if (node.step === 'management') return { actions: [trigger.id] };
  if (node.step !== 'event') return { [node.step]: [trigger.id] };
  const plan = planPathToEvent(clinicalCase, node.id);
  return { ...plan, decisionByEventId: { ...plan.decisionByEventId, [node.id]: trigger.id } };
}

let subscriber: Learner;

test.beforeAll(async () => {
  subscriber = await signInLearner(libraryApiUrl, logins.premium);
});

function defineCaseTests(fileName: string, language: Language) {
  let clinicalCase: CaseDetail;
  let topicIndex: TopicIndex;

  test.beforeAll(async () => {
    const expectedTitle = readYaml(casesDirectory, fileName).title[language];
    const summaries = await fetchItems(subscriber, 'cases', language);
    const caseId = summaries.find(({ title }) => title === expectedTitle)!.id;
    clinicalCase = (await subscriber.api.fetchCase({ caseId, language })) as CaseDetail;
    topicIndex = buildTopicIndex(await fetchItems(subscriber, 'historyTopics', language), language);
  });

  test('naturally worded questions reach each key item', () => {
    const questionsByOptionId = readYaml(keyQuestionsDirectory, fileName);
    const { options } = getNode(clinicalCase, 'history');

    for (const { id } of options.filter(({ isKey }) => isKey)) {
      for (const question of questionsByOptionId[id][language]) {
        expect.soft(matchHistoryOptions(question, options, topicIndex), question).toContain(id);
      }
    }
  });

  test('the best path earns every point of each step', () => {
    expect(playCase({}, clinicalCase).attempt.scoreByStep).toEqual(MAX_STEP_SCORES);
  });

  test('choosing every examination, test and action scores clearly less', () => {
    const plan = {
      exam: getIds(getNode(clinicalCase, 'exam').options),
      investigation: getIds(getNode(clinicalCase, 'investigation').options),
      actions: getIds(getManagementOptions(clinicalCase).actions),
    };

    expect(playCase(plan, clinicalCase).attempt.totalScore).toBeLessThanOrEqual(80);
  });

  test('each event can be reached', () => {
    const eventIds = clinicalCase.nodes.filter(({ step }) => step === 'event').map(({ id }) => id);

    const reachedIds = eventIds.filter((eventId) => {
      const { events } = playCase(planPathToEvent(clinicalCase, eventId), clinicalCase);
      return events.some(({ id }) => id === eventId);
    });

    expect(reachedIds).toEqual(eventIds);
  });
}

for (const fileName of readdirSync(casesDirectory)) {
  for (const language of ['en', 'fr'] as const) {
    test.describe(`${fileName} in ${language}`, () => defineCaseTests(fileName, language));
  }
}
