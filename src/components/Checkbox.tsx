import {View} from 'react-native';
import {FieldError} from './Field';
import {CheckGlyph} from './glyphs';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
}

export function Checkbox({label, value, onChange, error}: CheckboxProps) {
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        className="min-h-11 flex-row items-center gap-3">
        <View
          className={`h-6 w-6 items-center justify-center rounded-lg border-2 ${value ? 'border-ink bg-ink' : 'border-soft'}`}>
          {value && <Icon icon={CheckGlyph} color="ground" size={18} />}
        </View>
        <Text className="shrink">{label}</Text>
      </Touchable>
      <FieldError error={error} />
    </View>
  );
}
