import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {SignInScreen} from './SignInScreen';

function renderSignIn({provider = 'apple'} = {}) {
  const navigation = {navigate: jest.fn()};
  const services = {
    auth: {signInWithEmail: jest.fn(), signInWithPlatform: jest.fn()},
    platformSignIn: {provider, requestCredential: jest.fn()},
  };
  renderWithProviders(<SignInScreen navigation={navigation} />, {services});
  return {navigation, ...services};
}

function submitCredentials(email = 'ada@example.com', password = 'secret') {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByLabelText('Sign in'));
}

test('normalizes the email address and keeps the password as typed', async () => {
  const {auth} = renderSignIn();
  submitCredentials(' Ada@Example.com ', ' Secret ');
  await waitFor(() =>
    expect(auth.signInWithEmail).toHaveBeenCalledWith({
      email: 'ada@example.com',
      password: ' Secret ',
    }),
  );
});

test.each([
  ['', 'secret', 'Enter your email address.'],
  ['ada', 'secret', 'Enter an address like name@company.com.'],
  ['ada@example.com', '', 'Enter your password.'],
])(
  'rejects "%s" with password "%s" before sending',
  async (email, password, message) => {
    const {auth} = renderSignIn();
    submitCredentials(email, password);
    await screen.findByText(message);
    expect(auth.signInWithEmail).not.toHaveBeenCalled();
  },
);

test('shows progress while the request runs', async () => {
  const {auth} = renderSignIn();
  auth.signInWithEmail.mockReturnValue(new Promise(() => {}));
  submitCredentials();
  await waitFor(() => expect(auth.signInWithEmail).toHaveBeenCalled());
  expect(screen.getByLabelText('Sign in')).toBeBusy();
});

test('shows a refusal and keeps what was typed', async () => {
  const {auth} = renderSignIn();
  auth.signInWithEmail.mockRejectedValue({code: 'auth/invalid-credential'});
  submitCredentials();
  await screen.findByText('That email and password don’t match an account.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example.com');
});

test('Retry repeats a request that timed out', async () => {
  const {auth} = renderSignIn();
  auth.signInWithEmail.mockRejectedValueOnce({code: 'auth/timeout'});
  submitCredentials();
  fireEvent.press(await screen.findByLabelText('Retry'));
  await waitFor(() => expect(auth.signInWithEmail).toHaveBeenCalledTimes(2));
});

test('reveals the password on request', () => {
  renderSignIn();
  fireEvent.press(screen.getByLabelText('Show password'));
  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('carries the typed address to Reset password', async () => {
  const {navigation} = renderSignIn();
  fireEvent.changeText(screen.getByLabelText('Email'), 'ada@example.com');
  fireEvent.press(await screen.findByLabelText('Forgot password?'));
  expect(navigation.navigate).toHaveBeenCalledWith('ResetPassword', {
    email: 'ada@example.com',
  });
});

test.each([
  ['apple', 'Sign in with Apple'],
  ['google', 'Sign in with Google'],
])('exchanges the %s credential', async (provider, buttonLabel) => {
  const {auth, platformSignIn} = renderSignIn({provider});
  const result = {credential: {providerId: provider}, displayName: 'Ada'};
  platformSignIn.requestCredential.mockResolvedValue(result);
  fireEvent.press(screen.getByLabelText(buttonLabel));
  await waitFor(() =>
    expect(auth.signInWithPlatform).toHaveBeenCalledWith(result),
  );
});

test('a cancelled platform sign-in is not an error', async () => {
  const {platformSignIn} = renderSignIn();
  platformSignIn.requestCredential.mockResolvedValue(null);
  fireEvent.press(screen.getByLabelText('Sign in with Apple'));
  await screen.findByRole('button', {name: 'Sign in with Apple', busy: false});
  expect(screen.queryByLabelText('Retry')).toBeNull();
});

test('a refused platform token is not reported as a wrong password', async () => {
  const {auth, platformSignIn} = renderSignIn();
  platformSignIn.requestCredential.mockResolvedValue({credential: {}});
  auth.signInWithPlatform.mockRejectedValue({code: 'auth/invalid-credential'});
  fireEvent.press(screen.getByLabelText('Sign in with Apple'));
  expect(await screen.findByText(/sign-in wasn’t accepted/)).toBeOnTheScreen();
});
