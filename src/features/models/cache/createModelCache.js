import {MAX_CACHE_BYTES} from 'dryfit-functions/shared/limits';
import {noop, sumBy} from 'es-toolkit';
import pLimit from 'p-limit';
import {FILE_DIRECTORY, isBatchPath} from './cachePaths';
import {createCallDeduplicator} from './createCallDeduplicator';
import {
  readModelRecords,
  removeModelRecord,
  writeModelRecord,
} from './modelRecords';

// A file that no model lists may belong to a download that is still running.
const UNLISTED_FILE_RETENTION_MS = 10 * 60_000;

function sumSizeBytes(entries) {
  return sumBy(entries, entry => entry.sizeBytes);
}

function sortOldestFirst(items) {
  return [...items].sort((a, b) => a.lastUsedAt - b.lastUsedAt);
}

/**
 * Returns the disk cache of one user's manifests, geometry and decals. Models
 * share files. A file outlives the app's process once a model's record lists it.
 */
export function createModelCache({
  files,
  computeChecksum,
  maxSizeBytes = MAX_CACHE_BYTES,
}) {
  const recordsByKey = new Map();
  const entriesByPath = new Map();
  const enqueueOperation = pLimit(1);
  let nextRecordId = 0;
  let isIndexLoaded = false;

  async function loadIndex() {
    const [records, listing] = await Promise.all([
      readModelRecords(files),
      files.listFiles(FILE_DIRECTORY),
    ]);
    for (const {path, sizeBytes} of listing) {
      entriesByPath.set(path, {
        path,
        sizeBytes,
        checksum: '',
        tags: [],
        lastUsedAt: 0,
      });
    }
    for (const record of sortOldestFirst(records)) {
      recordsByKey.set(record.modelKey, record);
      nextRecordId = Math.max(nextRecordId, record.recordId + 1);
      for (const entry of record.entries) {
        if (!entriesByPath.has(entry.path)) {
          continue;
        }
        entriesByPath.set(entry.path, {
          ...entry,
          lastUsedAt: record.lastUsedAt,
        });
      }
    }
    isIndexLoaded = true;
  }

  // Operations run one at a time, so an eviction never interleaves with a read.
  function serializeOperation(runOperation) {
    return (...parameters) =>
      enqueueOperation(async () => {
        if (!isIndexLoaded) {
          await loadIndex();
        }
        return runOperation(...parameters);
      });
  }

  async function removeFiles(entries) {
    for (const {path} of entries) {
      await files.removePath(path);
      entriesByPath.delete(path);
    }
  }

  function filterUnlisted(entries) {
    const listedPaths = new Set(
      [...recordsByKey.values()].flatMap(record =>
        record.entries.map(entry => entry.path),
      ),
    );
    return [...entries].filter(entry => !listedPaths.has(entry.path));
  }

  function isOverCapacity() {
    return sumSizeBytes([...entriesByPath.values()]) > maxSizeBytes;
  }

  /** Returns the bytes read back, which native code has decoded. */
  async function writeBase64(path, base64) {
    await files.writeBase64(path, base64);
    return files.readBytes(path);
  }

  /**
   * Stores `content`, which is bytes or base64, and returns its bytes. Until a
   * record lists the file, `pendingDocumentId` names the download that needs it.
   */
  async function writeFile(path, content, {tags = [], pendingDocumentId} = {}) {
    const bytes = await (typeof content === 'string'
      ? writeBase64(path, content)
      : files.writeBytes(path, content).then(() => content));
    entriesByPath.set(path, {
      path,
      sizeBytes: bytes.length,
      checksum: await computeChecksum(bytes),
      tags,
      pendingDocumentId,
      lastUsedAt: Date.now(),
    });
    return bytes;
  }

  /** Returns null for an absent file, and for a damaged one after removing it. */
  async function readFile(path) {
    const entry = entriesByPath.get(path);
    if (!entry) {
      return null;
    }
    const bytes = await files.readBytes(path).catch(() => null);
    if (!bytes || (await computeChecksum(bytes)) !== entry.checksum) {
      await removeFiles([entry]);
      return null;
    }
    entry.lastUsedAt = Date.now();
    return bytes;
  }

  /** Returns the paths of the files with any of `tags`, last used first. */
  function findFiles(tags) {
    const tagSet = new Set(tags);
    const entries = [...entriesByPath.values()].filter(entry =>
      entry.tags.some(tag => tagSet.has(tag)),
    );
    return sortOldestFirst(entries)
      .reverse()
      .map(entry => entry.path);
  }

  async function writeRecord(modelKey, fields, filePaths) {
    const entries = [...new Set(filePaths)]
      .filter(path => entriesByPath.has(path))
      .map(path => {
        const {sizeBytes, checksum, tags} = entriesByPath.get(path);
        return {path, sizeBytes, checksum, tags};
      });
    const recordId = recordsByKey.get(modelKey)?.recordId ?? nextRecordId++;
    const record = {
      recordId,
      modelKey,
      ...fields,
      lastUsedAt: Date.now(),
      entries,
    };
    await writeModelRecord(files, record);
    recordsByKey.set(modelKey, record);
    entries.forEach(
      ({path}) => delete entriesByPath.get(path).pendingDocumentId,
    );
  }

  /**
   * Lists `filePaths`, and then the earlier files for which `isRetained(path)`
   * holds. Does nothing once the first path, the manifest, has been purged.
   */
  async function recordModel(
    modelKey,
    {filePaths, isRetained = () => false, ...fields},
  ) {
    if (entriesByPath.has(filePaths[0])) {
      const retainedPaths = listRecordedPaths(modelKey).filter(isRetained);
      await writeRecord(modelKey, fields, [...filePaths, ...retainedPaths]);
    }
  }

  /**
   * Stores a downloaded file and appends it to its model's record, so that it
   * survives a kill. The record's first file stays the manifest last shown.
   */
  async function addModelFile(modelKey, {elementRef, manifestPath, ...file}) {
    // A response that arrives after a purge must not bring the model back.
    if (!entriesByPath.has(manifestPath)) {
      return;
    }
    await writeFile(file.path, file.content, {tags: file.tags});
    const filePaths = [...listRecordedPaths(modelKey), manifestPath, file.path];
    const {isPartial} = recordsByKey.get(modelKey) ?? {isPartial: true};
    // The file is usable without its record. The model's final record reports
    // a disk that is still full.
    await writeRecord(modelKey, {elementRef, isPartial}, filePaths).catch(noop);
  }

  function listRecordedPaths(modelKey) {
    return findModel(modelKey)?.filePaths ?? [];
  }

  function describeModel(record) {
    const {modelKey, elementRef, isPartial, lastUsedAt, entries} = record;
    const filePaths = entries.map(entry => entry.path);
    const storedEntries = entries.filter(({path}) => entriesByPath.has(path));
    const sizeBytes = sumSizeBytes(storedEntries);
    return {modelKey, elementRef, isPartial, lastUsedAt, filePaths, sizeBytes};
  }

  function findModel(modelKey) {
    const record = recordsByKey.get(modelKey);
    return record ? describeModel(record) : null;
  }

  function listModels() {
    return sortOldestFirst(recordsByKey.values()).reverse().map(describeModel);
  }

  /** Counts each listed file once, although models share files. */
  function getTotalSizeBytes() {
    const entries = [...entriesByPath.values()];
    return sumSizeBytes(entries) - sumSizeBytes(filterUnlisted(entries));
  }

  async function removeModel(modelKey) {
    const record = recordsByKey.get(modelKey);
    if (!record) {
      return;
    }
    await removeModelRecord(files, record);
    recordsByKey.delete(modelKey);
    await removeFiles(filterUnlisted(record.entries));
  }

  /** Removes unlisted files, then batch packages, then models, oldest first, to the cap. */
  async function evictModels(protectedModelKeys) {
    const expiryTime = Date.now() - UNLISTED_FILE_RETENTION_MS;
    const entries = sortOldestFirst(entriesByPath.values());
    for (const entry of filterUnlisted(entries)) {
      const isExpired = entry.lastUsedAt <= expiryTime;
      if (isExpired || (!entry.pendingDocumentId && isOverCapacity())) {
        await removeFiles([entry]);
      }
    }
    for (const entry of entries) {
      if (isBatchPath(entry.path) && isOverCapacity()) {
        await removeFiles([entry]);
      }
    }
    const protectedKeys = new Set(protectedModelKeys);
    for (const {modelKey} of sortOldestFirst(recordsByKey.values())) {
      if (!isOverCapacity()) {
        break;
      }
      if (!protectedKeys.has(modelKey)) {
        await removeModel(modelKey);
      }
    }
  }

  // Unlisted files go too, because they can hold earlier states of the models.
  async function purgeDocuments(isPurged) {
    for (const {modelKey, elementRef} of [...recordsByKey.values()]) {
      if (isPurged(elementRef.documentId)) {
        await removeModel(modelKey);
      }
    }
    await removeFiles(
      filterUnlisted(entriesByPath.values()).filter(
        entry => !entry.pendingDocumentId || isPurged(entry.pendingDocumentId),
      ),
    );
  }

  return {
    deduplicateCall: createCallDeduplicator(),
    writeFile: serializeOperation(writeFile),
    readFile: serializeOperation(readFile),
    readFiles: serializeOperation(paths => Promise.all(paths.map(readFile))),
    addModelFile: serializeOperation(addModelFile),
    findFiles: serializeOperation(findFiles),
    recordModel: serializeOperation(recordModel),
    findModel: serializeOperation(findModel),
    listModels: serializeOperation(listModels),
    getTotalSizeBytes: serializeOperation(getTotalSizeBytes),
    evictModels: serializeOperation(evictModels),
    removeModel: serializeOperation(removeModel),
    removeDocument: serializeOperation(documentId =>
      purgeDocuments(candidateId => candidateId === documentId),
    ),
    clearCache: serializeOperation(() => purgeDocuments(() => true)),
  };
}
