import {loadDecals} from './loadDecals';
import {
  createDownloadServices,
  createFailure,
  createStudios,
  openModel,
} from './__fixtures__/testDownloads';
import {IMAGE_BYTES} from './__fixtures__/testOperations';

const PARTS = {'a:plain': 1, 'b:labelled': 1, 'b:missing': 1};

let services;
beforeEach(() => {
  services = createDownloadServices();
});

/** Opens a model after a restart. `services.requests` then lists decal requests. */
async function openGeometry(parts = PARTS, options = {}) {
  services.restartApp();
  const {download} = await openModel(services, parts, options);
  services.requests = [];
  return download;
}

test('returns a decal with its geometry index and image file', async () => {
  const {decals} = await loadDecals(await openGeometry());
  expect(decals).toMatchObject([
    {geometryIndex: 1, indices: Uint32Array.of(0, 1, 2, 3, 4, 5)},
  ]);
  expect(services.files.buffersByPath.get(decals[0].imagePath)).toEqual(
    IMAGE_BYTES,
  );
});

test('reports missing decals by geometry index', async () => {
  const {missingDecals} = await loadDecals(await openGeometry());
  expect(missingDecals).toEqual([{geometryIndex: 2, count: 2}]);
});

test('requests neither an empty part nor standard content', async () => {
  await loadDecals(
    await openGeometry({'a:plain': 1, 'a:empty': 1, 'standard:1': 1}),
  );
  expect(services.requests).toEqual([['a:plain']]);
});

test('sends no request when cached, also for parts without decals', async () => {
  await loadDecals(await openGeometry());
  await loadDecals(await openGeometry());
  expect(services.requests).toEqual([]);
});

test('has mesh textures from the geometry download alone', async () => {
  const {decals} = await loadDecals(await openGeometry({'a:textured': 1}), {
    studioIndices: [],
  });
  expect(decals).toMatchObject([
    {wrapS: 'repeat', alphaMode: 'MASK', alphaCutoff: 0.25},
  ]);
  expect(services.requests).toEqual([]);
});

test.each(['labelled', 'textured'])(
  'downloads the damaged image of a %s part again',
  async partId => {
    const parts = {[`a:${partId}`]: 1};
    const [{imagePath}] = (await loadDecals(await openGeometry(parts))).decals;
    services.files.buffersByPath.get(imagePath)[0] ^= 1;
    await loadDecals(await openGeometry(parts));
    expect(services.files.buffersByPath.get(imagePath)).toEqual(IMAGE_BYTES);
  },
);

test("returns the other studios' decals and the error when one fails", async () => {
  const download = await openGeometry();
  services.interceptRequest = ([key]) =>
    key === 'a:plain' && createFailure('cad/unavailable');
  expect(await loadDecals(download)).toMatchObject({
    decals: [{geometryIndex: 1}],
    uncheckedStudioIndices: [0],
    downloadError: {code: 'cad/unavailable'},
  });
});

test("exports the full detail of a studio's reduced parts with decals once", async () => {
  const parts = {'a:labelled': 10_000, 'a:labelled2': 10_000};
  await loadDecals(await openGeometry(parts));
  const [, ...exportRequests] = services.requests;
  expect(exportRequests).toEqual([Object.keys(parts)]);
});

test('checks every studio of a model with 16', async () => {
  await loadDecals(await openGeometry({'linked:1': 1, ...createStudios(15)}));
  expect(services.requests).toHaveLength(16);
});

describe('a model with 17 studios', () => {
  const STUDIOS = {'linked:labelled': 1, ...createStudios(16)};

  test('is not checked without an image tab', async () => {
    await loadDecals(await openGeometry(STUDIOS));
    expect(services.requests).toEqual([]);
  });

  test('with an image tab leaves only linked studios unchecked', async () => {
    const download = await openGeometry(STUDIOS, {hasImageTab: true});
    expect((await loadDecals(download)).uncheckedStudioIndices).toEqual([0]);
  });

  test('keeps the decals of a studio that was checked on demand', async () => {
    await loadDecals(await openGeometry(STUDIOS), {studioIndices: [0]});
    const {decals} = await loadDecals(await openGeometry(STUDIOS));
    expect(decals).toMatchObject([{geometryIndex: 0}]);
  });
});
