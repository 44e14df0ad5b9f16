import type {Session, User} from '@feltside/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {TokenStore} from '../platform/types';
import {fetchUser} from '../services/accounts';
import {clearQueryCache} from '../services/queryClient';
import {answerConfirmation} from './confirmation';
import {resetPreferences, updatePreferences} from './preferences';
import {clearSentCode} from './sentCode';

interface SessionState {
  token: string | null;
  user: User | null;
}

const SIGNED_OUT: SessionState = {token: null, user: null};

export const useSessionStore = create<SessionState>()(
  persist(() => SIGNED_OUT, {
    name: 'feltside.session',
    storage: createJSONStorage(() => AsyncStorage),
    // The token belongs in the platform's TokenStore.
    partialize: ({user}) => ({user}),
    skipHydration: true,
  }),
);

export function startSession({token, user}: Session): void {
  useSessionStore.setState({token, user});
  clearSentCode();
  if (user.profile) {
    updatePreferences({language: user.profile.language});
  }
}

/** Ignores a reply that arrives after its user has signed out. */
export function updateSessionUser(user: User): void {
  const {token, user: currentUser} = useSessionStore.getState();
  if (token && currentUser?.id === user.id) {
    startSession({token, user});
  }
}

export function endSession(): void {
  useSessionStore.setState(SIGNED_OUT);
  void clearQueryCache();
}

/** Calls `listener` on each sign-out, so that a store can drop the user's data. */
export function onSessionEnd(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.token && !state.token) {
      listener();
    }
  });
}

onSessionEnd(() => {
  resetPreferences();
  answerConfirmation(false);
});

/** Writes each change of the token to `tokenStore`. Returns a function that unsubscribes. */
export function persistToken(tokenStore: TokenStore): () => void {
  return useSessionStore.subscribe(({token}, previousState) => {
    if (token !== previousState.token) {
      void (token ? tokenStore.save(token) : tokenStore.clear());
    }
  });
}

/** Restores the last session. With a cached user it needs no network. */
export async function restoreSession(tokenStore: TokenStore): Promise<void> {
  const token = await tokenStore.load();
  if (!token) {
    endSession();
    return;
  }
  await useSessionStore.persist.rehydrate();
  useSessionStore.setState({token});
  // The iOS keychain persists across a reinstall, and the cached user does not.
  if (!useSessionStore.getState().user) {
    startSession({token, user: await fetchUser()});
  }
}
