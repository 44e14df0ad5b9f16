import type {PropsWithChildren} from 'react';
import {StatusBar, useColorScheme, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {usePreferencesStore} from '../store/preferences';
import {MAX_COLUMN_WIDTH} from '../theme/layout';
import {ThemeScope} from '../theme/ThemeScope';

/** The root view: gestures, safe areas, the theme and the centred column. */
export function AppFrame({children}: PropsWithChildren) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preferredTheme = usePreferencesStore(state => state.theme);
  const scheme = preferredTheme === 'system' ? systemScheme : preferredTheme;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
        <ThemeScope scheme={scheme} className="flex-1 items-center bg-backdrop">
          <View
            className="w-full flex-1 overflow-hidden bg-ground"
            style={{maxWidth: MAX_COLUMN_WIDTH}}>
            {children}
          </View>
        </ThemeScope>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
