import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {renderScreen} from '../../../test/support/app/renderScreen';
import {useSessionStore} from '../../store/session';
import {SignInScreen} from './SignInScreen';

async function submitEmail(email) {
  await userEvent.paste(screen.getByLabelText('E-mail'), email);
  await userEvent.press(screen.getByRole('button', {name: 'Send code'}));
}

test('rejects a malformed address without a request', async () => {
  const {requests} = renderScreen(SignInScreen);

  await submitEmail('ana@');

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeVisible();
  expect(requests).toEqual([]);
});

test('keeps the address when the server is unreachable', async () => {
  renderScreen(SignInScreen);

  await submitEmail('ana@example.com');

  expect(await screen.findByText(/No connection/)).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
});

test('submits a pasted code without a further press', async () => {
  const session = {token: 'token', user: {id: '1', email: 'ana@example.com', profile: null}};
  const {requests} = renderScreen(SignInScreen, {
    replies: {'POST /api/sign-in-codes': null, 'POST /api/sessions': session},
  });
  await submitEmail(' Ana@Example.com ');

  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123 456');

  await waitFor(() => expect(useSessionStore.getState()).toEqual(session));
  expect(requests.at(-1).body).toEqual({email: 'ana@example.com', code: '123456'});
});
