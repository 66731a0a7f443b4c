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
    const {auth, cad, callFunction} = await renderSettingsScreen();
    await confirmAction(label, 'Cancel');
    for (const sideEffect of [auth.signOut, cad.removeLink, callFunction]) {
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
  test('clears the phone and signs out', async () => {
    const {auth, cad, eraseUserData} = await renderSettingsScreen();
    await confirmAction('Delete account');
    for (const sideEffect of [cad.removeLink, eraseUserData, auth.signOut]) {
      expect(sideEffect).toHaveBeenCalled();
    }
  });

  test('revokes the platform sign-in while the account still exists', async () => {
    const {callFunction, platformSignIn} = await renderSettingsScreen();
    await confirmAction('Delete account');
    expect(
      platformSignIn.revokeAuthorization.mock.invocationCallOrder[0],
    ).toBeLessThan(callFunction.mock.invocationCallOrder[0]);
  });

  test('continues when the revocation fails', async () => {
    const {auth, platformSignIn} = await renderSettingsScreen();
    platformSignIn.revokeAuthorization.mockRejectedValue({
      code: 'ERR_REQUEST_CANCELED',
    });
    await confirmAction('Delete account');
    expect(auth.signOut).toHaveBeenCalled();
  });

  test('is recorded as pending while the server deletes', async () => {
    const {callFunction, setDeletionPending} = await renderSettingsScreen();
    callFunction.mockReturnValue(new Promise(() => {}));
    await confirmAction('Delete account');
    expect(setDeletionPending).toHaveBeenLastCalledWith(true);
  });

  test('is no longer pending after the server fails', async () => {
    const {callFunction, setDeletionPending} = await renderSettingsScreen();
    callFunction.mockRejectedValue({code: 'network/unreachable'});
    await confirmAction('Delete account');
    expect(setDeletionPending).toHaveBeenLastCalledWith(false);
  });

  test('waits for pending Firestore writes', async () => {
    const {auth, callFunction} = await renderSettingsScreen();
    auth.flushPendingWrites.mockReturnValue(new Promise(() => {}));
    await confirmAction('Delete account');
    expect(screen.getByLabelText('Delete account')).toBeBusy();
    expect(callFunction).not.toHaveBeenCalled();
  });

  test('keeps everything on the phone when the server fails', async () => {
    const {callFunction, eraseUserData} = await renderSettingsScreen();
    callFunction.mockRejectedValue({code: 'network/unreachable'});
    await confirmAction('Delete account');
    expect(screen.getByText(/Can’t reach Dryfit/)).toBeOnTheScreen();
    expect(eraseUserData).not.toHaveBeenCalled();
  });
});
