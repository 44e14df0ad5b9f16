import {createNavigationContainerRef} from '@react-navigation/native';
import type {RootStackParams} from '../types/navigation';

/** Navigates, and reads the current route, from outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParams>();
