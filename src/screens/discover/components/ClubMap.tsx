import type {MapClub} from '@feltside/contract';
import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {IconButton} from '../../../components/IconButton';
import {MapView} from '../../../components/MapView';
import {useProfile} from '../../../hooks/useAccount';
import {useBottomClearance} from '../../../hooks/useScreenLayout';
import {translateError} from '../../../services/apiError';
import {FLOATING_SHADOW} from '../../../theme/layout';
import {getCountryBounds} from '../../../utils/countryBounds';
import {containsPoint, getCenter} from '../../../utils/geography';
import type {ClubSearch} from '../hooks/useClubSearch';
import {useClubSelection} from '../hooks/useClubSelection';
import {useMapArea} from '../hooks/useMapArea';
import {useMapCamera} from '../hooks/useMapCamera';
import {useMapPins} from '../hooks/useMapPins';
import {useUserLocation} from '../hooks/useUserLocation';
import {ClubList} from './ClubList';
import {ClubSheet} from './ClubSheet';
import {EmptyAreaBanner} from './EmptyAreaBanner';
import {LocationBanner} from './LocationBanner';
import {MapToolbar} from './MapToolbar';

/** The toolbar's height, plus half of a pin, which stands above its coordinates. */
const TOOLBAR_CLEARANCE = 90;
const BANNER_CLEARANCE = 56;

interface ClubMapProps {
  search: ClubSearch;
  /** The map runs underneath the screen's header. */
  headerHeight: number;
  /** The map stays mounted behind the Events tab, so that it keeps its camera. */
  isActive: boolean;
}

export function ClubMap({search, headerHeight, isActive}: ClubMapProps) {
  const {t} = useTranslation(['discover', 'common']);
  const bottomClearance = useBottomClearance();
  const countryBounds = getCountryBounds(useProfile()?.country);
  const location = useUserLocation();
  const camera = useMapCamera(location.position);
  const selection = useClubSelection(camera);
  const areaQuery = useMapArea(camera.viewport?.bounds, search.filters);
  const pins = useMapPins(areaQuery.area, selection.clubs?.[0]?.id, location.position);

  const {position} = location;
  const {bounds, center} = camera.viewport ?? {
    bounds: countryBounds,
    center: getCenter(countryBounds),
  };
  const isMapShown = isActive && !search.isListShown;
  const isAreaEmpty =
    areaQuery.isSettled &&
    !pins.some(pin => pin.clubCount > 0 && containsPoint(bounds, pin.coordinates));

  function showOnMap(club: MapClub) {
    search.setIsListShown(false);
    selection.selectClubs([club], {shouldZoom: true});
  }

  function handleDrag() {
    Keyboard.dismiss();
    camera.cancelShowUser();
  }

  const resultProps = {
    filters: search.filters,
    onShowOnMap: showOnMap,
    onResetFilters: search.resetFilters,
  };
  return (
    <View className="absolute inset-0 overflow-hidden">
      <View className="absolute inset-0">
        <MapView
          ref={camera.mapRef}
          label={t('map.label')}
          initialBounds={countryBounds}
          padding={{
            top:
              headerHeight +
              TOOLBAR_CLEARANCE +
              (position || selection.clubs ? 0 : BANNER_CLEARANCE),
            bottom: selection.sheetHeight ?? bottomClearance,
          }}
          isCovered={!isMapShown}
          pins={pins}
          onViewportChange={camera.setViewport}
          onPinsPress={pinIds => selection.openPins(pins.filter(pin => pinIds.includes(pin.id)))}
          onBackgroundPress={selection.clearSelection}
          onDrag={handleDrag}
        />
      </View>

      {isMapShown && !selection.clubs && (
        <View
          pointerEvents="box-none"
          className="flex-1 gap-2 px-5 pt-3"
          style={{marginTop: headerHeight, marginBottom: bottomClearance}}>
          <MapToolbar search={search} />
          <LocationBanner location={location} />
          {areaQuery.error && (
            <Banner
              tone="danger"
              message={translateError(areaQuery.error)}
              action={{label: t('common:actions.retry'), onPress: areaQuery.refetch}}
            />
          )}
          {isAreaEmpty && <EmptyAreaBanner center={center} {...resultProps} />}
          {position && (
            <IconButton
              icon={Gps}
              variant="card"
              label={t('location.locate')}
              onPress={() => location.requestLocation().then(camera.showUser)}
              className="mt-auto self-end"
              style={FLOATING_SHADOW}
            />
          )}
        </View>
      )}

      {isMapShown && selection.clubs && (
        <ClubSheet
          clubs={selection.clubs.map(
            club => areaQuery.area?.clubs.find(({id}) => id === club.id) ?? club,
          )}
          userPosition={position}
          onChoose={club => selection.selectClubs([club])}
          onHeightChange={selection.setSheetHeight}
          onClose={selection.clearSelection}
        />
      )}

      {isActive && search.isListShown && (
        <View className="flex-1 bg-ground" style={{paddingTop: headerHeight}}>
          <View className="px-5 pb-1 pt-3">
            <MapToolbar search={search} />
          </View>
          <ClubList
            origin={position && containsPoint(bounds, position) ? position : center}
            userPosition={position}
            {...resultProps}
          />
        </View>
      )}
    </View>
  );
}
