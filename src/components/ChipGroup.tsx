import {View} from 'react-native';
import type {Option} from '../types/option';
import {Chip} from './Chip';
import {Field, type FieldProps} from './Field';

export interface ChipGroupProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A single choice among a few options, all visible at once. */
export function ChipGroup<Value>({options, value, onChange, ...fieldProps}: ChipGroupProps<Value>) {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="flex-row flex-wrap gap-2">
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
