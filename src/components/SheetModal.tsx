import {BottomSheetModal, type BottomSheetModalProps} from '@gorhom/bottom-sheet';
import {memo, useEffect, useRef} from 'react';
import {Keyboard} from 'react-native';

interface SheetModalProps extends BottomSheetModalProps {
  isShown: boolean;
}

function ControlledModal({isShown, onDismiss, ...modalProps}: SheetModalProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);

  useEffect(() => {
    if (isShown === isPresented.current) {
      return;
    }
    isPresented.current = isShown;
    Keyboard.dismiss();
    if (isShown) {
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isShown]);

  function handleDismiss() {
    isPresented.current = false;
    onDismiss?.();
  }

  return <BottomSheetModal {...modalProps} ref={modalRef} onDismiss={handleDismiss} />;
}

/**
 * A BottomSheetModal that follows `isShown`. It skips renders while hidden: one that coincides with
 * the end of the closing animation adds the library's portal back, and the sheet never opens again.
 */
export const SheetModal = memo(
  ControlledModal,
  (previous, next) => !previous.isShown && !next.isShown,
);
