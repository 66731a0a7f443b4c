import {AppError} from 'dryfit-functions/shared/AppError';
import {createPartTree} from 'dryfit-functions/shared/manifestFormat';

import {createBatchedModel, runInSlices} from '../../../engine/model';
import {openGeometryDownload} from '../download/GeometryDownload';
import {loadDecals} from '../download/loadDecals';
import {listManifestNotes} from './listManifestNotes';
import {getManifestPath} from './manifestFiles';

function createNote({manifest, partTree}, kind, geometryIndex, count) {
  const partIndex = manifest.geometryIndices.indexOf(geometryIndex);
  const partId = partTree.getPartId(partIndex);
  return {kind, partId, partName: partTree.getNode(partId).name, count};
}

function sumCounts(entries) {
  const totals = new Map();
  for (const [key, count] of entries) {
    totals.set(key, (totals.get(key) ?? 0) + count);
  }
  return totals;
}

function countDecals(decals) {
  return sumCounts(
    decals.map(decal => [decal.geometryIndex, decal.count ?? 1]),
  );
}

/**
 * Downloads whatever is not cached. A refused studio leaves its parts missing.
 * Any other failure rejects, unless the manifest is opened from the cache.
 */
async function loadGeometries({onProgress, ...options}) {
  const {manifest, signal} = options;
  const download = await openGeometryDownload(options);
  const record = await download.packageFiles.findRecord();
  const failures = await download.downloadMissing({
    signal,
    onArrival() {
      const {loadedPartCount, partCount} = download.getProgress();
      onProgress?.(loadedPartCount / partCount);
    },
  });
  const failure = failures.find(
    ({error}) => error.code !== 'model/parts-unavailable',
  );
  if (failure && record?.filePaths[0] !== getManifestPath(manifest)) {
    throw failure.error;
  }
  const selection = await download.selectGeometries({signal});
  if (!selection.geometries.some(Boolean)) {
    throw (
      failures[0]?.error ??
      new AppError(
        'model/corrupt-export',
        'No part of the model has usable geometry.',
      )
    );
  }
  return {...selection, download};
}

/**
 * Loads a manifest's geometry and builds the model, without decals. `options`
 * are those of `openGeometryDownload`, and `onProgress`.
 */
export async function buildAssets(options) {
  const {manifest, signal} = options;
  const {geometries, isDetailReduced, download} = await loadGeometries(options);
  const {geometryIndices, partToModelMatrices} = manifest;
  const partTree = createPartTree(manifest);
  // The note for a failed part looks up its node.
  if (geometries.includes(null)) {
    await runInSlices(partTree.prepareNodes(), signal);
  }
  const assets = {
    manifest,
    partTree,
    batchedModel: await createBatchedModel(
      {
        geometries,
        geometryIndices,
        partToModelMatrices,
        cadHiddenPartIndices: partTree.getCadHiddenPartIndices(),
      },
      {signal},
    ),
    decals: [],
    notes: [],
  };
  geometries.forEach((geometry, geometryIndex) => {
    if (!geometry) {
      assets.notes.push(createNote(assets, 'failedPart', geometryIndex, 1));
    }
  });
  assets.notes.push(...listManifestNotes(manifest));
  return {assets, download, isDetailReduced};
}

/** As `loadDecals`, with a `texture` on each. An undecodable image is missing. */
export async function loadTexturedDecals({files, graphics}, download, options) {
  const {decals, missingDecals, ...result} = await loadDecals(
    download,
    options,
  );
  const texturesByPath = new Map();
  for (const path of new Set(decals.map(decal => decal.imagePath))) {
    const texture = await graphics
      .loadTexture(await files.getUri(path))
      .catch(() => null);
    texturesByPath.set(path, texture);
  }
  const allDecals = decals.map(decal => ({
    ...decal,
    texture: texturesByPath.get(decal.imagePath),
  }));
  return {
    ...result,
    decals: allDecals.filter(decal => decal.texture),
    missingDecals: [
      ...missingDecals,
      ...allDecals.filter(decal => !decal.texture),
    ],
  };
}

/** Returns `assets` with the decals, their counts and their notes. */
export function addDecals(assets, {decals, missingDecals, downloadError}) {
  if (decals.length === 0 && missingDecals.length === 0 && !downloadError) {
    return assets;
  }

  const decalNotes = Array.from(
    countDecals(missingDecals),
    ([geometryIndex, count]) =>
      createNote(assets, 'missingDecal', geometryIndex, count),
  );
  if (downloadError) {
    const partName = assets.manifest.name;
    decalNotes.push({kind: 'pendingDecals', partId: null, partName, count: 0});
  }
  const decalCounts = countDecals([...decals, ...missingDecals]);
  return {
    ...assets,
    decals,
    partTree: createPartTree(assets.manifest, decalCounts),
    notes: [...assets.notes, ...decalNotes],
  };
}
