import {
  countMergedIndices,
  readBatchPackage,
  writeBatchPackage,
} from '../../../engine/model';
import {getBatchPath} from '../cache/cachePaths';

// Fewer indices are merged in about 2 ms on Hermes, which a file read would not save.
const MIN_INDEX_COUNT = 50_000;

/** Names the geometry file and the detail level of each of `geometries`. */
function getSourceKey(geometries) {
  const fileIndicesByPath = new Map();
  const entryKeys = geometries.map(geometry => {
    if (!geometry) {
      return '';
    }
    const {path, detailLevel} = geometry.origin;
    if (!fileIndicesByPath.has(path)) {
      fileIndicesByPath.set(path, fileIndicesByPath.size);
    }
    return fileIndicesByPath.get(path) + ':' + detailLevel;
  });
  return Array.from(fileIndicesByPath.keys()).concat(entryKeys).join();
}

/**
 * The cached BatchPackage of one manifest. It derives from the geometry files, so a
 * missing, damaged or outdated one costs only the time of a full build.
 */
export class BatchFile {
  constructor(packageFiles, table) {
    this.packageFiles = packageFiles;
    this.table = table;
    this.path = getBatchPath(packageFiles.manifest);
    this.storedSourceKey = null;
  }

  /** A full-detail copy changes which parts share a geometry, and the key omits that. */
  isCacheable(geometries) {
    const {entryLists, loadedPartCount, partCount} = this.table;
    const hasDetailCopies = geometries.length > entryLists.length;
    return loadedPartCount === partCount && !hasDetailCopies;
  }

  /** Resolves to the BatchPackage of the selected `geometries`, or to null. */
  async readPackage(geometries) {
    if (!this.isCacheable(geometries)) {
      return null;
    }
    const sourceKey = getSourceKey(geometries);
    if (this.storedSourceKey && this.storedSourceKey !== sourceKey) {
      return null;
    }
    const [{readEntries}] = await this.packageFiles.readPackages(
      [this.path],
      bytes => [readBatchPackage(bytes)],
    );
    const [batchPackage] = readEntries();
    this.storedSourceKey = batchPackage?.sourceKey ?? null;
    return this.storedSourceKey === sourceKey ? batchPackage : null;
  }

  /** Stores the package of `batchedModel`, unless it is stored, small or incomplete. */
  async writePackage(batchedModel) {
    const {geometries} = batchedModel.partTable;
    if (
      !this.isCacheable(geometries) ||
      countMergedIndices(batchedModel) < MIN_INDEX_COUNT
    ) {
      return;
    }
    const sourceKey = getSourceKey(geometries);
    if (sourceKey !== this.storedSourceKey) {
      const content = writeBatchPackage(batchedModel, sourceKey);
      await this.packageFiles.addFile({path: this.path, content, tags: []});
      this.storedSourceKey = sourceKey;
    }
  }
}
