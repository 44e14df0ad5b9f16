import './global.css';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {AppFrame} from './src/components/AppFrame';
import {MultiTableLayer} from './src/components/bubbles/MultiTableLayer';
import {NotificationAlerts} from './src/components/NotificationAlerts';
import {OfflineDataSync} from './src/components/OfflineDataSync';
import {OverlayHost} from './src/components/OverlayHost';
import {TournamentReminders} from './src/components/TournamentReminders';
import {useServerSync} from './src/hooks/useServerSync';
import {useStartup} from './src/hooks/useStartup';
import {NavigationRoot} from './src/navigation/NavigationRoot';
import {RootNavigator} from './src/navigation/RootNavigator';
import {PlatformContext} from './src/platform/PlatformContext';
import type {Platform} from './src/platform/types';
import {persistOptions, queryClient} from './src/services/queryClient';

function AppContent() {
  useServerSync();
  return (
    <NavigationRoot>
      <OverlayHost>
        <RootNavigator />
      </OverlayHost>
      <TournamentReminders />
      <NotificationAlerts />
      <OfflineDataSync />
      {/* The top layer: what follows is drawn above every screen, sheet, dialog and toast. */}
      <MultiTableLayer />
    </NavigationRoot>
  );
}

export function App({platform}: {platform: Platform}) {
  const isReady = useStartup(platform);
  return (
    <PlatformContext.Provider value={platform}>
      <AppFrame>
        {isReady && (
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <AppContent />
          </PersistQueryClientProvider>
        )}
      </AppFrame>
    </PlatformContext.Provider>
  );
}
