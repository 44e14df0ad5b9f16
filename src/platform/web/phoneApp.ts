import type {PhoneApp} from '../types';

function detectPhoneSystem(): PhoneApp['system'] | null {
  if (/Android/.test(navigator.userAgent)) {
    return 'android';
  }
  return /iPhone|iPad/.test(navigator.userAgent) ? 'ios' : null;
}

export function createPhoneApp(): PhoneApp | undefined {
  const system = detectPhoneSystem();
  return system
    ? {system, openPath: path => window.location.assign(`feltside://${path.slice(1)}`)}
    : undefined;
}
