import {useEffect, useState} from 'react';
import {Keyboard, useWindowDimensions} from 'react-native';

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** The window's height above the keyboard. In a browser, the keyboard shrinks the window itself. */
export function useVisibleHeight(): number {
  const [keyboardHeight, setKeyboardHeight] = useState(getKeyboardHeight);
  useEffect(() => {
    // Only iOS reports a keyboard before it has moved.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event =>
        setKeyboardHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidShow', event =>
        setKeyboardHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardWillHide', () => setKeyboardHeight(0)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return useWindowDimensions().height - keyboardHeight;
}
