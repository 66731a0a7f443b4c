import * as fc from 'fast-check';
import {range, sum, sumBy} from 'es-toolkit';
import {createBoxGeometry} from '../../../engine/model/__fixtures__/testModels';
import {
  createDownloadServices,
  createStudios,
  listTriangleCounts,
  openDownload,
  openModel,
  restartAfterOpening,
} from './__fixtures__/testDownloads';

const HEAVY_PARTS = {'a:1': 6000, 'b:1': 6000, 'c:1': 6000};

describe('the triangle budget', () => {
  test('is met evenly across studios', async () => {
    expect(
      await openModel(createDownloadServices(), HEAVY_PARTS),
    ).toMatchObject({
      triangleCounts: [50, 50, 50],
      isDetailReduced: true,
    });
  });

  test('is met with one request a studio, at full detail whenever that fits', async () => {
    const models = fc.array(fc.integer({min: 1, max: 4000}), {
      minLength: 1,
      maxLength: 12,
    });
    await fc.assert(
      fc.asyncProperty(models, async instanceCounts => {
        const services = createDownloadServices();
        const {triangleCounts, isDetailReduced} = await openModel(
          services,
          Object.fromEntries(
            instanceCounts.map((count, index) => [`s${index}:1`, count]),
          ),
        );
        expect(triangleCounts).not.toContain(null);
        expect(
          sum(
            triangleCounts.map((count, index) => count * instanceCounts[index]),
          ),
        ).toBeLessThanOrEqual(1_000_000);
        expect(isDetailReduced).toBe(sum(instanceCounts) > 10_000);
        expect(services.requests).toHaveLength(instanceCounts.length);
      }),
      {seed: 1, numRuns: 25},
    );
  });

  test('lets an edit to a reduced model download only its studio', async () => {
    const services = await restartAfterOpening(HEAVY_PARTS);
    await openModel(services, {'a:1': 6000, 'b:1': 6000, 'edited:1': 6000});
    expect(services.requests).toEqual([['edited:1']]);
  });

  test('reduces cached parts when a pattern multiplies them', async () => {
    const services = await restartAfterOpening({'a:1': 1});
    expect((await openModel(services, {'a:1': 30_000})).triangleCounts).toEqual(
      [25],
    );
  });

  test('leaves out a multiplied part until its coarser level arrives', async () => {
    const services = await restartAfterOpening({'a:1': 1, 'b:1': 1});
    const download = await openDownload(services, {'a:1': 30_000, 'b:1': 1});
    expect(await listTriangleCounts(download)).toEqual([null, 100]);
  });

  test('reduces cached parts that leave a new studio too little', async () => {
    const services = await restartAfterOpening({'a:1': 9900});
    expect(
      (await openModel(services, {'a:1': 9900, 'new:1': 5000})).triangleCounts,
    ).toEqual([50, 50]);
  });

  test('restores full detail when the model shrinks', async () => {
    const services = await restartAfterOpening({'a:1': 30_000});
    expect(await openModel(services, {'a:1': 6000})).toMatchObject({
      triangleCounts: [100],
      isDetailReduced: false,
    });
  });

  test('opens a reduced model offline after its studio was opened at full detail', async () => {
    const services = await restartAfterOpening(HEAVY_PARTS);
    await openModel(services, {'c:1': 1}, {elementId: 'studio'});
    services.isOffline = true;
    expect((await openModel(services, HEAVY_PARTS)).triangleCounts).toEqual([
      50, 50, 50,
    ]);
  });
});

describe('full detail on demand', () => {
  const PARTS = {'a:pattern': 30_000, 'a:single': 1};

  async function restartAfterLoadingDetail() {
    const services = createDownloadServices();
    const {download} = await openModel(services, PARTS);
    await download.loadFullDetail([1]);
    services.restartApp();
    return {services, download: await openDownload(services, PARTS)};
  }

  test('downloads only the given part', async () => {
    const services = await restartAfterOpening(PARTS);
    const download = await openDownload(services, PARTS);
    expect(await download.loadFullDetail([1])).toMatchObject([
      {triangleCount: 100},
    ]);
    expect(services.requests).toEqual([['a:single']]);
  });

  test('is cached', async () => {
    const {services, download} = await restartAfterLoadingDetail();
    await download.loadFullDetail([1]);
    expect(services.requests).toEqual([]);
  });

  test('is drawn for the requested parts, at the cost of the others', async () => {
    const {download} = await openModel(createDownloadServices(), HEAVY_PARTS);
    await download.loadFullDetail([2]);
    const detailPartIndices = range(12_000, 18_000);
    expect(await listTriangleCounts(download, {detailPartIndices})).toEqual([
      25, 25, 100,
    ]);
  });

  test('is not drawn above the budget', async () => {
    const {download} = await openModel(createDownloadServices(), PARTS);
    await download.loadFullDetail([0]);
    const {geometries, geometryIndices} = await download.selectGeometries({
      detailPartIndices: range(30_000),
    });
    expect(
      sumBy([...geometryIndices], index => geometries[index].triangleCount),
    ).toBeLessThanOrEqual(1_000_000);
  });
});

describe('a model above the memory limit', () => {
  // One part takes 96 MB on the phone, against a limit of 80 MB.
  const VERTEX_COUNT = 4_000_000;

  async function openLargeDownload(services) {
    const download = await openDownload(services, createStudios(3));
    const geometry = {
      ...createBoxGeometry([1, 1, 1]),
      vertexCount: VERTEX_COUNT,
      vertices: new Uint16Array(VERTEX_COUNT * 4),
    };
    download.table.addEntry(0, {detailLevel: 0, geometry});
    return download;
  }

  test('is refused', async () => {
    const download = await openLargeDownload(createDownloadServices());
    await expect(download.selectGeometries()).rejects.toMatchObject({
      code: 'model/too-large',
    });
  });

  test('is downloaded no further than the limit', async () => {
    const services = createDownloadServices();
    await (await openLargeDownload(services)).downloadMissing();
    expect(services.requests).toEqual([]);
  });
});
