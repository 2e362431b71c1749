import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { difficultyKeys } from '../../constants/difficulties';
import { specialties } from '../../constants/specialties';
import { caseStatuses, type CaseFilters } from '../../domain/caseLibrary';
import { Chip } from '../Chip';
import { ChipBar } from '../ChipBar';
import { PickerSheet, type PickerOption } from '../PickerSheet';

interface Props {
  filters: CaseFilters;
  onChange: (filters: CaseFilters) => void;
}

export function CaseFilterBar({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipBar>
      <FilterChip
        name="specialty"
        options={specialties.map((value) => ({ value, label: t(`common.specialties.${value}`) }))}
        value={filters.specialty}
        onChange={(specialty) => onChange({ ...filters, specialty })}
      />
      <FilterChip
        name="difficulty"
        options={difficultyKeys.map((key, index) => ({
          value: index + 1,
          label: t(`caseLibrary.difficulties.${key}`),
        }))}
        value={filters.difficulty}
        onChange={(difficulty) => onChange({ ...filters, difficulty })}
      />
      <FilterChip
        name="status"
        options={caseStatuses.map((value) => ({
          value,
          label: t(`caseLibrary.statuses.${value}`),
        }))}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
    </ChipBar>
  );
}

interface FilterChipProps<Value> {
  name: keyof CaseFilters;
  options: PickerOption<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

function FilterChip<Value extends string | number>({
  name,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t(`caseLibrary.filters.${name}`);

  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? title}
        selected={value !== null}
        trailingIcon="chevron-down"
        onPress={() => setIsPickerOpen(true)}
      />
      <PickerSheet
        visible={isPickerOpen}
        title={title}
        options={[{ value: null, label: t(`caseLibrary.anyValue.${name}`) }, ...options]}
        value={value}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
