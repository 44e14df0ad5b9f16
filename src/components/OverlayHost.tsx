import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import type {PropsWithChildren} from 'react';
import {Host as PortalHost} from 'react-native-portalize';
import {ConfirmationHost} from './ConfirmationHost';
import {ToastHost} from './Toast';

/** Stacks, from bottom to top: `children`, sheets, dialogs and toasts. */
export function OverlayHost({children}: PropsWithChildren) {
  return (
    <>
      <PortalHost>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        <ConfirmationHost />
      </PortalHost>
      <ToastHost />
    </>
  );
}
