import {DEFAULT_PLACEMENT} from 'dryfit-functions/shared/layoutSchema';
import {omit, pick} from 'es-toolkit/object';

import {createStore} from '../../../store/createStore';
import {createModelRegistry} from '../loading/createModelRegistry';
import {placementChanged, viewStateApplied} from '../state/layoutsSlice';
import {modelLoaded} from '../state/loadStatusSlice';
import {pinsReplaced} from '../state/pinsSlice';
import {modelReducers} from '../state/reducers';
import {selectActiveModel} from '../state/selectors';

/** A valid CAD id that is unique to `text`, which has at most 12 characters. */
export function createCadId(text) {
  return Buffer.from(text).toString('hex').padStart(24, '0');
}

/** An assembly named `name`, by default in a document of the same name. */
export function createElementRef(name, overrides = {}) {
  const {documentName = name} = overrides;
  return {
    documentId: createCadId(documentName),
    documentName,
    workspaceId: createCadId('Main'),
    versionId: null,
    versionName: null,
    elementId: createCadId(name),
    kind: 'assembly',
    name,
    configuration: '',
    configurationName: null,
    microversionId: null,
    ...overrides,
  };
}

/** Returns `{store, services}`. `spaces` and `recencyRanks` are the records found on disk. */
export function createModelsStore({
  services: overrides,
  spaces = {},
  recencyRanks = {},
} = {}) {
  const services = {
    createUuid: () => crypto.randomUUID(),
    modelRegistry: createModelRegistry(),
    ...overrides,
  };
  const initialState = modelReducers.layouts(undefined, {type: 'test/started'});
  const store = createStore({
    reducer: modelReducers,
    preloadedState: {layouts: {...initialState, spaces, recencyRanks}},
    services,
  });
  return {store, services};
}

/** `changes` holds fields of the placement, of the view state, or of both. */
export function changeActiveModel(store, changes) {
  const modelId = selectActiveModel(store.getState()).id;
  const placementFields = Object.keys(DEFAULT_PLACEMENT);
  store.dispatch(
    placementChanged({modelId, placement: pick(changes, placementFields)}),
  );
  store.dispatch(
    viewStateApplied({modelId, viewState: omit(changes, placementFields)}),
  );
}

/** Dispatches what the loader does once it has built the active model. */
export function loadActiveModel(
  store,
  {cadHiddenPartIds = [], newPartIds = {}, ...summary} = {},
) {
  const {id: modelId, elementRef} = selectActiveModel(store.getState());
  store.dispatch(
    modelLoaded({
      modelId,
      elementRef,
      summary: {sizeMeters: [0.1, 0.1, 0.1], ...summary},
      newPartIds,
      cadHiddenPartIds,
    }),
  );
}

/** Places the active model at Desk scale, `x` metres from the origin. */
export function placeActiveModel(store, x) {
  changeActiveModel(store, {
    scale: 0.1,
    offset: {x, y: 0, z: 0},
    pivotPoint: {x: 0, y: 0, z: 0},
  });
}

/** Stores a pin for the active model, without an anchor photo. */
export function pinActiveModel(store) {
  const {id, elementRef, placement} = selectActiveModel(store.getState());
  const {documentId} = elementRef;
  const pin = {id: 'pin', documentId, placementsByModelId: {[id]: placement}};
  store.dispatch(pinsReplaced({documentIds: [], pins: [pin]}));
}

/** A `{getValue, setValue, subscribe}`, such as the network or foreground state. */
export function createObservableValue(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    listeners,
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
