import {createElementRef} from '../../dev/onshape/controlClient.js';
import {listStudioRequests} from '../../dev/onshape/contract/listStudioRequests.js';
import {decodeEntry} from '../../functions/geometry/__fixtures__/testGeometry.js';
import {readDecalPackage} from '../../functions/shared/decalPackage.js';
import {readManifest} from '../../functions/shared/manifestFormat.js';
import {cadControl, countCadCalls, createTestUser} from './support/index.js';

async function openModel(sample, elementName) {
  const user = await createTestUser({samples: [sample]});
  const elementRef = createElementRef(user.documents[sample], elementName);
  const response = await user.callOperation('getModelManifest', {elementRef});
  const manifest = readManifest(Buffer.from(response.manifest, 'base64'));
  return {user, elementRef, manifest, request: listStudioRequests(manifest)[0]};
}

async function fetchGeometries({user, manifest}, triangleShare) {
  const requests = listStudioRequests(manifest, triangleShare);
  const geometries = [];
  for (const request of requests) {
    const response = await user.callOperation('getGeometry', request);
    geometries.push(...response.entries.map(decodeEntry));
    for (const partIds of response.remainingBatches) {
      requests.push({
        ...request,
        partIds,
        instanceCounts: partIds.map(() => 1),
      });
    }
  }
  return geometries;
}

function fetchDecals({user, elementRef, request: {studio, partIds}}) {
  return user.callOperation('getDecals', {
    revision: elementRef,
    studio,
    partIds,
  });
}

test.each([
  ['geometry', fetchGeometries],
  ['decals', fetchDecals],
])(
  'an unshared document gives no %s to a user who just read them',
  async (_, fetchData) => {
    const [model, reader] = await Promise.all([
      openModel('testShapes', 'Decal plate'),
      createTestUser(),
    ]);
    const {documentId} = model.elementRef;
    await cadControl.shareDocument(documentId, reader.cadAccount.id);
    await fetchData({...model, user: reader});
    await cadControl.shareDocument(documentId, reader.cadAccount.id, []);
    await expect(fetchData({...model, user: reader})).rejects.toMatchObject({
      code: 'cad/no-access',
    });
  },
);

describe('getGeometry', () => {
  test('returns a closed solid for each distinct part, linked ones included', async () => {
    const geometries = await fetchGeometries(await openModel('gearDrive'));
    expect(geometries.map(geometry => geometry.isClosed)).toEqual(
      Array(13).fill(true),
    );
  });

  test('distinguishes equally named parts that are exported without ids', async () => {
    const geometries = await fetchGeometries(
      await openModel('testShapes', 'Unidentified parts'),
    );
    expect(
      geometries.map(({boundsMin, boundsMax}) => boundsMax[0] - boundsMin[0]),
    ).toEqual([expect.closeTo(0.01, 6), expect.closeTo(0.02, 6)]);
  });

  test('simplifies parts to the requested budget', async () => {
    const model = await openModel('testShapes', 'Tube');
    const [geometry] = await fetchGeometries(model, 150);
    expect(geometry.sourceTriangleCount).toBeGreaterThan(150);
    expect(geometry.triangleCount).toBeLessThanOrEqual(150);
  });

  test.each(['truncated', 'garbage'])(
    'reports a %s export as corrupt',
    async corruption => {
      const model = await openModel('wallBracket');
      await cadControl.injectFault(model.user.cadAccount.id, {
        pathPattern: /gltf$/,
        corruption,
      });
      await expect(fetchGeometries(model)).rejects.toMatchObject({
        code: 'model/corrupt-export',
      });
    },
  );

  test('gives a user without access nothing of what the owner just exported', async () => {
    const [model, outsider] = await Promise.all([
      openModel('wallBracket'),
      createTestUser(),
    ]);
    await fetchGeometries(model);
    await expect(
      fetchGeometries({...model, user: outsider}),
    ).rejects.toMatchObject({code: 'cad/no-access'});
  });

  test.each([
    ['Textured plate', 'jpg'],
    ['Textured cylinder', 'png'],
  ])(
    'returns the mesh texture of "%s" with its %s image',
    async (elementName, extension) => {
      const {user, request} = await openModel('testShapes', elementName);
      const {images, packageBase64} = (
        await user.callOperation('getGeometry', request)
      ).textures;
      const [{decals}] = readDecalPackage(Buffer.from(packageBase64, 'base64'));
      expect(images.map(image => image.name.split('.')[1])).toEqual([
        extension,
      ]);
      expect(decals[0].imageName).toBe(images[0].name);
    },
  );

  test('rejects a column whose length differs from partIds', async () => {
    const {user, request} = await openModel('wallBracket');
    await expect(
      user.callOperation('getGeometry', {
        ...request,
        instanceCounts: [1, 1, 1, 1, 1, 1, 1],
      }),
    ).rejects.toMatchObject({code: 'request/invalid'});
  });
});

describe('getDecals', () => {
  test.each([
    ['Decal plate', 'png'],
    ['Decal cylinder', 'jpg'],
  ])(
    'returns the decal of "%s" with its %s image',
    async (elementName, extension) => {
      const {mappings, images} = await fetchDecals(
        await openModel('testShapes', elementName),
      );
      expect(images.map(image => image.name.split('.')[1])).toEqual([
        extension,
      ]);
      expect(mappings[0].imageName).toBe(images[0].name);
    },
  );

  test('counts a decal whose image was deleted as missing', async () => {
    const {mappings} = await fetchDecals(
      await openModel('testShapes', 'Missing decal'),
    );
    expect(mappings).toMatchObject([{imageName: null}]);
  });

  test('fails, and does not count a decal as missing, while CAD is unavailable', async () => {
    const model = await openModel('testShapes', 'Decal plate');
    await cadControl.injectFault(model.user.cadAccount.id, {
      pathPattern: /blobelements/,
      status: 503,
    });
    await expect(fetchDecals(model)).rejects.toMatchObject({
      code: 'cad/unavailable',
    });
  });

  test('spends one CAD call on each studio without decals', async () => {
    const model = await openModel('testShapes', 'Odd names');
    expect(await countCadCalls(model.user, () => fetchDecals(model))).toBe(1);
  });

  test('spends one more CAD call on an image, and none on an export', async () => {
    const model = await openModel('testShapes', 'Decal plate');
    expect(await countCadCalls(model.user, () => fetchDecals(model))).toBe(2);
  });
});
