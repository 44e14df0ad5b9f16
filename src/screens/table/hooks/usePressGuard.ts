import {useRef} from 'react';
import useLatestCallback from 'use-latest-callback';
import {useKeyboardTapGuard} from '../../../hooks/useTapGuard';

/**
 * The tap guard for buttons that stay mounted when `key` changes, and so keep a press in progress.
 * Pass `onPressIn` to each button, and ignore a press unless `acceptPress` returns true.
 */
export function usePressGuard(key: string) {
  const isGuarded = useKeyboardTapGuard(key);
  const keyAtPressIn = useRef<string | null>(null);
  const onPressIn = useLatestCallback(() => {
    keyAtPressIn.current = key;
  });

  function acceptPress(): boolean {
    // A screen reader's press has no press-in.
    const hasSameKey = keyAtPressIn.current === null || keyAtPressIn.current === key;
    keyAtPressIn.current = null;
    return hasSameKey && !isGuarded;
  }

  return {isGuarded, onPressIn, acceptPress};
}
