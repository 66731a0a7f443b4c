import {createModelCache, createModelRegistry} from '../features/models';
import {migrateCommentListings} from '../queries';
import {getUserKeyPrefix} from '../services/userKeys';
import {createQueryClient} from './createQueryClient';
import {createStore} from './createStore';
import {persistQueries} from './queryPersistence';
import {createRecordStorage} from './recordStorage';
import {persistedCollections, rootReducer} from './slices';
import {createStatePersistence} from './statePersistence';
import {createUserFileStore} from './userData';

/**
 * Restores one user's store, query cache and services. Users share none of
 * them, and every key and file is under the user's id.
 */
export async function openUserScope({
  services: appServices,
  user,
  onSaveError,
}) {
  const {keyValueStorage, computeChecksum} = appServices;
  const keyPrefix = getUserKeyPrefix(user.id);
  const files = createUserFileStore(appServices, user.id);
  const backend = appServices.createUserBackend(user.id);
  const queryClient = createQueryClient(appServices);
  const persistence = createStatePersistence({
    keyValueStorage,
    keyPrefix,
    collections: persistedCollections,
  });

  const [preloadedState, stopSavingQueries] = await Promise.all([
    persistence.restoreState(rootReducer(undefined, {type: 'store/opened'})),
    persistQueries({
      queryClient,
      storage: createRecordStorage(keyValueStorage, `${keyPrefix}queries/`),
      onError: appServices.crashLog.recordError,
    }),
    backend.cad.restoreLink(),
  ]);
  migrateCommentListings(queryClient);

  const services = {
    ...appServices,
    ...backend,
    user,
    files,
    queryClient,
    modelCache: createModelCache({files, computeChecksum}),
    modelRegistry: createModelRegistry(),
    flushState: persistence.flushState,
    clearQueries: () => queryClient.clear(),
  };
  const store = createStore({reducer: rootReducer, preloadedState, services});
  const stopSavingState = persistence.watchStore(store, onSaveError);

  async function closeScope() {
    stopSavingQueries();
    await stopSavingState();
  }

  return {store, services, closeScope};
}
