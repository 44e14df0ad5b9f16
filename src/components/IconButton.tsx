import {View, type PressableProps} from 'react-native';
import {useIsWriteBlocked} from '../store/connection';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const MAX_BADGE_COUNT = 99;

const VARIANTS = {
  tonal: {surface: 'bg-ink/[0.07]', color: 'ink'},
  card: {surface: 'border border-line bg-card', color: 'ink'},
  filled: {surface: 'bg-accent', color: 'on-accent'},
  plain: {surface: '', color: 'soft'},
} as const;

interface IconButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  icon: Glyph;
  /** The accessible name. It should mention `badgeCount`, which is only drawn. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  requiresConnection?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tonal',
  badgeCount = 0,
  requiresConnection = false,
  disabled,
  className = '',
  ...pressableProps
}: IconButtonProps) {
  const {surface, color} = VARIANTS[variant];
  const isWriteBlocked = useIsWriteBlocked(requiresConnection);
  return (
    <Touchable
      {...pressableProps}
      aria-label={label}
      disabled={disabled || isWriteBlocked}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${surface} ${className}`}>
      <Icon icon={icon} color={color} />
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1">
          <Text variant="caption" weight="bold" color="on-accent" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
