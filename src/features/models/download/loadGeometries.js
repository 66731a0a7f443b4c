import {AppError} from 'dryfit-functions/shared/AppError';
import {
  getGeometryByteLength,
  readGeometryPackage,
} from 'dryfit-functions/shared/geometryPackage';
import {
  MAX_DETAIL_LEVEL,
  MAX_MODEL_GEOMETRY_BYTES,
  MAX_PACKAGE_PART_COUNT,
  TRIANGLE_BUDGET,
} from 'dryfit-functions/shared/limits';
import {PartDownload} from './PartDownload';

const FORMAT = {
  name: 'geometry',
  operation: 'getGeometry',
  readPackage: readGeometryPackage,
};

// New parts may be this many levels coarser than the cached ones. Beyond that,
// the detail of the whole model is planned again.
const MAX_DETAIL_LEVEL_GAP = 3;

// Another model's budget and another download's failures do not apply here.
function isFullDetail({geometry, detailLevel}) {
  return geometry !== null && detailLevel === 0;
}

// Picking keeps the downloaded arrays, and the engine draws from a copy with
// 16 bytes a vertex and 4 an index.
function estimateMemoryBytes(geometry) {
  const {vertexCount, indices, edgeIndices} = geometry;
  const copyBytes =
    vertexCount * 16 + (indices.length + edgeIndices.length) * 4;
  return getGeometryByteLength(geometry) + copyBytes;
}

function assertMemoryLimit(byteLength) {
  if (byteLength > MAX_MODEL_GEOMETRY_BYTES) {
    throw new AppError(
      'model/too-large',
      `The geometry needs at least ${byteLength} bytes; the limit is ${MAX_MODEL_GEOMETRY_BYTES}.`,
    );
  }
}

function countInstances({sourceCount, geometryIndices}) {
  const instanceCounts = new Uint32Array(sourceCount);
  for (let partIndex = 0; partIndex < geometryIndices.length; partIndex++) {
    instanceCounts[geometryIndices[partIndex]]++;
  }
  return instanceCounts;
}

/** Sums the entries found so far. Triangle counts include every instance. */
async function computeTotals({download, instanceCounts}) {
  const totals = {
    triangleCount: 0,
    sourceTriangleCount: 0,
    byteLength: 0,
    detailLevel: 0,
  };
  await download.visitItems(download.parts, ({entry}, index) => {
    if (!entry?.geometry) {
      return;
    }
    const {geometry, detailLevel} = entry;
    totals.triangleCount += geometry.triangleCount * instanceCounts[index];
    totals.sourceTriangleCount +=
      geometry.sourceTriangleCount * instanceCounts[index];
    totals.byteLength += estimateMemoryBytes(geometry);
    totals.detailLevel = Math.max(totals.detailLevel, detailLevel);
  });
  return totals;
}

/** Returns the whole base64 package of a `part` that arrives in chunks. */
async function downloadChunks(download, part, {packageBase64, chunks}) {
  const column = {name: 'detailLevels', getValue: () => chunks.detailLevel};
  const texts = [packageBase64];
  for (let chunkIndex = 1; chunkIndex < chunks.count; chunkIndex++) {
    const response = await download.requestParts([part], column, {chunkIndex});
    if (response.chunks?.checksum !== chunks.checksum) {
      throw new AppError(
        'cad/unavailable',
        `The export of ${part.key} changed between chunks.`,
      );
    }
    texts.push(response.packageBase64);
  }
  return ''.concat(...texts);
}

