import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {PlayScreen} from '../screens/play/PlayScreen';
import type {TabParams} from '../types/navigation';
import {lazyScreen} from './lazyScreen';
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

export function TabNavigator() {
  return (
    <Tab.Navigator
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
