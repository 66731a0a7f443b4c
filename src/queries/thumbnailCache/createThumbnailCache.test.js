import {getDocumentSubject} from '../../features/documents/thumbnails/thumbnailSubjects';
import {createMemoryFiles} from '../../features/models/__fixtures__/testFiles';
import {createThumbnailCache} from './createThumbnailCache';

const {signal} = new AbortController();

function createSubject(documentId, modifiedAt = 1) {
  return getDocumentSubject({documentId, workspaceId: 'main', modifiedAt});
}

function createTestCache(files = createMemoryFiles()) {
  const callOperation = jest.fn(async (_operation, {thumbnails}) => ({
    images: thumbnails.map(({documentId}) => btoa(`image of ${documentId}`)),
  }));
  const cache = createThumbnailCache({
    cad: {callOperation},
    files,
    rootDirectory: 'thumbnails',
  });
  return {cache, callOperation, files};
}

function listRequestedIds(callOperation) {
  return callOperation.mock.calls.map(([, {thumbnails}]) =>
    thumbnails.map(({documentId}) => documentId),
  );
}

function loadImages(cache, documentIds) {
  return Promise.all(
    documentIds.map(id => cache.loadImage(createSubject(id), signal)),
  );
}

test('delivers the other images while one download is pending', async () => {
  const {cache, callOperation} = createTestCache();
  callOperation.mockReturnValueOnce(new Promise(() => {}));
  cache.loadImage(createSubject('slow'), signal);

  const images = await loadImages(cache, [...'abcdefghij']);

  expect(listRequestedIds(callOperation)[0]).toEqual(['slow']);
  expect(images.filter(({uri}) => uri)).toHaveLength(10);
});

test('gives each request its own image', async () => {
  const {cache, files} = createTestCache();
  const [, {uri}] = await loadImages(cache, ['a', 'b']);
  expect(await files.readText(uri.replace('memory://', ''))).toBe('image of b');
});

test('downloads an image once for two simultaneous requests', async () => {
  const {cache, callOperation} = createTestCache();
  await loadImages(cache, ['a', 'a']);
  expect(listRequestedIds(callOperation)).toEqual([['a']]);
});

test('does not download an image again after a restart', async () => {
  const firstRun = createTestCache();
  await loadImages(firstRun.cache, ['a']);
  const {cache, callOperation} = createTestCache(firstRun.files);

  await loadImages(cache, ['a']);

  expect(callOperation).not.toHaveBeenCalled();
});

test('does not download an image whose request was aborted', async () => {
  const {cache, callOperation} = createTestCache();
  const controller = new AbortController();
  cache.loadImage(createSubject('a'), controller.signal);

  controller.abort();
  await loadImages(cache, ['b']);

  expect(listRequestedIds(callOperation)).toEqual([['b']]);
});

test('replaces the file of a modified document', async () => {
  const {cache, files} = createTestCache();
  await cache.loadImage(createSubject('a', 1), signal);

  await cache.loadImage(createSubject('a', 2), signal);

  expect([...files.buffersByPath.keys()]).toEqual([
    'thumbnails/a/main-document/2.png',
  ]);
});

test('returns the earlier image when a download fails', async () => {
  const {cache, callOperation} = createTestCache();
  const {uri} = await cache.loadImage(createSubject('a', 1), signal);
  callOperation.mockRejectedValue(new Error('Offline'));

  expect(await cache.loadImage(createSubject('a', 2), signal)).toEqual({
    uri,
    isCurrent: false,
  });
});

test('accepts any saved image for a null changeKey', async () => {
  const {cache} = createTestCache();
  const savedImage = await cache.loadImage(createSubject('a', 7), signal);
  expect(await cache.loadImage(createSubject('a', null), signal)).toEqual(
    savedImage,
  );
});

test('returns no URI when the CAD system has no image', async () => {
  const {cache, callOperation} = createTestCache();
  callOperation.mockResolvedValue({images: [null]});
  expect(await loadImages(cache, ['a'])).toEqual([
    {uri: null, isCurrent: true},
  ]);
});
