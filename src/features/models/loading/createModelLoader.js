import {AppError} from 'dryfit-functions/shared/AppError';
import {Vector3} from 'three';

import {runInSlices} from '../../../engine/model';
import {
  highlightEnded,
  highlightStarted,
  modelLoaded,
  modelStatusChanged,
} from '../state/loadStatusSlice';
import {selectionChanged} from '../state/selectionSlice';
import {selectModel, selectSelection} from '../state/selectors';
import {compareAssets} from './compareAssets';
import {completeBuild} from './completeBuild';
import {disposeAssets} from './createModelRegistry';
import {addFailure, getRetryTime} from './failurePolicy';
import {getManifestPath} from './manifestFiles';
import {buildAssets, loadTexturedDecals} from './modelAssets';

const HIGHLIGHT_DURATION_MS = 2000;

/**
 * Puts builds of one model on screen. The build on screen stays usable
 * until the next is built, and nothing appears after `unloadModel`.
 * `onCompletionSettled` is called after each attempt at `completeBuild`.
 */
export function createModelLoader({onCompletionSettled, ...context}) {
  const {store, services, modelId, elementRef} = context;
  const {modelRegistry} = services;
  let abortController = new AbortController();
  let highlightTimer = null;
  let shownBuild = null;
  let isCompleting = false;
  let completionFailure = null;

  const getAssets = () => modelRegistry.getAssets(modelId);

  function reportProgress(progress) {
    if (!getAssets()) {
      store.dispatch(modelStatusChanged({modelId, progress}));
    }
  }

  /** Keeps the decals of unedited studios from vanishing during a swap. */
  async function addCachedDecals(assets, download, signal) {
    const options = {isCacheOnly: true, signal};
    const {decals} = await loadTexturedDecals(services, download, options);
    assets.decals = decals;
  }

  function hasPartState({manifest}) {
    const {hiddenPartIds, partTransforms} = selectModel(
      store.getState(),
      modelId,
    ).viewState;
    return (
      manifest.hiddenNodeIndices.length > 0 ||
      hiddenPartIds.length > 0 ||
      Object.keys(partTransforms).length > 0
    );
  }

  /** Resolves to the result of `compareAssets` with the build on screen. */
  async function prepareSwap({assets, download}, signal) {
    const shownAssets = getAssets();
    if (shownAssets) {
      await addCachedDecals(assets, download, signal);
      const steps = compareAssets(shownAssets, assets, elementRef.kind);
      return runInSlices(steps, signal);
    }
    // The first frame looks up hidden and moved parts by id.
    if (!signal.aborted && hasPartState(assets)) {
      await runInSlices(assets.partTree.prepareIds(), signal);
    }
    return {newPartIds: {}, changedIndices: []};
  }

  function highlightParts(partIndices) {
    clearTimeout(highlightTimer);
    if (partIndices.length > 0) {
      store.dispatch(highlightStarted({modelId, partIndices}));
      highlightTimer = setTimeout(
        () => store.dispatch(highlightEnded(modelId)),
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
        elementRef: {
          ...elementRef,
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

  async function runCompletion(build) {
    const {signal} = abortController;
    isCompleting = true;
    const failure = await completeBuild({...context, signal}, build).then(
      () => null,
      handleCompletionError,
    );
    if (build === shownBuild) {
      isCompleting = false;
      completionFailure = failure;
      onCompletionSettled();
    }
  }

  async function loadManifest(manifest) {
    const {signal} = abortController;
    const build = await buildAssets({
      services,
      manifest,
      elementRef,
      onProgress: reportProgress,
      signal,
    });
    const {assets} = build;
    try {
      const {newPartIds, changedIndices} = await prepareSwap(build, signal);
      if (signal.aborted) {
        return;
      }
      swapAssets(build, newPartIds);
      highlightParts(changedIndices);
    } finally {
      if (getAssets() !== assets) {
        disposeAssets(assets);
      }
    }
    shownBuild = build;
    completionFailure = null;
    runCompletion(build);
  }

  /** Repeats a failed `completeBuild`, if its backoff has passed. */
  function retryCompletion() {
    if (
      completionFailure &&
      !isCompleting &&
      Date.now() >= completionFailure.retryAt
    ) {
      runCompletion(shownBuild);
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
    shownBuild = null;
    completionFailure = null;
    modelRegistry.setAssets(modelId, null);
  }

  return {
    loadManifest,
    retryCompletion,
    skipCompletionBackoff,
    unloadModel,
    getCompletionFailure: () => completionFailure,
    getManifest: () => getAssets()?.manifest ?? null,
  };
}
