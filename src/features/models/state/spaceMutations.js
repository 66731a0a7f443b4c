import {findByElement, getDocumentKey} from '../elementRefs';
import {getLayoutEntry} from './layoutSchema';
import {getElementRefs} from './savedSpaces';

// These functions change the Immer draft of the models slice.

const REDACTED_NAMES = {
  documentName: 'Document',
  name: 'Model',
  versionName: null,
  configurationName: null,
};

/** `updatedAt` always increases, so that a clock set back still causes a sync. */
export function markUpdated(space, timestamp) {
  space.updatedAt = Math.max(timestamp, space.updatedAt + 1);
}

function isInaccessible({state, errorCode}) {
  return state === 'failed' && errorCode === 'cad/no-access';
}

/** Copies the open models into their saved space. Guests have no such space. */
export function saveCurrentSpace(state, timestamp) {
  const {currentSpaceId, models, spaces} = state;
  const hasLayout = models.some(model => model.scale !== null);
  if (currentSpaceId === null || !hasLayout) {
    return;
  }
  spaces[currentSpaceId] ??= {
    id: currentSpaceId,
    documentKey: getDocumentKey(getElementRefs(models)),
    anchorId: null,
    pinned: false,
    updatedAt: 0,
    syncedAt: null,
    models: [],
  };
  const space = spaces[currentSpaceId];
  space.models = models.map(model => {
    const savedEntry = findByElement(space.models, model.elementRef);
    // A model that is being placed again keeps its entry until it lands.
    return model.offset === null && savedEntry?.offset
      ? {...savedEntry, elementRef: model.elementRef}
      : getLayoutEntry(model);
  });
  space.isListed = true;
  markUpdated(space, timestamp);
  if (models.some(isInaccessible)) {
    redactSpace(space, timestamp);
  }
}

/**
 * Takes a space off the recent list and drops its CAD names. Its layout stays,
 * and applies again if the user regains access and opens the same elements.
 */
export function redactSpace(space, timestamp) {
  if (!space.isListed) {
    return;
  }
  space.isListed = false;
  for (const entry of space.models) {
    entry.elementRef = {...entry.elementRef, ...REDACTED_NAMES};
  }
  markUpdated(space, timestamp);
}
