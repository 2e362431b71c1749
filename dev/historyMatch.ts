import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { buildTopicIndex, matchHistoryTopics } from '../src/domain/history';
import { readHistoryTopics } from './library/historyTopics';

const USAGE = `Usage: npm run -s history:match -- --language en|fr
Reads one question a line on standard input and prints one JSON array of topic ids a line.`;

const { language } = parseArgs({ options: { language: { type: 'string' } }, strict: false }).values;
if (language !== 'en' && language !== 'fr') {
  console.error(USAGE);
  process.exit(2);
}

const topicIndex = buildTopicIndex(readHistoryTopics(language), language);
createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (question) => {
  console.log(JSON.stringify(matchHistoryTopics(question, topicIndex)));
});
