import {replaceEqualDeep} from '@tanstack/react-query';
import {AppError} from 'dryfit-functions/shared/AppError';

import {findByElement} from '../elementRefs';
import {
  DEFAULT_LAYOUT,
  MAX_MODEL_COUNT,
  sharedLayoutSchema,
} from './layoutSchema';
import {
  modelActivated,
  modelAdded,
  modelRemoved,
  sharedLayoutReceived,
  spaceOpened,
} from './modelsSlice';
import {findSingleEntry, findSpace, getElementRefs} from './savedSpaces';
import {
  selectActiveModel,
  selectCanEditLayout,
  selectModels,
  selectSavedSpaces,
  selectSharedLayout,
} from './selectors';

function assertCanEditLayout(state) {
  if (!selectCanEditLayout(state)) {
    throw new AppError('session/not-host', 'A guest cannot change the models.');
  }
}

/** Replaces the open models with one element, in its saved layout if any. */
export function openElement(elementRef) {
  return (dispatch, getState, {createUuid}) => {
    const spaces = selectSavedSpaces(getState());
    const entry = findSingleEntry(spaces, elementRef) ?? DEFAULT_LAYOUT;
    dispatch(
      spaceOpened({
        spaceId: findSpace(spaces, [elementRef])?.id ?? createUuid(),
        models: [{...entry, id: createUuid(), elementRef}],
      }),
    );
  };
}

export function openSavedSpace(spaceId) {
  return (dispatch, getState, {createUuid}) => {
    const space = selectSavedSpaces(getState())[spaceId];
    const models = space.models.map(entry => ({...entry, id: createUuid()}));
    dispatch(spaceOpened({spaceId, models}));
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
    const openModels = selectModels(state);
    const openModel = findByElement(openModels, elementRef);
    if (openModel) {
      dispatch(modelActivated(openModel.id));
    } else if (openModels.length === 0) {
      dispatch(openElement(elementRef));
    } else if (openModels.length < MAX_MODEL_COUNT) {
      dispatch(modelAdded(createExtendedSpace(state, elementRef, createUuid)));
    } else {
      throw new AppError(
        'space/full',
        `A space holds at most ${MAX_MODEL_COUNT} models.`,
      );
    }
    return selectActiveModel(getState()).id;
  };
}

function createExtendedSpace(state, elementRef, createUuid) {
  const addedModel = {
    ...DEFAULT_LAYOUT,
    id: createUuid(),
    elementRef,
    scale: selectActiveModel(state).scale,
  };
  const models = [...selectModels(state), addedModel];
  const space = findSpace(selectSavedSpaces(state), getElementRefs(models));
  const placedEntries = space?.models.filter(entry => entry.offset) ?? [];
  // It takes two placed models to make an arrangement worth restoring.
  const savedEntries = placedEntries.length > 1 ? placedEntries : [];
  return {
    spaceId: space?.id ?? createUuid(),
    modelId: addedModel.id,
    models: models.map(model => ({
      ...model,
      ...findByElement(savedEntries, model.elementRef),
      elementRef: model.elementRef,
    })),
  };
}

export function removeModel(modelId) {
  return (dispatch, getState, {createUuid}) => {
    const state = getState();
    assertCanEditLayout(state);
    const models = selectModels(state).filter(model => model.id !== modelId);
    const space = findSpace(selectSavedSpaces(state), getElementRefs(models));
    dispatch(modelRemoved({spaceId: space?.id ?? createUuid(), models}));
  };
}

/** Shows a host's layout in place of the user's own space, and saves nothing. */
export function applySharedLayout(layout) {
  return (dispatch, getState) => {
    const result = sharedLayoutSchema.safeParse(layout);
    if (!result.success) {
      throw new AppError(
        'request/invalid',
        `The shared layout is invalid: ${result.error.message}`,
      );
    }
    // Unchanged fields keep their identity, so the scene skips them.
    const {models} = replaceEqualDeep(
      selectSharedLayout(getState()),
      result.data,
    );
    dispatch(sharedLayoutReceived(models));
  };
}
