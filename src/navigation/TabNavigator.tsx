import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {PlayScreen} from '../screens/play/PlayScreen';
import {selectLatestPath, useLinkStore} from '../store/links';
import type {TabParams} from '../types/navigation';
import {lazyScreen} from './lazyScreen';
import {findLinkedScreen} from './linkParsing';
import {renderScreenBoundary} from './ScreenBoundary';
import {TabBar} from './TabBar';

const DiscoverScreen = lazyScreen(
  async () => (await import('../screens/discover/DiscoverScreen')).DiscoverScreen,
);
const BookingsScreen = lazyScreen(
  async () => (await import('../screens/bookings/BookingsScreen')).BookingsScreen,
);
const WalletsScreen = lazyScreen(
  async () => (await import('../screens/wallets/WalletsScreen')).WalletsScreen,
);
const ProfileScreen = lazyScreen(
  async () => (await import('../screens/account/ProfileScreen')).ProfileScreen,
);

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

/** Back from a linked table leads to Play, and a guest reaches it without downloading the map. */
function getInitialTabName(): keyof TabParams {
  const path = selectLatestPath(useLinkStore.getState());
  const screenName = path && findLinkedScreen(path)?.name;
  return screenName === 'Invite' || screenName === 'Table' ? 'Play' : 'Discover';
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      initialRouteName={getInitialTabName()}
      tabBar={renderTabBar}
      screenLayout={renderScreenBoundary}
      screenOptions={{headerShown: false}}>
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Play" component={PlayScreen} />
      <Tab.Screen name="Bookings" component={BookingsScreen} />
      <Tab.Screen name="Wallets" component={WalletsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
