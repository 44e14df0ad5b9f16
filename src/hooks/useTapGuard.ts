import {useEffect, useState} from 'react';

const TAP_GUARD_MS = 400;

/** True for a moment after mounting and after `key` changes, while a tap was meant for what was there before. */
export function useTapGuard(key: string): boolean {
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
