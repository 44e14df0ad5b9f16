import {useEffect, useState} from 'react';

export const TAP_GUARD_MS = 400;

/**
 * True for TAP_GUARD_MS after mounting, while a tap may still be meant for what was there before.
 * Give the component a new `key` when its meaning changes; that also cancels a press in progress.
 */
export function useTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarded;
}
