import {savedSpaceSchema} from '../state/layoutSchema';
import {spaceUploaded, spacesDownloaded} from '../state/modelsSlice';
import {selectSavedSpaces} from '../state/selectors';

const UPLOAD_DELAY_MS = 2000;
const RETRY_DELAY_MS = 60_000;

function parseSpaces(documents) {
  return documents
    .map(space => ({...space, syncedAt: space.updatedAt}))
    .flatMap(space => savedSpaceSchema.safeParse(space).data ?? []);
}

/**
 * Keeps saved spaces in step with Firestore; the newer copy wins. A space stays
 * marked as unsent on the phone until Firestore acknowledges it, so a change
 * made offline survives a restart. Returns a function that stops.
 */
export function startSpaceSync({store, services}) {
  const {network, spaceRepository} = services;
  // An offline write never settles, so each space has at most one in flight.
  const uploadingIds = new Set();
  let seenSpaces = selectSavedSpaces(store.getState());
  let hasDownloaded = false;
  let isStopped = false;
  let timer = null;

  function scheduleSync(delayMs) {
    clearTimeout(timer);
    if (!isStopped && network.isOnline()) {
      timer = setTimeout(
        () => syncSpaces().catch(() => scheduleSync(RETRY_DELAY_MS)),
        delayMs,
      );
    }
  }

  async function uploadSpace(space) {
    uploadingIds.add(space.id);
    try {
      await spaceRepository.saveSpace(space);
    } finally {
      uploadingIds.delete(space.id);
    }
    store.dispatch(spaceUploaded({id: space.id, updatedAt: space.updatedAt}));
  }

  // Downloading first keeps an old unsent change from replacing a newer one.
  async function syncSpaces() {
    if (!hasDownloaded) {
      const spaces = parseSpaces(await spaceRepository.listSpaces());
      if (isStopped) {
        return;
      }
      hasDownloaded = true;
      store.dispatch(spacesDownloaded(spaces));
    }
    const unsentSpaces = Object.values(seenSpaces).filter(
      space =>
        space.syncedAt !== space.updatedAt && !uploadingIds.has(space.id),
    );
    await Promise.all(unsentSpaces.map(uploadSpace));
  }

  function handleStoreChange() {
    const spaces = selectSavedSpaces(store.getState());
    if (spaces !== seenSpaces) {
      seenSpaces = spaces;
      scheduleSync(UPLOAD_DELAY_MS);
    }
  }

  // Another phone may have changed a space while this one was offline.
  function handleNetworkChange() {
    hasDownloaded = false;
    scheduleSync(UPLOAD_DELAY_MS);
  }

  const subscriptions = [
    store.subscribe(handleStoreChange),
    network.subscribe(handleNetworkChange),
  ];
  scheduleSync(0);

  return function stopSpaceSync() {
    isStopped = true;
    clearTimeout(timer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
