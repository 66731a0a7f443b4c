import {createElementRef} from '../../dev/onshape/controlClient.js';
import {readDecalPackage} from '../../functions/shared/decalPackage.js';
import {readGeometryPackage} from '../../functions/shared/geometryPackage.js';
import {
  MAX_DETAIL_LEVEL,
  TRIANGLE_BUDGET,
} from '../../functions/shared/limits.js';
import {
  listSources,
  readManifest,
} from '../../functions/shared/manifestFormat.js';
import {cadControl, countCadCalls, createTestUser} from './support/index.js';

const FULL_BUDGET = {
  triangleBudget: TRIANGLE_BUDGET,
  maxDetailLevel: MAX_DETAIL_LEVEL,
};

async function openModel(sample, elementName) {
  const user = await createTestUser({samples: [sample]});
  const elementRef = createElementRef(user.documents[sample], elementName);
  const response = await user.callOperation('getModelManifest', {elementRef});
  const manifest = readManifest(Buffer.from(response.manifest, 'base64'));
  const studios = manifest.studios.map((studio, studioIndex) => ({
    ...studio,
    partIds: listSources(manifest)
      .filter(source => source.studioIndex === studioIndex)
      .map(source => source.partId),
  }));
  return {user, elementRef, studios};
}

function addColumn(studios, name, value) {
  return studios.map(studio => ({
    ...studio,
    [name]: studio.partIds.map(() => value),
  }));
}

async function fetchGeometries({user, studios}, budget = FULL_BUDGET) {
  const {packageBase64} = await user.callOperation('getGeometry', {
    budget,
    studios: addColumn(studios, 'instanceCounts', 1),
  });
  return readGeometryPackage(Buffer.from(packageBase64, 'base64')).map(
    entry => entry.geometry,
  );
}

async function fetchDecals(
  {user, elementRef, studios},
  {isTextured = false} = {},
) {
  const {packageBase64, images} = await user.callOperation('getDecals', {
    revision: elementRef,
    studios: addColumn(studios, 'texturedFlags', isTextured),
  });
  return {
    images,
    entries: readDecalPackage(Buffer.from(packageBase64, 'base64')),
  };
}

describe('getGeometry', () => {
  test('returns a closed solid for each distinct part, linked ones included', async () => {
    const geometries = await fetchGeometries(await openModel('gearDrive'));
    expect(geometries.map(geometry => geometry.isClosed)).toEqual(
      Array(13).fill(true),
    );
  });

  test('tells apart equally named parts that are exported without ids', async () => {
    const geometries = await fetchGeometries(
      await openModel('testShapes', 'Unidentified parts'),
    );
    expect(
      geometries.map(({boundsMin, boundsMax}) => boundsMax[0] - boundsMin[0]),
    ).toEqual([expect.closeTo(0.01, 6), expect.closeTo(0.02, 6)]);
  });

  test('simplifies parts to the requested budget', async () => {
    const model = await openModel('testShapes', 'Tube');
    const [geometry] = await fetchGeometries(model, {
      ...FULL_BUDGET,
      triangleBudget: 150,
    });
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

  test('rejects a column whose length differs from partIds', async () => {
    const {user, studios} = await openModel('wallBracket');
    await expect(
      user.callOperation('getGeometry', {
        studios: [{...studios[0], detailLevels: []}],
      }),
    ).rejects.toMatchObject({code: 'request/invalid'});
  });
});

describe('getDecals', () => {
  test.each([
    ['Decal plate', 'png', false],
    ['Decal cylinder', 'jpg', false],
    ['Textured plate', 'jpg', true],
    ['Textured cylinder', 'png', true],
  ])(
    'returns the decal of "%s" with its %s image',
    async (elementName, extension, isTextured) => {
      const {entries, images} = await fetchDecals(
        await openModel('testShapes', elementName),
        {isTextured},
      );
      expect(images.map(image => image.name.split('.')[1])).toEqual([
        extension,
      ]);
      expect(entries[0].decals[0].imageName).toBe(images[0].name);
    },
  );

  test('counts a decal whose image was deleted as missing', async () => {
    const {entries} = await fetchDecals(
      await openModel('testShapes', 'Missing decal'),
    );
    expect(entries).toMatchObject([{decals: [], missingCount: 1}]);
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

  test('spends no CAD call on standard content', async () => {
    const model = await openModel('wallBracket');
    model.studios[0].isStandardContent = true;
    expect(await countCadCalls(model.user, () => fetchDecals(model))).toBe(0);
  });
});
