import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ToastMessage, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';
import {translateError} from '../services/apiError';
import {FLOATING_SHADOW} from '../theme/layout';
import {ThemeScope} from '../theme/ThemeScope';
import {useTopClearance} from './bubbles/useTopClearance';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const TONES = {
  info: {icon: InfoCircle, color: 'link'},
  success: {icon: TickCircle, color: 'accent'},
  danger: {icon: InfoCircle, color: 'danger'},
} as const;

interface ToastOptions {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  onPress?: () => void;
}

function ToastCard({message, title, tone = 'info', onPress}: ToastOptions) {
  // Bubbles are drawn above toasts, and would cover the text.
  const marginTop = useTopClearance();

  function handlePress() {
    ToastMessage.hide();
    onPress?.();
  }

  return (
    <View className="max-w-full px-5" style={{marginTop}}>
      <ThemeScope scheme="dark" role="alert">
        <Touchable
          onPress={handlePress}
          style={FLOATING_SHADOW}
          className="min-h-12 flex-row items-center gap-3 rounded-card border border-soft/30 bg-tonal py-2.5 pl-4 pr-5">
          <Icon {...TONES[tone]} bold />
          <View className="shrink">
            {!!title && (
              <Text variant="label" weight="semibold">
                {title}
              </Text>
            )}
            <Text variant={title ? 'detail' : 'label'}>{message}</Text>
          </View>
        </Touchable>
      </ThemeScope>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library leaves a hidden toast mounted off screen, where screen readers would still find it.
  card: ({isVisible, props}: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <ToastMessage config={TOAST_CONFIG} type="card" topOffset={insets.top + 12} />;
}

export function showToast(options: ToastOptions): void {
  ToastMessage.show({props: options});
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function showErrorToast(error: unknown): void {
  showToast({message: translateError(error), tone: 'danger'});
}
