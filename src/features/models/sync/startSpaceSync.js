import {getBackoffDelayMs, startOutbox} from '../../../outbox';
import {spaceUploadFailed} from '../state/layoutsSlice';
import {
  selectSpacesAwaitingNames,
  selectUnsentSpaces,
} from '../state/selectors';
import {migrateDocuments} from './migrateDocuments';
import {fetchSpaceNames, receiveDocuments, uploadSpace} from './syncThunks';

const UPLOAD_DEBOUNCE_MS = 2000;
const RESUBSCRIBE_DELAY_MS = 60_000;

function startUploads(store, {network}) {
  return startOutbox({
    store,
    connection: network,
    debounceMs: UPLOAD_DEBOUNCE_MS,
    selectEntries: selectUnsentSpaces,
    sendEntry: space => store.dispatch(uploadSpace(space)),
    getRetryDelayMs: failure =>
      failure.error.code === 'space/too-large'
        ? null
        : getBackoffDelayMs(failure),
    onFailure: ({entry, error}) =>
      store.dispatch(
        spaceUploadFailed({id: entry.id, errorCode: error.code ?? 'unknown'}),
      ),
  });
}

function startNameFetches(store, {network}) {
  return startOutbox({
    store,
    connection: network,
    selectEntries: selectSpacesAwaitingNames,
    sendEntry: space => store.dispatch(fetchSpaceNames(space)),
    getRetryDelayMs: getBackoffDelayMs,
  });
}

function startDownloads(store, {spaceRepository}) {
  let unsubscribe;
  let timerId = null;
  let isStopped = false;

  // Firestore ends a listener at its first error.
  function handleError() {
    if (!isStopped) {
      unsubscribe();
      timerId ??= setTimeout(subscribeToSpaces, RESUBSCRIBE_DELAY_MS);
    }
  }

  function subscribeToSpaces() {
    timerId = null;
    unsubscribe = spaceRepository.watchSpaces(documents => {
      store.dispatch(receiveDocuments(documents));
      migrateDocuments(documents, spaceRepository).catch(handleError);
    }, handleError);
  }

  subscribeToSpaces();
  return function stopDownloads() {
    isStopped = true;
    clearTimeout(timerId);
    unsubscribe();
  };
}

/**
 * Keeps saved spaces in step with Firestore while a CAD account is linked. Where
 * two phones have edited the same field, the edit that reaches Firestore last
 * wins. Returns a function that stops.
 */
export function startSpaceSync({store, services}) {
  const {cad} = services;
  let stopFunctions = [];

  function stopTransfers() {
    stopFunctions.forEach(stopTransfer => stopTransfer());
    stopFunctions = [];
  }

  function handleLinkChange() {
    if (!cad.getLink()) {
      stopTransfers();
    } else if (stopFunctions.length === 0) {
      stopFunctions = [
        startDownloads(store, services),
        startNameFetches(store, services),
        startUploads(store, services),
      ];
    }
  }

  const unsubscribe = cad.subscribe(handleLinkChange);
  handleLinkChange();

  return function stopSpaceSync() {
    unsubscribe();
    stopTransfers();
  };
}
