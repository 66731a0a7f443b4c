import {LRUCache} from 'lru-cache';
import {encodeStudioPath, getStudioQuery} from '../cad/encodePath.js';
import {AppError} from '../shared/AppError.js';
import {getGeometryKey} from '../shared/geometryPackage.js';
import {MAX_EXPORT_BYTES, MAX_SOURCE_TRIANGLE_COUNT} from '../shared/limits.js';
import {mapConcurrently} from './mapConcurrently.js';
import {FAILED_PART, readExportedParts} from './readExportedParts.js';
import {splitList} from './splitList.js';

const BATCH_PART_COUNT = 64;
const EXPORT_QUERY = {
  // The tessellation of Onshape's own "medium" export: radians and metres.
  angleTolerance: 0.109,
  chordTolerance: 0.00012,
  outputFaceAppearances: true,
};

// Spans the calls of one download, so that no part is exported twice.
const partCache = new LRUCache({
  ttl: 5 * 60_000,
  ttlAutopurge: true,
  maxSize: 500_000_000,
  sizeCalculation: estimatePartBytes,
});

function estimatePartBytes({mesh, decals}) {
  const images = new Set(decals.map(decal => decal.image));
  return [mesh, ...decals, ...images]
    .flatMap(record => Object.values(record ?? {}))
    .reduce((total, value) => total + (value?.byteLength ?? 0), 1024);
}

/**
 * Returns `[{key, mesh, decals}]` at full detail, for the `partIds` of each of
 * `studios` in turn. `mesh` is null for a part that failed. Rejects with
 * `model/too-large` as soon as the parts exceed `maxTriangleCount`.
 */
export async function exportParts({
  onshape,
  userId,
  studios,
  maxTriangleCount = MAX_SOURCE_TRIANGLE_COUNT,
}) {
  const partsByKey = new Map();
  let triangleCount = 0;

  function addPart(key, part) {
    triangleCount += part.mesh?.triangleCount ?? 0;
    if (triangleCount > maxTriangleCount) {
      throw new AppError(
        'model/too-large',
        `The distinct parts have more than ${maxTriangleCount} triangles.`,
      );
    }
    partsByKey.set(key, {key, ...part});
    partCache.set(`${userId}/${key}`, part);
  }

  const batches = studios.flatMap(studio => {
    const uncachedIds = [];
    for (const partId of studio.partIds) {
      const key = getGeometryKey(studio.studioKey, partId);
      const part = partCache.get(`${userId}/${key}`);
      if (part) {
        addPart(key, part);
      } else {
        uncachedIds.push(partId);
      }
    }
    return splitList(uncachedIds, BATCH_PART_COUNT).map(partIds => ({
      studio,
      partIds,
    }));
  });
  await mapConcurrently(batches, async ({studio, partIds}) => {
    for await (const [partId, part] of exportBatch(onshape, studio, partIds)) {
      addPart(getGeometryKey(studio.studioKey, partId), part);
    }
  });

  return studios.flatMap(({studioKey, partIds}) =>
    partIds.map(partId => partsByKey.get(getGeometryKey(studioKey, partId))),
  );
}

async function fetchParts(onshape, studio, partIds) {
  const bytes = await onshape.getBytes(
    `/partstudios${encodeStudioPath(studio)}/gltf`,
    {...getStudioQuery(studio), ...EXPORT_QUERY, partId: partIds},
    {accept: 'model/gltf-binary', maxBytes: MAX_EXPORT_BYTES},
  );
  return readExportedParts(bytes, partIds);
}

/** Yields `[partId, part]` for each of `partIds`, in as few calls as it can. */
async function* exportBatch(onshape, studio, partIds) {
  let retryBatches;
  try {
    const parts = await fetchParts(onshape, studio, partIds);
    yield* parts;
    retryBatches = splitList(
      partIds.filter(partId => !parts.has(partId)),
      1,
    );
  } catch (error) {
    const isRefused = error.code === 'cad/bad-request';
    const isLinkDenied =
      error.code === 'cad/no-access' && studio.linkDocumentId !== null;
    if (partIds.length > 1 && (isRefused || error.code === 'model/too-large')) {
      retryBatches = splitList(partIds, Math.ceil(partIds.length / 2));
    } else if (isRefused || isLinkDenied) {
      yield* partIds.map(partId => [partId, FAILED_PART]);
      return;
    } else {
      throw error;
    }
  }
  for (const batch of retryBatches) {
    yield* exportBatch(onshape, studio, batch);
  }
}
