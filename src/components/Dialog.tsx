import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {Keyboard, KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {Portal} from 'react-native-portalize';
import {useHardwareBack} from '../hooks/useHardwareBack';
import {registerOpenOverlay} from '../store/overlays';
import type {ColorScheme} from '../theme/palettes';
import {ThemeScope, useTheme} from '../theme/ThemeScope';
import {useTopClearance} from './bubbles/useTopClearance';
import {Scrim} from './Scrim';
import {Text} from './Text';

interface DialogProps {
  visible: boolean;
  /** Called on a press outside the dialog and on Android's back button. */
  onClose: () => void;
  title: string;
  message?: string;
  /** Defaults to the scheme of the dialog's parent. */
  scheme?: ColorScheme;
  children: ReactNode;
}

/** Bubbles are drawn above dialogs, and would cover the title of a tall one. */
function BubbleSpacer() {
  return <View className="w-0" style={{height: useTopClearance()}} />;
}

/** A centred dialog above screens and sheets. It hides while its screen is out of focus. */
export function Dialog({visible, onClose, title, message, scheme, children}: DialogProps) {
  const theme = useTheme();
  const isShown = useIsFocused() && visible;
  useHardwareBack(isShown, onClose);
  useEffect(() => (isShown ? registerOpenOverlay('openDialogCount') : undefined), [isShown]);
  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useEffect(() => (isShown ? Keyboard.dismiss() : undefined), [isShown]);
  if (!isShown) {
    return null;
  }
  return (
    <Portal>
      <ThemeScope scheme={scheme ?? theme.scheme} className="flex-1">
        <KeyboardAvoidingView behavior="padding" className="flex-1 justify-center">
          <Scrim onPress={onClose} />
          <BubbleSpacer />
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            className="mx-6 my-2 max-h-[85%] shrink rounded-sheet border border-line bg-card">
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerClassName="gap-2 p-6">
              <View className="gap-2 pb-3">
                <Text role="heading" variant="heading" className="text-center">
                  {title}
                </Text>
                {!!message && (
                  <Text color="soft" className="text-center">
                    {message}
                  </Text>
                )}
              </View>
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Portal>
  );
}
