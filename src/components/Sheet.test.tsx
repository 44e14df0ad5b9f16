import {screen, userEvent} from '@testing-library/react-native';
import {renderScreen} from '../../test/support/app/renderScreen';
import {Sheet} from './Sheet';

async function closeDirtySheet(answer) {
  const onClose = jest.fn();
  renderScreen(() => <Sheet visible isDirty title="Write a review" onClose={onClose} />);
  await userEvent.press(screen.getByRole('button', {name: 'Close'}));
  await userEvent.press(await screen.findByRole('button', {name: answer}));
  return onClose;
}

test('a dirty sheet closes after Discard', async () => {
  expect(await closeDirtySheet('Discard')).toHaveBeenCalledTimes(1);
});

test('a dirty sheet stays open after Keep editing', async () => {
  expect(await closeDirtySheet('Keep editing')).not.toHaveBeenCalled();
});
