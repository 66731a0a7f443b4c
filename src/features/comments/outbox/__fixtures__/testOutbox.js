import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {QueryClient} from '@tanstack/react-query';

import {createStatePersistence} from '../../../../store/statePersistence';
import {createTestStorage} from '../../../../store/__fixtures__/testStorage';
import {createMemoryFiles} from '../../../models/__fixtures__/testFiles';
import {createObservableValue} from '../../../models/__fixtures__/testStore';
import {
  commentsReducer,
  draftChanged,
  editDraftChanged,
  editSubmitted,
  selectOutbox,
} from '../../commentsSlice';
import {commentsCollections} from '../../storedRecords';
import {queueResolution} from '../queueResolution';
import {startCommentOutbox} from '../startCommentOutbox';
import {submitDraft} from '../submitDraft';

/**
 * Starts the real slice, persistence and outbox on in-memory storage.
 * `handleRequest(parameters, operation)` takes the server's place.
 */
export async function startTestOutbox(
  handleRequest,
  {storedEntries = {}, storedFiles, onFinalFailure} = {},
) {
  const files = createMemoryFiles(storedFiles);
  const storage = createTestStorage(storedEntries);
  const connectivity = createObservableValue(true);
  const link = createObservableValue({status: 'linked', accountName: 'Ada'});
  const persistence = createStatePersistence({
    keyValueStorage: storage,
    keyPrefix: '',
    collections: commentsCollections.map(collection => ({
      sliceName: 'comments',
      ...collection,
    })),
  });
  const services = {
    user: {id: 'user-1'},
    auth: {getState: () => ({user: {displayName: 'Designer'}})},
    createUuid: () => crypto.randomUUID(),
    crashLog: {recordError() {}},
    files,
    flushState: persistence.flushState,
    network: {
      isOnline: connectivity.getValue,
      subscribe: connectivity.subscribe,
    },
    queryClient: new QueryClient({
      defaultOptions: {queries: {gcTime: Infinity}},
    }),
    cad: {
      getLink: link.getValue,
      subscribe: link.subscribe,
      callOperation: (operation, parameters) =>
        handleRequest(parameters, operation),
    },
  };
  const reducer = combineReducers({comments: commentsReducer});
  const store = configureStore({
    reducer,
    preloadedState: await persistence.restoreState(reducer(undefined, {})),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const stopSaving = persistence.watchStore(store, () => {});
  let failureCount = 0;
  const stopOutbox = startCommentOutbox({
    store,
    services,
    onFinalFailure(entry) {
      failureCount += 1;
      onFinalFailure?.(entry);
    },
  });

  return {
    store,
    storage,
    files,
    stopOutbox,
    queryClient: services.queryClient,
    setOnline: connectivity.setValue,
    setLink: link.setValue,
    getFailureCount: () => failureCount,
    getOutbox: () => selectOutbox(store.getState()),

    /** Resolves to the new outbox entry. With `thread`, it is a reply. */
    async writeComment(text, elementRef, {thread, picturePath = null} = {}) {
      const {documentId} = elementRef;
      store.dispatch(draftChanged({documentId, text, picturePath}));
      const pendingSubmit = store.dispatch(submitDraft({elementRef, thread}));
      const entry = selectOutbox(store.getState()).at(-1);
      await pendingSubmit;
      return entry;
    },

    editComment(id, text) {
      store.dispatch(editDraftChanged({id, text}));
      store.dispatch(editSubmitted(id));
    },

    setResolved(elementRef, thread, isResolved) {
      store.dispatch(queueResolution({elementRef, thread, isResolved}));
    },

    /** Kills the app, losing unfinished writes, and resolves to its next run. */
    restartApp() {
      stopOutbox();
      stopSaving();
      return startTestOutbox(handleRequest, {
        storedEntries: Object.fromEntries(storage.entries),
        storedFiles: files.buffersByPath,
        onFinalFailure,
      });
    },
  };
}
