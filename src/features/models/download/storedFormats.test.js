import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {Ray, Vector3} from 'three';
import {getMechanism} from '../../../engine/kinematics';
import {createBatchedModel} from '../../../engine/model';
import {readCachedManifest} from '../loading/manifestFiles';
import {openGeometryDownload} from './GeometryDownload';
import {loadDecals} from './loadDecals';
import {createDownloadServices} from './__fixtures__/testDownloads';

// 'version1' is what release 1.0.0 stores for a 100 x 100 x 5 mm plate with one decal,
// and 'version2' what 2.0.0 stores for the sample workbench. Add a directory for a new
// format; do not regenerate these.
async function openFixtureOffline(fixtureName) {
  const fixtureDirectory = path.join(__dirname, '__fixtures__', fixtureName);
  const services = Object.assign(createDownloadServices(), {isOffline: true});
  for (const directory of readdirSync(fixtureDirectory)) {
    for (const fileName of readdirSync(
      path.join(fixtureDirectory, directory),
    )) {
      const buffer = readFileSync(
        path.join(fixtureDirectory, directory, fileName),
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
  const {manifest, geometries} = await openFixtureOffline('version1');
  const model = await createBatchedModel({...manifest, geometries});
  const hit = model.pickPart(
    new Ray(new Vector3(0.01, 0.02, 1), new Vector3(0, 0, -1)),
  );
  expect(hit.partPoint.z).toBeCloseTo(0.005, 5);
});

test('opens a decal package of version 1', async () => {
  const {decals} = await loadDecals(
    (await openFixtureOffline('version1')).download,
  );
  expect(decals).toMatchObject([
    {
      geometryIndex: 0,
      wrapS: 'none',
      indices: Uint32Array.of(0, 1, 2, 3, 4, 5),
    },
  ]);
});

test('sends no request for a model of version 1', async () => {
  const {services, download} = await openFixtureOffline('version1');
  await download.downloadMissing();
  await loadDecals(download);
  expect(services.requests).toEqual([]);
});

test('replaces a part of version 1 when its shape signature is needed', async () => {
  const {services, download} = await openFixtureOffline('version1');
  services.isOffline = false;
  const [geometry] = await download.loadFullDetail([0]);
  expect(geometry.shapeSignature.areaSquareMeters).toBeCloseTo(6);
});

describe('an assembly that release 2.0.0 stored', () => {
  test('has every part without a request', async () => {
    const {services, download, geometries} =
      await openFixtureOffline('version2');
    await download.downloadMissing();
    expect(services.requests).toEqual([]);
    expect(geometries).not.toContain(null);
  });

  test('has its length of 2 m', async () => {
    const {manifest, geometries} = await openFixtureOffline('version2');
    const {restBounds} = await createBatchedModel({...manifest, geometries});
    expect(restBounds.getSize(new Vector3()).x).toBeCloseTo(2, 4);
  });

  test('has no joint until its mates are read', async () => {
    const {manifest} = await openFixtureOffline('version2');
    expect(manifest.areMatesKnown).toBe(false);
    expect(getMechanism(manifest).joints).toEqual([]);
  });
});
