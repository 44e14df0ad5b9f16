import type {MapStyleElement} from 'react-native-maps';
import {MAP_PALETTES, type MapPalette} from '../../../theme/mapPalettes';

const HIDDEN = [{visibility: 'off'}];

/** Hides Google's own places, so that the clubs are the only pins. */
function createMapStyle(palette: MapPalette): MapStyleElement[] {
  return [
    {elementType: 'geometry', stylers: [{color: palette.land}]},
    {elementType: 'labels.icon', stylers: HIDDEN},
    {elementType: 'labels.text.fill', stylers: [{color: palette.label}]},
    {elementType: 'labels.text.stroke', stylers: [{color: palette.land}]},
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{color: palette.border}],
    },
    {featureType: 'poi', stylers: HIDDEN},
    {featureType: 'transit', stylers: HIDDEN},
    {featureType: 'road', elementType: 'geometry', stylers: [{color: palette.road}]},
    {featureType: 'water', elementType: 'geometry', stylers: [{color: palette.water}]},
  ];
}

export const MAP_STYLES = {
  light: createMapStyle(MAP_PALETTES.light),
  dark: createMapStyle(MAP_PALETTES.dark),
};
