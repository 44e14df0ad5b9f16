import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `isEnabled`, Android's back button calls `onBack` and does not navigate. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  // The newest listener runs first, so a re-render must not resubscribe above a later overlay.
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
