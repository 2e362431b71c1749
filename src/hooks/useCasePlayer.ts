import { useState } from 'react';
import { useStore } from 'zustand';

import { applyCommand, createAttempt, findAttemptInProgress } from '../domain/cases/attempt';
import type { AttemptCommand } from '../domain/cases/attempt';
import { getAttemptState, getNode } from '../domain/cases/flow';
import type { AttemptState } from '../domain/cases/flow';
import type { CaseNode } from '../schemas/api';
import { EMPTY_DRAFT } from '../store/caseDraftStore';
import { useLearnerSession } from './useAppRuntime';
import { useAppServices } from './useAppServices';
import { useCaseDetail } from './useCaseDetail';
import { useCaseDraftActions } from './useCaseDraft';
import { usePreferences } from './usePreferences';
import { useRecord, useRecordActions } from './useRecords';

export interface CasePlayer extends AttemptState {
  status: 'playing';
  currentNode: CaseNode;
  /** Applies the command and saves the attempt. The first command creates the attempt. */
  runCommand: (command: AttemptCommand) => void;
  endNode: () => void;
  restartCase: () => void;
}

export type UnavailablePlayer =
  | { status: 'loading' | 'offline' | 'error'; retryLoading: () => void }
  | { status: 'locked' }
  | { status: 'caseMissing' }
  /** The attempt's version is no longer served. */
  | { status: 'versionMissing'; reopenCase: () => void }
  /** Another device abandoned or deleted the attempt while it was open here. */
  | { status: 'attemptEnded'; reopenCase: () => void }
  | { status: 'completed'; attemptId: string };

export function useCasePlayer(caseId: string): CasePlayer | UnavailablePlayer {
  const { createId, getCurrentTime } = useAppServices();
  const { getRecord, getRecords, saveRecord } = useRecordActions();
  const { updateDraft } = useCaseDraftActions(caseId);
  const preferences = usePreferences();
  const { recordStore } = useLearnerSession();

  // The player stays on one attempt, so that it can tell when that attempt ends.
  const [openAttemptId, setOpenAttemptId] = useState<string>();
  const attemptId = useStore(
    recordStore,
    () => openAttemptId ?? findAttemptInProgress(getRecords('attempts'), caseId)?.id,
  );
  if (attemptId !== openAttemptId) setOpenAttemptId(attemptId);

  const attempt = useRecord('attempts', attemptId);
  const language = attempt?.language ?? preferences.language;
  const detail = useCaseDetail({ caseId, language, version: attempt?.caseVersion });

  function restartCase(): void {
    if (attempt?.status === 'in_progress') {
      saveRecord('attempts', { ...attempt, status: 'abandoned' });
    }
    updateDraft(EMPTY_DRAFT);
    setOpenAttemptId(undefined);
  }

  if (attempt?.status === 'completed') return { status: 'completed', attemptId: attempt.id };
  if (attemptId && attempt?.status !== 'in_progress') {
    return { status: 'attemptEnded', reopenCase: restartCase };
  }
  if (detail.status === 'missing') {
    return attempt
      ? { status: 'versionMissing', reopenCase: restartCase }
      : { status: 'caseMissing' };
  }
  if (detail.status === 'locked') return { status: 'locked' };
  if (detail.status !== 'ready')
    return { status: detail.status, retryLoading: detail.retryLoading };

  const { clinicalCase } = detail;

  // Reads the store, not the rendered attempt: two commands can run before the next render.
  function runCommand(command: AttemptCommand): void {
    const now = getCurrentTime();
    const storedAttempt = attemptId
      ? getRecord('attempts', attemptId)
      : findAttemptInProgress(getRecords('attempts'), caseId);
    const currentAttempt = storedAttempt ?? createAttempt(clinicalCase, createId(), now);
    const nextAttempt = applyCommand(clinicalCase, currentAttempt, command, now);
    if (nextAttempt !== currentAttempt) saveRecord('attempts', nextAttempt);
  }

  const shownAttempt = attempt ?? createAttempt(clinicalCase, 'unsaved', getCurrentTime());
  const currentNode = getNode(clinicalCase, shownAttempt.currentNodeId);

  function endNode(): void {
    runCommand({ type: 'endNode', nodeId: currentNode.id });
    updateDraft(EMPTY_DRAFT);
  }

  const state = getAttemptState(clinicalCase, shownAttempt);
  return { ...state, status: 'playing', currentNode, runCommand, endNode, restartCase };
}
