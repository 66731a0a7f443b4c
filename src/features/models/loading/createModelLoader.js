import {Vector3} from 'three';

import {compareParts} from '../../../engine/inspection';
import {runInSlices} from '../../../engine/model';
import {getModelKey} from '../elementRefs';
import {
  modelLoaded,
  modelStatusChanged,
  selectionChanged,
} from '../state/modelsSlice';
import {selectProtectedModelKeys, selectSelection} from '../state/selectors';
import {invalidateDownloads} from './downloadsQuery';
import {addFailure, getRetryTime} from './failurePolicy';
import {findRenamedParts} from './findRenamedParts';
import {getManifestPath} from './manifestFiles';
import {applyDecals, buildAssets, loadTexturedDecals} from './modelAssets';

const HIGHLIGHT_LAYER = 'liveUpdate';
const HIGHLIGHT_COLOR = '#3ECF8E';
const HIGHLIGHT_DURATION_MS = 2000;

/**
 * Puts revisions of one model on screen. The revision on screen stays usable
 * until the next is built, and nothing appears after `unloadModel`.
 */
export function createModelLoader({store, services, modelId, elementRef}) {
  const {modelCache, modelRegistry} = services;
  const modelKey = getModelKey(elementRef);
  let abortController = new AbortController();
  let highlightTimer = null;
  let decalRetry = null;

  const getAssets = () => modelRegistry.getAssets(modelId);

  function reportProgress(progress) {
    if (!getAssets()) {
      store.dispatch(modelStatusChanged({modelId, progress}));
    }
  }

  async function compareWithShown(assets, signal) {
    const shownAssets = getAssets();
    if (!shownAssets) {
      return {newPartIds: {}, changedIndices: []};
    }
    await runInSlices(shownAssets.partTree.prepareIds(), signal);
    await runInSlices(assets.partTree.prepareIds(), signal);
    const isPartStudio = elementRef.kind === 'partStudio';
    const newPartIds = isPartStudio
      ? findRenamedParts(shownAssets, assets)
      : {};
    const changes = await runInSlices(
      compareParts(shownAssets, assets, newPartIds),
      signal,
    );
    const changedIndices = changes
      .filter(change => change.kind !== 'removed')
      .map(change => change.nextIndex);
    return {newPartIds, changedIndices};
  }

  /** Keeps the decals of unedited studios from vanishing during a swap. */
  async function addCachedDecals({manifest, batchedModel}, signal) {
    // Decals are downloaded only for the given geometries.
    const options = {services, manifest, elementRef, geometries: [], signal};
    batchedModel.setDecals((await loadTexturedDecals(options)).decals);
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

  // The manifest comes first: readCachedManifest relies on it.
  async function recordFiles(manifest, filePaths) {
    await modelCache.recordModel(modelKey, {
      elementRef,
      filePaths: [getManifestPath(manifest), ...filePaths],
    });
    await modelCache.evictModels(selectProtectedModelKeys(store.getState()));
    invalidateDownloads(services.queryClient);
  }

  async function addDecals(revision, previousFailure) {
    const {assets, geometries, filePaths, signal} = revision;
    const {manifest, batchedModel} = assets;
    const options = {services, manifest, elementRef, geometries, signal};
    const result = await loadTexturedDecals(options);
    if (getAssets()?.batchedModel !== batchedModel) {
      result.decals.forEach(({texture}) => texture.dispose());
      return;
    }
    modelRegistry.setAssets(modelId, applyDecals(assets, result));
    if (result.downloadError) {
      const failure = addFailure(previousFailure, result.downloadError);
      decalRetry = {revision, failure, retryAt: getRetryTime(failure, true)};
    }
    await recordFiles(manifest, [...filePaths, ...result.filePaths]);
  }

  /** The work that must not delay the swap: cache records, decals, eviction. */
  async function completeRevision(revision) {
    // The earlier files stay on record until the decals are known.
    const earlierRecord = await modelCache.findModel(modelKey);
    await recordFiles(revision.assets.manifest, [
      ...revision.filePaths,
      ...(earlierRecord?.filePaths ?? []),
    ]);
    await addDecals(revision, null);
  }

  function handleBackgroundError(error) {
    if (error.name !== 'AbortError') {
      services.crashLog.recordError(error);
    }
  }

  async function loadRevision(manifest) {
    const {signal} = abortController;
    const revision = await buildAssets({
      services,
      manifest,
      modelKey,
      onProgress: reportProgress,
      signal,
    });
    const {assets} = revision;
    try {
      if (getAssets()) {
        await addCachedDecals(assets, signal);
      }
      const {newPartIds, changedIndices} = await compareWithShown(
        assets,
        signal,
      );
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
    decalRetry = null;
    completeRevision({...revision, signal}).catch(handleBackgroundError);
  }

  /** Repeats a failed decal download, if its backoff has passed. */
  function retryDecals() {
    if (decalRetry && Date.now() >= decalRetry.retryAt) {
      const {revision, failure} = decalRetry;
      decalRetry = null;
      addDecals(revision, failure).catch(handleBackgroundError);
    }
  }

  function unloadModel() {
    abortController.abort();
    abortController = new AbortController();
    clearTimeout(highlightTimer);
    decalRetry = null;
    modelRegistry.setAssets(modelId, null);
  }

  return {
    loadRevision,
    retryDecals,
    unloadModel,
    getManifest: () => getAssets()?.manifest ?? null,
  };
}
