import {
  getGeometryKey,
  readGeometryPackage,
} from 'dryfit-functions/shared/geometryPackage';
import pLimit from 'p-limit';
import {runInSlices} from '../../../engine/model';
import {BatchFile} from './BatchFile';
import {
  createGeometryPackage,
  listUsefulEntries,
  splitEntries,
} from './createGeometryPackage';
import {DetailTable} from './DetailTable';
import {PackageFiles} from './PackageFiles';
import {groupByStudio, planRequests} from './planRequests';
import {runRequests} from './runRequests';
import {selectGeometries} from './selectGeometries';

function needsFullDetail({detailLevel, geometry}) {
  return (
    detailLevel > 0 || (geometry.triangleCount > 0 && !geometry.shapeSignature)
  );
}

/**
 * The geometry of one manifest, as far as it is cached or downloaded.
 * A "geometry index" is a distinct part's index in the manifest's sources.
 */
class GeometryDownload {
  constructor({services, manifest, elementRef}) {
    this.packageFiles = new PackageFiles({services, manifest, elementRef});
    this.table = new DetailTable(manifest);
    this.batchFile = new BatchFile(this.packageFiles, this.table);
    this.usedPaths = new Set();
    this.isFirstDownload = true;
    // A second call waits for the first, and so repeats none of its exports.
    this.limitMissingDownloads = pLimit(1);
    this.limitDetailDownloads = pLimit(1);
  }

  /** Counts part occurrences. A part that was exported empty counts as loaded. */
  getProgress() {
    const {loadedPartCount, partCount} = this.table;
    return {loadedPartCount, partCount};
  }

  /** Lists the geometry files in use, for the model's cache record. */
  listFilePaths() {
    return [...this.usedPaths];
  }

  /**
   * Resolves to what to draw now; see `selectGeometries`. An unchanged choice of
   * geometry is the same object.
   */
  selectGeometries({detailPartIndices = [], signal} = {}) {
    return runInSlices(selectGeometries(this.table, detailPartIndices), signal);
  }

  /**
   * Downloads the missing parts, so a further call retries only what failed.
   * Calls `onArrival({studioIndex, geometryIndices})` once parts are stored, and
   * `onFailure` as `runRequests` does. Resolves to the failures.
   */
  downloadMissing(options = {}) {
    const {table} = this;
    return this.limitMissingDownloads(async () => [
      ...(await this.downloadParts(table.listMissingIndices(), options)),
      ...(await this.downloadParts(table.listIndicesToCoarsen(), options)),
      ...(await this.downloadParts(table.listIndicesToRefine(), {
        ...options,
        isFullDetail: true,
      })),
    ]);
  }

  /**
   * Resolves to the full geometry, with its shape signature, of each of
   * `geometryIndices` (null for a missing part). It downloads only what the
   * phone lacks, and rejects with the first failure.
   */
  loadFullDetail(geometryIndices, {signal} = {}) {
    const {table} = this;
    return this.limitDetailDownloads(async () => {
      const reducedIndices = [...new Set(geometryIndices)].filter(
        index =>
          table.getFinestGeometry(index) &&
          needsFullDetail(table.entryLists[index][0]),
      );
      const [failure] = await this.downloadParts(reducedIndices, {
        signal,
        isFullDetail: true,
      });
      if (failure) {
        throw failure.error;
      }
      return geometryIndices.map(index => table.getFinestGeometry(index));
    });
  }

  async readCache(signal) {
    const {packageFiles, table} = this;
    const {manifest, sources} = packageFiles;
    await runInSlices(packageFiles.listSources(), signal);
    const record = await packageFiles.findRecord();
    this.isFirstDownload = !record;
    const taggedPaths = new Set(await packageFiles.findPaths('geometry'));
    await this.readFiles(
      (record?.filePaths ?? []).filter(path => taggedPaths.has(path)),
      {signal},
    );

    const missingStudios = groupByStudio(
      table.listMissingIndices(),
      sources,
    ).map(({studioIndex}) => manifest.studios[studioIndex]);
    const otherPaths = await packageFiles.findPaths('geometry', missingStudios);
    await this.readFiles(
      otherPaths.filter(path => !this.usedPaths.has(path)),
      {signal, isFromOtherModel: true},
    );
  }

  async readFiles(paths, {signal, isFromOtherModel = false}) {
    const packages = await this.packageFiles.readPackages(
      paths,
      readGeometryPackage,
    );
    await runInSlices(this.addPackages(packages, isFromOtherModel), signal);
  }

