import {
  LAYOUT_SCHEMA_VERSION,
  savedSpaceSchema,
} from 'dryfit-functions/shared/layoutSchema';

import {spacesDownloaded, spaceUploaded} from '../state/layoutsSlice';
import {migrateSpace} from '../state/migrations';
import {hasUnsentEdits} from '../state/savedSpaces';
import {selectSavedSpaces} from '../state/selectors';

const UPLOAD_DELAY_MS = 2000;
const RETRY_DELAY_MS = 60_000;

/** Returns the Space in a Firestore `document`, or null if it is malformed. */
function parseSpace(document) {
  const space = {
    ...document,
    editCount: 0,
    syncedEditCount: 0,
    syncedAt: document.updatedAt,
  };
  try {
    return savedSpaceSchema.parse(migrateSpace(space, document.schemaVersion));
  } catch {
    return null;
  }
}

function shouldReplace(localSpace, remoteSpace) {
  if (!localSpace) {
    return true;
  }
  const hasRemoteEdits = remoteSpace.updatedAt !== localSpace.syncedAt;
  return (
    hasRemoteEdits &&
    (!hasUnsentEdits(localSpace) ||
      remoteSpace.updatedAt > localSpace.updatedAt)
  );
}

/** The spaces in `documents` that replace their local copies, oldest first. */
function listChangedSpaces(documents, localSpacesById) {
  return documents
    .filter(document => document.schemaVersion <= LAYOUT_SCHEMA_VERSION)
    .map(parseSpace)
    .filter(space => space && shouldReplace(localSpacesById[space.id], space))
    .sort((first, second) => first.updatedAt - second.updatedAt);
}

/**
 * Keeps saved spaces in step with Firestore. Where two phones have both edited
 * a space, the later `updatedAt` wins. An edit stays marked as unsent until
 * Firestore acknowledges it, so it survives a restart. Returns a function that stops.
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
    store.dispatch(spaceUploaded(space));
  }

  // Downloading first keeps an old unsent change from replacing a newer one.
  async function syncSpaces() {
    if (!hasDownloaded) {
      const documents = await spaceRepository.listSpaces();
      if (isStopped) {
        return;
      }
      hasDownloaded = true;
      store.dispatch(
        spacesDownloaded(listChangedSpaces(documents, seenSpaces)),
      );
    }
    const unsentSpaces = Object.values(seenSpaces).filter(
      space => hasUnsentEdits(space) && !uploadingIds.has(space.id),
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
