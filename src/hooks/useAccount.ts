import type {Profile, User} from '@feltside/contract';
import {useMutation, useQuery} from '@tanstack/react-query';
import {
  createSession,
  fetchUser,
  revokeSession,
  saveProfile,
  sendSignInCode,
} from '../services/accounts';
import {queryClient} from '../services/queryClient';
import {recordSentCode} from '../store/sentCode';
import {endSession, startSession, updateSessionUser, useSessionStore} from '../store/session';
import {useLanguage} from './useLanguage';

const USER_KEY = ['user', 'current'];

/** Null while signed out. */
export function useUser(): User | null {
  return useSessionStore(state => state.user);
}

export function useProfile(): Profile | null {
  return useUser()?.profile ?? null;
}

/** Refetches the session's user whenever other queries would be refetched. */
export function useUserRefresh(): void {
  const isSignedIn = useSessionStore(state => state.user !== null);
  useQuery({
    queryKey: USER_KEY,
    queryFn: async ({signal}) => {
      const user = await fetchUser();
      if (!signal.aborted) {
        updateSessionUser(user);
      }
      return user;
    },
    enabled: isSignedIn,
    notifyOnChangeProps: [],
    meta: {persist: false},
  });
}

export function useSendSignInCode() {
  const language = useLanguage();
  return useMutation({
    mutationFn: (email: string) => sendSignInCode({email, language}),
    onSuccess: (_response, email) => recordSentCode(email),
  });
}

export function useSignIn() {
  return useMutation({mutationFn: createSession, onSuccess: startSession});
}

/** Signs out on this device even when the server cannot be reached. */
export function useSignOut() {
  return useMutation({mutationFn: revokeSession, onSettled: endSession});
}

export function useSaveProfile() {
  return useMutation({
    mutationFn: saveProfile,
    onMutate: () => queryClient.cancelQueries({queryKey: USER_KEY}),
    onSuccess: updateSessionUser,
  });
}
