import { useState, type ReactElement } from 'react';

import { PickerSheet } from '../PickerSheet';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

interface Props<Value> extends Pick<SettingsRowProps, 'icon' | 'label'> {
  values: readonly Value[];
  value: Value;
  getValueLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function SettingsPickerRow<Value extends string>({
  values,
  value,
  getValueLabel,
  onChange,
  ...rowProps
}: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const options = values.map((option) => ({ value: option, label: getValueLabel(option) }));
  return (
    <>
      <SettingsRow {...rowProps} value={getValueLabel(value)} onPress={() => setIsOpen(true)} />
      <PickerSheet
        visible={isOpen}
        title={rowProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
