import {configureStore} from '@reduxjs/toolkit';

import {createModelRegistry} from '../loading/createModelRegistry';
import {modelChanged, modelsReducer} from '../state/modelsSlice';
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

/** Returns `{store, services}`. `spaces` are the saved spaces found on disk. */
export function createModelsStore({services: overrides, spaces = {}} = {}) {
  const services = {
    createUuid: () => crypto.randomUUID(),
    modelRegistry: createModelRegistry(),
    ...overrides,
  };
  const initialState = modelsReducer(undefined, {type: 'test/started'});
  const store = configureStore({
    reducer: {models: modelsReducer},
    preloadedState: {models: {...initialState, spaces}},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument: services}}),
  });
  return {store, services};
}

export function changeActiveModel(store, changes) {
  const modelId = selectActiveModel(store.getState()).id;
  store.dispatch(modelChanged({modelId, changes}));
}

/** Places the active model at Desk scale, `x` metres from the origin. */
export function placeActiveModel(store, x) {
  changeActiveModel(store, {scale: 0.1, offset: {x, y: 0, z: 0}});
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
