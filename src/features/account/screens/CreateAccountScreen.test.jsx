import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {CreateAccountScreen} from './CreateAccountScreen';

function submitNewAccount(name, password) {
  const createAccount = jest.fn();
  renderWithProviders(
    <CreateAccountScreen
      navigation={{}}
      route={{params: {email: 'ada@example.com'}}}
    />,
    {services: {auth: {createAccount}}},
  );
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  return createAccount;
}

test('creates an account with a trimmed display name', async () => {
  const createAccount = submitNewAccount(' Ada Byron ', 'correct horse');
  await waitFor(() =>
    expect(createAccount).toHaveBeenCalledWith({
      displayName: 'Ada Byron',
      email: 'ada@example.com',
      password: 'correct horse',
    }),
  );
});

test.each([
  ['   ', 'correct horse', 'Enter the name that colleagues will see.'],
  ['Ada', '1234567', 'Use at least 8 characters.'],
])(
  'rejects the name "%s" with password "%s"',
  async (name, password, message) => {
    const createAccount = submitNewAccount(name, password);
    await screen.findByText(message);
    expect(createAccount).not.toHaveBeenCalled();
  },
);
