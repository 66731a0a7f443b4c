import {replaceEqualDeep} from '@tanstack/react-query';
import {AppError} from 'dryfit-functions/shared/AppError';
import {
  DEFAULT_PLACEMENT,
  DEFAULT_VIEW_STATE,
  MAX_MODEL_COUNT,
  sharedLayoutSchema,
} from 'dryfit-functions/shared/layoutSchema';

import {getModelKey} from '../elementRefs';
import {
  modelAdded,
  modelRemoved,
  sharedLayoutEntered,
  sharedLayoutLeft,
  sharedLayoutUpdated,
  spaceOpened,
  undoEntryCleared,
  viewStateApplied,
} from './layoutsSlice';
import {migrateSharedLayout} from './migrations';
import {findEntry, findSingleEntry, findSpace} from './savedSpaces';
import {modelActivated} from './selectionSlice';
import {
  selectActiveModel,
  selectCanEditLayout,
  selectLayoutEntries,
  selectModel,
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

function createEntry(elementRef, scale = null) {
  return {
    id: getModelKey(elementRef),
    elementRef,
    placement: {...DEFAULT_PLACEMENT, scale},
    viewState: DEFAULT_VIEW_STATE,
  };
}

/** The id of the saved space that holds the models of `entries`, or a new one. */
function getSpaceId(state, entries, createUuid) {
  return findSpace(selectSpacesByRecency(state), entries)?.id ?? createUuid();
}

/** Replaces the open models with one element, in its saved layout if any. */
export function openElement(elementRef) {
  return (dispatch, getState, {createUuid}) => {
    const state = getState();
    const newEntry = createEntry(elementRef);
    const savedEntry = findSingleEntry(selectSpacesByRecency(state), newEntry);
    const models = [{...(savedEntry ?? newEntry), elementRef}];
    dispatch(spaceOpened({id: getSpaceId(state, models, createUuid), models}));
  };
}

export function openSavedSpace(spaceId) {
  return (dispatch, getState) => {
    dispatch(spaceOpened(selectSavedSpaces(getState())[spaceId]));
  };
}

function createExtendedSpace(state, elementRef, createUuid) {
  const entries = [
    ...selectLayoutEntries(state),
    createEntry(elementRef, selectActiveModel(state).placement.scale),
  ];
  const space = findSpace(selectSpacesByRecency(state), entries);
  const placedEntries =
    space?.models.filter(entry => entry.placement.offset) ?? [];
  // It takes two placed models to make an arrangement worth restoring.
  const savedEntries = placedEntries.length > 1 ? placedEntries : [];
  return {
    id: space?.id ?? createUuid(),
    models: entries.map(entry => ({
      ...(savedEntries.find(({id}) => id === entry.id) ?? entry),
      elementRef: entry.elementRef,
    })),
  };
}

/**
 * Adds an element to the open models, makes it active and returns its model id.
 * A set that was arranged before gets its saved layout; otherwise the open
 * models stay where they are. An element that is already open is not repeated.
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
      const space = createExtendedSpace(state, elementRef, createUuid);
      dispatch(modelAdded({modelId, space}));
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
    if (selectModel(state, modelId)) {
      const entries = selectLayoutEntries(state).filter(
        ({id}) => id !== modelId,
      );
      const spaceId = getSpaceId(state, entries, createUuid);
      dispatch(modelRemoved({modelId, spaceId}));
    }
  };
}

/** Reverts the last undoable edit of the open space, and keeps the edits after it. */
export function undoEdit() {
  return (dispatch, getState, {createUuid}) => {
    const state = getState();
    const undoEntry = selectUndoEntry(state);
    if (undoEntry?.kind === 'viewState') {
      const {modelId, viewState} = undoEntry;
      dispatch(viewStateApplied({modelId, viewState}));
    } else if (undoEntry?.kind === 'removal') {
      const {entry, index} = undoEntry;
      const models = [...selectLayoutEntries(state)];
      models.splice(index, 0, entry);
      const space = {id: getSpaceId(state, models, createUuid), models};
      dispatch(modelAdded({modelId: entry.id, space}));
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
    // An open model keeps its names, since the host's may be redacted.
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
