import {setImmediate} from 'node:timers/promises';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Dimensions} from 'react-native';
import {GestureDetector, State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {createLiveTable} from '../../../test/support/app/liveTable';
import {renderScreen} from '../../../test/support/app/renderScreen';
import {TableDriver} from '../../../test/support/TableDriver';
import {useBubblesStore} from '../../store/bubbles';
import {setLiveTable, useTablesStore} from '../../store/tables';
import {BUBBLE_SIZES} from '../../utils/bubbleLayout';
import {BubbleOverlay} from './BubbleOverlay';

beforeEach(() => {
  jest.useFakeTimers();
  useBubblesStore.setState(useBubblesStore.getInitialState());
  useTablesStore.setState({tables: {}, hasLoadedSeats: true});
  const driver = TableDriver.deal([400, 400]);
  driver.play('call');
  setLiveTable(createLiveTable(driver));
});

function getBubble() {
  return screen.getByRole('button', {name: /^Main, Waiting, stack 390/});
}

async function dragBubbleDown(distance) {
  // Gesture Handler applies a changed gesture with the real setImmediate.
  await setImmediate();
  act(() => {
    fireGestureHandler(getByGestureTestId('bubble-drag-0'), [
      {state: State.BEGAN, absoluteX: 0, absoluteY: 0},
      {state: State.ACTIVE, absoluteX: 0, absoluteY: distance},
      {state: State.END, absoluteX: 0, absoluteY: distance},
    ]);
    jest.advanceTimersByTime(0);
  });
}

test('a tap opens the table', () => {
  const {onNavigate} = renderScreen(BubbleOverlay);
  act(() => jest.advanceTimersByTime(400));

  fireEvent.press(getBubble());

  expect(onNavigate).toHaveBeenCalledWith('Table', {tableId: 'Main'});
});

test('a tap on a bubble that has just appeared does nothing', () => {
  const {onNavigate} = renderScreen(BubbleOverlay);
  act(() => jest.advanceTimersByTime(399));

  fireEvent.press(getBubble());

  expect(onNavigate).not.toHaveBeenCalled();
});

test('the drag is attached to a view that takes touches itself, as Android requires', () => {
  renderScreen(BubbleOverlay);

  const gestureView = screen.UNSAFE_getByType(GestureDetector).findAllByType('View')[0];

  expect(gestureView).not.toHaveProp('pointerEvents');
});

test('a bubble cannot be dropped under the keyboard', async () => {
  renderScreen(BubbleOverlay);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: 300}}));

  await dragBubbleDown(5000);

  const bottom = useBubblesStore.getState().droppedCenters[0].y + BUBBLE_SIZES.full.height / 2;
  expect(bottom).toBeCloseTo(Dimensions.get('window').height - 300, -1);
});

test('stored slots are kept until the seats have loaded', () => {
  useTablesStore.setState(useTablesStore.getInitialState());
  useBubblesStore.setState({slots: [null, 'Main']});

  renderScreen(BubbleOverlay);

  expect(useBubblesStore.getState().slots).toEqual([null, 'Main']);
});
