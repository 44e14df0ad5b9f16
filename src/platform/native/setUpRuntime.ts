// The phone entries import this module first: libraries read these globals while they load.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import {Platform} from 'react-native';

declare const process: {env: Record<string, string>};

// Expo modules expect the values that Expo's own Babel preset would inline.
process.env.EXPO_OS = Platform.OS;
// Without this, loading expo-audio replaces the global fetch.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
