import {View, type PressableProps} from 'react-native';
import {useIsWriteBlocked} from '../store/connection';
import {Icon, type Glyph} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  filled: {surface: 'bg-accent', color: 'on-accent'},
  tonal: {surface: 'bg-tonal', color: 'ink'},
  outline: {surface: 'border border-soft/40', color: 'ink'},
  text: {surface: '', color: 'soft'},
  danger: {surface: 'bg-danger/15', color: 'danger'},
} as const;

const SIZES = {
  regular: {box: 'min-h-12 px-5', text: 'body'},
  small: {box: 'min-h-11 px-4', text: 'label'},
} as const;

interface ButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: Glyph;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** Disables the button while the server is out of reach. Set it on every write. */
  requiresConnection?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  loading = false,
  requiresConnection = false,
  disabled,
  className = '',
  ...pressableProps
}: ButtonProps) {
  const {surface, color} = VARIANTS[variant];
  const isWriteBlocked = useIsWriteBlocked(requiresConnection);
  return (
    <Touchable
      {...pressableProps}
      aria-busy={loading}
      disabled={disabled || loading || isWriteBlocked}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full py-1 ${SIZES[size].box} ${surface} ${className}`}>
      {loading && (
        <View aria-hidden>
          <Spinner color={color} />
        </View>
      )}
      {icon && !loading && <Icon icon={icon} color={color} size={20} />}
      <Text
        variant={SIZES[size].text}
        weight="semibold"
        color={color}
        className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
