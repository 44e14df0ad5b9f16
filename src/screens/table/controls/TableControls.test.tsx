import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {advanceTime, renderTable, switchTable} from '../../../../test/support/app/renderTable';
import {TableDriver} from '../../../../test/support/TableDriver';
import {TAP_GUARD_MS} from '../../../hooks/useTapGuard';

jest.useFakeTimers();

const getButton = name => screen.getByRole('button', {name});
const getAmountField = () => screen.getByLabelText('Bet amount');
const getAllInPreset = () => screen.getByRole('radio', {name: 'All-in'});
const dealHeadsUp = (settings = {}) => TableDriver.deal([400, 400], settings);

describe('the amount field', () => {
  test.each(['1200', '1,200', '1.200', '1 200'])('reads %s as 1,200', async text => {
    await renderTable(TableDriver.deal([2000, 2000], {smallBlind: 10, bigBlind: 20}));

    fireEvent.changeText(getAmountField(), text);

    expect(getButton('Raise to 1,200')).toBeEnabled();
  });

  test.each([
    ['25.5', 'Enter a whole number.'],
    ['19', 'The minimum is 20.'],
  ])('rejects %s inline', async (text, message) => {
    await renderTable(dealHeadsUp());

    fireEvent.changeText(getAmountField(), text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getButton('Raise')).toBeDisabled();
  });

  test('stops at the pot in Omaha, where all-in is not on offer', async () => {
    await renderTable(dealHeadsUp({game: 'omaha4'}));

    fireEvent.changeText(getAmountField(), '400');

    expect(getButton('Raise to 30')).toBeEnabled();
    expect(getAllInPreset()).toBeDisabled();
  });

  test("keeps each table's own text across switches", async () => {
    await renderTable(dealHeadsUp(), {otherDrivers: {side: dealHeadsUp()}});
    fireEvent.changeText(getAmountField(), '75');

    await switchTable('side');
    expect(getAmountField()).toHaveDisplayValue('20');
    await switchTable('main');
    expect(getAmountField()).toHaveDisplayValue('75');
  });
});

describe('the bet sizes', () => {
  test('are not offered between turns', async () => {
    await renderTable(dealHeadsUp(), {userId: 'p1'});

    expect(screen.queryByRole('radio', {name: 'All-in'})).not.toBeOnTheScreen();
  });

  test('apply to the table in view after a switch', async () => {
    const side = TableDriver.deal([700, 700]);
    const {user} = await renderTable(dealHeadsUp(), {otherDrivers: {side}});
    await switchTable('side');
    await advanceTime(TAP_GUARD_MS);

    await user.press(getAllInPreset());

    expect(getAmountField()).toHaveDisplayValue('700');
  });

  test('ignore a press that began at another table', async () => {
    await renderTable(dealHeadsUp(), {otherDrivers: {side: dealHeadsUp()}});
    fireEvent(getAllInPreset(), 'pressIn');
    await switchTable('side');
    await advanceTime(TAP_GUARD_MS);

    fireEvent.press(getAllInPreset());

    expect(getAmountField()).toHaveDisplayValue('20');
  });

  test("ignore a screen reader's press during the tap guard", async () => {
    await renderTable(dealHeadsUp(), {otherDrivers: {side: dealHeadsUp()}});
    await switchTable('side');

    fireEvent.press(getAllInPreset());

    expect(getAmountField()).toHaveDisplayValue('20');
  });
});

describe('the tap guard', () => {
  test('lasts 400 ms after a switch', async () => {
    await renderTable(dealHeadsUp(), {otherDrivers: {side: dealHeadsUp()}});

    await switchTable('side');

    await advanceTime(399);
    expect(getButton('Call 5')).toBeDisabled();
    await advanceTime(1);
    expect(getButton('Call 5')).toBeEnabled();
  });

  test('restarts when a dialog closes over the bet bar', async () => {
    await renderTable(dealHeadsUp());
    fireEvent.press(getButton('Leave table'));
    await advanceTime(TAP_GUARD_MS);

    fireEvent.press(getButton(/^Stay/));

    expect(getButton('Call 5')).toBeDisabled();
  });

  test('restarts when the keyboard closes, which moves the bet bar', async () => {
    await renderTable(dealHeadsUp(), {otherDrivers: {side: dealHeadsUp()}});
    act(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: 300}}));
    await switchTable('side');
    await advanceTime(TAP_GUARD_MS);

    act(() => DeviceEventEmitter.emit('keyboardDidHide'));

    expect(getButton('Raise to 20')).toBeDisabled();
  });

  test('restarts when the price of a choice made ahead changes', async () => {
    const driver = TableDriver.deal([400, 400, 400]);
    await renderTable(driver, {userId: 'p2'});

    act(() => driver.play(30));

    expect(screen.getByRole('checkbox', {name: 'Call 20'})).toBeDisabled();
  });
});

