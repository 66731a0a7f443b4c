import {
  readDecalPackage,
  writeDecalPackage,
} from 'dryfit-functions/shared/decalPackage';
import {MAX_REQUEST_PART_COUNT} from 'dryfit-functions/shared/limits';
import {runInSlices} from '../../../engine/model';
import {getCachePath} from '../cache/cachePaths';
import {canHaveDecals, listAutomaticDecalStudios} from './decalPolicy';
import {groupByStudio} from './planRequests';
import {projectDecal} from './projectDecal';
import {runRequests} from './runRequests';

function isMeshTexture(decal) {
  return decal.wrapS !== 'none';
}

function* indexEntries(packages, geometryIndicesByKey) {
  const entriesByIndex = new Map();
  for (const {path, readEntries} of packages) {
    for (const entry of readEntries()) {
      const geometryIndex = geometryIndicesByKey.get(entry.key);
      if (geometryIndex !== undefined && !entriesByIndex.has(geometryIndex)) {
        entriesByIndex.set(geometryIndex, {...entry, path});
      }
    }
    yield;
  }
  return entriesByIndex;
}

/**
 * Returns the cached entries of one kind by geometry index. An entry with an
 * absent or damaged image is left out, so that it is downloaded again.
 */
async function readCachedEntries(packageFiles, kind, signal) {
  const {services, geometryIndicesByKey} = packageFiles;
  const packages = await packageFiles.readPackages(
    await packageFiles.findPaths(kind),
    readDecalPackage,
  );
  const entriesByIndex = await runInSlices(
    indexEntries(packages, geometryIndicesByKey),
    signal,
  );
  const isIntactByName = new Map();
  for (const [geometryIndex, {decals}] of entriesByIndex) {
    for (const {imageName} of decals) {
      if (!isIntactByName.has(imageName)) {
        const bytes = await services.modelCache.readFile(
          getCachePath(imageName),
        );
        isIntactByName.set(imageName, bytes !== null);
      }
      if (!isIntactByName.get(imageName)) {
        entriesByIndex.delete(geometryIndex);
      }
    }
  }
  return entriesByIndex;
}

/** Reads the cache, and lists the loaded parts that it does not cover. */
async function readCachedDecals({packageFiles, table}, signal) {
  const {manifest, sources} = packageFiles;
  const textureEntries = await readCachedEntries(
    packageFiles,
    'textures',
    signal,
  );
  const decalEntries = await readCachedEntries(packageFiles, 'decals', signal);
  const loadedIndices = table.listIndices(entries => entries?.length > 0);
  return {
    textureEntries,
    decalEntries,
    lostTextureIndices: loadedIndices.filter(
      index =>
        table.getFinestGeometry(index).isTextured &&
        !textureEntries.has(index) &&
        !decalEntries.get(index)?.decals.some(isMeshTexture),
    ),
    uncheckedStudios: groupByStudio(
      loadedIndices.filter(index => !decalEntries.has(index)),
      sources,
    ).filter(({studioIndex}) => canHaveDecals(manifest.studios[studioIndex])),
  };
}

function isProjectable({mapping, imageName}) {
  return Boolean(mapping && imageName);
}

/** Projects one part's `mappings` onto its finest mesh, as a package entry. */
async function createEntry({packageFiles, table}, geometryIndex, mappings) {
  const geometry = table.getFinestGeometry(geometryIndex);
  const decals = [];
  for (const {mapping, faceBox, imageName} of mappings.filter(isProjectable)) {
    const overlay = await runInSlices(projectDecal(geometry, mapping, faceBox));
    if (overlay) {
      decals.push({...overlay, imageName});
    }
  }
  const {key} = packageFiles.sources[geometryIndex];
  return {key, decals, missingCount: mappings.length - decals.length};
}

function downloadDecals(download, requests, signal) {
  const {packageFiles} = download;
  const {manifest, elementRef, sources} = packageFiles;
  const {documentId, workspaceId, versionId} = elementRef;
  return runRequests(requests, {
    signal,
    sendCall: ({studioIndex, geometryIndices}) =>
      packageFiles.callStudioOperation('getDecals', {
        revision: {documentId, workspaceId, versionId},
        studio: manifest.studios[studioIndex],
        partIds:
          geometryIndices.length <= MAX_REQUEST_PART_COUNT
            ? geometryIndices.map(index => sources[index].partId)
            : null,
      }),
    async handleResponse({studioIndex, geometryIndices}, {mappings, images}) {
      const listMappings = index =>
        mappings.filter(({partId}) => partId === sources[index].partId);
      // A mapping's surface matches only the full mesh. One export covers all parts.
      await download.loadFullDetail(
        geometryIndices.filter(index =>
          listMappings(index).some(isProjectable),
        ),
      );
      const entries = [];
      for (const index of geometryIndices) {
        entries.push(await createEntry(download, index, listMappings(index)));
      }
      await packageFiles.addImages(images);
      await packageFiles.addPackage(
        'decals',
        studioIndex,
        writeDecalPackage(entries),
      );
    },
  });
}

function describeDecals({textureEntries, decalEntries, uncheckedStudios}) {
  const decals = [];
  const missingDecals = [];
  const filePaths = new Set();
  function addEntry({path, missingCount}, geometryIndex, shownDecals) {
    filePaths.add(path);
    for (const {imageName, ...decal} of shownDecals) {
      const imagePath = getCachePath(imageName);
      decals.push({...decal, geometryIndex, imagePath});
      filePaths.add(imagePath);
    }
    if (missingCount > 0) {
      missingDecals.push({geometryIndex, count: missingCount});
    }
  }
  textureEntries.forEach((entry, index) =>
    addEntry(entry, index, entry.decals),
  );
  // A decal package may hold mesh textures too, which must not be drawn twice.
  decalEntries.forEach((entry, index) =>
    addEntry(
      entry,
      index,
      entry.decals.filter(
        decal => !(isMeshTexture(decal) && textureEntries.has(index)),
      ),
    ),
  );
  return {
    decals,
    missingDecals,
    uncheckedStudioIndices: uncheckedStudios.map(studio => studio.studioIndex),
    filePaths: [...filePaths],
  };
}

/**
 * Resolves to every known decal of a GeometryDownload's model, after checking
 * those of `studioIndices` that are loaded and not yet checked. With
 * `isCacheOnly` it reads only the cache. The result is `{decals, missingDecals,
 * uncheckedStudioIndices, filePaths, downloadError}`; a failure costs only its
 * own studio's decals.
 */
export async function loadDecals(
  download,
  {
    studioIndices = listAutomaticDecalStudios(download.packageFiles.manifest),
    isCacheOnly = false,
    signal,
  } = {},
) {
  const cached = await readCachedDecals(download, signal);
  const requests = cached.uncheckedStudios.filter(({studioIndex}) =>
    studioIndices.includes(studioIndex),
  );
  const {lostTextureIndices} = cached;
  if (isCacheOnly || requests.length + lostTextureIndices.length === 0) {
    return {...describeDecals(cached), downloadError: null};
  }
  const failures = [
    ...(await downloadDecals(download, requests, signal)),
    ...(await download.downloadParts(lostTextureIndices, {
      isFullDetail: true,
      signal,
    })),
  ];
  return {
    ...describeDecals(await readCachedDecals(download, signal)),
    downloadError: failures[0]?.error ?? null,
  };
}
