import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

export function keepScreenAwake(): () => void {
  // On Android both calls reject while the app has no activity, and so no screen to keep on.
  activateKeepAwakeAsync().catch(() => {});
  return () => {
    deactivateKeepAwake().catch(() => {});
  };
}
