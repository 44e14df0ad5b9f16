import {act, renderHook} from '@testing-library/react-native';
import {createLiveTable} from '../../test/support/app/liveTable';
import {stackDeck} from '../../test/support/stackedDeck';
import {TableDriver} from '../../test/support/TableDriver';
import {PlatformContext} from '../platform/PlatformContext';
import {removeLiveTable, setLiveTable} from '../store/tables';
import {useKeepScreenAwake} from './useKeepScreenAwake';

function renderWhileSeated(driver = TableDriver.deal([400, 400])) {
  const table = createLiveTable(driver);
  const platform = {
    isAwake: false,
    keepScreenAwake() {
      platform.isAwake = true;
      return () => {
        platform.isAwake = false;
      };
    },
  };
  setLiveTable(table);
  renderHook(useKeepScreenAwake, {
    wrapper: ({children}) => (
      <PlatformContext.Provider value={platform}>{children}</PlatformContext.Provider>
    ),
  });
  return {platform, tableId: table.info.id};
}

test('the screen stays on while the user has an active seat', () => {
  expect(renderWhileSeated().platform.isAwake).toBe(true);
});

test('the screen stays on while the user may rebuy', () => {
  const deck = stackDeck({holeCards: ['Kh Kd', 'Ah Ad'], board: '2c 7d 9h Js 3s'});
  const driver = TableDriver.deal([400, 400], {}, deck);
  driver.play(400, 'call');
  while (driver.seats[0].state !== 'rebuy_window') {
    driver.advanceToDeadline();
  }

  expect(renderWhileSeated(driver).platform.isAwake).toBe(true);
});

test('the screen can lock again after the last seat is freed', () => {
  const {platform, tableId} = renderWhileSeated();

  act(() => removeLiveTable(tableId));

  expect(platform.isAwake).toBe(false);
});
