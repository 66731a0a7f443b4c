import {
  createDownloadServices,
  createFailure,
  createStudios,
  listTriangleCounts,
  openDownload,
  openModel,
  restartAfterOpening,
} from './__fixtures__/testDownloads';
import {TEST_OPERATIONS} from './__fixtures__/testOperations';

const THREE_STUDIOS = {'a:1': 1, 'b:1': 2, 'c:1': 4};

let services;
beforeEach(() => {
  jest.useFakeTimers();
  services = createDownloadServices();
});

function failStudio(studioKey, code, details) {
  services.interceptRequest = ([key]) =>
    key.startsWith(`${studioKey}:`) && createFailure(code, details);
}

function delayRequests(delayMs) {
  services.interceptRequest = () =>
    new Promise(resolve => setTimeout(resolve, delayMs));
}

function createParts(studioKey, partCount) {
  return Object.fromEntries(
    Array.from({length: partCount}, (_, index) => [`${studioKey}:${index}`, 1]),
  );
}

describe('a first open', () => {
  test('reports progress as each studio arrives', async () => {
    const download = await openDownload(services, THREE_STUDIOS);
    const arrivals = [];
    await download.downloadMissing({
      onArrival: ({studioIndex}) =>
        arrivals.push([studioIndex, download.getProgress().loadedPartCount]),
    });
    expect(arrivals).toEqual([
      [0, 1],
      [1, 3],
      [2, 7],
    ]);
  });

  test('has parts to draw while another studio is pending', async () => {
    services.interceptRequest = ([key]) =>
      key === 'a:1' && new Promise(() => {});
    const download = await openDownload(services, THREE_STUDIOS);
    download.downloadMissing();
    await jest.runAllTimersAsync();
    expect(await listTriangleCounts(download)).toEqual([null, 100, 100]);
  });

  test('requests one small studio, then large ones, then fasteners', async () => {
    await openModel(services, {
      'standard:1': 1,
      'screw:1': 40,
      ...createParts('frame', 3),
      'housing:1': 1,
    });
    expect(services.requests.map(([key]) => key)).toEqual([
      'housing:1',
      'frame:0',
      'screw:1',
      'standard:1',
    ]);
  });

  test('opens 480 studios of 2 s each, six at once', async () => {
    delayRequests(2000);
    const download = await openDownload(services, createStudios(480));
    download.downloadMissing();
    await jest.advanceTimersByTimeAsync(2000);
    expect(download.getProgress().loadedPartCount).toBe(6);
    await jest.advanceTimersByTimeAsync(158_000);
    expect(download.getProgress().loadedPartCount).toBe(480);
  });

  test('makes one request a studio, and two for one of 90 parts', async () => {
    await openModel(services, {...createStudios(20), ...createParts('a', 90)});
    expect(services.requests).toHaveLength(22);
  });

  test('spreads a single studio over six requests', async () => {
    await openModel(services, createParts('a', 32));
    expect(services.requests).toHaveLength(6);
  });

  test('requests the remaining batches of a response', async () => {
    services.interceptRequest = keys =>
      keys.length > 1 && {entries: [], remainingBatches: [['0'], ['1']]};
    const {triangleCounts} = await openModel(services, createParts('a', 2));
    expect(triangleCounts).toEqual([100, 100]);
  });

  test('stores a large response as several packages', async () => {
    const response = TEST_OPERATIONS.getGeometry({
      partIds: ['0', '1', '2'],
      instanceCounts: [0],
      triangleShare: 0,
      triangleAllowances: [0],
    });
    for (const {geometry} of response.entries) {
      geometry.text = geometry.text.padEnd(1_400_000);
    }
    services.interceptRequest = () => response;
    const {download, triangleCounts} = await openModel(
      services,
      createParts('a', 3),
    );
    expect(download.listFilePaths()).toHaveLength(2);
    expect(triangleCounts).toEqual([100, 100, 100]);
  });

  test('exports once for two simultaneous calls', async () => {
    const download = await openDownload(services, {'a:1': 1});
    await Promise.all([download.downloadMissing(), download.downloadMissing()]);
    expect(services.requests).toHaveLength(1);
  });
});

