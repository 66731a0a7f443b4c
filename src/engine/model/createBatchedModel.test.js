import * as fc from 'fast-check';
import {Box3, Matrix4, Plane, Texture, Vector3} from 'three';
import {createBatchedModel} from './createBatchedModel';
import {TEXELS_PER_RECORD} from './PartTable';
import {MAX_BATCH_COUNT, planBatches} from './planBatches';
import {runInSlices} from './runInSlices';
import {
  createBoxGeometry,
  createTestDecal,
  createTestModel,
  createTestSource,
  createTubeGeometry,
  roundValues,
} from './__fixtures__/testModels';

const HEAVY_TUBE = {
  outerDiameter: 0.04,
  innerDiameter: 0.02,
  segmentCount: 512,
};

function listDrawCalls(model) {
  return model.children.filter(child => child.visible);
}

/** Positions the vertices of a draw call as the vertex shader does. */
function computeDrawnBounds({geometry, material}) {
  const {packedVertex, firstRecord} = geometry.attributes;
  const records = material.uniforms.partRecords.value.image.data;
  const bounds = new Box3();
  for (let instance = 0; instance < geometry.instanceCount; instance++) {
    for (const vertex of geometry.index.array) {
      const offset =
        (firstRecord.getX(vertex) + instance) * TEXELS_PER_RECORD * 4;
      const matrix = new Matrix4().set(
        ...records.slice(offset, offset + 12),
        0,
        0,
        0,
        1,
      );
      bounds.expandByPoint(
        new Vector3()
          .fromBufferAttribute(packedVertex, vertex)
          .applyMatrix4(matrix),
      );
    }
  }
  return bounds;
}

/** Six heavy translucent geometries, each with its own part count. */
function createRepeatedModel() {
  return createTestModel(
    [23, 29, 31, 37, 41, 43].flatMap(partCount => {
      const tube = createTubeGeometry({...HEAVY_TUBE, length: partCount / 100});
      return new Array(partCount).fill({
        geometry: {...tube, isTranslucent: true},
      });
    }),
  );
}

test('draws the faces and edges of many small parts in two calls', async () => {
  const model = await createTestModel(
    Array.from({length: 50}, (_, x) => ({position: [x, 0, 0]})),
  );

  expect(listDrawCalls(model)).toHaveLength(2);
});

test('transforms merged vertices by the matrices of their parts', async () => {
  const geometry = createBoxGeometry([1, 1, 1]);
  const model = await createTestModel([
    {geometry, position: [5, 0, 0]},
    {size: [1, 4, 1], position: [0, 0, 3]},
    {geometry, position: [-2, 0, 0]},
  ]);

  const {min, max} = computeDrawnBounds(model.children[0]);

  expect(roundValues([...min, ...max])).toEqual([-2.5, -2, -0.5, 5.5, 2, 3.5]);
});

test('stores a heavy repeated part once', async () => {
  const geometry = createTubeGeometry({...HEAVY_TUBE, length: 0.1});

  const model = await createTestModel(new Array(100).fill({geometry}));

  const {index, instanceCount} = model.children[0].geometry;
  expect([index.count, instanceCount]).toEqual([geometry.indices.length, 100]);
});

test.each([false, true])(
  'stays within 24 draw calls in every pass, X-ray %s',
  async isXray => {
    const model = await createRepeatedModel();

    model.setSelectedParts(
      Array.from({length: model.partCount}, (_, index) => index),
    );
    model.setSectionPlane(new Plane(new Vector3(1, 0, 0), 0));
    model.setXray('test', isXray);

    expect(listDrawCalls(model)).toHaveLength(6 * MAX_BATCH_COUNT);
  },
);

test('stays within 24 draw calls with repeated parts of several translucent colours', async () => {
  const model = await createTestModel(
    [23, 29, 31, 37].flatMap(partCount => {
      const tube = createTubeGeometry({...HEAVY_TUBE, length: 0.1});
      const pane = createBoxGeometry([1, 1, 1], [partCount / 40, 0, 0, 0.5]);
      return [tube, pane].flatMap(geometry =>
        new Array(partCount).fill({geometry}),
      );
    }),
  );

  model.setSelectedParts(
    Array.from({length: model.partCount}, (_, index) => index),
  );
  model.setSectionPlane(new Plane(new Vector3(1, 0, 0), 0));

  expect(listDrawCalls(model).length).toBeLessThanOrEqual(24);
});

