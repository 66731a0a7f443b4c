import {AppError} from 'dryfit-functions/shared/AppError';

import {confirmAccessLoss} from '../../../queries';
import {createModelLoader} from '../loading/createModelLoader';
import {
  STALE_FAILURE_COUNT,
  addFailure,
  canRetry,
  getRetryTime,
} from '../loading/failurePolicy';
import {downloadManifest, readCachedManifest} from '../loading/manifestFiles';
import {modelStatusChanged} from '../state/loadStatusSlice';
import {purgeDocument} from '../state/purgeThunks';
import {selectCanEditLayout} from '../state/selectors';

/**
 * Decides when one model downloads, and derives its `state`.
 *
 * One download runs at a time and always fetches the latest manifest, so a late
 * response cannot replace a newer model, and a run of edits cannot starve it.
 * A checked microversion only says that a download is due.
 */
export function createModelUpdater({store, services, model, requestCheck}) {
  const {id: modelId, elementRef} = model;
  const loader = createModelLoader({
    store,
    services,
    modelId,
    elementRef,
    onCompletionSettled: publishState,
  });
  const isVersion = Boolean(elementRef.versionId);

  let handledRetryCount = -1;
  let isBusy = false;
  let isStopped = false;
  // The model on screen is outdated, or came from the cache and is unchecked.
  let isOutdated = false;
  let checkedMicroversionId = null;
  // Microversions that the model on screen is at least as new as.
  let coveredMicroversionIds = [];
  let checkFailure = null;
  let downloadFailure = null;

  // Any other failure after a swap concerns only decals, and is a note.
  function getStorageFailure() {
    const failure = loader.getCompletionFailure();
    return failure?.error.code === 'storage/full' ? failure : null;
  }

  function getState() {
    if (!loader.getManifest()) {
      return isBusy ? 'loading' : 'failed';
    }
    const failureCount =
      (checkFailure?.count ?? 0) + (downloadFailure?.count ?? 0);
    if (failureCount >= STALE_FAILURE_COUNT || getStorageFailure()) {
      return 'stale';
    }
    return isOutdated ? 'updating' : 'ready';
  }

  function getErrorCode({code = 'unexpected'}) {
    const isGuest = !selectCanEditLayout(store.getState());
    return isGuest && code === 'cad/no-access' ? 'session/no-cad-access' : code;
  }

  function publishState() {
    if (isStopped) {
      return;
    }
    const state = getState();
    const failure = {
      failed: downloadFailure,
      stale: checkFailure ?? downloadFailure ?? getStorageFailure(),
    }[state];
    store.dispatch(
      modelStatusChanged({
        modelId,
        state,
        errorCode: failure ? getErrorCode(failure.error) : null,
        retryAt: failure?.rateLimitEndsAt ?? null,
      }),
    );
  }

  function isDownloadDue() {
    return (
      checkedMicroversionId !== null &&
      !coveredMicroversionIds.includes(checkedMicroversionId)
    );
  }

  async function downloadLatest() {
    const triggerId = checkedMicroversionId;
    const {manifest, microversionId} = await downloadManifest(
      services,
      elementRef,
      loader.getManifest(),
      triggerId,
    );
    if (manifest && !isStopped) {
      isOutdated = true;
      publishState();
      await loader.loadManifest(manifest);
    }
    coveredMicroversionIds = [triggerId, microversionId];
    isOutdated &&= isDownloadDue();
  }

  async function loadCachedOrLatest() {
    const manifest = await readCachedManifest(services, elementRef);
    if (isStopped) {
      return;
    }
    if (manifest) {
      await loader.loadManifest(manifest);
      coveredMicroversionIds = [manifest.microversionId];
      isOutdated = !isVersion;
      requestCheck();
    } else {
      await downloadLatest();
    }
  }

  /** A first load that fails offline is repeated on reconnecting. */
  function convertOfflineError(error) {
    const isOfflineFirstLoad =
      error.code === 'network/unreachable' &&
      !services.network.isOnline() &&
      !loader.getManifest();
    return isOfflineFirstLoad
      ? new AppError('model/not-downloaded', error.message)
      : error;
  }

  function recordDownloadFailure(error, triggerId) {
    const failure = addFailure(downloadFailure, convertOfflineError(error));
    const retryAt = getRetryTime(failure, Boolean(loader.getManifest()));
    downloadFailure = {...failure, triggerId, retryAt};
  }

  function unloadModel() {
    loader.unloadModel();
    coveredMicroversionIds = [];
  }

  /** On the first denial in a run, purges the document if all of it is gone. */
  async function handleDenial(error, previousFailure) {
    const {documentId} = elementRef;
    if (
      error.code === 'cad/no-access' &&
      previousFailure?.error.code !== error.code &&
      (await confirmAccessLoss(services, documentId)) &&
      !isStopped
    ) {
      unloadModel();
      // A check succeeds again only if the document is shared again.
      downloadFailure = {...addFailure(null, error), retryAt: Date.now()};
      store.dispatch(
        modelStatusChanged({modelId, deniedElementRef: elementRef}),
      );
      await store
        .dispatch(purgeDocument(documentId))
        .catch(services.crashLog.recordError);
    }
  }

  async function handleDownloadError(error, triggerId) {
    if (!(error instanceof AppError)) {
      services.crashLog.recordError(error);
    }
    if (error.code === 'model/empty') {
      unloadModel();
    }
    isOutdated = true;
    const previousFailure = downloadFailure;
    recordDownloadFailure(error, triggerId);
    await handleDenial(error, previousFailure);
  }

  async function runLoad(loadModel) {
    const triggerId = checkedMicroversionId;
    isBusy = true;
    publishState();
    try {
      await loadModel();
      downloadFailure = null;
    } catch (error) {
      if (!isStopped && error.name !== 'AbortError') {
        await handleDownloadError(error, triggerId);
      }
    }
    isBusy = false;
    publishState();
    if (!downloadFailure) {
      downloadIfDue();
    }
  }

  function downloadIfDue() {
    const canStart =
      !isBusy && !isStopped && canRetry(downloadFailure, checkedMicroversionId);
    if (canStart && isDownloadDue()) {
      runLoad(downloadLatest);
    }
  }

  return {
    elementRef,

    /** Opens the model at first, and again whenever `retryCount` increases. */
    handleOpenRequest(retryCount) {
      if (retryCount > handledRetryCount) {
        handledRetryCount = retryCount;
        runLoad(loadCachedOrLatest);
      }
    },

    // The first check also registers a webhook, so it waits for the first load.
    needsChecks: () => !isVersion && getState() !== 'loading',

    handleCheckResult(microversionId) {
      checkedMicroversionId = microversionId;
      // A live model stays live until its manifest differs, because the edit
      // may be in an unrelated tab.
      isOutdated = getState() !== 'ready' && isDownloadDue();
      checkFailure = null;
      // A first load precedes any check, so its failure is attributed to this
      // microversion. An empty tab is read again: it may have just been filled.
      if (downloadFailure && downloadFailure.error.code !== 'model/empty') {
        downloadFailure.triggerId ??= microversionId;
      }
      downloadIfDue();
      loader.retryCompletion();
      publishState();
    },

    async handleCheckError(error) {
      const previousFailure = checkFailure;
      checkFailure = addFailure(previousFailure, error);
      await handleDenial(error, previousFailure);
      publishState();
    },

    /** A version has no check results, which are what repeat a failed load. */
    retryVersionIfDue() {
      if (!isVersion || isBusy) {
        return;
      }
      if (downloadFailure && canRetry(downloadFailure, checkedMicroversionId)) {
        runLoad(loadCachedOrLatest);
      }
      loader.retryCompletion();
    },

    /** The model is stale until a check succeeds. */
    handleDisconnection() {
      const error = new AppError('network/unreachable', 'Checks are paused.');
      checkFailure = {error, count: STALE_FAILURE_COUNT};
      publishState();
    },

    /** Lets the next check repeat a failed update without its backoff. */
    skipBackoff() {
      if (downloadFailure && loader.getManifest()) {
        downloadFailure.retryAt = Date.now();
      }
      loader.skipCompletionBackoff();
    },

    stopUpdates() {
      isStopped = true;
      unloadModel();
    },
  };
}
