import {AppError} from 'dryfit-functions/shared/AppError';
import {computeChecksum, createMemoryFiles} from '../__fixtures__/testFiles';
import {getCachePath, RECORD_DIRECTORY} from './cachePaths';
import {createModelCache} from './createModelCache';

const FILE_BYTES = 100;
const FILE_BASE64 = Buffer.alloc(FILE_BYTES, 7).toString('base64');
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A cache with room for three files. Passing `files` again is a restart. */
function openCache(files = createMemoryFiles()) {
  return {
    files,
    cache: createModelCache({
      files,
      computeChecksum,
      maxSizeBytes: 3 * FILE_BYTES,
    }),
  };
}

async function addModel(
  cache,
  modelKey,
  {fileNames = [modelKey], documentId = 'document'} = {},
) {
  jest.advanceTimersByTime(1000);
  const filePaths = fileNames.map(getCachePath);
  for (const path of filePaths) {
    await cache.writeFile(path, FILE_BASE64);
  }
  await cache.recordModel(modelKey, {elementRef: {documentId}, filePaths});
}

async function addModels(cache, modelKeys) {
  for (const modelKey of modelKeys) {
    await addModel(cache, modelKey);
  }
}

function listFileNames(files) {
  const prefix = getCachePath('');
  return [...files.buffersByPath.keys()]
    .filter(path => path.startsWith(prefix))
    .map(path => path.slice(prefix.length));
}

test('reads a recorded file after a restart', async () => {
  const {files, cache} = openCache();
  await addModel(cache, 'a');
  expect(await openCache(files).cache.readFile(getCachePath('a'))).toEqual(
    new Uint8Array(FILE_BYTES).fill(7),
  );
});

test('removes a file in which one byte has changed', async () => {
  const {files, cache} = openCache();
  await addModel(cache, 'a');
  files.buffersByPath.get(getCachePath('a'))[50] ^= 1;
  expect(await openCache(files).cache.readFile(getCachePath('a'))).toBeNull();
  expect(listFileNames(files)).toEqual([]);
});

test('loses only the model whose record is damaged', async () => {
  const {files, cache} = openCache();
  await addModels(cache, ['a', 'b']);
  const [firstRecord] = await files.listFiles(RECORD_DIRECTORY);
  await files.writeText(firstRecord.path, '{"schemaVersion":1,"entr');
  expect(await openCache(files).cache.listModels()).toMatchObject([
    {modelKey: 'b'},
  ]);
});

test('loses only the model whose record cannot be read', async () => {
  const {files, cache} = openCache();
  await addModels(cache, ['a', 'b']);
  jest.spyOn(files, 'readText').mockRejectedValueOnce(new Error('Not UTF-8.'));
  expect(await openCache(files).cache.listModels()).toMatchObject([
    {modelKey: 'b'},
  ]);
});

test('keeps working after a write fails on a full disk', async () => {
  const {files, cache} = openCache();
  jest
    .spyOn(files, 'writeBase64')
    .mockRejectedValueOnce(new AppError('storage/full', 'ENOSPC'));
  await expect(addModel(cache, 'a')).rejects.toMatchObject({
    code: 'storage/full',
  });
  await addModel(cache, 'b');
  expect(await cache.listModels()).toMatchObject([{modelKey: 'b'}]);
});

test('counts a shared file once in the total size', async () => {
  const {cache} = openCache();
  await addModel(cache, 'a', {fileNames: ['a', 'shared']});
  await addModel(cache, 'b', {fileNames: ['shared']});
  expect(await cache.getTotalSizeBytes()).toBe(2 * FILE_BYTES);
});

describe('evictModels', () => {
  test('removes the least recently used model', async () => {
    const {files, cache} = openCache();
    await addModels(cache, ['a', 'b', 'c', 'a', 'd']);
    await cache.evictModels([]);
    expect(listFileNames(files)).toEqual(['a', 'c', 'd']);
  });

  test('keeps protected models, even above the cap', async () => {
    const {files, cache} = openCache();
    await addModels(cache, ['a', 'b', 'c', 'd', 'e']);
    await cache.evictModels(['a', 'b', 'c', 'd']);
    expect(listFileNames(files)).toEqual(['a', 'b', 'c', 'd']);
  });

  test('keeps the file of a download that is still running', async () => {
    const {files, cache} = openCache();
    await cache.writeFile(getCachePath('new'), FILE_BASE64);
    await cache.evictModels([]);
    expect(listFileNames(files)).toEqual(['new']);
  });

  test('keeps a pending manifest above the cap', async () => {
    const {files, cache} = openCache();
    await addModels(cache, ['a', 'b', 'c']);
    await cache.writeFile(getCachePath('new'), FILE_BASE64, {
      pendingDocumentId: 'document',
    });
    await cache.evictModels([]);
    expect(listFileNames(files)).toEqual(['b', 'c', 'new']);
  });

  test('removes the file of a download that a restart interrupted', async () => {
    const {files, cache} = openCache();
    await cache.writeFile(getCachePath('new'), FILE_BASE64);
    await openCache(files).cache.evictModels([]);
    expect(listFileNames(files)).toEqual([]);
  });

  test('removes a file that an update replaced', async () => {
    const {files, cache} = openCache();
    await addModel(cache, 'a', {fileNames: ['old']});
    jest.advanceTimersByTime(HOUR_MS);
    await addModel(cache, 'a', {fileNames: ['new']});
    await cache.evictModels(['a']);
    expect(listFileNames(files)).toEqual(['new']);
  });

  test('stays within the cap through 200 updates without evicting another model', async () => {
    const {files, cache} = openCache();
    await addModel(cache, 'other');
    for (let editNumber = 1; editNumber <= 200; editNumber++) {
      await addModel(cache, 'open', {fileNames: [`open-${editNumber}`]});
      await cache.evictModels(['open']);
    }
    expect(listFileNames(files)).toEqual(['other', 'open-199', 'open-200']);
  });
});

test('removeModel keeps a file that another model lists', async () => {
  const {files, cache} = openCache();
  await addModel(cache, 'a', {fileNames: ['a', 'shared']});
  await addModel(cache, 'b', {fileNames: ['shared']});
  await cache.removeModel('a');
  expect(listFileNames(files)).toEqual(['shared']);
});

test("removeDocument removes the document's current and earlier files", async () => {
  const {files, cache} = openCache();
  await addModel(cache, 'a', {documentId: 'removed', fileNames: ['old']});
  await addModel(cache, 'a', {documentId: 'removed', fileNames: ['new']});
  await addModel(cache, 'b');
  await cache.removeDocument('removed');
  expect(listFileNames(files)).toEqual(['b']);
});

test('recordModel writes no record for a purged manifest', async () => {
  const {files, cache} = openCache();
  const elementRef = {documentId: 'removed'};
  const path = getCachePath('a');
  await cache.writeFile(path, FILE_BASE64, {pendingDocumentId: 'removed'});
  await cache.removeDocument('removed');
  await cache.recordModel('a', {elementRef, filePaths: [path]});
  expect(files.buffersByPath.size).toBe(0);
});

test('clearCache leaves no file and no record', async () => {
  const {files, cache} = openCache();
  await addModels(cache, ['a', 'b']);
  await cache.clearCache();
  expect(files.buffersByPath.size).toBe(0);
});
