import {useEffect, useState} from 'react';
import {useVisibleHeight} from './useVisibleHeight';

export const TAP_GUARD_MS = 400;

/**
 * True for TAP_GUARD_MS after mounting and after `key` changes, while a tap may still be meant for
 * what was there before. Remounting the component also cancels a press in progress.
 */
export function useTapGuard(key = ''): boolean {
  const [guard, setGuard] = useState({key, isActive: true});
  if (guard.key !== key) {
    setGuard({key, isActive: true});
  }
  useEffect(() => {
    const timer = setTimeout(() => setGuard({key, isActive: false}), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [key]);
  return guard.isActive;
}

/** For buttons that the keyboard moves: the guard also restarts when it opens or closes. */
export function useKeyboardTapGuard(key = ''): boolean {
  const visibleHeight = useVisibleHeight();
  return useTapGuard(`${key} ${visibleHeight}`);
}