describe('a failing studio', () => {
  test('leaves the others usable', async () => {
    failStudio('b', 'model/corrupt-export');
    expect(await openModel(services, THREE_STUDIOS)).toMatchObject({
      triangleCounts: [100, null, 100],
      failures: [{geometryIndices: [1], error: {code: 'model/corrupt-export'}}],
    });
  });

  test('is retried twice after a 5xx', async () => {
    failStudio('a', 'cad/unavailable', {status: 500});
    await Promise.all([
      openModel(services, {'a:1': 1}),
      jest.advanceTimersByTimeAsync(60_000),
    ]);
    expect(services.requests).toHaveLength(3);
  });

  test('is the only request of a retry', async () => {
    failStudio('b', 'model/parts-unavailable');
    const {download} = await openModel(services, THREE_STUDIOS);
    services.interceptRequest = () => null;
    await download.downloadMissing();
    expect(services.requests.slice(3)).toEqual([['b:1']]);
    expect(download.table.listMissingIndices()).toEqual([]);
  });

  test('is not cached', async () => {
    failStudio('b', 'model/parts-unavailable');
    await openModel(services, THREE_STUDIOS);
    services.restartApp();
    await openModel(services, THREE_STUDIOS);
    expect(services.requests).toEqual([['b:1']]);
  });
});

describe('an interrupted download', () => {
  const STUDIOS = createStudios(30);

  test.each([
    ['a kill', () => new Promise(() => {})],
    ['a 429', () => createFailure('cad/rate-limited')],
    ['a network failure', () => createFailure('network/unreachable')],
  ])('repeats no finished export after %s', async (_, interruptRequest) => {
    services.interceptRequest = () =>
      services.requests.length > 10 && interruptRequest();
    openModel(services, STUDIOS);
    await jest.runAllTimersAsync();
    services.restartApp();
    await services.modelCache.evictModels([]);
    await openModel(services, STUDIOS);
    expect(services.requests.flat()).toEqual(Object.keys(STUDIOS).slice(10));
  });

  test('starts no request after a 429', async () => {
    services.interceptRequest = () => createFailure('cad/rate-limited');
    const {failures} = await openModel(services, STUDIOS);
    expect([services.requests.length, failures.length]).toEqual([6, 30]);
  });

  test('keeps the responses in flight at an abort, and starts no request', async () => {
    delayRequests(2000);
    const download = await openDownload(services, STUDIOS);
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 1000);
    const result = download
      .downloadMissing({signal: controller.signal})
      .catch(error => error.name);
    await jest.runAllTimersAsync();
    expect(await result).toBe('AbortError');
    expect(download.getProgress().loadedPartCount).toBe(6);
  });

  test('stores nothing that arrives after its document is purged', async () => {
    services.interceptRequest = () =>
      services.modelCache.removeDocument('document');
    await openModel(services, {'a:1': 1});
    expect(services.files.buffersByPath.size).toBe(0);
  });
});

describe('a later open', () => {
  test('makes no request, also for a part that was exported empty', async () => {
    const parts = {'a:1': 1, 'a:empty': 1};
    services = await restartAfterOpening(parts);
    const {triangleCounts} = await openModel(services, parts);
    expect([triangleCounts, services.requests]).toEqual([[100, null], []]);
  });

  test('downloads only the studio that was edited', async () => {
    services = await restartAfterOpening({'a:1': 1, 'b:1': 1});
    await openModel(services, {'a:1': 1, 'edited:1': 1});
    expect(services.requests).toEqual([['edited:1']]);
  });

  test('makes one request for an edit to the only studio', async () => {
    services = await restartAfterOpening(createParts('a', 32));
    await openModel(services, createParts('edited', 32));
    expect(services.requests).toHaveLength(1);
  });

  test('downloads only the parts of a damaged file', async () => {
    const {download} = await openModel(services, THREE_STUDIOS);
    services.files.buffersByPath.get(download.listFilePaths()[2])[900] ^= 1;
    services.restartApp();
    await openModel(services, THREE_STUDIOS);
    expect(services.requests).toEqual([['c:1']]);
  });

  test("uses another model's full-detail parts", async () => {
    services = await restartAfterOpening({'a:1': 1, 'b:1': 1});
    await openModel(services, {'a:1': 1}, {elementId: 'studio'});
    expect(services.requests).toEqual([]);
  });
});
