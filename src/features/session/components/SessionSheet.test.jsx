import {fireEvent, screen} from '@testing-library/react-native';

import {presenceChanged, selectFollowedUserId} from '../state/sessionSlice';
import {pressButton, renderSession} from '../__fixtures__/testSession';
import {SessionSheet} from './SessionSheet';

jest.useFakeTimers();

const HOST = {userId: 'user-1', displayName: 'Designer', role: 'host'};
const GUEST = {userId: 'user-2', displayName: 'Supplier', role: 'guest'};

async function renderSheet() {
  const onFollow = jest.fn();
  const view = await renderSession(
    <SessionSheet onClose={jest.fn()} onFollow={onFollow} />,
  );
  await view.openModel();
  return {...view, onFollow};
}

async function renderHostedSession() {
  const view = await renderSheet();
  await pressButton('Start session');
  await view.emitParticipants([HOST, GUEST]);
  return view;
}

test('shows the code of a started session', async () => {
  await renderHostedSession();

  expect(screen.getByLabelText('Code K 7 M 2 Q X')).toBeOnTheScreen();
});

test('a double tap on Start session sends one request', async () => {
  const {services} = await renderSheet();

  fireEvent.press(screen.getByRole('button', {name: 'Start session'}));
  await pressButton('Start session');

  expect(services.cad.callWithToken).toHaveBeenCalledTimes(1);
  expect(services.callFunction).not.toHaveBeenCalled();
});

test('shows the error of a failed start', async () => {
  const {services} = await renderSheet();
  services.cad.callWithToken.mockRejectedValue({code: 'cad/unavailable'});

  await pressButton('Start session');

  expect(screen.getByText(/Onshape isn’t responding/)).toBeOnTheScreen();
});

test('cannot start a session offline', async () => {
  const {setOnline} = await renderSheet();

  await setOnline(false);

  expect(screen.getByRole('button', {name: 'Start session'})).toBeDisabled();
});

test('copies the code', async () => {
  const {services} = await renderHostedSession();

  await pressButton('Copy code');

  expect(services.sharing.copyText).toHaveBeenCalledWith('K7M2QX');
});

test('shares a link that carries the code', async () => {
  const {services} = await renderHostedSession();

  await pressButton('Share invitation');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(
      'https://functions.example.test/pages/join?code=K7M2QX',
    ),
  );
});

test('a double tap on Share invitation opens one share sheet', async () => {
  const {services} = await renderHostedSession();
  const button = screen.getByLabelText('Share invitation');

  fireEvent.press(button);
  fireEvent.press(button);

  expect(services.sharing.shareText).toHaveBeenCalledTimes(1);
});

test('marks a silent participant as away', async () => {
  const {dispatchAction} = await renderHostedSession();

  await dispatchAction(presenceChanged({[GUEST.userId]: {isAway: true}}));

  expect(screen.getByText('Away')).toBeOnTheScreen();
});

test('Follow requests the 3D view', async () => {
  const {onFollow} = await renderHostedSession();

  await pressButton('Follow Supplier');

  expect(onFollow).toHaveBeenCalledTimes(1);
});

test('following stops when the followed participant leaves', async () => {
  const {emitParticipants, store} = await renderHostedSession();
  await pressButton('Follow Supplier');
  expect(selectFollowedUserId(store.getState())).toBe(GUEST.userId);

  await emitParticipants([HOST]);

  expect(selectFollowedUserId(store.getState())).toBeNull();
});

test('ends the session only after a confirmation', async () => {
  const {services} = await renderHostedSession();
  await pressButton('End session');
  expect(services.callFunction).not.toHaveBeenCalled();

  await pressButton('End for everyone');

  expect(services.callFunction.mock.calls[0][0]).toBe('endSession');
});

test('an offline End is reported as pending, and sent on reconnecting', async () => {
  const {services, setOnline} = await renderHostedSession();
  await setOnline(false);
  services.callFunction.mockRejectedValueOnce({code: 'network/unreachable'});
  await pressButton('End session');
  await pressButton('End for everyone');
  expect(
    screen.getByText(
      'The session ends for everyone when this phone is back online.',
    ),
  ).toBeOnTheScreen();
  services.callFunction.mockClear();

  await setOnline(true);

  expect(services.callFunction.mock.calls[0][0]).toBe('endSession');
});

test('offers no Follow for a participant who follows this user', async () => {
  const {dispatchAction} = await renderHostedSession();

  await dispatchAction(
    presenceChanged({[GUEST.userId]: {followedUserId: HOST.userId}}),
  );

  expect(screen.getByText('Following you')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Follow Supplier'})).toBeNull();
});

test('offers a guest Leave instead of End', async () => {
  await renderSession(<SessionSheet />, {membership: {role: 'guest'}});

  expect(screen.getByRole('button', {name: 'Leave session'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'End session'})).toBeNull();
});

test("the host's second phone leaves without ending the session", async () => {
  const {services, store} = await renderSession(<SessionSheet />, {
    membership: {role: 'host', sharedSpaceId: null},
  });

  await pressButton('Leave session');

  expect(services.callFunction.mock.calls.map(([name]) => name)).toEqual([
    'getSessionEnd',
  ]);
  expect(store.getState().session.memberships).toEqual({});
});
