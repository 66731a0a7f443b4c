import {screen} from '@testing-library/react-native';

import {
  addElement,
  removeModel,
  selectActiveModel,
  selectCanEditLayout,
  selectModels,
  selectRecentSpaces,
} from '../../models';
import {selectMembership, selectPendingExits} from '../state/sessionSlice';
import {exitSession, joinSession, startSession} from '../state/sessionThunks';
import {
  advanceTime,
  createElementRef,
  createHostLayout,
  HOST,
  HOST_MODEL_ID,
  OTHER_GUEST,
  renderSession,
  SELF,
  SESSION_ID,
  SESSION_LIFETIME_MS,
} from '../__fixtures__/testSession';

jest.useFakeTimers();

async function renderInSession(enterAction) {
  const view = await renderSession(null);
  await view.openModel();
  await view.dispatchAction(enterAction);
  return view;
}

const renderHost = () => renderInSession(startSession());
const renderGuest = () => renderInSession(joinSession('K7M2QX'));

/** Returns the elementRefs of the layout that the host saved last. */
function getSharedElementRefs({sessionRepository}) {
  const [, {models}] = sessionRepository.saveLayout.mock.lastCall;
  return models.map(({elementRef}) => elementRef);
}

describe('a host', () => {
  test('shares the first layout, then only the latest of quick changes', async () => {
    const {changeModel, services} = await renderHost();

    await changeModel({explode: 0.3});
    await changeModel({explode: 0.6});
    await advanceTime(1000);

    const {calls} = services.sessionRepository.saveLayout.mock;
    expect(calls.map(([, {models}]) => models[0].viewState.explode)).toEqual([
      0, 0.6,
    ]);
  });

  test('sees a toast when a change cannot be shared', async () => {
    const {changeModel, services} = await renderHost();
    services.sessionRepository.saveLayout.mockRejectedValue(new Error());

    await changeModel({explode: 1});
    await advanceTime(1000);

    expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  });

  test('shares the removal of the last model', async () => {
    const {dispatchAction, services, store} = await renderHost();

    await dispatchAction(removeModel(selectActiveModel(store.getState()).id));
    await advanceTime(1000);

    expect(getSharedElementRefs(services)).toEqual([]);
  });

  test('who restarts the app does not empty the shared layout', async () => {
    const {emitParticipants, services} = await renderSession(null, {
      membership: {role: 'host', sharedSpaceId: 'space-1'},
    });

    await emitParticipants([]);
    await advanceTime(1000);

    expect(services.sessionRepository.saveLayout).not.toHaveBeenCalled();
  });

  test('reports an added document to the server', async () => {
    const {dispatchAction, services} = await renderHost();

    await dispatchAction(addElement(createElementRef('c')));
    await advanceTime(0);

    expect(services.cad.callWithToken).toHaveBeenLastCalledWith(
      'setSessionDocuments',
      {
        sessionId: SESSION_ID,
        documentIds: ['a'.repeat(24), 'c'.repeat(24)],
      },
    );
  });
});

