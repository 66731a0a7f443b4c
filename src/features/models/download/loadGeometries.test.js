import {writeGeometryPackage} from 'dryfit-functions/shared/geometryPackage';
import {createBoxGeometry} from '../../../engine/model/testModels';
import {loadGeometries} from './loadGeometries';
import {
  createDownloadServices,
  createManifest,
  recordFiles,
} from './testDownloads';

// The budget holds 1,000 instances at full detail.
const SOURCE_TRIANGLE_COUNT = 1000;
const PARTS_PER_RESPONSE = 2;

function countTriangles(detailLevel) {
  return Math.ceil(SOURCE_TRIANGLE_COUNT / 2 ** detailLevel);
}

function createGeometry({key, detailLevel}) {
  if (key.endsWith('broken')) return null;
  return {
    ...createBoxGeometry([1, 1, 1]),
    indices: new Uint16Array(countTriangles(detailLevel) * 3),
    sourceTriangleCount: SOURCE_TRIANGLE_COUNT,
  };
}

/** Stands in for getGeometry. Each detail level halves a part's triangles. */
function answerRequest(requestedParts, {budget}, getGeometry = createGeometry) {
  let plannedLevel = 0;
  const instanceCount = requestedParts.reduce(
    (total, part) => total + part.instanceCount,
    0,
  );
  while (
    budget &&
    instanceCount * countTriangles(plannedLevel) > budget.triangleBudget
  ) {
    if (++plannedLevel > budget.maxDetailLevel) return {isOverBudget: true};
  }
  const parts = requestedParts.map(({key, detailLevel = plannedLevel}) => ({
    key,
    detailLevel,
  }));
  const entries = parts
    .splice(0, PARTS_PER_RESPONSE)
    .map(part => ({...part, geometry: getGeometry(part)}));
  return {
    packageBase64: Buffer.from(writeGeometryPackage(entries)).toString(
      'base64',
    ),
    remainingKeys: parts.map(part => part.key),
    remainingDetailLevels: parts.map(part => part.detailLevel),
  };
}

async function openModel(
  services,
  instanceCounts,
  {modelKey = 'model', ...options} = {},
) {
  const result = await loadGeometries({
    services,
    manifest: createManifest(instanceCounts),
    modelKey,
    ...options,
  });
  await recordFiles(services, modelKey, result);
  return {
    ...result,
    triangleCounts: result.geometries.map(
      geometry => geometry?.triangleCount ?? null,
    ),
  };
}

async function restartAfterOpening(instanceCounts) {
  const services = createDownloadServices(answerRequest);
  await openModel(services, instanceCounts);
  services.restartApp();
  return services;
}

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

describe('a model above the memory limit', () => {
  // Each part takes 48 MB on the phone, so the first response exceeds 80 MB.
  const VERTEX_COUNT = 2_000_000;
  const THREE_PARTS = {'a:1': 1, 'a:2': 1, 'a:3': 1};

  function createLargePartServices() {
    return createDownloadServices((parts, parameters) =>
      answerRequest(parts, parameters, part => ({
        ...createGeometry(part),
        vertices: new Uint16Array(VERTEX_COUNT * 4),
        indices: new Uint32Array(3),
        edgeIndices: new Uint32Array(2),
      })),
    );
  }

  test('is refused', async () => {
    await expect(
      openModel(createLargePartServices(), THREE_PARTS),
    ).rejects.toMatchObject({code: 'model/too-large'});
  });

  test('is downloaded no further than the limit', async () => {
    const services = createLargePartServices();
    await expect(openModel(services, THREE_PARTS)).rejects.toThrow();
    expect(services.requests).toHaveLength(1);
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

describe('the triangle budget', () => {
  const HEAVY_PARTS = {'a:1': 600, 'b:1': 600, 'c:1': 600};

  test('applies one plan across responses', async () => {
    expect(
      await openModel(createDownloadServices(answerRequest), HEAVY_PARTS),
    ).toMatchObject({
      triangleCounts: [500, 500, 500],
      isDetailReduced: true,
    });
  });

  test('refuses a model that exceeds it at every level', async () => {
    const services = createDownloadServices(() => ({isOverBudget: true}));
    await expect(openModel(services, {'a:1': 1})).rejects.toMatchObject({
      code: 'model/too-large',
    });
  });

  test('is not planned twice for a model without cached parts', async () => {
    const services = createDownloadServices(() => ({isOverBudget: true}));
    await expect(openModel(services, {'a:1': 1})).rejects.toThrow();
    expect(services.requests).toHaveLength(1);
  });

  test('lets an edit to a reduced model download only its studio', async () => {
    const services = await restartAfterOpening(HEAVY_PARTS);
    await openModel(services, {'a:1': 600, 'b:1': 600, 'edited:1': 600});
    expect(services.requests).toEqual([['edited:1']]);
  });

  test('reduces cached parts when a pattern multiplies them', async () => {
    const services = await restartAfterOpening({'a:1': 1});
    expect((await openModel(services, {'a:1': 3000})).triangleCounts).toEqual([
      250,
    ]);
  });

  test('is planned again when cached parts leave a new studio too little', async () => {
    const services = await restartAfterOpening({'a:1': 990});
    expect(
      (await openModel(services, {'a:1': 990, 'new:1': 900})).triangleCounts,
    ).toEqual([500, 500]);
  });

  test('restores full detail when the model shrinks', async () => {
    const services = await restartAfterOpening(HEAVY_PARTS);
    expect(await openModel(services, {'a:1': 600})).toMatchObject({
      triangleCounts: [1000],
      isDetailReduced: false,
    });
  });

  test('opens a reduced model offline after its studio was opened at full detail', async () => {
    const services = await restartAfterOpening(HEAVY_PARTS);
    await openModel(services, {'a:1': 1}, {modelKey: 'studio'});
    services.isOffline = true;
    expect((await openModel(services, HEAVY_PARTS)).triangleCounts).toEqual([
      500, 500, 500,
    ]);
  });
});
