import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import {View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {TINTED_TONES} from '../theme/tones';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const {violet: info, success, warning, danger} = TINTED_TONES;
const TONES = {info, success, warning, danger};

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: Glyph;
  action?: {label: string; onPress: () => void};
  className?: string;
}

/** An inline notice. Its base is opaque, so it is also readable over a map. */
export function Banner({
  message,
  tone = 'info',
  icon = InfoCircle,
  action,
  className = '',
}: BannerProps) {
  const {surface, color} = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={`overflow-hidden rounded-field bg-card ${className}`}>
      <View className={`min-h-12 flex-row items-center gap-2.5 px-3.5 ${surface}`}>
        <Icon icon={icon} color={color} size={20} bold />
        <Text variant="detail" weight="medium" className="flex-1 py-2.5">
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            className="min-h-11 min-w-11 max-w-[40%] justify-center">
            <Text variant="label" weight="semibold" color={color} className="text-right">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
