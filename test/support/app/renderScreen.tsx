/* eslint-env jest */
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {QueryClientProvider} from '@tanstack/react-query';
import {render} from '@testing-library/react-native';
import type {ComponentType} from 'react';
import {AppFrame} from '../../../src/components/AppFrame';
import {OverlayHost} from '../../../src/components/OverlayHost';
import {configureServices} from '../../../src/hooks/useStartup';
import {PlatformContext} from '../../../src/platform/PlatformContext';
import type {Platform} from '../../../src/platform/types';
import {navigationRef} from '../../../src/services/navigationRef';
import {queryClient} from '../../../src/services/queryClient';
import {installFakeApi} from './fakeApi';
import {createFakePlatform} from './fakePlatform';

const Stack = createNativeStackNavigator();

// An infinite gcTime schedules no timer, which would keep Jest from exiting.
queryClient.setDefaultOptions({
  queries: {retry: false, gcTime: Infinity},
  mutations: {gcTime: Infinity},
});
afterEach(() => queryClient.clear());

interface RenderOptions {
  params?: object;
  platform?: Partial<Platform>;
  replies?: Parameters<typeof installFakeApi>[0];
}

/** Renders `component` as the only screen of a stack, inside the app's providers. */
export function renderScreen(component: ComponentType, options: RenderOptions = {}) {
  const platform = createFakePlatform(options.platform);
  const requests = installFakeApi(options.replies);
  const onNavigate = jest.fn();
  configureServices(platform);
  render(
    <PlatformContext.Provider value={platform}>
      <AppFrame>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer
            ref={navigationRef}
            onUnhandledAction={({payload}) => onNavigate(payload?.name, payload?.params)}>
            <OverlayHost>
              <Stack.Navigator screenOptions={{headerShown: false}}>
                <Stack.Screen name="Subject" component={component} initialParams={options.params} />
              </Stack.Navigator>
            </OverlayHost>
          </NavigationContainer>
        </QueryClientProvider>
      </AppFrame>
    </PlatformContext.Provider>,
  );
  return {platform, requests, onNavigate};
}