describe('a guest', () => {
  test('receives the host’s changes', async () => {
    const {emitLayout, store} = await renderGuest();

    await emitLayout(createHostLayout({viewState: {explode: 0.5}}));

    expect(selectModels(store.getState())).toMatchObject([
      {id: HOST_MODEL_ID, viewState: {explode: 0.5}},
    ]);
  });

  test('keeps the name that they loaded for an open model', async () => {
    const {emitLayout, store} = await renderGuest();
    const elementRef = {...createElementRef('b'), name: 'Earlier name'};

    await emitLayout(createHostLayout({elementRef}));

    expect(selectModels(store.getState())).toMatchObject([
      {elementRef: {name: 'Gear drive'}},
    ]);
  });

  test('receives the layout later when its first read fails', async () => {
    const {dispatchAction, emitLayout, services, store} =
      await renderSession(null);
    services.sessionRepository.fetchLayout.mockRejectedValue({
      code: 'network/unreachable',
    });
    await dispatchAction(joinSession('K7M2QX'));

    await emitLayout(createHostLayout());

    expect(selectModels(store.getState())).toMatchObject([{id: HOST_MODEL_ID}]);
  });

  test('keeps the last valid layout when an invalid one arrives', async () => {
    const {emitLayout, store} = await renderGuest();

    await emitLayout(createHostLayout({placement: {upAxis: 'sideways'}}));

    expect(selectModels(store.getState())).toMatchObject([
      {placement: {upAxis: '+z'}},
    ]);
  });

  test('keeps their own saved spaces unchanged', async () => {
    const {emitLayout, store} = await renderGuest();

    await emitLayout(createHostLayout({viewState: {explode: 0.5}}));

    expect(selectRecentSpaces(store.getState())).toMatchObject([
      {documentKey: 'a'.repeat(24), models: [{viewState: {explode: 0}}]},
    ]);
  });

  test('who opens a model of their own keeps it open', async () => {
    const {emitLayout, openModel, store} = await renderGuest();
    await openModel();

    await emitLayout(createHostLayout({viewState: {explode: 0.5}}));

    expect(selectCanEditLayout(store.getState())).toBe(true);
  });

  test('refetches comments when one is posted', async () => {
    const {emitSession, services} = await renderGuest();
    services.queryClient.setQueryData(['comments', 'document'], []);

    await emitSession({commentEventCount: 1});

    expect(
      services.queryClient.getQueryState(['comments', 'document']),
    ).toMatchObject({isInvalidated: true});
  });

  test('sees a toast when the session ends', async () => {
    const {emitSessionEnd, store} = await renderGuest();

    await emitSessionEnd();

    expect(screen.getByText('The session has ended.')).toBeOnTheScreen();
    expect(selectMembership(store.getState())).toBeNull();
  });

  test('sees a toast when the session expires', async () => {
    const {store} = await renderGuest();

    await advanceTime(SESSION_LIFETIME_MS);

    expect(screen.getByText(/has expired/)).toBeOnTheScreen();
    expect(selectMembership(store.getState())).toBeNull();
  });
});

describe('an exit', () => {
  test('keeps the start and everyone who took part', async () => {
    const {dispatchAction, emitParticipants, emitSession, store} =
      await renderGuest();
    await emitSession({createdAt: 1_800_000_000_000});
    await emitParticipants([HOST, SELF, OTHER_GUEST]);
    await emitParticipants([HOST, SELF]);

    await dispatchAction(exitSession());

    expect(store.getState().session.summaries[SESSION_ID]).toMatchObject({
      startedAt: 1_800_000_000_000,
      attendees: [HOST, SELF, OTHER_GUEST],
    });
  });

  test('sends one request', async () => {
    const {dispatchAction, services} = await renderGuest();

    await dispatchAction(exitSession());

    expect(services.callFunction).toHaveBeenCalledTimes(1);
  });

  test('that fails is sent again after 5 s', async () => {
    const {dispatchAction, services, store} = await renderGuest();
    services.callFunction.mockRejectedValueOnce({code: 'network/unreachable'});
    await dispatchAction(exitSession());
    expect(selectPendingExits(store.getState())).toHaveLength(1);

    await advanceTime(5000);

    expect(selectPendingExits(store.getState())).toEqual([]);
  });

  test('made offline reaches the server on reconnecting', async () => {
    const {dispatchAction, services, setOnline, store} = await renderHost();
    await setOnline(false);
    services.callFunction.mockRejectedValueOnce({code: 'network/unreachable'});
    await dispatchAction(exitSession());
    expect(selectPendingExits(store.getState())).toHaveLength(1);

    await setOnline(true);

    expect(selectPendingExits(store.getState())).toEqual([]);
  });

  test('left pending by an earlier run is sent at start', async () => {
    const {services} = await renderSession(null, {
      membership: {role: 'guest', hasExited: true},
    });

    expect(services.callFunction).toHaveBeenCalledWith(
      'leaveSession',
      {sessionId: SESSION_ID},
      expect.anything(),
    );
  });
});
