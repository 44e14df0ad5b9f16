import {CommonActions} from '@react-navigation/native';
import {Keyboard, Linking} from 'react-native';
import type {Platform} from '../platform/types';
import {navigationRef} from '../services/navigationRef';
import {useConnectionStore} from '../store/connection';
import {openLink, useLinkStore} from '../store/links';
import {onSessionEnd, useSessionStore} from '../store/session';
import {extractLinkPath, findLinkedScreen} from './linkParsing';

/** A browser shows these addresses without any link, so starting at one is an ordinary launch. */
const LANDING_SCREENS = ['Tabs', 'SignIn', 'CreateProfile'];

/** False while the last link was opened with a token that the server may yet refuse. */
let isSessionConfirmed = true;

function markLinkOpened(path: string): void {
  isSessionConfirmed = useConnectionStore.getState().isSocketConnected;
  useLinkStore.setState({pendingPath: null, openedPath: path});
}

/** Does nothing until the navigator has the screens of a signed-in player. */
export function openPendingLink(): void {
  const {pendingPath} = useLinkStore.getState();
  const routeNames = navigationRef.isReady() ? navigationRef.getRootState()?.routeNames : [];
  const hasProfile = Boolean(useSessionStore.getState().user?.profile);
  if (pendingPath === null || !hasProfile || !routeNames?.includes('Tabs')) {
    return;
  }
  markLinkOpened(pendingPath);
  const screen = findLinkedScreen(pendingPath);
  if (screen && routeNames.includes(screen.name)) {
    Keyboard.dismiss();
    // `pop` reuses a screen that is in the stack, so there is never a second table screen.
    navigationRef.dispatch(CommonActions.navigate(screen.name, screen.params, {pop: true}));
  }
}

/**
 * Restores the pending link and reads the link that started the app. Resolves to the URL that the
 * navigator starts at, or to null if there is none or it has to wait for a sign-in.
 */
export async function readLaunchUrl({linkPrefixes}: Platform): Promise<string | null> {
  const [url] = await Promise.all([Linking.getInitialURL(), useLinkStore.persist.rehydrate()]);
  const path = url && extractLinkPath(url, linkPrefixes);
  const screen = path && findLinkedScreen(path);
  if (!screen || LANDING_SCREENS.includes(screen.name)) {
    return url;
  }
  if (!useSessionStore.getState().user?.profile) {
    openLink(path);
    return null;
  }
  markLinkOpened(path);
  return url;
}

function handleSessionEnd(): void {
  // A link that failed on an expired token opens again after the next sign-in.
  useLinkStore.setState(({pendingPath, openedPath}) => ({
    pendingPath: pendingPath ?? (isSessionConfirmed ? null : openedPath),
    openedPath: null,
  }));
}

/** Opens links and taps on notices while the app runs. Returns a function that unsubscribes. */
export function subscribeToLinks({linkPrefixes, push}: Platform): () => void {
  const urlSubscription = Linking.addEventListener('url', ({url}) => {
    const path = extractLinkPath(url, linkPrefixes);
    if (path && findLinkedScreen(path)) {
      openLink(path);
    }
  });
  const unsubscribers = [
    () => urlSubscription.remove(),
    useLinkStore.subscribe(openPendingLink),
    useConnectionStore.subscribe(({isSocketConnected}) => {
      isSessionConfirmed ||= isSocketConnected;
    }),
    onSessionEnd(handleSessionEnd),
    push?.onMessage(({link}) => openLink(link)),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe?.());
}
