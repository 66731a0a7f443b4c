import {act, screen} from '@testing-library/react-native';
import {delay} from 'es-toolkit';

import {cadDataPurged} from '../../models';
import {
  advanceTime,
  HOST,
  pressButton,
  renderSession,
  SELF,
  SESSION_LIFETIME_MS,
} from '../__fixtures__/testSession';
import {exitSession} from '../state/sessionThunks';
import {SummarySheet} from './SummarySheet';

jest.useFakeTimers();

const EMPTY_TEXT = 'No comments were opened or resolved in this session.';

async function renderGuest() {
  const view = await renderSession(<SummarySheet />, {
    membership: {role: 'guest'},
  });
  await view.emitParticipants([HOST, SELF]);
  return {
    ...view,
    async endSession() {
      await view.emitSessionEnd();
      await advanceTime(10);
    },
  };
}

test('an expired session has a summary of 8 hours', async () => {
  await renderGuest();

  await advanceTime(SESSION_LIFETIME_MS);
  await advanceTime(10);

  expect(screen.getByText(/ · 8 h$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('People: 2')).toBeOnTheScreen();
});

test('a phone that missed the end reports that people can be missing', async () => {
  const {endSession, services} = await renderGuest();
  services.callFunction.mockResolvedValue({endedAt: Date.now() + 600_000});
  await advanceTime(3_600_000);

  await endSession();

  expect(screen.getByText(/ · 10 min$/)).toBeOnTheScreen();
  expect(screen.getByText(/while this phone was away/)).toBeOnTheScreen();
});

test('a guest’s summary has the end time while their exit is unacknowledged', async () => {
  const {endSession, services} = await renderGuest();
  const endedAt = Date.now() + 600_000;
  services.callFunction.mockImplementation(async name =>
    name === 'getSessionEnd' ? {endedAt} : new Promise(() => {}),
  );
  await advanceTime(3_600_000);

  await endSession();

  expect(screen.getByText(/ · 10 min$/)).toBeOnTheScreen();
});

test('Share PDF stays enabled while the host’s end time loads', async () => {
  const {services, store} = await renderSession(<SummarySheet />, {
    membership: {role: 'host', sharedSpaceId: 'space'},
  });
  services.callFunction.mockImplementation(async name =>
    name === 'getSessionEnd' ? new Promise(() => {}) : delay(100),
  );

  act(() => {
    store.dispatch(exitSession());
  });
  await advanceTime(200);
  await advanceTime(10);

  expect(screen.getByLabelText('Share PDF')).toBeEnabled();
});

test('a failed listing offers Retry, and is not shown as an empty one', async () => {
  const {endSession, services} = await renderGuest();
  services.cad.callOperation.mockRejectedValue({code: 'cad/unavailable'});
  await endSession();
  expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
  services.cad.callOperation.mockResolvedValue({comments: []});

  await pressButton('Retry');

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('leaves out the cached comments of a document that CAD refuses', async () => {
  const {endSession, services} = await renderGuest();
  const thread = {
    id: 'cad-1',
    text: 'Secret',
    createdAt: Date.now(),
    resolution: null,
  };
  services.queryClient.setQueryData(
    ['comments', 'b'.repeat(24), 'threads'],
    [thread],
  );
  services.cad.callOperation.mockRejectedValue({code: 'cad/no-access'});

  await endSession();

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('unlinking removes the summary', async () => {
  const {dispatchAction, endSession} = await renderGuest();
  await endSession();
  expect(screen.getByText('Session summary')).toBeOnTheScreen();

  await dispatchAction(cadDataPurged());

  expect(screen.queryByText('Session summary')).toBeNull();
});