test('a call for the whole stack says all-in', async () => {
  const driver = TableDriver.deal([400, 300]);
  driver.play(400);

  await renderTable(driver, {userId: 'p1'});

  expect(getButton('Call all-in 290')).toBeEnabled();
});

describe('a choice made ahead', () => {
  test('stays chosen after a double tap', async () => {
    const {user} = await renderTable(dealHeadsUp(), {userId: 'p1'});
    const getChoice = () => screen.getByRole('checkbox', {name: 'Check / Fold'});

    await user.press(getChoice());
    await user.press(getChoice());

    expect(getChoice()).toBeChecked();
  });

  test('clears when the price changes', async () => {
    const driver = TableDriver.deal([400, 400, 400, 400]);
    const {user} = await renderTable(driver, {userId: 'p1'});
    await user.press(screen.getByRole('checkbox', {name: 'Call 5'}));
    expect(screen.getByRole('checkbox', {name: 'Call 5'})).toBeChecked();

    act(() => driver.play(30));

    expect(screen.getByRole('checkbox', {name: 'Call 25'})).not.toBeChecked();
  });

  test('reverts and says why when it is refused', async () => {
    const {user, server} = await renderTable(dealHeadsUp(), {userId: 'p1'});
    let sendReply;
    server.handleIntent.mockReturnValueOnce(new Promise(resolve => (sendReply = resolve)));
    await user.press(screen.getByRole('checkbox', {name: 'Check'}));
    expect(screen.getByRole('checkbox', {name: 'Check'})).toBeChecked();

    await act(async () => sendReply({error: 'price_changed'}));

    expect(screen.getByRole('checkbox', {name: 'Check'})).not.toBeChecked();
    expect(screen.getByText('The bet has changed. Choose again.')).toBeOnTheScreen();
  });
});

describe('folding when a check is free', () => {
  async function pressFold(elapsedMs = TAP_GUARD_MS) {
    const driver = dealHeadsUp();
    driver.play('call');
    const {user} = await renderTable(driver, {userId: 'p1'});
    await user.press(getButton('Fold'));
    await advanceTime(elapsedMs);
    return {driver, user};
  }

  test('folds only after a confirmation', async () => {
    const {driver, user} = await pressFold();
    expect(driver.seats[1].handStatus).toBe('playing');

    await user.press(getButton('Fold anyway'));

    expect(driver.seats[1].handStatus).toBe('folded');
  });

  test('takes no confirmation from the second tap of a double tap', async () => {
    const {driver, user} = await pressFold(0);

    await user.press(getButton('Fold anyway'));

    expect(driver.seats[1].handStatus).toBe('playing');
  });

  test('guards the bet bar once the question is dismissed', async () => {
    await pressFold();

    fireEvent(screen.getByText('Fold anyway'), 'accessibilityEscape');

    expect(getButton('Raise to 20')).toBeDisabled();
  });

  test('withdraws the question when the turn times out', async () => {
    const {driver} = await pressFold();

    await act(async () => driver.advanceToDeadline());

    expect(screen.queryByText('Fold anyway')).not.toBeOnTheScreen();
  });
});

test("I'm back ends sitting out", async () => {
  const driver = new TableDriver();
  driver.sit(0, 400);
  driver.apply({type: 'setSitOutNextHand', userId: 'p0', isEnabled: true});
  const {user} = await renderTable(driver);

  await user.press(getButton("I'm back"));

  expect(driver.seats[0].state).toBe('active');
});

describe('a watcher', () => {
  test('is led from a full table to the other tables', async () => {
    const {user, onNavigate} = await renderTable(dealHeadsUp({maxSeats: 2}), {userId: 'watcher'});

    await user.press(getButton('See other tables'));

    expect(screen.getByText(/^This table is full/)).toBeOnTheScreen();
    expect(onNavigate).toHaveBeenCalledWith('Tabs', {screen: 'Play'});
  });

  test('is offered no seat at a closed table', async () => {
    const driver = new TableDriver();
    driver.apply({type: 'close'});

    await renderTable(driver, {userId: 'watcher'});

    expect(screen.getByText('This table has closed.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Sit/})).not.toBeOnTheScreen();
  });
});

describe('a tournament table', () => {
  test('offers no chips to add', async () => {
    await renderTable(dealHeadsUp({mode: 'tournament'}), {userId: 'p1'});

    expect(screen.getByText('Sit out next hand')).toBeOnTheScreen();
    expect(screen.queryByText('Add chips')).not.toBeOnTheScreen();
  });

  test('says on leaving that the blinds go on', async () => {
    const {user} = await renderTable(dealHeadsUp({mode: 'tournament'}));

    await user.press(getButton('Leave table'));

    expect(await screen.findByText(/Your blinds go on/)).toBeOnTheScreen();
  });
});
