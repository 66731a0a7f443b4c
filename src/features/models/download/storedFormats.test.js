import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {Ray, Vector3} from 'three';
import {createBatchedModel} from '../../../engine/model';
import {readCachedManifest} from '../loading/manifestFiles';
import {openGeometryDownload} from './GeometryDownload';
import {loadDecals} from './loadDecals';
import {createDownloadServices} from './__fixtures__/testDownloads';

// What release 1.0 stores for a 100 x 100 x 5 mm plate with one decal. Add a
// directory for a new format; do not regenerate this one.
const FIXTURE_DIRECTORY = path.join(__dirname, '__fixtures__/version1');

async function openFixtureOffline() {
  const services = Object.assign(createDownloadServices(), {isOffline: true});
  for (const directory of readdirSync(FIXTURE_DIRECTORY)) {
    for (const fileName of readdirSync(
      path.join(FIXTURE_DIRECTORY, directory),
    )) {
      const buffer = readFileSync(
        path.join(FIXTURE_DIRECTORY, directory, fileName),
      );
      services.files.buffersByPath.set(`${directory}/${fileName}`, buffer);
    }
  }
  const [{elementRef}] = await services.modelCache.listModels();
  const manifest = await readCachedManifest(services, elementRef);
  const download = await openGeometryDownload({services, manifest, elementRef});
  const {geometries} = await download.selectGeometries();
  return {services, manifest, download, geometries};
}

test('picks a part from a geometry package of version 1', async () => {
  const {manifest, geometries} = await openFixtureOffline();
  const model = await createBatchedModel({...manifest, geometries});
  const hit = model.pickPart(
    new Ray(new Vector3(0.01, 0.02, 1), new Vector3(0, 0, -1)),
  );
  expect(hit.partPoint.z).toBeCloseTo(0.005, 5);
});

test('opens a decal package of version 1', async () => {
  const {decals} = await loadDecals((await openFixtureOffline()).download);
  expect(decals).toMatchObject([
    {
      geometryIndex: 0,
      wrapS: 'none',
      indices: Uint32Array.of(0, 1, 2, 3, 4, 5),
    },
  ]);
});

test('sends no request for a model of version 1', async () => {
  const {services, download} = await openFixtureOffline();
  await download.downloadMissing();
  await loadDecals(download);
  expect(services.requests).toEqual([]);
});

test('replaces a part of version 1 when its shape signature is needed', async () => {
  const {services, download} = await openFixtureOffline();
  services.isOffline = false;
  const [geometry] = await download.loadFullDetail([0]);
  expect(geometry.shapeSignature.areaSquareMeters).toBeCloseTo(6);
});
