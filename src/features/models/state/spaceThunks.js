import {replaceEqualDeep} from '@tanstack/react-query';
import {AppError} from 'dryfit-functions/shared/AppError';
import {
  MAX_MODEL_COUNT,
  sharedLayoutSchema,
} from 'dryfit-functions/shared/layoutSchema';
import {pick} from 'es-toolkit/object';

import {
  clearInvalidParent,
  findParentEntry,
  moveWithParent,
  planMountedEntries,
} from '../../../engine/placement';
import {getModelKey} from '../elementRefs';
import {discardDeletedModels} from './discardDeletedModels';
import {getAdjustedOrigin} from './frameAdjustment';
import {
  modelAdded,
  modelRemoved,
  sharedLayoutEntered,
  sharedLayoutLeft,
  sharedLayoutUpdated,
  spaceDeleted,
  displayedLayoutSaved,
  spaceOpened,
  undoEntryCleared,
  viewStateApplied,
} from './layoutsSlice';
import {migrateSharedLayout} from './migrations';
import {applyFoundPin} from './pinnedLayout';
import {
  createEntry,
  findEntry,
  findSingleEntry,
  findSpace,
  isArranged,
  replaceEntries,
} from './savedSpaces';
import {modelActivated} from './selectionSlice';
import {
  selectActiveModel,
  selectCanEditLayout,
  selectCurrentSpaceId,
  selectLayoutEntries,
  selectModel,
  selectOrigin,
  selectSavedSpaces,
  selectSharedLayout,
  selectSpacesByRecency,
  selectUndoEntry,
} from './selectors';

function assertCanEditLayout(state) {
  if (!selectCanEditLayout(state)) {
    throw new AppError('session/not-host', 'A guest cannot change the models.');
  }
}

/** Returns `models` as a space to open, with the id of their saved space if any. */
function createDraft(state, models, createUuid) {
  const savedSpace = findSpace(selectSpacesByRecency(state), models);
  return {
    id: savedSpace?.id ?? createUuid(),
    arrangementId: createUuid(),
    models,
  };
}

/** Replaces the open models with one element, in its saved layout if any. */
export function openElement(elementRef) {
  return (dispatch, getState, {createUuid}) => {
    const state = getState();
    const newEntry = createEntry(elementRef);
    const savedEntry = findSingleEntry(selectSpacesByRecency(state), newEntry);
    const models = [{...(savedEntry ?? newEntry), elementRef}];
    dispatch(spaceOpened(createDraft(state, models, createUuid)));
  };
}

/** Does nothing if the space was discarded, as a host's emptied one can be. */
export function openSavedSpace(spaceId) {
  return (dispatch, getState) => {
    const space = selectSavedSpaces(getState())[spaceId];
    if (space) {
      dispatch(spaceOpened(space));
    }
  };
}

/** Deletes the name and layout of a saved space on every phone. Pins stay. */
export function deleteSavedSpace(spaceId) {
  return (dispatch, getState, {createUuid}) => {
    const previousState = getState();
    dispatch(spaceDeleted({spaceId, arrangementId: createUuid()}));
    dispatch(discardDeletedModels(previousState));
  };
}

/** Saves the layout on screen, so that nothing moves when the found pin is removed or lost. */
export function saveDisplayedLayout() {
  return (dispatch, getState, {createUuid}) => {
    const state = getState();
    const entries = selectLayoutEntries(state);
    if (state.pins.foundAnchor && entries.length > 0) {
      const space = createDraft(state, entries, createUuid);
      dispatch(displayedLayoutSaved({space, origin: selectOrigin(state)}));
    }
  };
}

/** Returns the `{entries, origin}` of the open models together with `elementRef`. */
function extendLayout(state, elementRef) {
  const origin = selectOrigin(state);
  const openEntries = selectLayoutEntries(state);
  const entries = [
    // Only Undo mounts a model again on a parent that was removed.
    ...openEntries.map(entry => clearInvalidParent(openEntries, entry)),
    createEntry(elementRef, selectActiveModel(state).placement.scale),
  ];
  const savedSpace = findSpace(selectSpacesByRecency(state), entries);
  if (!isArranged(savedSpace)) {
    return applyFoundPin(entries, origin, state.pins);
  }
  const savedEntries = entries.map(entry => ({
    ...findEntry(savedSpace, entry.id),
    elementRef: entry.elementRef,
  }));
  return {
    entries: savedEntries,
    origin: getAdjustedOrigin(origin, entries, savedEntries),
  };
}

