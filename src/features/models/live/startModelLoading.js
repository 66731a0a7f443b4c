import {addListener} from '@reduxjs/toolkit';

import {setLongSlicesEnabled} from '../../../engine/model';
import {CHECK_INTERVAL_MS} from '../loading/failurePolicy';
import {needsChecks} from '../loading/loadState';
import {startModelEffects} from '../loading/startModelEffects';
import {
  checkRequested,
  liveStatusChanged,
  selectLoadState,
  spaceClosed,
} from '../state/loadStatusSlice';
import {selectLayoutEntries, selectLiveStatus} from '../state/selectors';
import {createConnectionMonitor} from './createConnectionMonitor';
import {createWorkspaceChecker} from './createWorkspaceChecker';
import {isDisconnected} from './liveState';

// Keeps the progress of a quick "Check now" on screen long enough to be seen.
const MIN_MANUAL_CHECK_MS = 500;

/**
 * Loads the store's open models and synchronizes them with CAD while the app is
 * in the foreground. `store` needs the listener middleware. Returns a function
 * that stops and disposes of the models.
 */
export function startModelLoading({store, services}) {
  const {appState, cad, modelRegistry, network, spaceRepository} = services;
  const effectsByModelId = new Map();
  const getLiveStatus = () => selectLiveStatus(store.getState());
  const listModels = isListed =>
    [...effectsByModelId.values()].filter(({modelId}) =>
      isListed(selectLoadState(store.getState(), modelId)),
    );

  const checker = createWorkspaceChecker({
    cad,
    getModels: () => listModels(needsChecks),
    onSuccess: () => store.dispatch(liveStatusChanged({checkedAt: Date.now()})),
  });
  const monitor = createConnectionMonitor({
    spaceRepository,
    onStatus: handleConnectionStatus,
  });
  let checkTimer = null;

  function broadcastEvent(type, isRecipient = () => true) {
    listModels(isRecipient).forEach(({sendEvent}) => sendEvent({type}));
  }

  async function runChecks() {
    if (isDisconnected(getLiveStatus().connection)) {
      checker.discardRequests();
      broadcastEvent('disconnected', needsChecks);
    } else if (appState.isForeground()) {
      // Each check result starts the work that is due; other models need a tick.
      broadcastEvent('ticked', loadState => !needsChecks(loadState));
      await checker.checkWorkspaces();
    }
  }

  function handleConnectionStatus(connection) {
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

  async function restartChecks() {
    stopChecks();
    if (!network.isOnline()) {
      handleConnectionStatus('offline');
    } else if (appState.isForeground()) {
      const isRecovering = getLiveStatus().connection === 'unreachable';
      const connection = isRecovering ? 'unreachable' : 'responsive';
      store.dispatch(liveStatusChanged({connection}));
      monitor.startProbing({isRecovering});
      broadcastEvent('resumed');
      checkTimer = setInterval(runChecks, CHECK_INTERVAL_MS);
      await runChecks();
    }
  }

  async function runManualCheck(_action, listenerApi) {
    broadcastEvent('retryRequested');
    await Promise.all([
      listenerApi.pause(restartChecks()),
      listenerApi.delay(MIN_MANUAL_CHECK_MS),
    ]);
    store.dispatch(liveStatusChanged({isChecking: false}));
  }

  function setOpenModels(models) {
    effectsByModelId.forEach(({stopEffects}, modelId) => {
      if (!models.some(({id}) => id === modelId)) {
        effectsByModelId.delete(modelId);
        stopEffects();
      }
    });
    for (const model of models.filter(({id}) => !effectsByModelId.has(id))) {
      const options = {store, services, model, requestCheck: runChecks};
      effectsByModelId.set(model.id, startModelEffects(options));
    }
  }

  const updateSliceDuration = () =>
    setLongSlicesEnabled(modelRegistry.isEmpty());
  const listenerSubscriptions = [
    {actionCreator: checkRequested, effect: runManualCheck},
    {
      predicate: (_action, state, previousState) =>
        selectLayoutEntries(state) !== selectLayoutEntries(previousState),
      effect: () => setOpenModels(selectLayoutEntries(store.getState())),
    },
  ].map(listener => store.dispatch(addListener(listener)));
  const subscriptions = [
    appState.subscribe(restartChecks),
    network.subscribe(restartChecks),
    modelRegistry.subscribe(updateSliceDuration),
  ];
  updateSliceDuration();
  restartChecks();
  setOpenModels(selectLayoutEntries(store.getState()));

  return function stopModelLoading() {
    listenerSubscriptions.forEach(unsubscribe =>
      unsubscribe({cancelActive: true}),
    );
    subscriptions.forEach(unsubscribe => unsubscribe());
    stopChecks();
    setOpenModels([]);
    setLongSlicesEnabled(false);
    store.dispatch(spaceClosed());
  };
}
