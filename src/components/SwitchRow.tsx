import {View} from 'react-native';
import type {Glyph} from './Icon';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

export interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: Glyph;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({label, description, icon, value, onChange, disabled}: SwitchRowProps) {
  const track = (
    <View
      className={`h-8 w-[52px] justify-center rounded-full border px-1 ${value ? 'items-end border-accent bg-accent' : 'items-start border-soft bg-tonal'}`}>
      <View className={`rounded-full ${value ? 'h-6 w-6 bg-on-accent' : 'h-5 w-5 bg-soft'}`} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}>
      <ListRow title={label} subtitle={description} icon={icon} trailing={track} />
    </Touchable>
  );
}
