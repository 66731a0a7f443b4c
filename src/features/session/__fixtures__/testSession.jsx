import {act, fireEvent, screen} from '@testing-library/react-native';
import {toMerged} from 'es-toolkit/object';

import {createLinkQueue} from '../../../services/linkQueue';
import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {
  createModelRegistry,
  getModelKey,
  modelReducers,
  openElement,
  selectSharedLayout,
} from '../../models';
import {
  changeActiveModel,
  createModelsStore,
} from '../../models/__fixtures__/testStore';
import {sessionReducer, useSessionConnection} from '..';

export const SESSION_ID = 'session-1';
export const SESSION_LIFETIME_MS = 8 * 3_600_000;

export function createElementRef(idCharacter = 'a') {
  const id = idCharacter.repeat(24);
  return {
    documentId: id,
    documentName: 'Gear drive',
    workspaceId: id,
    versionId: null,
    elementId: id,
    kind: 'assembly',
    name: 'Gear drive',
    configuration: '',
  };
}

export const HOST_MODEL_ID = getModelKey(createElementRef('b'));

/** Returns what a host shares after opening one model, with `overrides` on it. */
export function createHostLayout(overrides = {}) {
  const {store} = createModelsStore();
  store.dispatch(openElement(createElementRef('b')));
  const layout = selectSharedLayout(store.getState());
  return {...layout, models: [toMerged(layout.models[0], overrides)]};
}

/** Records the arguments of each live subscription, for `notifyAll`. */
function createChannel() {
  const subscriptions = new Set();
  return {
    subscribe(...subscription) {
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
    notifyAll: notifyOne => act(async () => subscriptions.forEach(notifyOne)),
  };
}

function createSessionState(membership) {
  const state = sessionReducer(undefined, {type: 'initialize'});
  if (!membership) {
    return state;
  }
  const record = {
    sessionId: SESSION_ID,
    code: 'K7M2QX',
    expiresAt: Date.now() + SESSION_LIFETIME_MS,
    sharedSpaceId: null,
    verifiedDocumentIds: [],
    hasExited: false,
    ...membership,
  };
  return {...state, memberships: {[record.sessionId]: record}};
}

function SessionConnection() {
  useSessionConnection();
  return null;
}

/**
 * Renders `element` beside useSessionConnection, on a fake backend.
 * `membership` stands for a record saved before a restart, and `initialUrl` for
 * the link that started the app.
 */
export async function renderSession(element, {membership, initialUrl} = {}) {
  const [session, participants, layout, network, links] = Array.from(
    {length: 5},
    createChannel,
  );
  const linkQueue = createLinkQueue({
    getInitialUrl: async () => initialUrl,
    subscribe: links.subscribe,
  });
  await advanceTime(0);
  let isOnline = true;
  const services = {
    cad: {
      callWithToken: jest.fn(async functionName => ({
        sessionId: SESSION_ID,
        code: 'K7M2QX',
        role: functionName === 'createSession' ? 'host' : 'guest',
        remainingMs: SESSION_LIFETIME_MS,
      })),
    },
    callFunction: jest.fn(async () => null),
    linkQueue,
    links: {createUrl: path => `dryfit://${path}`},
    modelRegistry: createModelRegistry(),
    network: {isOnline: () => isOnline, subscribe: network.subscribe},
    sessionRepository: {
      fetchLayout: jest.fn(async () => createHostLayout()),
      saveLayout: jest.fn(async () => {}),
      updateLastSeen: async () => {},
      watchLayout: layout.subscribe,
      watchParticipants: participants.subscribe,
      watchSession: session.subscribe,
    },
    sharing: {copyText: jest.fn(), shareText: jest.fn()},
  };
  const view = renderWithProviders(
    <>
      <SessionConnection />
      {element}
    </>,
    {
      services,
      reducers: {...modelReducers, session: sessionReducer},
      preloadedState: {session: createSessionState(membership)},
    },
  );
  await advanceTime(0);

  const dispatchAction = action => act(async () => view.store.dispatch(action));
  const changeModel = changes =>
    act(async () => changeActiveModel(view.store, changes));

  return {
    ...view,
    changeModel,
    dispatchAction,
    async openModel() {
      await dispatchAction(openElement(createElementRef()));
      await changeModel({scale: 1});
    },
    setOnline(value) {
      isOnline = value;
      return network.notifyAll(([listener]) => listener(value));
    },
    emitLink: url => links.notifyAll(([onUrl]) => onUrl(url)),
    emitLayout: data => layout.notifyAll(([, onData]) => onData(data)),
    emitParticipants: data =>
      participants.notifyAll(([, onData]) => onData(data)),
    emitSession: data => session.notifyAll(([, onData]) => onData(data)),
    emitSessionEnd: () =>
      session.notifyAll(([, , onError]) =>
        onError({code: 'session/not-found'}),
      ),
  };
}

/** Advances Jest's fake timers and settles the renders that follow. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  return advanceTime(10);
}
