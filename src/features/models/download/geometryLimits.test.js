import {createDownloadServices} from './__fixtures__/testDownloads';
import {
  answerRequest,
  createGeometry,
  openModel,
  restartAfterOpening,
} from './__fixtures__/testGeometryDownloads';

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
