import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useIsWriteBlocked} from '../store/connection';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-2.5';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  requiresConnection?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  destructive = false,
  disabled,
  requiresConnection = false,
  onPress,
}: ListRowProps) {
  const isWriteBlocked = useIsWriteBlocked(requiresConnection);
  const color = destructive ? 'danger' : 'ink';
  const content = (
    <>
      {leading}
      {icon && (
        <View className="h-10 w-10 items-center justify-center rounded-full bg-tonal">
          <Icon icon={icon} color={color} size={20} />
        </View>
      )}
      <View className="flex-1">
        <Text weight="semibold" color={color}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="detail" color="soft">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text variant="label" color="soft" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <Icon icon={ArrowRight2} color="soft" size={18} />)}
    </>
  );
  return onPress ? (
    <Touchable
      disabled={disabled || isWriteBlocked}
      onPress={() => onPress()}
      className={ROW_CLASSES}>
      {content}
    </Touchable>
  ) : (
    <View className={ROW_CLASSES}>{content}</View>
  );
}
