import type {Coordinates, MapClub} from '@feltside/contract';
import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import {useTranslation} from 'react-i18next';
import {View, type LayoutChangeEvent} from 'react-native';
import {Button} from '../../../components/Button';
import {callPhone} from '../../../components/callPhone';
import {CloseGlyph} from '../../../components/glyphs';
import {IconButton} from '../../../components/IconButton';
import {SheetBackground, SheetHandle} from '../../../components/SheetParts';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useHardwareBack} from '../../../hooks/useHardwareBack';
import {useBottomClearance, useColumnSize} from '../../../hooks/useScreenLayout';
import {FLOATING_SHADOW} from '../../../theme/layout';
import {useTheme} from '../../../theme/ThemeScope';
import {ClubSummary} from './ClubSummary';
import {NextEvent} from './NextEvent';

const HANDLE_HEIGHT = 20;
const MAX_HEIGHT_RATIO = 0.6;

interface ClubSheetProps {
  /** One club, or several at one address to choose from. */
  clubs: MapClub[];
  userPosition: Coordinates | null;
  onChoose: (club: MapClub) => void;
  onHeightChange: (height: number) => void;
  onClose: () => void;
}

function ClubActions({club}: {club: MapClub}) {
  const {t} = useTranslation(['discover', 'clubs']);
  const navigation = useNavigation();
  const {phone} = club;
  return (
    <View className="flex-row gap-2">
      {!!phone && (
        <Button
          label={t('clubs:call')}
          icon={Call}
          variant="outline"
          onPress={() => callPhone(phone)}
        />
      )}
      <Button
        label={t('map.viewClub')}
        onPress={() => navigation.navigate('Club', {clubId: club.id})}
        className="flex-1"
      />
    </View>
  );
}

/** The sheet that a pin opens. It is not modal, so the map stays usable behind it. */
export function ClubSheet({
  clubs,
  userPosition,
  onChoose,
  onHeightChange,
  onClose,
}: ClubSheetProps) {
  const {t} = useTranslation(['discover', 'common']);
  const {colors} = useTheme();
  const bottomClearance = useBottomClearance();
  const maxHeight = useColumnSize().height * MAX_HEIGHT_RATIO;
  const soleClub = clubs.length === 1 ? clubs[0] : undefined;
  const title = soleClub?.name ?? t('map.clubsHere', {count: clubs.length});
  const isFocused = useIsFocused();
  useHardwareBack(isFocused, onClose);

  function measureContent({nativeEvent: {layout}}: LayoutChangeEvent) {
    if (isFocused) {
      onHeightChange(Math.min(layout.height + HANDLE_HEIGHT, maxHeight));
    }
  }

  return (
    <BottomSheet
      enablePanDownToClose
      enableOverDrag={false}
      overDragResistanceFactor={0}
      maxDynamicContentSize={maxHeight}
      onClose={onClose}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      backgroundStyle={{backgroundColor: colors.card, ...FLOATING_SHADOW}}
      handleComponent={SheetHandle}>
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          onLayout={measureContent}
          className="gap-3 px-5 pt-1"
          style={{paddingBottom: bottomClearance}}>
          <View className="flex-row items-center">
            {soleClub ? (
              <ClubSummary club={soleClub} userPosition={userPosition} />
            ) : (
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
            )}
            <IconButton
              icon={CloseGlyph}
              variant="plain"
              label={t('common:actions.close')}
              onPress={onClose}
              className="-mr-3 self-start"
            />
          </View>
          {soleClub ? (
            <>
              <NextEvent club={soleClub} />
              <ClubActions club={soleClub} />
            </>
          ) : (
            clubs.map(club => (
              <Touchable key={club.id} onPress={() => onChoose(club)}>
                <ClubSummary club={club} userPosition={userPosition} />
              </Touchable>
            ))
          )}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
