import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';

/** Thunks receive `services`. Features add their listeners with `addListener`. */
export function createStore({reducer, preloadedState, services}) {
  const listeners = createListenerMiddleware({
    onError: error => services.crashLog.recordError(error),
  });
  return configureStore({
    reducer,
    preloadedState,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument: services}}).prepend(
        listeners.middleware,
      ),
  });
}