/** Downloads `parts`, or returns false if they cannot meet `budget`. */
async function downloadParts(
  {download, instanceCounts, onProgress},
  parts,
  budget,
) {
  let storedCount = 0;
  let storedByteLength = 0;
  async function storeResponse([firstPart], response) {
    const packageBase64 = response.chunks
      ? await downloadChunks(download, firstPart, response)
      : response.packageBase64;
    const entries = await download.storePackage(packageBase64);
    storedCount += entries.length;
    entries.forEach(({geometry}) => {
      if (geometry) {
        storedByteLength += estimateMemoryBytes(geometry);
      }
    });
    assertMemoryLimit(storedByteLength);
    onProgress?.(storedCount / parts.length);
  }

  const firstResponse = await download.requestParts(
    parts,
    {
      name: 'instanceCounts',
      getValue: part => instanceCounts[part.sourceIndex],
    },
    {budget},
  );
  if (firstResponse.isOverBudget) {
    return false;
  }
  await storeResponse(parts, firstResponse);

  // Later calls repeat the first call's plan, one package's worth at a time.
  const {remainingKeys, remainingDetailLevels} = firstResponse;
  const firstCount = storedCount;
  while (storedCount < parts.length) {
    const start = storedCount - firstCount;
    const nextParts = download.getParts(
      remainingKeys.slice(start, start + MAX_PACKAGE_PART_COUNT),
    );
    const response = await download.requestParts(nextParts, {
      name: 'detailLevels',
      getValue: (part, index) => remainingDetailLevels[start + index],
    });
    await storeResponse(nextParts, response);
  }
  return true;
}

/**
 * Fits the missing parts into the budget that the cached parts leave. Parts that
 * failed are requested with them, since access may have been granted meanwhile.
 */
async function downloadMissingParts(context, cached) {
  const {download} = context;
  const isCacheDominant = cached.triangleCount > TRIANGLE_BUDGET / 2;
  const remainingBudget = {
    triangleBudget: TRIANGLE_BUDGET - cached.triangleCount,
    maxDetailLevel: isCacheDominant
      ? Math.min(cached.detailLevel + MAX_DETAIL_LEVEL_GAP, MAX_DETAIL_LEVEL)
      : MAX_DETAIL_LEVEL,
  };
  const fullBudget = {
    triangleBudget: TRIANGLE_BUDGET,
    maxDetailLevel: MAX_DETAIL_LEVEL,
  };
  const missingParts = download.parts.filter(part => !part.entry?.geometry);
  let isDownloaded =
    remainingBudget.triangleBudget >= 0 &&
    (await downloadParts(context, missingParts, remainingBudget));
  if (!isDownloaded && cached.triangleCount > 0) {
    isDownloaded = await downloadParts(context, download.parts, fullBudget);
  }
  if (!isDownloaded) {
    throw new AppError(
      'model/too-large',
      `The model exceeds ${TRIANGLE_BUDGET} triangles at every detail level.`,
    );
  }
}

/**
 * Returns the geometry of each of a manifest's sources (null for a part that
 * failed) within the triangle budget, downloading only what is not cached.
 */
export async function loadGeometries({
  services,
  manifest,
  modelKey,
  onProgress,
  signal,
}) {
  const download = new PartDownload({
    services,
    manifest,
    signal,
    format: FORMAT,
  });
  const context = {
    download,
    instanceCounts: countInstances(manifest),
    onProgress,
  };
  const cachedModel = await services.modelCache.findModel(modelKey);
  const missingCount = await download.readCachedEntries({
    ownPaths: cachedModel?.filePaths,
    isReusable: isFullDetail,
  });

  let totals = await computeTotals(context);
  if (missingCount > 0 || totals.triangleCount > TRIANGLE_BUDGET) {
    await downloadMissingParts(context, totals);
    totals = await computeTotals(context);
  }

  // An edit has brought a reduced model back within the budget.
  if (totals.detailLevel > 0 && totals.sourceTriangleCount <= TRIANGLE_BUDGET) {
    const reducedParts = download.parts.filter(
      part => part.entry.detailLevel > 0,
    );
    await downloadParts(context, reducedParts, {
      triangleBudget: TRIANGLE_BUDGET,
      maxDetailLevel: 0,
    });
    totals = await computeTotals(context);
  }

  if (totals.byteLength === 0 && manifest.sourceCount > 0) {
    throw new AppError(
      'model/corrupt-export',
      'No part of the model has usable geometry.',
    );
  }
  assertMemoryLimit(totals.byteLength);
  return {
    geometries: download.parts.map(part => part.entry.geometry),
    isDetailReduced: totals.triangleCount < totals.sourceTriangleCount,
    filePaths: await download.listFilePaths(),
  };
}
