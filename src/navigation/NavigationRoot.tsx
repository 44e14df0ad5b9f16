import {DefaultTheme, NavigationContainer, type Theme} from '@react-navigation/native';
import {useMemo, type PropsWithChildren} from 'react';
import {navigationRef} from '../services/navigationRef';
import {useTheme} from '../theme/ThemeScope';
import {openPendingLink} from './incomingLinks';
import {useLinking} from './useLinking';

export function NavigationRoot({children}: PropsWithChildren) {
  const {scheme, colors} = useTheme();
  const linking = useLinking();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {...DefaultTheme.colors, background: colors.ground},
    }),
    [scheme, colors],
  );
  if (!linking) {
    return null;
  }
  return (
    // Platform.setPageTitle owns the document's title.
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      onReady={openPendingLink}
      onStateChange={openPendingLink}
      documentTitle={{enabled: false}}>
      {children}
    </NavigationContainer>
  );
}
