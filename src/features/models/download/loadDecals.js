import {AppError} from 'dryfit-functions/shared/AppError';
import {readDecalPackage} from 'dryfit-functions/shared/decalPackage';
import {getCachePath} from '../cache/cachePaths';
import {PartDownload} from './PartDownload';

const FORMAT = {
  name: 'decals',
  operation: 'getDecals',
  readPackage: readDecalPackage,
};

/** Drops each entry with an absent or damaged image, so that it is downloaded. */
async function verifyImages(download, modelCache) {
  const isIntactByName = new Map();
  for (const part of download.parts.filter(({entry}) => entry?.decals.length)) {
    for (const {imageName} of part.entry.decals) {
      if (!isIntactByName.has(imageName)) {
        const bytes = await modelCache.readFile(getCachePath(imageName));
        isIntactByName.set(imageName, bytes !== null);
      }
      if (!isIntactByName.get(imageName)) {
        part.entry = null;
      }
    }
  }
}

async function downloadDecals({download, modelCache, elementRef, geometries}) {
  const {documentId, workspaceId, versionId} = elementRef;
  let parts = download
    .getMissingParts()
    .filter(part => geometries[part.sourceIndex]);
  while (parts.length > 0) {
    const response = await download.requestParts(
      parts,
      {
        name: 'texturedFlags',
        getValue: part => geometries[part.sourceIndex].isTextured,
      },
      {revision: {documentId, workspaceId, versionId}},
    );
    for (const {name, base64} of response.images) {
      await modelCache.writeFile(getCachePath(name), base64);
    }
    await download.storePackage(response.packageBase64);
    parts = download.getParts(response.remainingKeys);
  }
}

/**
 * Returns the decals of a model whose `geometries` are loaded. If the download
 * fails, it returns the cached decals with `downloadError`.
 */
export async function loadDecals({
  services,
  manifest,
  elementRef,
  geometries,
  signal,
}) {
  const {modelCache} = services;
  const download = new PartDownload({
    services,
    manifest,
    signal,
    format: FORMAT,
  });
  await download.readCachedEntries();
  await verifyImages(download, modelCache);

  let downloadError = null;
  try {
    await downloadDecals({download, modelCache, elementRef, geometries});
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    downloadError = error;
  }

  const decals = [];
  const missingDecals = [];
  await download.visitItems(download.parts, ({entry}, geometryIndex) => {
    if (!entry) {
      return;
    }
    for (const {imageName, ...decal} of entry.decals) {
      decals.push({
        ...decal,
        geometryIndex,
        imagePath: getCachePath(imageName),
      });
    }
    if (entry.missingCount > 0) {
      missingDecals.push({geometryIndex, count: entry.missingCount});
    }
  });
  const imagePaths = new Set(decals.map(decal => decal.imagePath));
  const filePaths = [...(await download.listFilePaths()), ...imagePaths];
  return {decals, missingDecals, filePaths, downloadError};
}
