import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** Always 0 in a browser, where the keyboard shrinks the window instead. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(getKeyboardHeight);
  useEffect(() => {
    // Only iOS reports a keyboard before it has moved.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidShow', event => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardWillHide', () => setHeight(0)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
}