test('draws no cap for an open surface', async () => {
  const model = await createTestModel([
    {geometry: {...createBoxGeometry(), isClosed: false}},
  ]);

  model.setSectionPlane(new Plane(new Vector3(1, 0, 0), 0));

  expect(listDrawCalls(model)).toHaveLength(2);
});

test('plans every part into exactly one copy', async () => {
  const entry = fc.record({
    partCount: fc.nat(300),
    indexCount: fc.nat(200_000),
  });
  const property = fc.asyncProperty(fc.array(entry), async entries => {
    const geometries = entries.map(({indexCount}) => ({
      indices: {length: indexCount},
      edgeIndices: [],
    }));
    const instances = entries.map(() => []);

    const batches = await runInSlices(
      planBatches(
        geometries,
        entries.map(({partCount}) => partCount),
      ),
    );

    for (const {instanceCount, copies} of batches) {
      for (const {geometryIndex, firstInstance} of copies) {
        instances[geometryIndex].push(
          ...Array.from({length: instanceCount}, (_, i) => firstInstance + i),
        );
      }
    }

    expect(instances.map(list => list.sort((a, b) => a - b))).toEqual(
      entries.map(({partCount}) =>
        Array.from({length: partCount}, (_, i) => i),
      ),
    );
  });
  await fc.assert(property, {seed: 1});
});

test('bounds a rotated part by its surface, not by its rotated box', async () => {
  const geometry = createTubeGeometry({
    outerDiameter: 2,
    innerDiameter: 1,
    length: 1,
  });

  const model = await createTestModel([
    {geometry, matrix: new Matrix4().makeRotationZ(Math.PI / 4)},
  ]);

  expect(roundValues(model.restBounds.getSize(new Vector3()))).toEqual([
    2, 2, 1,
  ]);
});

test('excludes a failed part from the bounds', async () => {
  const model = await createTestModel([
    {},
    {geometry: null, position: [9, 9, 9]},
  ]);

  expect(roundValues(model.restBounds.max)).toEqual([0.5, 0.5, 0.5]);
});

test('rejects once its signal is aborted', async () => {
  const promise = createBatchedModel(createTestSource([{}]), {
    signal: AbortSignal.abort(),
  });

  await expect(promise).rejects.toMatchObject({name: 'AbortError'});
});

test('adds one draw call for each decal image', async () => {
  const model = await createTestModel([{}, {}, {}]);

  model.setDecals(
    ['a.png', 'a.png', 'b.png'].map((imagePath, geometryIndex) =>
      createTestDecal({imagePath, geometryIndex}),
    ),
  );

  expect(listDrawCalls(model)).toHaveLength(2 + 2);
});

test('draws an opaque decal image before a blended one', async () => {
  const model = await createTestModel([{}, {}]);
  const [blended, opaque] = ['BLEND', 'OPAQUE'].map(
    (alphaMode, geometryIndex) =>
      createTestDecal({
        alphaMode,
        geometryIndex,
        imagePath: `${alphaMode}.png`,
        texture: new Texture(),
      }),
  );

  model.setDecals([blended, opaque]);

  const textureIds = model.children
    .slice(-2)
    .map(({material}) => material.uniforms.decalImage.value.id);
  expect(textureIds).toEqual([opaque.texture.id, blended.texture.id]);
});

test('draws a decal on every part that has its geometry', async () => {
  const [first, second] = [createBoxGeometry(), createBoxGeometry()];
  const model = await createTestModel(
    [first, first, second, second, second].map(geometry => ({geometry})),
  );

  model.setDecals(
    [0, 1].map(geometryIndex => createTestDecal({geometryIndex})),
  );

  const {index, attributes} = model.children.at(-1).geometry;
  const records = Array.from(index.array, vertex =>
    attributes.firstRecord.getX(vertex),
  );
  expect(records).toEqual(
    [0, 1, 2, 3, 4].flatMap(record => [record, record, record]),
  );
});

test('disposes every geometry, material and texture', async () => {
  const model = await createTestModel();
  const texture = new Texture();
  model.setDecals([createTestDecal({texture})]);
  model.setSelectedParts([0]);
  const resources = new Set([
    texture,
    ...model.children.flatMap(({geometry, material}) => [
      geometry,
      material,
      material.uniforms.partRecords.value,
    ]),
  ]);
  resources.forEach(resource =>
    resource.addEventListener('dispose', () => resources.delete(resource)),
  );

  model.dispose();

  expect(resources.size).toBe(0);
});
