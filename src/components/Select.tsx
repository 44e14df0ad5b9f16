import {useState} from 'react';
import type {Option} from '../types/option';
import type {FieldProps} from './Field';
import {PickerField} from './PickerField';
import {SelectSheet} from './SelectSheet';

export interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  searchable?: boolean;
  disabled?: boolean;
}

export function Select<Value>({
  options,
  value,
  onChange,
  searchable,
  ...fieldProps
}: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        searchable={searchable}
      />
    </>
  );
}
