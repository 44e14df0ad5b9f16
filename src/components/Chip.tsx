import {Icon, type Glyph} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: Glyph;
  role?: 'checkbox' | 'radio';
}

/** A selectable pill, for filters and short lists of choices. */
export function Chip({label, selected, onPress, icon, role = 'checkbox'}: ChipProps) {
  const color = selected ? 'ground' : 'ink';
  const surface = selected ? 'border-ink bg-ink' : 'border-soft/30 bg-card';
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-4 ${surface}`}>
      {icon && <Icon icon={icon} color={color} size={18} bold={selected} />}
      <Text variant="label" color={color} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
