import {screen, userEvent} from '@testing-library/react-native';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {renderScreen} from '../../test/support/app/renderScreen';
import {Button} from './Button';
import {Dialog} from './Dialog';

function DialogOpener() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Dialog visible={isOpen} title="Leave?" onClose={() => setIsOpen(false)}>
        <Button label="Stay" onPress={() => setIsOpen(false)} />
      </Dialog>
    </>
  );
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

test('opening dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderScreen(DialogOpener);

  await pressButton('Open');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('screen readers cannot reach the screen behind it', async () => {
  renderScreen(DialogOpener);

  await pressButton('Open');

  expect(screen.queryByRole('button', {name: 'Open'})).toBeNull();
});

test('screen readers reach the screen again after it closes', async () => {
  renderScreen(DialogOpener);
  await pressButton('Open');

  await pressButton('Stay');

  expect(screen.getByRole('button', {name: 'Open'})).toBeOnTheScreen();
});
