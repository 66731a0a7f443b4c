import {range} from 'es-toolkit';
import {Plane} from 'three';
import {ShaderPass} from './shaders/declarations';
import {createBoxGeometry, createTestModel} from './__fixtures__/testModels';

const {ALL_LAYERS, CAPS, EDGES, NEAREST_LAYER, OPAQUE, TRANSLUCENT} =
  ShaderPass;
const TRIANGLES_PER_CUBE = 12;

function createDistinctCubes(partCount) {
  const geometry = createBoxGeometry();
  return createTestModel(
    range(partCount).map(() => ({geometry: {...geometry}})),
  );
}

function listDrawnPasses(model) {
  return model.children
    .filter(object => object.visible)
    .sort((a, b) => a.renderOrder - b.renderOrder)
    .map(object => object.material.uniforms.pass.value);
}

afterEach(() => jest.restoreAllMocks());

test('orders translucent parts of two colours in two more draw calls', async () => {
  const model = await createTestModel(
    [0, 1].map(red => ({
      geometry: createBoxGeometry([1, 1, 1], [red, 0, 0, 0.5]),
    })),
  );

  expect(listDrawnPasses(model)).toEqual([
    OPAQUE,
    ALL_LAYERS,
    EDGES,
    NEAREST_LAYER,
  ]);
});

describe('X-ray', () => {
  test.each([
    ['all faces', 48_000, [TRANSLUCENT, EDGES]],
    ['the nearest faces', 54_000, [EDGES, NEAREST_LAYER]],
  ])(
    'blends %s of %d triangles',
    async (_name, triangleCount, expectedPasses) => {
      const model = await createDistinctCubes(
        triangleCount / TRIANGLES_PER_CUBE,
      );

      model.setXray('test', true);

      expect(listDrawnPasses(model)).toEqual(expectedPasses);
    },
  );

  test('blends all faces of a large model with a tinted part', async () => {
    const model = await createDistinctCubes(54_000 / TRIANGLES_PER_CUBE);
    model.setXray('test', true);

    model.setPartTints(new Map([[0, '#ff0000']]));

    expect(listDrawnPasses(model)).toEqual([TRANSLUCENT, EDGES]);
  });
});

describe('the first section', () => {
  /** Each step of work exceeds the deadline of its slice. */
  async function cutCubes(partCount) {
    const model = await createDistinctCubes(partCount);
    let nowMs = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
    model.setSectionPlane(new Plane());
    return model;
  }

  test('caps a small model synchronously', async () => {
    expect(listDrawnPasses(await cutCubes(10))).toContain(CAPS);
  });

  test('caps a large model in a later task', async () => {
    const model = await cutCubes(600);
    expect(listDrawnPasses(model)).not.toContain(CAPS);

    await new Promise(resolve => model.addEventListener('change', resolve));

    expect(listDrawnPasses(model)).toContain(CAPS);
  });

  test.each([
    ['the section is removed', model => model.setSectionPlane(null)],
    ['the model is disposed of', model => model.dispose()],
  ])('draws no caps if %s between slices', async (_name, changeModel) => {
    const model = await cutCubes(600);

    changeModel(model);
    await model.renderPasses.capsPromise;

    expect(listDrawnPasses(model)).not.toContain(CAPS);
  });
});
