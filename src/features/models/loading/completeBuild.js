import {runInSlices} from '../../../engine/model';
import {getModelKey} from '../elementRefs';
import {selectProtectedModelKeys} from '../state/selectors';
import {invalidateDownloads} from './downloadsQuery';
import {getManifestPath} from './manifestFiles';
import {addDecals, loadTexturedDecals} from './modelAssets';

/**
 * Does the work that must not delay a swap: cache records, eviction, tree nodes
 * and decals. `build` is the result of `buildAssets`. Rejects if the decals
 * or the record could not be stored, and can then be called again.
 */
export async function completeBuild(
  {store, services, modelId, elementRef, signal},
  build,
) {
  const {modelCache, modelRegistry, queryClient} = services;
  const {assets} = build;
  const {manifest, batchedModel} = assets;
  const modelKey = getModelKey(elementRef);

  const isOnScreen = () =>
    modelRegistry.getAssets(modelId)?.batchedModel === batchedModel;

  // The manifest comes first: readCachedManifest relies on it.
  async function recordFiles(otherPaths) {
    await modelCache.recordModel(modelKey, {
      elementRef,
      filePaths: [
        getManifestPath(manifest),
        ...build.download.listFilePaths(),
        ...otherPaths,
      ],
    });
    await modelCache.evictModels(selectProtectedModelKeys(store.getState()));
    invalidateDownloads(queryClient);
  }

  // The earlier files stay on record until the decals are known. On a full disk
  // the cached decals still load, and the final record reports the error.
  const earlierRecord = await modelCache.findModel(modelKey);
  await recordFiles(earlierRecord?.filePaths ?? []).catch(() => {});
  await runInSlices(assets.partTree.prepareNodes(), signal);

  const download = await loadTexturedDecals(services, build.download, {
    signal,
  });
  if (!isOnScreen()) {
    download.decals.forEach(({texture}) => texture.dispose());
    return;
  }
  const assetsWithDecals = addDecals(assets, download);
  await runInSlices(assetsWithDecals.partTree.prepareNodes(), signal);
  if (!isOnScreen()) {
    return;
  }
  modelRegistry.setAssets(modelId, assetsWithDecals);

  await recordFiles(download.filePaths);
  if (download.downloadError) {
    throw download.downloadError;
  }
}
