import { useState } from 'react';

import type { PracticeItem } from '../domain/practice/items';
import { applySubmission, findAnswer, getRemainingItems } from '../domain/practice/run';
import type { PracticeAnswer, PracticeMode, PracticeRun } from '../domain/practice/run';
import { toggleSelection } from '../domain/selection';
import { useAppServices } from './useAppServices';
import { useItemBank } from './useItemBank';
import { usePracticeRun } from './usePracticeRun';

interface CurrentItem {
  item: PracticeItem;
  shownAtMs: number;
  /** The authored indexes that are selected and not yet validated. */
  selectedIndexes: number[];
}

export interface PracticePlayer extends CurrentItem {
  status: 'playing';
  run: PracticeRun;
  /** Set once `item` is answered. */
  answer: PracticeAnswer | undefined;
  /** The 1-based position of `item` among the `itemCount` answered and remaining items. */
  itemNumber: number;
  itemCount: number;
  toggleOption: (authoredIndex: number) => void;
  /** Grades and saves the answer. The first answer creates the record. */
  submitAnswer: (chosenIndexes: readonly number[]) => void;
  openNextItem: () => void;
}

type InactivePlayer =
  | { status: 'loading' | 'offline' | 'error'; retryLoading: () => void }
  | { status: 'deleted' }
  | { status: 'ended' };

export function usePracticePlayer(
  mode: PracticeMode,
  runId: string,
): PracticePlayer | InactivePlayer {
  const { getCurrentTime } = useAppServices();
  const { bank, status, refreshContent } = useItemBank(mode);
  const { run, updateRun } = usePracticeRun(mode, runId);
  // Holding the item keeps it on screen after its answer, and unchanged by a content update.
  const [heldItem, setHeldItem] = useState<CurrentItem>();

  if (!run) return { status: 'deleted' };
  if (status !== 'ready') return { status, retryLoading: refreshContent };

  const remainingItems = getRemainingItems(run, bank);
  let currentItem = heldItem;
  if (!currentItem && remainingItems[0]) {
    currentItem = {
      item: remainingItems[0],
      shownAtMs: getCurrentTime().getTime(),
      selectedIndexes: [],
    };
    setHeldItem(currentItem);
  }
  const answer = currentItem && findAnswer(run, currentItem.item.id);
  if (!currentItem || (!answer && run.finishedAt !== null)) return { status: 'ended' };

  const { item, shownAtMs, selectedIndexes } = currentItem;
  const itemNumber = run.answers.length + (answer ? 0 : 1);
  return {
    ...currentItem,
    status: 'playing',
    run,
    answer,
    itemNumber,
    itemCount: itemNumber + remainingItems.filter(({ id }) => id !== item.id).length,
    toggleOption(authoredIndex) {
      const nextIndexes = toggleSelection(selectedIndexes, authoredIndex, {
        isSingle: !item.multi,
      });
      setHeldItem({ item, shownAtMs, selectedIndexes: nextIndexes });
    },
    submitAnswer(chosenIndexes) {
      updateRun((currentRun, now) => {
        const elapsedMs = now.getTime() - shownAtMs;
        return applySubmission(currentRun, { item, chosenIndexes, elapsedMs }, bank, now);
      });
    },
    openNextItem: () => setHeldItem(undefined),
  };
}
