import {act, fireEvent, screen} from '@testing-library/react-native';
import {toMerged} from 'es-toolkit/object';

import {createLinkQueue} from '../../../services/linkQueue';
import {createTestStorage} from '../../../store/__fixtures__/testStorage';
import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {commentsReducer} from '../../comments';
import {annotationsReducer, inspectionReducer} from '../../inspection';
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
import {MEMBERSHIP_DEFAULTS} from '../state/membershipSchema';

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

export const SELF = {
  userId: 'user-1',
  displayName: 'Supplier',
  color: '#F5DC51',
  role: 'guest',
};
export const HOST = {
  userId: 'user-2',
  displayName: 'Designer',
  color: '#6FB1FF',
  role: 'host',
};
export const OTHER_GUEST = {
  userId: 'user-3',
  displayName: 'Machinist',
  color: '#FF8FD0',
  role: 'guest',
};

const listDocumentIds = idCharacters =>
  [...idCharacters].map(character => character.repeat(24));

/** Returns a SessionRecord. Each character of a list, as in 'ab', names a document. */
function createSessionRecord({
  documents,
  readable = documents,
  common = readable,
  ...fields
}) {
  return {
    documentIds: listDocumentIds(documents),
    readableDocumentIds: listDocumentIds(readable),
    commonDocumentIds: listDocumentIds(common),
    hostEpoch: 0,
    commentEventCount: 0,
    ...fields,
  };
}

export const HOST_MODEL_ID = getModelKey(createElementRef('b'));

/** Returns what a host shares after opening one model, with `overrides` on it. */
export function createHostLayout(overrides = {}, idCharacter = 'b') {
  const {store} = createModelsStore();
  store.dispatch(openElement(createElementRef(idCharacter)));
  const layout = selectSharedLayout(store.getState());
  return {...layout, models: [toMerged(layout.models[0], overrides)]};
}

/** Records the arguments of each live subscription, for `notifyAll`. */
function createEmitter() {
  const subscriptions = new Set();
  return {
    subscribe(...subscription) {
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
    notifyAll: notifyOne =>
      act(async () => [...subscriptions].forEach(notifyOne)),
  };
}

/** Returns the function that delivers `data` in the common channel, or in a restricted one. */
function createChannelEmitter(emitter) {
  return (data, restrictedDocumentId = null) =>
    emitter.notifyAll(([channel, onData]) => {
      if (channel.restrictedDocumentId === restrictedDocumentId) {
        onData(data);
      }
    });
}

function createSessionState(membership) {
  const state = sessionReducer(undefined, {type: 'initialize'});
  if (!membership) {
    return state;
  }
  const record = {
    ...MEMBERSHIP_DEFAULTS,
    sessionId: SESSION_ID,
    code: 'K7M2QX',
    expiresAt: Date.now() + SESSION_LIFETIME_MS,
    sharedSpaceId: null,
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
export async function renderSession(
  element,
  {membership, initialUrl, startsOffline = false} = {},
) {
  const [
    session,
    participants,
    layout,
    poses,
    annotations,
    drafts,
    network,
    links,
  ] = Array.from({length: 8}, createEmitter);
  const linkQueue = createLinkQueue({
    links: {takeLaunchUrl: () => initialUrl, subscribe: links.subscribe},
    keyValueStorage: createTestStorage(),
  });
  await advanceTime(0);
  let isOnline = !startsOffline;
  let role = membership?.role;
  const createdAt = Date.now();
  const createRecord = fields =>
    createSessionRecord({
      documents: role === 'host' ? 'a' : 'b',
      createdAt,
      expiresAt: createdAt + SESSION_LIFETIME_MS,
      ...fields,
    });
  const services = {
    cad: {
      callOperation: jest.fn(async operation =>
        operation === 'listComments' ? {comments: []} : {name: 'Gear drive'},
      ),
      callWithToken: jest.fn(async functionName => {
        role =
          {createSession: 'host', joinSession: 'guest'}[functionName] ?? role;
        return {
          sessionId: SESSION_ID,
          code: 'K7M2QX',
          role,
          hostEpoch: 0,
          remainingMs: SESSION_LIFETIME_MS,
        };
      }),
    },
    callFunction: jest.fn(async () => null),
    linkQueue,
    pagesUrl: 'https://functions.example.test/pages',
    modelRegistry: createModelRegistry(),
    network: {isOnline: () => isOnline, subscribe: network.subscribe},
    sessionRepository: {
      fetchLayout: jest.fn(async () =>
        isOnline
          ? createHostLayout()
          : Promise.reject({code: 'network/unreachable'}),
      ),
      saveAnnotations: jest.fn(async () => {}),
      saveDrafts: jest.fn(async () => {}),
      saveLayout: jest.fn(async () => {}),
      savePoseMessages: jest.fn(async () => {}),
      updateLastSeen: async () => {},
      watchAnnotations: annotations.subscribe,
      watchDrafts: drafts.subscribe,
      watchLayout: layout.subscribe,
      watchParticipants: participants.subscribe,
      watchPoseMessages: poses.subscribe,
      watchSession(sessionId, onRecord, onError) {
        if (isOnline) {
          onRecord(createRecord());
        }
        return session.subscribe(sessionId, onRecord, onError);
      },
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
      reducers: {
        ...modelReducers,
        annotations: annotationsReducer,
        comments: commentsReducer,
        inspection: inspectionReducer,
        session: sessionReducer,
      },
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
    emitAnnotations: createChannelEmitter(annotations),
    emitDrafts: createChannelEmitter(drafts),
    emitLayout: createChannelEmitter(layout),
    emitPoseMessage: createChannelEmitter(poses),
    emitParticipants: data =>
      participants.notifyAll(([, onData]) => onData(data)),
    emitSession: fields =>
      session.notifyAll(([, onData]) => onData(createRecord(fields))),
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
