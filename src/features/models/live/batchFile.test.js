import {createTubeGeometry} from '../../../engine/model/__fixtures__/testModels';
import {createElementRef} from '../__fixtures__/testStore';
import {
  GEAR_DRIVE,
  advanceSeconds,
  createTestApp,
} from './__fixtures__/testApp';

const [SHORT_TUBE, LONG_TUBE] = [0.1, 0.3].map(length =>
  createTubeGeometry({
    outerDiameter: 0.4,
    innerDiameter: 0.2,
    length,
    segmentCount: 1024,
  }),
);

let app;

function listBatchPaths() {
  return [...app.services.files.buffersByPath.keys()].filter(path =>
    path.endsWith('.batches'),
  );
}

async function listRecordedPaths() {
  const [{filePaths}] = await app.services.modelCache.listModels();
  return filePaths;
}

/** Only indices that are views of a file share their buffer. */
function isBuiltFromFile() {
  const [{triangleIndex, edgeIndex}] = app.getAssets().batchedModel.batches;
  return triangleIndex.array.buffer === edgeIndex.array.buffer;
}

function describeBuild() {
  const {batches, partTable, restBounds} = app.getAssets().batchedModel;
  const buffers = batches
    .flatMap(({attributes, triangleIndex, edgeIndex}) => [
      ...Object.values(attributes),
      triangleIndex,
      edgeIndex,
    ])
    .map(({array}) => array.join());
  return {buffers, records: partTable.records.join(), restBounds};
}

function createLargeModelApp(options) {
  const testApp = createTestApp(options);
  testApp.cad.applyEdit({
    base: {geometry: SHORT_TUBE},
    rib: {geometry: LONG_TUBE},
  });
  return testApp;
}

beforeEach(() => {
  jest.useFakeTimers();
  app = createLargeModelApp();
});

afterEach(() => app.closeSpace());

test('a small model gets no file', async () => {
  app.cad.applyEdit({base: {geometry: null}, rib: {geometry: null}});

  await app.openSpace();

  expect(listBatchPaths()).toEqual([]);
});

test('a failure to write the file is no error of the model', async () => {
  const {files, crashLog} = app.services;
  const {writeBytes} = files;
  files.writeBytes = (path, bytes) =>
    path.endsWith('.batches')
      ? Promise.reject(new Error('The disk is full.'))
      : writeBytes(path, bytes);

  await app.openSpace();

  expect(app.getModel().state).toBe('ready');
  expect(crashLog.recordError).not.toHaveBeenCalled();
});

test('a file that is written during an update leaves the record with its manifest', async () => {
  app.cad.delaysMs.getDecals = [10_000];
  await app.openSpace();
  app.cad.delaysMs.getGeometry = [20_000];

  app.cad.applyEdit({gear: {widthMeters: 2}});
  await advanceSeconds(60);

  expect(listBatchPaths()).not.toEqual([]);
  expect(await listRecordedPaths()).not.toContain(listBatchPaths()[0]);
});

test('no model is evicted to make room for the file', async () => {
  await app.openSpace();
  const [batchPath] = listBatchPaths();
  const batchBytes = app.services.files.buffersByPath.get(batchPath).length;
  const modelBytes = await app.services.modelCache.getTotalSizeBytes();
  app.closeSpace();
  app = createLargeModelApp({maxSizeBytes: 2 * modelBytes - batchBytes / 2});

  await app.openSpace();
  await app.openSpace(createElementRef('Bracket'));

  expect(await app.services.modelCache.listModels()).toHaveLength(2);
});

describe('after a first open', () => {
  let firstBuild;

  beforeEach(async () => {
    await app.openSpace();
    firstBuild = describeBuild();
  });

  test('an offline open builds an equal model from the file', async () => {
    app.online.setValue(false);

    await app.openSpace();

    expect(isBuiltFromFile()).toBe(true);
    expect(describeBuild()).toEqual(firstBuild);
  });

  test('a cached open does not write the file again', async () => {
    const writeBytes = jest.spyOn(app.services.files, 'writeBytes');

    await app.openSpace();

    expect(writeBytes).not.toHaveBeenCalled();
  });

  test('a damaged file is replaced', async () => {
    app.services.files.buffersByPath.get(listBatchPaths()[0]).fill(0, 2000);

    await app.openSpace();
    expect(describeBuild()).toEqual(firstBuild);

    await app.openSpace();
    expect(isBuiltFromFile()).toBe(true);
  });

  test('the file is not used for parts that were downloaded again', async () => {
    const {origin} = app.getAssets().batchedModel.getPartGeometry(0);
    await app.services.files.removePath(origin.path);

    await app.openSpace();

    expect(app.listShownParts()).toHaveLength(3);
    expect(isBuiltFromFile()).toBe(false);
  });

  test("an edit removes the file from the model's record", async () => {
    app.cad.applyEdit({gear: {widthMeters: 2}});
    await advanceSeconds(30);

    expect(await listRecordedPaths()).not.toContain(listBatchPaths()[0]);
  });

  test('live edits write no file', async () => {
    const expected = listBatchPaths();

    for (const widthMeters of [1, 2, 3]) {
      app.cad.applyEdit({gear: {widthMeters}});
      await advanceSeconds(30);
    }

    expect(listBatchPaths()).toEqual(expected);
  });

  test('the open after a live edit writes the file for the next', async () => {
    app.cad.applyEdit({gear: {widthMeters: 2}});
    await advanceSeconds(30);

    await app.openSpace();
    await app.openSpace();

    expect(isBuiltFromFile()).toBe(true);
  });

  test("the file counts in the cache's size", async () => {
    const {files, modelCache} = app.services;
    const listing = await files.listFiles('modelFiles');

    expect(listBatchPaths()).toHaveLength(1);
    expect(await modelCache.getTotalSizeBytes()).toBe(
      listing.reduce((total, file) => total + file.sizeBytes, 0),
    );
  });

  test('removing the document removes the file', async () => {
    await app.services.modelCache.removeDocument(GEAR_DRIVE.documentId);

    expect(listBatchPaths()).toEqual([]);
  });
});
