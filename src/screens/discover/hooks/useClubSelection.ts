import type {MapClub} from '@feltside/contract';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {usePlatform} from '../../../platform/PlatformContext';
import {framePoints, getDistanceMeters} from '../../../utils/geography';
import {DISTRICT_MARGIN_DEGREES, STREET_MARGIN_DEGREES, type MapCamera} from './useMapCamera';
import type {ClubPin} from './useMapPins';

/** Pins this close together stay clustered at the highest zoom level. */
const MAX_INSEPARABLE_METERS = 110;

interface Selection {
  clubs: MapClub[];
  /** False keeps the zoom level, for a pin that is already in view. */
  shouldZoom: boolean;
}

/** The clubs in the map's sheet. The map keeps them in the part that the sheet leaves free. */
export function useClubSelection(camera: MapCamera) {
  const {haptics} = usePlatform();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [sheetHeight, setSheetHeight] = useState<number | null>(null);
  const {mapRef} = camera;
  const isSheetMeasured = sheetHeight !== null;

  useEffect(() => {
    const coordinates = selection?.clubs[0]?.coordinates;
    if (!coordinates || !isSheetMeasured) {
      return;
    }
    if (selection.shouldZoom) {
      mapRef.current?.showBounds(framePoints([coordinates], DISTRICT_MARGIN_DEGREES));
    } else {
      mapRef.current?.panTo(coordinates);
    }
  }, [selection, isSheetMeasured, mapRef]);

  function selectClubs(clubs: MapClub[], {shouldZoom = false} = {}) {
    Keyboard.dismiss();
    haptics.trigger('selection');
    camera.cancelShowUser();
    setSelection({clubs, shouldZoom});
  }

  /** Opens the sheet for clubs that no zoom can separate, and otherwise zooms in on them. */
  function openPins(pins: ClubPin[]) {
    const points = pins.flatMap(pin => pin.extent);
    const areLoaded = pins.every(pin => pin.clubs.length > 0);
    const areInseparable = points.every(
      point => getDistanceMeters(point, points[0] ?? point) <= MAX_INSEPARABLE_METERS,
    );
    if (areLoaded && areInseparable) {
      selectClubs(pins.flatMap(pin => pin.clubs));
    } else {
      camera.showPoints(points, STREET_MARGIN_DEGREES);
    }
  }

  function clearSelection() {
    setSelection(null);
    setSheetHeight(null);
  }

  return {
    clubs: selection?.clubs,
    sheetHeight,
    setSheetHeight,
    selectClubs,
    openPins,
    clearSelection,
  };
}
