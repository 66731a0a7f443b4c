import {CHECK_INTERVAL_MS} from '../loading/failurePolicy';
import {
  liveStatusChanged,
  modelUnloaded,
  spaceClosed,
} from '../state/loadStatusSlice';
import {selectLiveStatus, selectModel, selectModels} from '../state/selectors';
import {createConnectionMonitor} from './createConnectionMonitor';
import {createModelUpdater} from './createModelUpdater';
import {createWorkspaceChecker} from './createWorkspaceChecker';
import {isDisconnected} from './liveState';

/**
 * Loads the store's open models and keeps them in step with CAD while the app
 * is in the foreground. Returns a function that stops and disposes of them.
 */
export function startModelLoading({store, services}) {
  const {appState, cad, network, spaceRepository} = services;
  const updatersByModelId = new Map();
  const getLiveStatus = () => selectLiveStatus(store.getState());
  const getCheckedUpdaters = () =>
    [...updatersByModelId.values()].filter(updater => updater.needsChecks());

  const checker = createWorkspaceChecker({
    cad,
    getUpdaters: getCheckedUpdaters,
    onSuccess: () => store.dispatch(liveStatusChanged({checkedAt: Date.now()})),
  });
  const monitor = createConnectionMonitor({
    spaceRepository,
    onStatus: setConnection,
  });
  let checkTimer = null;
  let handledRequestCount = getLiveStatus().requestCount;

  function runChecks() {
    if (isDisconnected(getLiveStatus().connection)) {
      checker.discardRequests();
      getCheckedUpdaters().forEach(updater => updater.handleDisconnection());
    } else if (appState.isForeground()) {
      checker.checkWorkspaces();
      updatersByModelId.forEach(updater => updater.retryVersionIfDue());
    }
  }

  function setConnection(connection) {
    const wasDisconnected = isDisconnected(getLiveStatus().connection);
    store.dispatch(liveStatusChanged({connection}));
    if (isDisconnected(connection) !== wasDisconnected) {
      runChecks();
    }
  }

  // The system can suspend a request in the background without failing it.
  function stopChecks() {
    clearInterval(checkTimer);
    monitor.stopProbing();
    checker.discardRequests();
  }

  function restartChecks() {
    stopChecks();
    if (!network.isOnline()) {
      setConnection('offline');
    } else if (appState.isForeground()) {
      const isRecovering = getLiveStatus().connection === 'unreachable';
      setConnection(isRecovering ? 'unreachable' : 'responsive');
      monitor.startProbing({isRecovering});
      updatersByModelId.forEach(updater => updater.skipBackoff());
      checkTimer = setInterval(runChecks, CHECK_INTERVAL_MS);
      runChecks();
    }
  }

  // Re-entrant: an updater that starts here dispatches at once.
  function handleStoreChange() {
    updatersByModelId.forEach((updater, modelId) => {
      if (!selectModel(store.getState(), modelId)) {
        updatersByModelId.delete(modelId);
        updater.stopUpdates();
        store.dispatch(modelUnloaded(modelId));
      }
    });
    for (const model of selectModels(store.getState())) {
      if (!updatersByModelId.has(model.id)) {
        const options = {store, services, model, requestCheck: runChecks};
        updatersByModelId.set(model.id, createModelUpdater(options));
      }
      updatersByModelId.get(model.id).handleOpenRequest(model.retryCount);
    }
    if (getLiveStatus().requestCount !== handledRequestCount) {
      handledRequestCount = getLiveStatus().requestCount;
      restartChecks();
    }
  }

  const subscriptions = [
    store.subscribe(handleStoreChange),
    appState.subscribe(restartChecks),
    network.subscribe(restartChecks),
  ];
  restartChecks();
  handleStoreChange();

  return function stopModelLoading() {
    subscriptions.forEach(unsubscribe => unsubscribe());
    stopChecks();
    updatersByModelId.forEach(updater => updater.stopUpdates());
    updatersByModelId.clear();
    store.dispatch(spaceClosed());
  };
}
