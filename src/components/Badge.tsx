import {View} from 'react-native';
import {TINTED_TONES} from '../theme/tones';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';

const TONES = {
  neutral: {surface: 'bg-tonal', color: 'soft'},
  accent: {surface: 'bg-accent', color: 'on-accent'},
  ...TINTED_TONES,
} as const;

export type BadgeTone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: Glyph;
  className?: string;
}

export function Badge({label, tone = 'neutral', icon, className = ''}: BadgeProps) {
  const {surface, color} = TONES[tone];
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${surface} ${className}`}>
      {icon && <Icon icon={icon} color={color} size={14} bold />}
      <Text variant="caption" weight="semibold" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
