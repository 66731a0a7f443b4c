import {noop} from 'es-toolkit';

import {assertNotAborted, runInSlices} from '../../../engine/model';
import {isBatchPath} from '../cache/cachePaths';
import {listDecalStudios} from '../download/decalPolicy';
import {loadDecals} from '../download/loadDecals';
import {getModelKey} from '../elementRefs';
import {liveStatusChanged, selectLoadState} from '../state/loadStatusSlice';
import {purgeDocument} from '../state/purgeThunks';
import {selectProtectedModelKeys} from '../state/selectors';
import {invalidateDownloads} from './downloadsQuery';
import {getManifestPath} from './manifestFiles';
import {refreshShownContent} from './showContent';

/** Removes the model's document from the phone if the user can no longer read it. */
async function checkAccess({store, services, elementRef: {documentId}}) {
  try {
    await services.cad.callOperation('getDocument', {documentId});
    store.dispatch(liveStatusChanged({checkedAt: Date.now()}));
  } catch (error) {
    if (error.code !== 'cad/no-access') {
      throw error;
    }
    await store.dispatch(purgeDocument(documentId));
  }
}

/** Writes the cache record of `content`, and evicts other models to make room. */
async function recordContent(context, content, isRetained) {
  const {store, services, elementRef, modelId, signal} = context;
  const {modelCache, modelRegistry, queryClient} = services;
  assertNotAborted(signal);
  await modelCache.recordModel(getModelKey(elementRef), {
    elementRef,
    isPartial: modelRegistry.getAssets(modelId).missingPartIndices.length > 0,
    // The manifest comes first: readCachedManifest relies on it.
    filePaths: [
      getManifestPath(content.manifest),
      ...content.download.listFilePaths(),
      content.download.batchFile.path,
      ...(content.decalResult?.filePaths ?? []),
    ],
    isRetained,
  });
  await modelCache.evictModels(selectProtectedModelKeys(store.getState()));
  invalidateDownloads(queryClient);
}

/** Does the work that must not delay a swap: the cache's files, tree nodes and decals. */
async function completeContent(context) {
  const {store, services, modelId, signal} = context;
  const getShownContent = () =>
    services.modelRegistry.getAssets(modelId)?.content;
  const content = getShownContent();
  const studioIndices = listDecalStudios(content.manifest, [
    ...content.decalStudioIds,
    ...selectLoadState(store.getState(), modelId).decalStudioIds,
  ]);

  // The earlier files stay on record until the decals are known. On a full disk
  // the cached decals still load, and the final record reports the error.
  await recordContent(context, content, () => true).catch(noop);
  await runInSlices(content.partTree.prepareNodes(), signal);
  content.decalResult = await loadDecals(content.download, {
    studioIndices,
    signal,
  });
  await refreshShownContent(context);
  // An update that has replaced `content` schedules this job again.
  if (getShownContent() === content) {
    // Edits come in series, so the next open writes the file of the last one.
    if (!content.isUpdate) {
      const {batchedModel} = services.modelRegistry.getAssets(modelId);
      // The model also opens without this file.
      await content.download.batchFile.writePackage(batchedModel).catch(noop);
    }
    await recordContent(
      context,
      content,
      path => !content.earlierPaths.has(path) && !isBatchPath(path),
    );
  }
  if (content.decalResult.downloadError) {
    throw content.decalResult.downloadError;
  }
}

/** Downloads and shows the full detail of the requested parts. */
async function loadDetail(context) {
  const {store, services, modelId, signal} = context;
  const {manifest, partTree, content} =
    services.modelRegistry.getAssets(modelId);
  const geometryIndices = partTree
    .collectPartIndices(
      selectLoadState(store.getState(), modelId).detailPartIds,
    )
    .map(partIndex => manifest.geometryIndices[partIndex]);
  try {
    await content.download.loadFullDetail(geometryIndices, {signal});
  } finally {
    await refreshShownContent(context);
  }
}

/** Repeats the failed requests of a download whose other studios still stream. */
async function repeatFailedRequests({services, modelId}) {
  const {content} = services.modelRegistry.getAssets(modelId);
  const failures = content.repeatableFailures.splice(0);
  await Promise.all(failures.map(failure => failure.repeatRequest()));
  const [newFailure] = content.repeatableFailures;
  if (newFailure) {
    throw newFailure.error;
  }
}

/** The task of each Job of a LoadState. It takes a TaskContext. */
export const JOB_TASKS = {
  access: checkAccess,
  completion: completeContent,
  detail: loadDetail,
  retry: repeatFailedRequests,
};
