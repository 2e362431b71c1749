import type { ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import { ChoiceRow } from './ChoiceRow';

export interface PickerOption<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  visible: boolean;
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice in a bottom sheet, which closes on selection. */
export function PickerSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: Props<Value>): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      {options.map((option) => (
        <ChoiceRow
          key={String(option.value)}
          role="radio"
          label={option.label}

          checked={option.value === value}
          onPress={() => {
            sheetProps.onClose();
            onChange(option.value);
          }}
        />
      ))}
    </BottomSheet>
  );
}
