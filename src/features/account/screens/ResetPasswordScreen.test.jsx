import {fireEvent, screen} from '@testing-library/react-native';

import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {ResetPasswordScreen} from './ResetPasswordScreen';

function requestReset(sendPasswordReset) {
  renderWithProviders(
    <ResetPasswordScreen
      navigation={{}}
      route={{params: {email: 'Ada@example.com'}}}
    />,
    {services: {auth: {sendPasswordReset}}},
  );
  fireEvent.press(screen.getByLabelText('Send reset link'));
}

test('names the address that the link was sent to', async () => {
  requestReset(jest.fn());
  expect(
    await screen.findByText(/If ada@example.com has an account/),
  ).toBeOnTheScreen();
});

test('shows an error when the service is unreachable', async () => {
  requestReset(
    jest.fn().mockRejectedValue({code: 'auth/network-request-failed'}),
  );
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});
