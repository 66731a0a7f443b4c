import {AppError} from 'dryfit-functions/shared/AppError';
import {getGeometryKey} from 'dryfit-functions/shared/geometryPackage';
import {processEach, runInSlices} from '../../../engine/model';
import {getCachePath} from '../cache/cachePaths';

// cadProxy's own timeout. A first call exports every part of the model.
const DOWNLOAD_TIMEOUT_MS = 300_000;
const PARTS_PER_STEP = 250;

/**
 * Collects one package entry for each of a manifest's sources, from cached
 * files and from the server. A response is stored as one file, tagged with the
 * studios in it, so opening a model reads a few files whatever its part count.
 *
 * `format` is `{name, operation, readPackage}`.
 */
export class PartDownload {
  constructor({services, manifest, signal, format}) {
    this.services = services;
    this.manifest = manifest;
    this.signal = signal;
    this.format = format;
    /** `{key, sourceIndex, studio, partId, entry, path}` for each source. */
    this.parts = [];
    this.partsByKey = new Map();
    this.paths = [];
  }

  /** Visits `items` in short tasks, and rejects once the signal is aborted. */
  visitItems(items, visitItem) {
    const steps = processEach(items.length, PARTS_PER_STEP, index =>
      visitItem(items[index], index),
    );
    return runInSlices(steps, this.signal);
  }

  // Files are shared only within the opened document, so that removing a
  // document leaves none of its parts in another's files.
  getStudioTag({documentId, linkDocumentId, studioKey}) {
    return `${this.format.name}/${linkDocumentId ?? documentId}/${studioKey}`;
  }

  addPart(sourceIndex) {
    const {studioIndex, partId} = this.manifest.getSource(sourceIndex);
    const studio = this.manifest.studios[studioIndex];
    const key = getGeometryKey(studio.studioKey, partId);
    const part = {key, sourceIndex, studio, partId, entry: null, path: null};
    this.parts.push(part);
    this.partsByKey.set(key, part);
  }

  getParts(keys) {
    return keys.map(key => this.partsByKey.get(key));
  }

  getMissingParts() {
    return this.parts.filter(part => !part.entry);
  }

  findMissingPart(key) {
    const part = this.partsByKey.get(key);
    return part && !part.entry ? part : null;
  }

  /** Returns the files in use, in the order in which the next open reads them. */
  async listFilePaths() {
    const usedPaths = new Set();
    await this.visitItems(this.parts, part => usedPaths.add(part.path));
    return this.paths.filter(path => usedPaths.has(path));
  }

  /**
   * Takes entries from the cache, first from `ownPaths`, the files that this
   * model used last. Another file is used only if `isReusable(entry)` holds for
   * every entry needed from it, because the next open reads it as an own file.
   * Returns the number of parts that are still missing.
   */
  async readCachedEntries({ownPaths = [], isReusable = () => true} = {}) {
    const {modelCache} = this.services;
    const {sourceCount, studios} = this.manifest;
    await runInSlices(
      processEach(sourceCount, PARTS_PER_STEP, index => this.addPart(index)),
      this.signal,
    );

    const taggedPaths = await modelCache.findFiles(
      studios.map(studio => this.getStudioTag(studio)),
    );
    this.paths = [
      ...new Set([
        ...ownPaths.filter(path => taggedPaths.includes(path)),
        ...taggedPaths,
      ]),
    ];
    let missingCount = sourceCount;
    for (const path of this.paths) {
      if (missingCount === 0) {
        break;
      }
      const entries = this.parseCachedFile(await modelCache.readFile(path));
      const isUsable =
        ownPaths.includes(path) ||
        entries.every(
          entry => isReusable(entry) || !this.findMissingPart(entry.key),
        );
      if (!isUsable) {
        continue;
      }
      await this.visitItems(entries, entry => {
        const part = this.findMissingPart(entry.key);
        if (!part) {
          return;
        }
        part.entry = entry;
        part.path = path;
        missingCount--;
      });
    }
    return missingCount;
  }

  // An unreadable file has no entries, so its parts are downloaded again.
  parseCachedFile(bytes) {
    try {
      return bytes ? this.format.readPackage(bytes) : [];
    } catch (error) {
      if (error.code === 'storage/damaged') {
        return [];
      }
      throw error;
    }
  }

  /**
   * Asks the server for `parts`. `column` is `{name, getValue(part, index)}`,
   * and adds one value for each part id to the request's studios.
   */
  async requestParts(parts, column, parameters) {
    const requests = new Map();
    await this.visitItems(parts, (part, index) => {
      const {studio, partId} = part;
      if (!requests.has(studio)) {
        requests.set(studio, {
          ...studio,
          partIds: [],
          [column.name]: [],
        });
      }
      const request = requests.get(studio);
      request.partIds.push(partId);
      request[column.name].push(column.getValue(part, index));
    });
    return this.services.cad.callOperation(
      this.format.operation,
      {...parameters, studios: [...requests.values()]},
      {timeoutMs: DOWNLOAD_TIMEOUT_MS},
    );
  }

  /** Stores a package, then takes and returns its entries. */
  async storePackage(packageBase64) {
    const {modelCache, createUuid} = this.services;
    const path = getCachePath(`${createUuid()}.${this.format.name}`);
    const entries = this.format.readPackage(
      await modelCache.writeFile(path, packageBase64),
    );
    if (entries.length === 0) {
      throw new AppError(
        'cad/unavailable',
        `${this.format.operation} returned none of the requested parts.`,
      );
    }
    const packagedStudios = new Set();
    await this.visitItems(entries, entry => {
      const part = Object.assign(this.partsByKey.get(entry.key), {entry, path});
      packagedStudios.add(part.studio);
    });
    await modelCache.tagFile(
      path,
      [...packagedStudios].map(studio => this.getStudioTag(studio)),
    );
    this.paths.unshift(path);
    return entries;
  }
}
