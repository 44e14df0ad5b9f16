import {screen, userEvent} from '@testing-library/react-native';
import moment from 'moment';
import {renderScreen} from '../../../../test/support/app/renderScreen';
import {formatDay} from '../../../utils/dates';
import {NewEventScreen} from './NewEventScreen';

const CLUB = {
  id: 'club',
  name: 'River Room',
  profile: {currency: 'EUR', timeZone: 'Europe/Madrid'},
};

function renderEditor() {
  renderScreen(NewEventScreen, {
    params: {clubId: CLUB.id},
    replies: {'GET /api/clubs/club/profile': CLUB},
  });
}

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

test('the calendar sets the date on a phone', async () => {
  renderEditor();
  await pressControl('button', 'Date: Tomorrow');
  await pressControl('button', 'Next month');
  await pressControl('button', '15');

  const expectedDate = moment().add(1, 'day').add(1, 'month').date(15);
  expect(screen.getByLabelText(`Date: ${formatDay(expectedDate.valueOf())}`)).toBeTruthy();
});

test('the calendar pages into January of the next year', async () => {
  const tomorrow = moment().add(1, 'day');
  renderEditor();
  await pressControl('button', 'Date: Tomorrow');
  for (let month = tomorrow.month(); month < 12; month++) {
    await pressControl('button', 'Next month');
  }
  await pressControl('button', '15');

  const expectedDate = moment({year: tomorrow.year() + 1, month: 0, date: 15});
  expect(screen.getByLabelText(`Date: ${formatDay(expectedDate.valueOf())}`)).toBeTruthy();
});

test('the time picker sets the time on a phone', async () => {
  renderEditor();
  await pressControl('button', 'Time: 8:00 PM');
  await pressControl('radio', '7 PM');
  await pressControl('radio', ':30');
  await pressControl('button', 'Done');

  expect(screen.getByLabelText('Time: 7:30 PM')).toBeTruthy();
});

test("switching to online replaces Dealer's Choice", async () => {
  renderEditor();
  await pressControl('radio', "Dealer's Choice");
  await pressControl('radio', 'Online');

  expect(screen.getByRole('radio', {name: "Hold'em"})).toBeChecked();
});
