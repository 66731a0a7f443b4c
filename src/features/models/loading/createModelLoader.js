import {AppError} from 'dryfit-functions/shared/AppError';
import {Vector3} from 'three';

import {runInSlices} from '../../../engine/model';
import {
  modelLoaded,
  modelStatusChanged,
  selectionChanged,
} from '../state/modelsSlice';
import {selectModel, selectSelection} from '../state/selectors';
import {compareRevisions} from './compareRevisions';
import {completeRevision} from './completeRevision';
import {addFailure, getRetryTime} from './failurePolicy';
import {getManifestPath} from './manifestFiles';
import {buildAssets, loadTexturedDecals} from './modelAssets';

const HIGHLIGHT_LAYER = 'liveUpdate';
const HIGHLIGHT_COLOR = '#3ECF8E';
const HIGHLIGHT_DURATION_MS = 2000;

/**
 * Puts revisions of one model on screen. The revision on screen stays usable
 * until the next is built, and nothing appears after `unloadModel`.
 * `onCompletionSettled` is called after each attempt at `completeRevision`.
 */
export function createModelLoader({onCompletionSettled, ...context}) {
  const {store, services, modelId, elementRef} = context;
  const {modelRegistry} = services;
  let abortController = new AbortController();
  let highlightTimer = null;
  let shownRevision = null;
  let isCompleting = false;
  let completionFailure = null;

  const getAssets = () => modelRegistry.getAssets(modelId);

  function reportProgress(progress) {
    if (!getAssets()) {
      store.dispatch(modelStatusChanged({modelId, progress}));
    }
  }

  /** Keeps the decals of unedited studios from vanishing during a swap. */
  async function addCachedDecals({batchedModel}, download, signal) {
    const options = {isCacheOnly: true, signal};
    const {decals} = await loadTexturedDecals(services, download, options);
    batchedModel.setDecals(decals);
  }

  function hasPartState({manifest}) {
    const {hiddenPartIds, partTransforms} = selectModel(
      store.getState(),
      modelId,
    );
    return (
      manifest.hiddenNodeIndices.length > 0 ||
      hiddenPartIds.length > 0 ||
      Object.keys(partTransforms).length > 0
    );
  }

  /** Resolves to the result of `compareRevisions` with the revision on screen. */
  async function prepareSwap({assets, download}, signal) {
    const shownAssets = getAssets();
    if (shownAssets) {
      await addCachedDecals(assets, download, signal);
      const steps = compareRevisions(shownAssets, assets, elementRef.kind);
      return runInSlices(steps, signal);
    }
    // The first frame looks up hidden and moved parts by id.
    if (!signal.aborted && hasPartState(assets)) {
      await runInSlices(assets.partTree.prepareIds(), signal);
    }
    return {newPartIds: {}, changedIndices: []};
  }

  function highlightParts({batchedModel}, partIndices) {
    clearTimeout(highlightTimer);
    if (partIndices.length > 0) {
      const tints = new Map(partIndices.map(index => [index, HIGHLIGHT_COLOR]));
      batchedModel.setPartTints(HIGHLIGHT_LAYER, tints);
      highlightTimer = setTimeout(
        () => batchedModel.setPartTints(HIGHLIGHT_LAYER, null),
        HIGHLIGHT_DURATION_MS,
      );
    }
  }

  function swapAssets({assets, isDetailReduced}, newPartIds) {
    const {manifest, partTree, batchedModel} = assets;
    store.dispatch(
      modelLoaded({
        modelId,
        summary: {
          meshUri: getManifestPath(manifest),
          sizeMeters: batchedModel.restBounds.getSize(new Vector3()).toArray(),
          partCount: partTree.partCount,
          isDetailReduced,
        },
        elementChanges: {
          name: manifest.name,
          microversionId: manifest.microversionId,
        },
        newPartIds,
        cadHiddenPartIds: partTree.getCadHiddenNodeIds(),
      }),
    );
    const selection = selectSelection(store.getState());
    if (selection?.modelId === modelId && !partTree.getNode(selection.partId)) {
      store.dispatch(selectionChanged(null));
    }
    modelRegistry.setAssets(modelId, assets);
  }

  function handleCompletionError(error) {
    if (error instanceof AppError) {
      const failure = addFailure(completionFailure, error);
      return {...failure, retryAt: getRetryTime(failure, true)};
    }
    if (error.name !== 'AbortError') {
      services.crashLog.recordError(error);
    }
    return null;
  }

  async function runCompletion(revision) {
    const {signal} = abortController;
    isCompleting = true;
    const failure = await completeRevision({...context, signal}, revision).then(
      () => null,
      handleCompletionError,
    );
    if (revision === shownRevision) {
      isCompleting = false;
      completionFailure = failure;
      onCompletionSettled();
    }
  }

  async function loadRevision(manifest) {
    const {signal} = abortController;
    const revision = await buildAssets({
      services,
      manifest,
      elementRef,
      onProgress: reportProgress,
      signal,
    });
    const {assets} = revision;
    try {
      const {newPartIds, changedIndices} = await prepareSwap(revision, signal);
      if (signal.aborted) {
        return;
      }
      highlightParts(assets, changedIndices);
      swapAssets(revision, newPartIds);
    } finally {
      if (getAssets() !== assets) {
        assets.batchedModel.dispose();
      }
    }
    shownRevision = revision;
    completionFailure = null;
    runCompletion(revision);
  }

  /** Repeats a failed `completeRevision`, if its backoff has passed. */
  function retryCompletion() {
    if (
      completionFailure &&
      !isCompleting &&
      Date.now() >= completionFailure.retryAt
    ) {
      runCompletion(shownRevision);
    }
  }

  function skipCompletionBackoff() {
    if (completionFailure) {
      completionFailure.retryAt =
        completionFailure.rateLimitEndsAt ?? Date.now();
    }
  }

  function unloadModel() {
    abortController.abort();
    abortController = new AbortController();
    clearTimeout(highlightTimer);
    shownRevision = null;
    completionFailure = null;
    modelRegistry.setAssets(modelId, null);
  }

  return {
    loadRevision,
    retryCompletion,
    skipCompletionBackoff,
    unloadModel,
    getCompletionFailure: () => completionFailure,
    getManifest: () => getAssets()?.manifest ?? null,
  };
}
