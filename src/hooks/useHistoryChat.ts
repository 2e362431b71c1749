import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getQuestionLimit, sanitizeQuestion } from '../domain/cases/limits';
import { getTranscript } from '../domain/cases/transcript';
import type { HistoryExchange } from '../domain/cases/transcript';
import { matchHistoryOptions } from '../domain/history';
import { useCaseDraftActions, useCaseDraftField } from './useCaseDraft';
import type { CasePlayer } from './useCasePlayer';
import { useTopicIndex } from './useTopicIndex';

const TYPING_DURATION_MS = 450;

export interface ChatExchange extends HistoryExchange {
  isAnswered: boolean;
}

interface HistoryChat {
  exchanges: ChatExchange[];
  isAtQuestionLimit: boolean;
  haveTopicsFailed: boolean;
  retryTopics: () => void;
  /** Sends the draft's `questionText`. */
  sendQuestion: () => void;
}

/** The number of replies to show: the newest one appears after the typing indicator. */
function useVisibleReplyCount(replyCount: number): number {
  const isMotionReduced = useReducedMotion();
  const [typedCount, setTypedCount] = useState(replyCount);

  useEffect(() => {
    if (typedCount === replyCount) return;
    const timer = setTimeout(() => setTypedCount(replyCount), TYPING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [replyCount, typedCount]);

  return isMotionReduced || typedCount === replyCount ? replyCount : replyCount - 1;
}

export function useHistoryChat(player: CasePlayer): HistoryChat {
  const { clinicalCase, attempt, currentNode, runCommand } = player;
  const { topicIndex, hasFailed, retryLoading } = useTopicIndex(clinicalCase.language);
  const { getDraft, updateDraft } = useCaseDraftActions(clinicalCase.id);
  const queuedQuestions = useCaseDraftField(clinicalCase.id, 'queuedQuestions');

  // A question waits in the queue until the topics are ready, so it never becomes a false miss.
  useEffect(() => {
    const questions = getDraft().queuedQuestions;
    if (!topicIndex || questions.length === 0) return;
    updateDraft({ queuedQuestions: [] });
    for (const text of questions) {
      const optionIds = matchHistoryOptions(text, currentNode.options, topicIndex);
      runCommand({ type: 'askQuestion', text, optionIds });
    }
  }, [queuedQuestions, topicIndex, currentNode, getDraft, updateDraft, runCommand]);

  function sendQuestion(): void {
    const draft = getDraft();
    const question = sanitizeQuestion(draft.questionText);
    if (question === '') return;
    updateDraft({ questionText: '', queuedQuestions: [...draft.queuedQuestions, question] });
  }

  const transcript = getTranscript(clinicalCase, attempt.actions);
  const visibleReplyCount = useVisibleReplyCount(transcript.length);
  const queuedExchanges = queuedQuestions.map((question, queueIndex) => ({
    index: transcript.length + queueIndex,
    question,
    replies: [],
    needsPhrasingHelp: false,
  }));
  const exchanges = [...transcript, ...queuedExchanges].map((exchange) => ({
    ...exchange,
    isAnswered: exchange.index < visibleReplyCount,
  }));

  return {
    exchanges,
    isAtQuestionLimit: exchanges.length >= getQuestionLimit(clinicalCase),
    haveTopicsFailed: hasFailed,
    retryTopics: retryLoading,
    sendQuestion,
  };
}
