import pLimit from 'p-limit';

import {AppError} from '../errors';
import {createRecordStorage} from './recordStorage';

/** The segment of the storage key that names `collection`. */
export function getStorageName({storageName, sliceName, field}) {
  return storageName ?? `${sliceName}/${field}`;
}

/** Mirrors `state[sliceName][field]`, a map from id to record, to storage. */
function createCollectionMirror(storage, {sliceName, field, schema}) {
  const savedRecords = new Map();

  async function saveRecord(id, record) {
    if (record === undefined) {
      await storage.removeRecord(id);
      savedRecords.delete(id);
    } else {
      await storage.writeRecord(id, record);
      savedRecords.set(id, record);
    }
  }

  return {
    selectRecords: state => state[sliceName][field],

    async restoreInto(state) {
      const slice = state[sliceName];
      const records = {
        ...slice[field],
        ...(await storage.readRecords(schema, state)),
      };
      for (const [id, record] of Object.entries(records)) {
        // Null differs from every record, so the next flush writes it.
        savedRecords.set(id, storage.isMigrationUnsaved(id) ? null : record);
      }
      return {...state, [sliceName]: {...slice, [field]: records}};
    },

    /** Returns one promise for each record that differs from its saved copy. */
    saveChanges(records) {
      const ids = new Set([...savedRecords.keys(), ...Object.keys(records)]);
      return [...ids]
        .filter(id => records[id] !== savedRecords.get(id))
        .map(id => saveRecord(id, records[id]));
    },
  };
}

/**
 * Restores the store's `collections` and saves each record that changes. The
 * context of a migration is the state with the earlier collections restored.
 */
export function createStatePersistence({
  keyValueStorage,
  keyPrefix,
  collections,
}) {
  const mirrors = collections.map(collection =>
    createCollectionMirror(
      createRecordStorage(
        keyValueStorage,
        `${keyPrefix}${getStorageName(collection)}/`,
        collection,
      ),
      collection,
    ),
  );
  const enqueueSave = pLimit(1);
  let watchedStore = null;

  async function saveChanges(state) {
    const results = await Promise.allSettled(
      mirrors.flatMap(mirror =>
        mirror.saveChanges(mirror.selectRecords(state)),
      ),
    );
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      throw new AppError(
        'storage/full',
        `State write failed: ${failure.reason}`,
      );
    }
  }

  /** Resolves once the current state is on disk. Failed writes are repeated. */
  function flushState() {
    const state = watchedStore?.getState();
    return enqueueSave(() => state && saveChanges(state));
  }

  return {
    flushState,

    async restoreState(initialState) {
      let state = initialState;
      for (const mirror of mirrors) {
        state = await mirror.restoreInto(state);
      }
      return state;
    },

    /** Returns a function that stops saving and waits for pending writes. */
    watchStore(store, onError) {
      watchedStore = store;
      let previousState = store.getState();
      const unsubscribe = store.subscribe(() => {
        const state = store.getState();
        const hasChanges = mirrors.some(
          ({selectRecords}) =>
            selectRecords(state) !== selectRecords(previousState),
        );
        previousState = state;
        if (hasChanges) {
          flushState().catch(onError);
        }
      });
      return () => {
        unsubscribe();
        watchedStore = null;
        return enqueueSave(() => {});
      };
    },
  };
}
