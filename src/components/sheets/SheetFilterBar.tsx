import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { specialties } from '../../constants/specialties';
import type { Specialty } from '../../schemas/api';
import { Chip } from '../Chip';
import { ChipBar } from '../ChipBar';

export type SheetFilter = 'all' | 'bookmarked' | Specialty;

interface Props {
  value: SheetFilter;
  onChange: (filter: SheetFilter) => void;
}

export const SheetFilterBar = memo(function SheetFilterBar({
  value,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const options: [SheetFilter, string][] = [
    ['all', t('common.all')],
    ['bookmarked', t('sheets.bookmarked')],
    ...specialties.map((specialty): [SheetFilter, string] => [
      specialty,
      t(`common.specialties.${specialty}`),
    ]),
  ];

  return (
    <ChipBar>
      {options.map(([filter, label]) => (
        <Chip
          key={filter}
          role="radio"
          label={label}
          icon={filter === 'bookmarked' ? 'bookmark' : undefined}
          selected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipBar>
  );
});
