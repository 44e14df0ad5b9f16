import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render} from '@testing-library/react-native';
import {navigationRef} from '../services/navigationRef';
import {getRouteTableId, getTableIdInView, openTable} from './tableInView';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;
const finishPaint = () => act(() => jest.runAllTimers());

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
  openTable('second');

  expect(getTableIdInView()).toBe('second');
  expect(getRouteTableId()).toBe('first');
});

test('the route follows a switch after the paint', () => {
  openTable('second');

  finishPaint();

  expect(getRouteTableId()).toBe('second');
});

test('of two switches in one frame, the last wins', () => {
  openTable('second');
  openTable('third');

  finishPaint();

  expect(getRouteTableId()).toBe('third');
});

test('a link that opens another table during a switch wins', () => {
  openTable('second');
  act(() => navigationRef.navigate('Table', {tableId: 'linked'}));

  finishPaint();

  expect(getTableIdInView()).toBe('linked');
});

test('Back during a switch leaves the table screen', () => {
  openTable('second');
  act(() => navigationRef.goBack());

  finishPaint();

  expect(navigationRef.getCurrentRoute()).toMatchObject({name: 'Tabs', params: undefined});
});
