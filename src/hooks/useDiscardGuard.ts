import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirmDiscard} from './useConfirm';

/** Asks before the screen closes while `isDirty`. After a save, call `allowLeaving`, then navigate. */
export function useDiscardGuard(isDirty: boolean): {allowLeaving: () => void} {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
