import {DefaultTheme, NavigationContainer, type Theme} from '@react-navigation/native';
import {useMemo, type PropsWithChildren} from 'react';
import {usePlatform} from '../platform/PlatformContext';
import {navigationRef} from '../services/navigationRef';
import {useTheme} from '../theme/ThemeScope';
import {LINK_CONFIG} from './linking';

export function NavigationRoot({children}: PropsWithChildren) {
  const {linkPrefixes} = usePlatform();
  const {scheme, colors} = useTheme();
  const linking = useMemo(() => ({prefixes: linkPrefixes, config: LINK_CONFIG}), [linkPrefixes]);
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {...DefaultTheme.colors, background: colors.ground},
    }),
    [scheme, colors],
  );
  return (
    // Platform.setPageTitle owns the document's title.
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{enabled: false}}>
      {children}
    </NavigationContainer>
  );
}
