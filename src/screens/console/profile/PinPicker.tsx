import type {Coordinates} from '@feltside/contract';
import {useMutation} from '@tanstack/react-query';
import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {MapView} from '../../../components/MapView';
import {Screen} from '../../../components/Screen';
import {useHardwareBack} from '../../../hooks/useHardwareBack';
import type {MapHandle} from '../../../platform/map';
import {usePlatform} from '../../../platform/PlatformContext';
import {getCountryBounds} from '../../../utils/countryBounds';
import {framePoints, wrapLongitude} from '../../../utils/geography';

const PIN_SIZE = 48;
const STREET_MARGIN_DEGREES = 0.003;

interface PinPickerProps {
  location: Coordinates | null;
  country: string;
  onPlace: (location: Coordinates) => void;
  onClose: () => void;
}

/** Covers its screen with a map that moves under a fixed pin. A sheet would capture the pan gesture. */
export function PinPicker({location, country, onPlace, onClose}: PinPickerProps) {
  const {t} = useTranslation('console');
  const platform = usePlatform();
  const mapRef = useRef<MapHandle>(null);
  const [center, setCenter] = useState<Coordinates | null>(null);
  const [initialBounds] = useState(() =>
    location ? framePoints([location], STREET_MARGIN_DEGREES) : getCountryBounds(country),
  );
  const locateDevice = useMutation({
    mutationFn: () =>
      platform.location.requestPermission().then(() => platform.location.getPosition()),
    onSuccess: position => {
      // The map reports its centre only once it stops moving.
      setCenter(position);
      mapRef.current?.showBounds(framePoints([position], STREET_MARGIN_DEGREES));
    },
  });
  useHardwareBack(true, onClose);

  const footer = (
    <>
      {locateDevice.isError && <Banner tone="warning" message={t('pin.locationFailed')} />}
      <Button
        label={t('pin.useLocation')}
        icon={Gps}
        variant="outline"
        loading={locateDevice.isPending}
        onPress={locateDevice.mutate}
      />
      <Button
        label={t('pin.place')}
        disabled={center === null || locateDevice.isPending}
        onPress={() => center && onPlace({...center, longitude: wrapLongitude(center.longitude)})}
      />
    </>
  );

  return (
    <View role="dialog" aria-modal aria-label={t('profile.pin')} className="absolute inset-0 z-20">
      <Screen
        title={t('profile.pin')}
        subtitle={t('pin.hint')}
        scroll={false}
        footer={footer}
        onBack={onClose}>
        <MapView
          ref={mapRef}
          label={t('pin.hint')}
          initialBounds={initialBounds}
          onViewportChange={viewport => setCenter(viewport.center)}
        />
        {center && (
          <View
            className="absolute inset-0 items-center justify-center"
            // The padding puts the pin's tip at the centre of the map.
            style={{paddingBottom: PIN_SIZE, pointerEvents: 'none'}}>
            <Icon icon={Location} color="link" size={PIN_SIZE} bold />
          </View>
        )}
      </Screen>
    </View>
  );
}
