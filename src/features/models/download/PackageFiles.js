import {getGeometryKey} from 'dryfit-functions/shared/geometryPackage';
import {STUDIO_DEADLINE_MS} from 'dryfit-functions/shared/limits';
import {processEach} from '../../../engine/model';
import {getCachePath} from '../cache/cachePaths';
import {getModelKey} from '../elementRefs';
import {getManifestPath} from '../loading/manifestFiles';

export const PARTS_PER_STEP = 250;

// The server's deadline, plus time to transfer the response on a slow network.
const REQUEST_TIMEOUT_MS = STUDIO_DEADLINE_MS + 120_000;

// An unreadable file has no entries, so its parts are downloaded again.
function parsePackage(bytes, readPackage) {
  try {
    return bytes ? readPackage(bytes) : [];
  } catch (error) {
    if (error.code === 'storage/damaged') {
      return [];
    }
    throw error;
  }
}

/**
 * The cached packages of one manifest. A package's `kind` is
 * 'geometry', 'textures' or 'decals', and its file is tagged with its studio.
 */
export class PackageFiles {
  constructor({services, manifest, elementRef}) {
    this.services = services;
    this.manifest = manifest;
    this.elementRef = elementRef;
    /** `{studioIndex, partId, key}` for each geometry index. */
    this.sources = [];
    this.geometryIndicesByKey = new Map();
  }

  /** A generator for runInSlices that fills `sources`. */
  listSources() {
    const {sourceCount, getSource, studios} = this.manifest;
    return processEach(sourceCount, PARTS_PER_STEP, geometryIndex => {
      const {studioIndex, partId} = getSource(geometryIndex);
      const key = getGeometryKey(studios[studioIndex].studioKey, partId);
      this.sources.push({studioIndex, partId, key});
      this.geometryIndicesByKey.set(key, geometryIndex);
    });
  }

  // Files are shared only within the opened document, so that removing a
  // document leaves none of its parts in another's files.
  getTag(kind, {documentId, linkDocumentId, studioKey}) {
    return `${kind}/${linkDocumentId ?? documentId}/${studioKey}`;
  }

  /** Lists the packages of `studios` from any model, last used first. */
  findPaths(kind, studios = this.manifest.studios) {
    return this.services.modelCache.findFiles(
      studios.map(studio => this.getTag(kind, studio)),
    );
  }

  /** Resolves to the model's cache record, or null. */
  findRecord() {
    return this.services.modelCache.findModel(getModelKey(this.elementRef));
  }

  /** Returns `[{path, readEntries}]`, so that the caller can parse in steps. */
  async readPackages(paths, readPackage) {
    const contents = await this.services.modelCache.readFiles(paths);
    return paths.map((path, index) => ({
      path,
      readEntries: () => parsePackage(contents[index], readPackage),
    }));
  }

  /**
   * Calls `operation` for one studio, or joins the call in flight for the same
   * parts: another model's, or this model's from before it was reopened.
   */
  callStudioOperation(operation, parameters) {
    const {cad, modelCache} = this.services;
    const {studio, partIds, instanceCounts} = parameters;
    const parts = partIds?.map((id, index) => [id, instanceCounts?.[index]]);
    const key = JSON.stringify([this.getTag(operation, studio), parts?.sort()]);
    return modelCache.deduplicateCall(key, () =>
      cad.callOperation(operation, parameters, {timeoutMs: REQUEST_TIMEOUT_MS}),
    );
  }

  addFile(file) {
    const {services, manifest, elementRef} = this;
    return services.modelCache.addModelFile(getModelKey(elementRef), {
      ...file,
      elementRef,
      manifestPath: getManifestPath(manifest),
    });
  }

  async addImages(images) {
    for (const {name, base64} of images) {
      await this.addFile({path: getCachePath(name), content: base64, tags: []});
    }
  }

  /** Stores and records a package, given as bytes or base64. Returns its path. */
  async addPackage(kind, studioIndex, content) {
    const path = getCachePath(`${this.services.createUuid()}.${kind}`);
    const tags = [this.getTag(kind, this.manifest.studios[studioIndex])];
    await this.addFile({path, content, tags});
    return path;
  }
}
