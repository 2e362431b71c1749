import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { RecordByKind } from '../domain/sync/recordEntry';
import type { RecordKind } from '../schemas/api';
import { useLearnerSession } from './useAppRuntime';
import { useRecordActions } from './useRecords';

/**
 * Like `useRecords`, but follows changes only while the screen is focused. A covered screen would
 * otherwise recompute its statistics after every answer.
 */
export function useFocusedRecords<Kind extends RecordKind>(
  kind: Kind,
): readonly RecordByKind[Kind][] {
  const { recordStore } = useLearnerSession();
  const { getRecords } = useRecordActions();
  const [records, setRecords] = useState(() => getRecords(kind));

  useFocusEffect(
    useCallback(() => {
      const readRecords = (): void => setRecords(getRecords(kind));
      readRecords();
      return recordStore.subscribe(readRecords);
    }, [recordStore, getRecords, kind]),
  );
  return records;
}
