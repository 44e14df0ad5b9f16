/* eslint-env jest */
import {act, userEvent} from '@testing-library/react-native';
import {TAP_GUARD_MS} from '../../../src/hooks/useTapGuard';
import {TableScreen} from '../../../src/screens/table/TableScreen';
import {navigationRef} from '../../../src/services/navigationRef';
import type {TableDriver} from '../TableDriver';
import {connectFakeTableServer} from './fakeTableServer';
import {renderScreen} from './renderScreen';

// These helpers need Jest's fake timers.

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function switchTable(tableId: string) {
  return act(async () => navigationRef.setParams({tableId}));
}

/** Shows `driver` as the table `main` to the user `userId`, once the tap guard has ended. */
export async function renderTable(
  driver: TableDriver,
  {userId = 'p0', otherDrivers = {}, replies = {}} = {},
) {
  const rendered = renderScreen(TableScreen, {params: {tableId: 'main'}, replies});
  const server = await act(async () =>
    connectFakeTableServer({main: driver, ...otherDrivers}, userId),
  );
  await advanceTime(TAP_GUARD_MS);
  return {...rendered, server, user: userEvent.setup()};
}