  /** Gives each geometry that it adds its `origin`, by which BatchFile identifies it. */
  *addPackages(packages, isFromOtherModel) {
    const {packageFiles, table} = this;
    for (const {path, readEntries} of packages) {
      // Another model's budget does not apply here, so a missing part is taken
      // from its file only if the part's first entry there is at full detail.
      let adoptedKey = null;
      readEntries().forEach(entry => {
        const index = packageFiles.geometryIndicesByKey.get(entry.key);
        if (entry.detailLevel === 0 && table.entryLists[index] === null) {
          adoptedKey = entry.key;
        }
        if (isFromOtherModel ? entry.key === adoptedKey : index !== undefined) {
          const {detailLevel, geometry} = entry;
          if (geometry) {
            geometry.origin = {path, detailLevel};
          }
          table.addEntry(index, entry);
          this.usedPaths.add(path);
        }
      });
      yield;
    }
  }

  getGeometryIndex(studioIndex, partId) {
    const {manifest, geometryIndicesByKey} = this.packageFiles;
    const {studioKey} = manifest.studios[studioIndex];
    return geometryIndicesByKey.get(getGeometryKey(studioKey, partId));
  }

  /** Exports `geometryIndices`, cached or not. Resolves to the failures. */
  downloadParts(
    geometryIndices,
    {isFullDetail = false, onArrival, onFailure, signal},
  ) {
    const {packageFiles, table} = this;
    const {manifest, sources} = packageFiles;
    let pendingCount = geometryIndices.length;

    function sendCall({studioIndex, geometryIndices: indices}) {
      table.assertMemoryLimit();
      const {triangleShare, triangleAllowances} = table.getBudget(indices);
      const isLastRequest = indices.length === pendingCount;
      return packageFiles.callStudioOperation('getGeometry', {
        studio: manifest.studios[studioIndex],
        partIds: indices.map(index => sources[index].partId),
        // A part without instances fits any budget.
        instanceCounts: indices.map(index =>
          isFullDetail ? 0 : table.instanceCounts[index],
        ),
        triangleShare: isLastRequest ? triangleAllowances[0] : triangleShare,
        triangleAllowances,
      });
    }

    const handleResponse = async ({studioIndex}, response) => {
      const arrivedIndices = await this.storeResponse(
        studioIndex,
        response,
        isFullDetail,
      );
      pendingCount -= arrivedIndices.length;
      if (arrivedIndices.length > 0 && !signal?.aborted) {
        onArrival?.({studioIndex, geometryIndices: arrivedIndices});
      }
      return response.remainingBatches.map(partIds => ({
        studioIndex,
        geometryIndices: partIds.map(partId =>
          this.getGeometryIndex(studioIndex, partId),
        ),
      }));
    };

    const requests = planRequests(geometryIndices, {
      sources,
      studios: manifest.studios,
      instanceCounts: table.instanceCounts,
      isFirstDownload: this.isFirstDownload && table.loadedPartCount === 0,
    });
    return runRequests(requests, {
      sendCall,
      handleResponse,
      onFailure,
      signal,
    });
  }

  /** Stores a response in the cache. Resolves to its geometry indices. */
  async storeResponse(studioIndex, {entries, textures}, isFullDetail) {
    const {packageFiles} = this;
    if (entries.length === 0) {
      return [];
    }
    // Textures go first, so that a kill leaves no part without them.
    if (textures) {
      await packageFiles.addImages(textures.images);
      await packageFiles.addPackage(
        'textures',
        studioIndex,
        textures.packageBase64,
      );
    }
    const indexedEntries = entries.map(entry => {
      const geometryIndex = this.getGeometryIndex(studioIndex, entry.partId);
      return {
        ...entry,
        geometryIndex,
        key: packageFiles.sources[geometryIndex].key,
      };
    });
    const usefulEntries = isFullDetail
      ? indexedEntries
      : listUsefulEntries(indexedEntries, this.table);
    for (const packageEntries of splitEntries(usefulEntries)) {
      const bytes = await runInSlices(createGeometryPackage(packageEntries));
      const path = await packageFiles.addPackage(
        'geometry',
        studioIndex,
        bytes,
      );
      const readEntries = () => readGeometryPackage(bytes);
      await runInSlices(this.addPackages([{path, readEntries}], false));
    }
    return [...new Set(indexedEntries.map(entry => entry.geometryIndex))];
  }
}

/**
 * Resolves to the GeometryDownload of a stored `manifest`, holding whatever the
 * cache has of it. It makes no request.
 */
export async function openGeometryDownload({signal, ...options}) {
  const download = new GeometryDownload(options);
  await download.readCache(signal);
  return download;
}