/**
 * Adds an element to the open models, makes it active and returns its model id.
 * A set that was arranged before gets its saved layout around the first model;
 * otherwise the open models stay where they are. An open element is not repeated.
 */
export function addElement(elementRef) {
  return (dispatch, getState, {createUuid}) => {
    const state = getState();
    assertCanEditLayout(state);
    const modelId = getModelKey(elementRef);
    const modelCount = selectLayoutEntries(state).length;
    if (selectModel(state, modelId)) {
      dispatch(modelActivated(modelId));
    } else if (modelCount === 0) {
      dispatch(openElement(elementRef));
    } else if (modelCount < MAX_MODEL_COUNT) {
      const {entries, origin} = extendLayout(state, elementRef);
      const space = createDraft(state, entries, createUuid);
      const previousSpaceId = selectCurrentSpaceId(state);
      dispatch(modelAdded({modelId, space, previousSpaceId, origin}));
    } else {
      throw new AppError(
        'space/full',
        `A space holds at most ${MAX_MODEL_COUNT} models.`,
      );
    }
    return modelId;
  };
}

/** Removes an open model, undoably. Does nothing if `modelId` is not open. */
export function removeModel(modelId) {
  return (dispatch, getState, {createUuid}) => {
    const state = getState();
    assertCanEditLayout(state);
    const entries = selectLayoutEntries(state);
    const index = entries.findIndex(({id}) => id === modelId);
    if (index !== -1) {
      const models = entries.filter(({id}) => id !== modelId);
      dispatch(
        modelRemoved({
          entry: entries[index],
          index,
          parentPlacement:
            findParentEntry(entries, entries[index])?.placement ?? null,
          space: createDraft(state, models, createUuid),
          previousSpaceId: selectCurrentSpaceId(state),
          origin: selectOrigin(state),
        }),
      );
    }
  };
}

/** Returns `openEntries` with a removed entry, on its parent if that has moved since. */
function restoreEntry(openEntries, {entry, index, parentPlacement}) {
  const entries = [...openEntries];
  entries.splice(index, 0, entry);
  const parent = parentPlacement && findParentEntry(entries, entry);
  if (!parent) {
    return entries;
  }
  const placement = moveWithParent(
    entry.placement,
    parentPlacement,
    parent.placement,
  );
  return replaceEntries(entries, [
    {...entry, placement},
    ...planMountedEntries(entries, entry.id, placement),
  ]);
}

/** Reverts the last undoable edit of the open space, and keeps the edits after it. */
export function undoEdit() {
  return (dispatch, getState, {createUuid}) => {
    const state = getState();
    const undoEntry = selectUndoEntry(state);
    if (undoEntry?.kind === 'viewState') {
      const {modelId, entry, fieldNames} = undoEntry;
      const viewState = pick(entry.viewState, fieldNames);
      dispatch(viewStateApplied({modelId, viewState}));
    } else if (undoEntry?.kind === 'removal') {
      const models = restoreEntry(selectLayoutEntries(state), undoEntry);
      const space = createDraft(state, models, createUuid);
      const origin = selectOrigin(state);
      const previousSpaceId = selectCurrentSpaceId(state);
      const {modelId} = undoEntry;
      dispatch(modelAdded({modelId, space, previousSpaceId, origin}));
    }
    dispatch(undoEntryCleared());
  };
}

function parseSharedLayout(layout) {
  try {
    return sharedLayoutSchema.parse(migrateSharedLayout(layout));
  } catch (error) {
    throw new AppError(
      'request/invalid',
      `The shared layout is invalid: ${error.message}`,
    );
  }
}

/** Shows a host's layout in place of the user's own space, and saves nothing. */
export function applySharedLayout(layout) {
  return (dispatch, getState) => {
    const state = getState();
    const {models} = parseSharedLayout(layout);
    const openLayout = selectSharedLayout(state);
    // An open model keeps the names and the microversion that this phone has loaded.
    const entries = models.map(entry => ({
      ...entry,
      elementRef: (findEntry(openLayout, entry.id) ?? entry).elementRef,
    }));
    dispatch(
      selectCanEditLayout(state)
        ? sharedLayoutEntered(entries)
        : // Unchanged fields keep their identity, so the scene skips them.
          sharedLayoutUpdated(replaceEqualDeep(openLayout.models, entries)),
    );
  };
}

/** Returns a guest to their own space. */
export function leaveSharedLayout() {
  return (dispatch, getState) => {
    if (!selectCanEditLayout(getState())) {
      dispatch(sharedLayoutLeft());
    }
  };
}
