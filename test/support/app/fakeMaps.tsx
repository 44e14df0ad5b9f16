/* eslint-env jest */
import {useImperativeHandle} from 'react';
import {View} from 'react-native';

// Replaces react-native-maps: its views keep their props, and `camera` records the commands.

export const PROVIDER_GOOGLE = 'google';
export const Marker = View;
export const camera = {animateToRegion: jest.fn(), animateCamera: jest.fn()};

export default function MapView({ref, ...props}) {
  useImperativeHandle(ref, () => camera);
  return <View {...props} />;
}
