import { useStore } from 'zustand';

import type { RecordByKind } from '../domain/sync/recordEntry';
import type { RecordKind } from '../schemas/api';
import type { RecordActions } from '../store/recordStore';
import { useLearnerSession } from './useAppRuntime';

/** The learner's records of one kind, in no particular order. */
export function useRecords<Kind extends RecordKind>(kind: Kind): readonly RecordByKind[Kind][] {
  return useStore(useLearnerSession().recordStore, ({ actions }) => actions.getRecords(kind));
}

export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | undefined,
): RecordByKind[Kind] | undefined {
  return useStore(useLearnerSession().recordStore, ({ actions }) =>
    id === undefined ? undefined : actions.getRecord(kind, id),
  );
}

/** True while the server has refused the record, which is then only on this phone. */
export function useIsRecordRejected(kind: RecordKind, id: string): boolean {
  return useStore(useLearnerSession().recordStore, ({ actions }) => actions.isRejected(kind, id));
}

export function useRecordActions(): RecordActions {
  return useStore(useLearnerSession().recordStore, (state) => state.actions);
}
