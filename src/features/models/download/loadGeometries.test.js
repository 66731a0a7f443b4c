import {createDownloadServices} from './__fixtures__/testDownloads';
import {
  answerRequest,
  createGeometry,
  openModel,
  restartAfterOpening,
} from './__fixtures__/testGeometryDownloads';

afterEach(() => jest.restoreAllMocks());

describe('a first open', () => {
  const FOUR_PARTS = {'a:1': 1, 'a:2': 1, 'a:3': 1, 'b:1': 1};

  test('asks for the remaining keys until none is left', async () => {
    const services = createDownloadServices(answerRequest);
    await openModel(services, FOUR_PARTS);
    expect(services.requests).toEqual([
      ['a:1', 'a:2', 'a:3', 'b:1'],
      ['a:3', 'b:1'],
    ]);
  });

  test('stores one file for each response', async () => {
    const {filePaths} = await openModel(
      createDownloadServices(answerRequest),
      FOUR_PARTS,
    );
    expect(filePaths).toHaveLength(2);
  });

  test('reports progress after each response', async () => {
    const onProgress = jest.fn();
    await openModel(createDownloadServices(answerRequest), FOUR_PARTS, {
      onProgress,
    });
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  test('stops asking once the signal is aborted', async () => {
    const services = createDownloadServices(answerRequest);
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };
    await expect(
      openModel(services, FOUR_PARTS, options),
    ).rejects.toMatchObject({name: 'AbortError'});
    expect(services.requests).toHaveLength(1);
  });

  test('resumes after the network fails', async () => {
    const services = createDownloadServices(answerRequest);
    const onProgress = () => Object.assign(services, {isOffline: true});
    await expect(
      openModel(services, FOUR_PARTS, {onProgress}),
    ).rejects.toMatchObject({code: 'network/unreachable'});
    services.isOffline = false;
    await openModel(services, FOUR_PARTS);
    expect(services.requests.slice(1)).toEqual([['a:3', 'b:1']]);
  });

  test('fails when every part has failed', async () => {
    await expect(
      openModel(createDownloadServices(answerRequest), {'a:broken': 1}),
    ).rejects.toMatchObject({code: 'model/corrupt-export'});
  });

  test('gives null in the position of a failed part', async () => {
    const services = createDownloadServices(answerRequest);
    const {triangleCounts} = await openModel(services, {
      'a:broken': 1,
      'b:1': 1,
      'a:2': 1,
    });
    expect(triangleCounts).toEqual([null, 1000, 1000]);
  });
});

describe('a part in chunks', () => {
  function createChunkingServices(checksums) {
    return createDownloadServices((parts, {chunkIndex = 0, ...parameters}) => {
      const {packageBase64, ...response} = answerRequest(parts, parameters);
      const texts = [packageBase64.slice(0, 400), packageBase64.slice(400)];
      const chunks = {
        count: 2,
        checksum: checksums[chunkIndex],
        detailLevel: 0,
      };
      return {...response, packageBase64: texts[chunkIndex], chunks};
    });
  }

  test('is joined', async () => {
    const {triangleCounts} = await openModel(
      createChunkingServices(['1a', '1a']),
      {'a:1': 1},
    );
    expect(triangleCounts).toEqual([1000]);
  });

  test('is refused if the chunks come from different exports', async () => {
    await expect(
      openModel(createChunkingServices(['1a', '2b']), {'a:1': 1}),
    ).rejects.toMatchObject({code: 'cad/unavailable'});
  });
});

describe('a later open', () => {
  test('works offline, also with a failed part', async () => {
    const services = await restartAfterOpening({'a:1': 1, 'a:broken': 1});
    services.isOffline = true;
    const {triangleCounts} = await openModel(services, {
      'a:1': 1,
      'a:broken': 1,
    });
    expect(triangleCounts).toEqual([1000, null]);
  });

  test('downloads only the studio that was edited', async () => {
    const services = await restartAfterOpening({'a:1': 1, 'b:1': 1});
    await openModel(services, {'a:1': 1, 'edited:1': 1});
    expect(services.requests).toEqual([['edited:1']]);
  });

  test('requests a failed part again with an edit', async () => {
    const services = await restartAfterOpening({'a:broken': 1, 'b:1': 1});
    await openModel(services, {'a:broken': 1, 'edited:1': 1});
    expect(services.requests).toEqual([['a:broken', 'edited:1']]);
  });

  test('downloads only the parts of a damaged file', async () => {
    const parts = {'a:1': 1, 'a:2': 1, 'a:3': 1};
    const services = await restartAfterOpening(parts);
    const [lastPath] = (await services.modelCache.findModel('model')).filePaths;
    services.files.buffersByPath.get(lastPath)[900] ^= 1;
    await openModel(services, parts);
    expect(services.requests).toEqual([['a:3']]);
  });

  test("does not inherit a failed part from another model's file", async () => {
    const failedKeys = ['a:2'];
    const services = createDownloadServices((parts, parameters) =>
      answerRequest(parts, parameters, part =>
        failedKeys.includes(part.key) ? null : createGeometry(part),
      ),
    );
    const parts = {'a:1': 1, 'a:2': 1};
    await openModel(services, parts, {modelKey: 'other'});
    failedKeys.pop();
    await openModel(services, {'a:2': 1}, {modelKey: 'studio'});
    // The file with the failure becomes the most recently used one.
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
    await openModel(services, parts, {modelKey: 'other'});
    await openModel(services, parts);

    expect((await openModel(services, parts)).triangleCounts).toEqual([
      1000, 1000,
    ]);
  });

  test("uses another model's full-detail parts", async () => {
    const services = await restartAfterOpening({'a:1': 1, 'b:1': 1});
    await openModel(services, {'a:1': 1}, {modelKey: 'studio'});
    expect(services.requests).toEqual([]);
  });
});
