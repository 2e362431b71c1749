import { filterChosen } from '../domain/cases/flow';
import { toggleSelection } from '../domain/selection';
import type { CaseOption } from '../schemas/api';
import { useCaseDraftActions, useCaseDraftField } from './useCaseDraft';
import type { CasePlayer } from './useCasePlayer';

export interface OptionSelection {
  options: CaseOption[];
  isSingle: boolean;
  selectedIds: string[];
  toggleOption: (optionId: string) => void;
  confirmSelection: () => void;
}

/** The unconfirmed selection among `options`. */
export function useOptionSelection(
  { clinicalCase, runCommand }: CasePlayer,
  options: CaseOption[],
  { isSingle } = { isSingle: false },
): OptionSelection {
  const { updateDraft } = useCaseDraftActions(clinicalCase.id);
  const draftIds = useCaseDraftField(clinicalCase.id, 'selectedIds');
  // Another device may have advanced the attempt since the draft was written.
  const selectedIds = filterChosen(options, new Set(draftIds)).map(({ id }) => id);

  return {
    options,
    isSingle,
    selectedIds,
    toggleOption: (optionId) =>
      updateDraft({ selectedIds: toggleSelection(selectedIds, optionId, { isSingle }) }),
    confirmSelection() {
      runCommand({ type: 'chooseOptions', optionIds: selectedIds });
      updateDraft({ selectedIds: [] });
    },
  };
}
