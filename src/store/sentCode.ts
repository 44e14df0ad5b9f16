import {SIGN_IN_CODE_MINUTES} from '@feltside/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

interface SentCode {
  /** The address that a sign-in code was sent to, until the code is used or abandoned. */
  email: string | null;
  expiresAt: number;
}

const NO_CODE: SentCode = {email: null, expiresAt: 0};

/** Stored, because the system can end the app while the user reads the code in a mail app. */
export const useSentCodeStore = create<SentCode>()(
  persist(() => NO_CODE, {
    name: 'feltside.sentCode',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function recordSentCode(email: string): void {
  useSentCodeStore.setState({email, expiresAt: Date.now() + SIGN_IN_CODE_MINUTES * 60_000});
}

export function clearSentCode(): void {
  useSentCodeStore.setState(NO_CODE);
}

export async function restoreSentCode(): Promise<void> {
  await useSentCodeStore.persist.rehydrate();
  if (useSentCodeStore.getState().expiresAt <= Date.now()) {
    clearSentCode();
  }
}
