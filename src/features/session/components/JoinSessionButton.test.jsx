import {fireEvent, screen} from '@testing-library/react-native';

import {selectModels} from '../../models';
import {selectMembership} from '../state/sessionSlice';
import {startSession} from '../state/sessionThunks';
import {
  advanceTime,
  HOST_MODEL_ID,
  pressButton,
  renderSession,
} from '../__fixtures__/testSession';
import {JoinSessionButton} from './JoinSessionButton';

jest.useFakeTimers();

async function renderButton({isActive = true, ...options} = {}) {
  const props = {isActive, onJoined: jest.fn()};
  const view = await renderSession(<JoinSessionButton {...props} />, options);
  return {...view, ...props, callWithToken: view.services.cad.callWithToken};
}

async function renderHostWithLink() {
  const view = await renderButton();
  await view.openModel();
  await view.dispatchAction(startSession());
  view.callWithToken.mockClear();
  await view.emitLink('dryfit://join?code=ZZZZZZ');
  return view;
}

async function submitCode(code) {
  await pressButton('Join a session');
  fireEvent.changeText(screen.getByLabelText('Session code'), code);
  await pressButton('Join with this code');
}

test('accepts lower case, spaces and dashes', async () => {
  const {callWithToken} = await renderButton();

  await submitCode(' k7m-2 qx');

  expect(callWithToken).toHaveBeenCalledWith('joinSession', {code: 'K7M2QX'});
});

test('reads 0 and 1 as the letters O and I', async () => {
  const {callWithToken} = await renderButton();

  await submitCode('K0M1QX');

  expect(callWithToken).toHaveBeenCalledWith('joinSession', {code: 'KOMIQX'});
});

test('rejects a short code without using an attempt', async () => {
  const {callWithToken} = await renderButton();

  await submitCode('K7M');

  expect(screen.getByText(/Enter the 6 letters/)).toBeOnTheScreen();
  expect(callWithToken).not.toHaveBeenCalled();
});

test.each([
  ['session/not-found', 'Session not found.'],
  [
    'session/no-cad-access',
    'You lack access to this document in the CAD system.',
  ],
])('shows %s beside the typed code', async (code, expectedText) => {
  const {callWithToken} = await renderButton();
  callWithToken.mockRejectedValue({code});

  await submitCode('K7M2QX');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByLabelText('Session code')).toHaveDisplayValue('K7M2QX');
});

test('joins from a link without a tap', async () => {
  const {emitLink, onJoined} = await renderButton();

  await emitLink('dryfit://join?code=K7M2QX');
  await advanceTime(10);

  expect(onJoined).toHaveBeenCalledTimes(1);
});

describe('a link that arrives on another screen', () => {
  async function openLink(linkCode, prepareView = () => {}) {
    const view = await renderButton({isActive: false});
    await view.openModel();
    await prepareView(view);
    await view.emitLink(`dryfit://join?code=${linkCode}`);
    await advanceTime(10);
    return view;
  }

  test('joins its session', async () => {
    const {onJoined, store} = await openLink('K7M2QX');

    expect(selectModels(store.getState())).toMatchObject([{id: HOST_MODEL_ID}]);
    expect(onJoined).toHaveBeenCalledTimes(1);
  });

  test.each(['ZZZZZZ', 'K7'])(
    'keeps the open space if no session has the code %s',
    async linkCode => {
      const {onJoined, store} = await openLink(linkCode, ({callWithToken}) => {
        callWithToken.mockRejectedValue({code: 'session/not-found'});
      });

      expect(screen.getByText('Session not found.')).toBeOnTheScreen();
      expect(selectModels(store.getState())).toMatchObject([
        {elementRef: {documentId: 'a'.repeat(24)}},
      ]);
      expect(onJoined).not.toHaveBeenCalled();
    },
  );

  test('needs a confirmation before it ends the current session', async () => {
    const {callWithToken} = await openLink('ZZZZZZ', view =>
      view.dispatchAction(startSession()),
    );

    expect(screen.getByText('Join another session?')).toBeOnTheScreen();
    expect(callWithToken).not.toHaveBeenCalledWith(
      'joinSession',
      expect.anything(),
    );
  });
});

describe('a guest who restarts offline', () => {
  async function reconnectGuest(options) {
    const view = await renderButton({
      membership: {role: 'guest'},
      startsOffline: true,
      ...options,
    });
    await advanceTime(10);
    await view.setOnline(true);
    await view.emitSession();
    await advanceTime(10);
    return view;
  }

  test('rejoins on reconnecting', async () => {
    const {onJoined, store} = await reconnectGuest();

    expect(selectModels(store.getState())).toMatchObject([{id: HOST_MODEL_ID}]);
    expect(onJoined).toHaveBeenCalledTimes(1);
  });

  test('stays on another screen that they have opened since', async () => {
    const {onJoined} = await reconnectGuest({isActive: false});

    expect(onJoined).not.toHaveBeenCalled();
  });
});

test('does not rejoin a saved session when another link started the app', async () => {
  const {onJoined} = await renderButton({
    membership: {role: 'guest'},
    initialUrl: 'dryfit://join?code=ZZZZZZ',
  });

  expect(screen.getByLabelText('Session code')).toHaveDisplayValue('ZZZZZZ');
  expect(onJoined).not.toHaveBeenCalled();
});

test('requires a confirmation before a link ends the current session', async () => {
  const {callWithToken} = await renderHostWithLink();

  expect(
    screen.getByText(/ends the session that you are hosting/),
  ).toBeOnTheScreen();
  expect(callWithToken).not.toHaveBeenCalled();
});

test('keeps the current session when the new one refuses the user', async () => {
  const {callWithToken, store} = await renderHostWithLink();
  callWithToken.mockRejectedValue({code: 'session/not-found'});

  await pressButton('Join with this code');

  expect(selectMembership(store.getState())).toMatchObject({code: 'K7M2QX'});
});

test('does not reopen a session that expired while the app was closed', async () => {
  const {onJoined} = await renderButton({
    membership: {role: 'guest', expiresAt: Date.now() - 1},
  });

  expect(screen.getByText(/has expired/)).toBeOnTheScreen();
  expect(onJoined).not.toHaveBeenCalled();
});

test('rejoins a saved session at start', async () => {
  const {onJoined, store} = await renderButton({membership: {role: 'guest'}});

  expect(selectModels(store.getState())).toMatchObject([{id: HOST_MODEL_ID}]);
  expect(onJoined).toHaveBeenCalledTimes(1);
});
