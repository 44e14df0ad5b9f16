import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Host as PortalHost} from 'react-native-portalize';
import {useOverlaysStore} from '../store/overlays';
import {ConfirmationHost} from './ConfirmationHost';
import {ToastHost} from './Toast';

/** Phones ignore a View's `aria-modal`, so the layers under an overlay hide from screen readers. */
function Layer({isCovered, children}: PropsWithChildren<{isCovered: boolean}>) {
  return (
    <View
      // Otherwise the view exists only while covered, and each change re-parents the screens.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      className="flex-1">
      {children}
    </View>
  );
}

/** Stacks, from bottom to top: `children`, sheets, dialogs and toasts. */
export function OverlayHost({children}: PropsWithChildren) {
  const {openSheetCount, openDialogCount} = useOverlaysStore();
  return (
    <>
      <PortalHost>
        <Layer isCovered={openDialogCount > 0}>
          <BottomSheetModalProvider>
            <Layer isCovered={openSheetCount > 0}>{children}</Layer>
          </BottomSheetModalProvider>
        </Layer>
        <ConfirmationHost />
      </PortalHost>
      <ToastHost />
    </>
  );
}
