import {fireEvent, screen} from '@testing-library/react-native';

import {selectUnits} from '../../preferences';
import {
  confirmAction,
  pressButton,
  renderSettings,
} from '../__fixtures__/testSettings';
import {SettingsScreen} from './SettingsScreen';

async function renderSettingsScreen(options) {
  const context = await renderSettings(SettingsScreen, options);
  await screen.findByText('48 MB');
  return context;
}

test('names the linked CAD account', async () => {
  await renderSettingsScreen();
  expect(screen.getByText('Linked as Ada')).toBeOnTheScreen();
});

test('has a row for unsent comments', async () => {
  const outbox = {first: {syncState: 'failed'}};
  await renderSettingsScreen({preloadedState: {comments: {outbox}}});
  expect(screen.getByText('Unsent comments')).toBeOnTheScreen();
});

test('changes the units', async () => {
  const {store} = await renderSettingsScreen();
  fireEvent.press(screen.getByText('Units'));
  await pressButton('Inches');
  expect(selectUnits(store.getState())).toBe('in');
});

describe.each(['Sign out', 'Unlink', 'Delete account'])('%s', label => {
  test('warns about unsent comments', async () => {
    const outbox = {
      first: {syncState: 'pending'},
      second: {syncState: 'failed'},
    };
    await renderSettingsScreen({preloadedState: {comments: {outbox}}});
    await pressButton(label);
    expect(screen.getByText(/You have 2 unsent comments/)).toBeOnTheScreen();
  });

  test('does nothing when cancelled', async () => {
    const {accountDeletion, auth, cad} = await renderSettingsScreen();
    await confirmAction(label, 'Cancel');
    for (const sideEffect of [
      auth.signOut,
      cad.removeLink,
      accountDeletion.deleteAccount,
    ]) {
      expect(sideEffect).not.toHaveBeenCalled();
    }
  });
});

test('signing out keeps the CAD link for the next sign-in', async () => {
  const {auth, cad} = await renderSettingsScreen();
  await confirmAction('Sign out');
  expect(auth.signOut).toHaveBeenCalled();
  expect(cad.removeLink).not.toHaveBeenCalled();
});

test('signing out leaves no crash log for the next user', async () => {
  const {crashLog} = await renderSettingsScreen();
  await confirmAction('Sign out');
  expect(await crashLog.listEntries()).toEqual([]);
});

test('unlinking removes the downloads', async () => {
  const {modelCache} = await renderSettingsScreen();
  await confirmAction('Unlink');
  expect(await modelCache.listModels()).toEqual([]);
});

describe('deleting the account', () => {
  test('confirms a finished deletion', async () => {
    await renderSettingsScreen();
    await confirmAction('Delete account');
    expect(screen.getByText('Your account was deleted.')).toBeOnTheScreen();
  });

  test('revokes the platform sign-in while the account still exists', async () => {
    const {accountDeletion, platformSignIn} = await renderSettingsScreen();
    await confirmAction('Delete account');
    expect(
      platformSignIn.revokeAuthorization.mock.invocationCallOrder[0],
    ).toBeLessThan(accountDeletion.deleteAccount.mock.invocationCallOrder[0]);
  });

  test('continues when the revocation fails', async () => {
    const {accountDeletion, platformSignIn} = await renderSettingsScreen();
    platformSignIn.revokeAuthorization.mockRejectedValue({
      code: 'ERR_REQUEST_CANCELED',
    });
    await confirmAction('Delete account');
    expect(accountDeletion.deleteAccount).toHaveBeenCalledWith('user-1');
  });

  test('marks the row busy while the server deletes', async () => {
    const {accountDeletion} = await renderSettingsScreen();
    accountDeletion.deleteAccount.mockReturnValue(new Promise(() => {}));
    await confirmAction('Delete account');
    expect(screen.getByLabelText('Delete account')).toBeBusy();
  });

  test('shows the error when the server fails', async () => {
    const {accountDeletion} = await renderSettingsScreen();
    accountDeletion.deleteAccount.mockRejectedValue({
      code: 'network/unreachable',
    });
    await confirmAction('Delete account');
    expect(screen.getByText(/Can’t reach Dryfit/)).toBeOnTheScreen();
  });
});
