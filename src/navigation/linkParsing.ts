import {getActionFromState, getStateFromPath} from '@react-navigation/native';
import {LINK_CONFIG} from './linking';

/** The app path of `url`, or null if it starts with none of `prefixes`. */
export function extractLinkPath(url: string, prefixes: string[]): string | null {
  const prefix = prefixes
    .map(candidate => (candidate.endsWith('/') ? candidate : `${candidate}/`))
    .find(candidate => url.toLowerCase().startsWith(candidate.toLowerCase()));
  return prefix ? `/${url.slice(prefix.length).replace(/#.*/, '')}` : null;
}

/** The root screen that `path` leads to, or null if there is none. */
export function findLinkedScreen(path: string): {name: string; params?: object} | null {
  try {
    const state = getStateFromPath(path, LINK_CONFIG);
    const action = state && getActionFromState(state, LINK_CONFIG);
    return action?.type === 'NAVIGATE' ? action.payload : null;
  } catch {
    // getStateFromPath throws on malformed percent-encoding.
    return null;
  }
}
