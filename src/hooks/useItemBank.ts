import { useMemo } from 'react';

import { buildItemBank, type ItemBank } from '../domain/practice/items';
import type { PracticeMode } from '../domain/practice/run';
import { KINDS_BY_MODE } from '../domain/practice/runRecords';
import { useContentList, type ContentListResult } from './useContentList';

export interface ItemBankResult extends Omit<ContentListResult<unknown>, 'items'> {
  bank: ItemBank;
}

export function useItemBank(mode: PracticeMode): ItemBankResult {
  const { items, ...listState } = useContentList(KINDS_BY_MODE[mode].contentKind);
  const bank = useMemo(() => buildItemBank(items), [items]);
  return { ...listState, bank };
}
