import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {QueryClient} from '@tanstack/react-query';

import {createStatePersistence} from '../../../../store/statePersistence';
import {createTestStorage} from '../../../../store/__fixtures__/testStorage';
import {createObservableValue} from '../../../models/__fixtures__/testStore';
import {
  commentsCollections,
  commentsReducer,
  draftChanged,
  selectOutbox,
} from '../../commentsSlice';
import {startCommentOutbox} from '../startCommentOutbox';
import {submitDraft} from '../submitDraft';

/**
 * Starts the real slice, persistence and outbox on in-memory storage.
 * `postComment(comment)` takes the server's place.
 */
export async function startTestOutbox(postComment, storedEntries = {}) {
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
      callOperation: (_operation, comment) => postComment(comment),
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
    onFinalFailure() {
      failureCount += 1;
    },
  });

  return {
    store,
    storage,
    stopOutbox,
    queryClient: services.queryClient,
    setOnline: connectivity.setValue,
    setLink: link.setValue,
    getFailureCount: () => failureCount,
    getOutbox: () => selectOutbox(store.getState()),

    writeComment(text, elementRef) {
      store.dispatch(draftChanged({documentId: elementRef.documentId, text}));
      return store.dispatch(submitDraft({elementRef}));
    },

    /** Kills the app, losing unfinished writes, and resolves to its next run. */
    restartApp() {
      stopOutbox();
      stopSaving();
      return startTestOutbox(postComment, Object.fromEntries(storage.entries));
    },
  };
}
