import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render} from '@testing-library/react-native';
import {navigationRef} from '../services/navigationRef';
import {getRouteTableId, getTableIdInView, openTable, openTappedTable} from './tableInView';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;
const finishFrame = () => act(() => jest.runAllTimers());

beforeEach(() => {
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={EmptyScreen} />
        <Stack.Screen name="Table" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => openTable('first'));
});

afterEach(() => jest.runAllTimers());

test('a switch shows the table before its route changes', () => {
  openTappedTable('second');

  expect(getTableIdInView()).toBe('second');
  expect(getRouteTableId()).toBe('first');
});

test('the route follows a switch after the frame', () => {
  openTappedTable('second');

  finishFrame();

  expect(getRouteTableId()).toBe('second');
});

test('of two switches in one frame, the last wins', () => {
  openTappedTable('second');
  openTappedTable('third');

  finishFrame();

  expect(getRouteTableId()).toBe('third');
});

test.each(['first', 'linked'])('a link to the table %s during a switch wins', tableId => {
  openTappedTable('second');
  act(() => navigationRef.navigate('Table', {tableId}));

  finishFrame();

  expect(getTableIdInView()).toBe(tableId);
});

test('Back during a switch leaves the table screen', () => {
  openTappedTable('second');
  act(() => navigationRef.goBack());

  finishFrame();

  expect(navigationRef.getCurrentRoute()).toMatchObject({name: 'Tabs', params: undefined});
});

test('a switch without a tap waits for no frame', () => {
  act(() => openTable('second'));

  expect(getRouteTableId()).toBe('second');
});
