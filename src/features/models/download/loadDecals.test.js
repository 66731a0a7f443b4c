import {writeDecalPackage} from 'dryfit-functions/shared/decalPackage';
import {listSources} from 'dryfit-functions/shared/manifestFormat';
import {loadDecals} from './loadDecals';
import {
  createDownloadServices,
  createManifest,
  recordFiles,
} from './__fixtures__/testDownloads';

const PARTS = {'a:plain': 1, 'b:labelled': 1, 'b:missing': 1};
const IMAGE_BYTES = Buffer.from('image bytes');
const OVERLAY = {
  positions: Float32Array.of(0, 0, 0, 1, 0, 0, 0, 1, 0),
  normals: Float32Array.of(0, 0, 1, 0, 0, 1, 0, 0, 1),
  uvs: Float32Array.of(0, 1, 1, 1, 0, 0),
  indices: Uint32Array.of(0, 1, 2),
  wrapS: 'none',
  wrapT: 'repeat',
  alphaMode: 'MASK',
  alphaCutoff: 0.25,
  color: [1, 1, 1, 1],
};

/** Stands in for getDecals. A part's id says what it has. */
function answerRequest(parts) {
  const entries = parts.map(({key}) => ({
    key,
    decals: key.endsWith('labelled')
      ? [{...OVERLAY, imageName: 'label.png'}]
      : [],
    missingCount: key.endsWith('missing') ? 2 : 0,
  }));
  return {
    packageBase64: Buffer.from(writeDecalPackage(entries)).toString('base64'),
    images: [{name: 'label.png', base64: IMAGE_BYTES.toString('base64')}],
    remainingKeys: [],
  };
}

async function openDecals(services, instanceCounts = PARTS) {
  const manifest = createManifest(instanceCounts);
  const geometries = listSources(manifest).map(({partId}) =>
    partId === 'failed' ? null : {isTextured: false},
  );
  const result = await loadDecals({
    services,
    manifest,
    geometries,
    elementRef: {},
  });
  await recordFiles(services, 'model', result);
  return result;
}

async function restartAfterOpening() {
  const services = createDownloadServices(answerRequest);
  const {decals} = await openDecals(services);
  services.restartApp();
  return {services, imagePath: decals[0].imagePath};
}

test('returns a decal with its geometry index and image file', async () => {
  const services = createDownloadServices(answerRequest);
  const {decals} = await openDecals(services);
  expect(decals).toEqual([
    {...OVERLAY, geometryIndex: 1, imagePath: expect.any(String)},
  ]);
  expect(services.files.buffersByPath.get(decals[0].imagePath)).toEqual(
    IMAGE_BYTES,
  );
});

test('reports missing decals by geometry index', async () => {
  const {missingDecals} = await openDecals(
    createDownloadServices(answerRequest),
  );
  expect(missingDecals).toEqual([{geometryIndex: 2, count: 2}]);
});

test('does not ask about a failed part', async () => {
  const services = createDownloadServices(answerRequest);
  await openDecals(services, {'a:plain': 1, 'a:failed': 1});
  expect(services.requests).toEqual([['a:plain']]);
});

test('asks nothing on a later open, also about parts without decals', async () => {
  const {services} = await restartAfterOpening();
  await openDecals(services);
  expect(services.requests).toEqual([]);
});

test('downloads a damaged image again', async () => {
  const {services, imagePath} = await restartAfterOpening();
  services.files.buffersByPath.get(imagePath)[0] ^= 1;
  await openDecals(services);
  expect(services.files.buffersByPath.get(imagePath)).toEqual(IMAGE_BYTES);
});

test('returns the cached decals and the error when a download fails', async () => {
  const {services} = await restartAfterOpening();
  services.isOffline = true;
  expect(
    await openDecals(services, {...PARTS, 'new:labelled': 1}),
  ).toMatchObject({
    decals: [{geometryIndex: 1}],
    downloadError: {code: 'network/unreachable'},
  });
});
