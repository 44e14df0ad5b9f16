import {AppState} from 'react-native';
import {create} from 'zustand';
import type {PushService} from '../platform/types';

export const usePushPermissionStore = create(() => ({isDenied: false}));

export async function registerPush(push: PushService): Promise<void> {
  usePushPermissionStore.setState({isDenied: !(await push.register())});
}

/** Registers once more when the user comes back from the system settings. */
export function registerPushOnReturn(push: PushService): void {
  const subscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      subscription.remove();
      void registerPush(push);
    }
  });
}
