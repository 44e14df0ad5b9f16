import {APP_PATHS, buildPath, extractInviteCode} from '@feltside/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

interface LinkState {
  /** The link that opens as soon as a player is signed in. It persists across a restart of the app. */
  pendingPath: string | null;
  /** The last link that this session has opened since the app started. */
  openedPath: string | null;
}

const INVITE_PATH_PREFIX = buildPath(APP_PATHS.invite, {code: ''});
const NO_LINKS: LinkState = {pendingPath: null, openedPath: null};

export const useLinkStore = create<LinkState>()(
  persist(() => NO_LINKS, {
    name: 'feltside.links',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({pendingPath}) => ({pendingPath}),
    skipHydration: true,
  }),
);

/** Opens the screen at an app path, such as `/tables/<tableId>`: now, or after sign-in. */
export function openLink(path: string): void {
  useLinkStore.setState({pendingPath: path});
}

/** The path of the link or notice that has opened in this session, or is about to. */
export function selectLatestPath({pendingPath, openedPath}: LinkState): string | null {
  return pendingPath ?? openedPath;
}

export function selectPendingInviteCode({pendingPath}: LinkState): string | null {
  return pendingPath?.startsWith(INVITE_PATH_PREFIX) ? extractInviteCode(pendingPath) : null;
}

/** True once a link or a notice has chosen the screen, which takes precedence over resuming. */
export function wasOpenedByLink(): boolean {
  return selectLatestPath(useLinkStore.getState()) !== null;
}
