import {BottomSheetScrollView, type BottomSheetBackdropProps} from '@gorhom/bottom-sheet';
import {NavigationContext, useIsFocused} from '@react-navigation/native';
import {useCallback, useContext, useEffect, useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useConfirmDiscard} from '../hooks/useConfirm';
import {useHardwareBack} from '../hooks/useHardwareBack';
import {useSeatedTableIds} from '../hooks/useLiveTables';
import {useColumnSize} from '../hooks/useScreenLayout';
import {registerOpenOverlay} from '../store/overlays';
import {SCREEN_MARGIN} from '../theme/layout';
import {ThemeScope, useTheme} from '../theme/ThemeScope';
import {getBubbleRowsHeight} from '../utils/bubbleLayout';
import {SheetModal} from './SheetModal';
import {SheetBackdrop, SheetBackground, SheetHandle, SheetHeader} from './SheetParts';

const TOP_GAP = 24;
const TALL_SNAP_POINTS = ['92%'];
/** Only vertical movement drags a sheet, which leaves horizontal swipes to its content. */
const DRAG_OFFSET_Y: [number, number] = [-10, 10];

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /**
   * `content` fits the children, with margins, and scrolls them when they overflow.
   * `tall` has a fixed height and no margins; its children bring their own BottomSheet scrollable.
   */
  size?: 'content' | 'tall';
  /** Asks before closing, so that typed text is not lost. */
  isDirty?: boolean;
  children: ReactNode;
}

/**
 * A modal bottom sheet. It closes when its screen loses focus; `children` mount only while open.
 * Props reach `children` one render late, so a text input's state must live in a child component
 * or in react-hook-form. Otherwise fast typing loses characters.
 */
export function Sheet({
  visible,
  onClose,
  title,
  subtitle,
  size = 'content',
  isDirty = false,
  children,
}: SheetProps) {
  const {scheme, colors} = useTheme();
  const insets = useSafeAreaInsets();
  const bubbleRowsHeight = getBubbleRowsHeight(useSeatedTableIds().length, useColumnSize().width);
  const navigation = useContext(NavigationContext);
  const confirmDiscard = useConfirmDiscard();
  const isShown = useIsFocused() && visible;

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  function handleDismiss() {
    if (visible) {
      onClose();
    }
  }

  useHardwareBack(isShown, requestClose);
  // The bubbles move to rows above an open sheet, which `topInset` leaves free.
  useEffect(() => (isShown ? registerOpenOverlay('openSheetCount') : undefined), [isShown]);

  // A new backdropComponent remounts the backdrop, so it reads the latest handler from a ref.
  const requestCloseRef = useRef(requestClose);
  useEffect(() => {
    requestCloseRef.current = requestClose;
  });
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} onPress={() => requestCloseRef.current()} />
    ),
    [],
  );

  const isTall = size === 'tall';
  // The modal renders in a portal, outside the providers of its screen.
  const content = (
    <NavigationContext.Provider value={navigation}>
      <ThemeScope
        scheme={scheme}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={requestClose}
        className={isTall ? 'flex-1' : ''}>
        <SheetHeader title={title} subtitle={subtitle} onClose={requestClose} />
        {isTall ? (
          children
        ) : (
          <View className="gap-4 px-5" style={{paddingBottom: insets.bottom + SCREEN_MARGIN}}>
            {children}
          </View>
        )}
      </ThemeScope>
    </NavigationContext.Provider>
  );

  return (
    <SheetModal
      isShown={isShown}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + Math.max(bubbleRowsHeight, TOP_GAP)}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      enablePanDownToClose={!isDirty}
      activeOffsetY={DRAG_OFFSET_Y}
      // Over-drag pads the sheet below the screen, and focusing a field scrolls that padding in.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBehavior={isTall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={{backgroundColor: colors.card}}
      handleComponent={SheetHandle}>
      {isTall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </SheetModal>
  );
}
