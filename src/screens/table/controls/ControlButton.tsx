import {Pressable, StyleSheet, View, type PressableProps} from 'react-native';
import {CheckGlyph} from '../../../components/glyphs';
import {Icon} from '../../../components/Icon';
import {Spinner} from '../../../components/Spinner';
import {Text} from '../../../components/Text';
import {FIXED_HEIGHT_TEXT_PROPS} from '../../../theme/fonts';
import {formatChips, formatChipsWithin} from '../../../utils/chips';

const TONES = {
  neutral: {surface: 'border-line bg-card', color: 'ink'},
  quiet: {surface: 'border-line', color: 'soft'},
  danger: {surface: 'border-line bg-card', color: 'danger'},
  accent: {surface: 'border-accent bg-accent', color: 'on-accent'},
  checked: {surface: 'border-accent bg-accent/10', color: 'accent'},
} as const;

const CORNERS = {action: 'rounded-full', option: 'rounded-field'};

interface ControlButtonProps extends Omit<PressableProps, 'children' | 'onPress' | 'role'> {
  label: string;
  /** Shown under the label, and read after it. */
  amount?: number;
  tone?: keyof typeof TONES;
  shape?: keyof typeof CORNERS;
  role?: 'button' | 'checkbox' | 'radio';
  isChecked?: boolean;
  isBusy?: boolean;
  /** Ignores presses for now, without looking unavailable as `disabled` does. */
  isLocked?: boolean;
  onPress: () => void;
}

/** Takes an equal share of its row whatever its label, so a new price moves no button. */
export function ControlButton({
  label,
  amount,
  tone = 'neutral',
  shape = 'action',
  role = 'button',
  isChecked,
  isBusy = false,
  isLocked = false,
  disabled,
  onPress,
  ...pressableProps
}: ControlButtonProps) {
  const {surface, color} = TONES[isChecked ? 'checked' : tone];
  const hasAmount = amount !== undefined;
  const lockedOpacity = isLocked ? 'opacity-80' : 'opacity-100';
  const textProps = {color, ...FIXED_HEIGHT_TEXT_PROPS};
  return (
    <Pressable
      role={role}
      aria-label={hasAmount ? `${label} ${formatChips(amount)}` : label}
      aria-checked={isChecked}
      aria-busy={isBusy}
      {...pressableProps}
      disabled={disabled || isLocked || isBusy}
      onPress={() => onPress()}
      className={`flex-1 items-center justify-center border active:opacity-60 ${CORNERS[shape]} ${surface} ${disabled ? 'opacity-40' : lockedOpacity}`}>
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        <Text
          {...textProps}
          weight="semibold"
          numberOfLines={hasAmount ? 1 : 2}
          style={hasAmount ? styles.amountLabel : styles[shape]}>
          {label}
        </Text>
      )}
      {hasAmount && !isBusy && (
        <Text {...textProps} weight="bold" numberOfLines={1} style={styles.amount}>
          {formatChipsWithin(amount, 7)}
        </Text>
      )}
      {role === 'checkbox' && isChecked && (
        <View className="absolute -top-1 right-0 rounded-full bg-accent p-0.5">
          <Icon icon={CheckGlyph} color="on-accent" size={14} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  action: {fontSize: 15, lineHeight: 19, paddingHorizontal: 6, textAlign: 'center'},
  option: {fontSize: 13, lineHeight: 16, paddingHorizontal: 2, textAlign: 'center'},
  amountLabel: {fontSize: 12, lineHeight: 15},
  amount: {fontSize: 16, lineHeight: 20},
});
