import {View} from 'react-native';
import type {Option} from '../types/option';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

/** Switches between the views of one screen. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  className = '',
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" className={`flex-row rounded-full bg-ink/[0.07] p-0.5 ${className}`}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 items-center justify-center rounded-full px-2 ${isSelected ? 'bg-ink' : ''}`}>
            <Text
              variant="label"
              weight="semibold"
              color={isSelected ? 'ground' : 'ink'}
              numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
