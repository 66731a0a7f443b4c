import {
  readExplodedView,
  writeExplodedView,
} from 'dryfit-functions/shared/explodedViewFormat';
import {delay} from 'es-toolkit';
import {Vector3} from 'three';

import {createDefinition} from '../../../functions/cad/manifest/__fixtures__/testDefinitions';
import {createTestPartTree} from '../explode/__fixtures__/testAssemblies';
import {createTestAssets} from '../kinematics/__fixtures__/testAssets';
import {getMechanism} from '../kinematics/Mechanism';
import {createTestModel, roundValues} from '../model/__fixtures__/testModels';
import {createTestScene, STACKED_CUBES} from './__fixtures__/testScene';

// A quarter turn about X, at (0.4, 0, 0.3).
const TURNED_ROWS = [1, 0, 0, 0.4, 0, 0, -1, 0, 0, 1, 0, 0.3];

function createLoadedView(transformsByPartId) {
  const parts = Object.entries(transformsByPartId).map(
    ([partId, transform]) => ({partId, transform}),
  );
  return {
    explodeStyle: 'cad:view',
    explodedView: readExplodedView(writeExplodedView({parts})),
  };
}

async function createExplodeScene() {
  const {scene, getModel, drawUntilIdle} = await createTestScene();
  let model = {...getModel(), partTree: createTestPartTree(STACKED_CUBES)};

  function changeModel(layout, fields) {
    model = {...model, ...fields, layout: {...model.layout, ...layout}};
    scene.setModels([model]);
  }

  async function settleModel(layout, fields) {
    changeModel(layout, fields);
    while (scene.isExplodePlanning('model')) {
      await delay(0);
    }
    drawUntilIdle();
  }

  return {
    changeModel,
    settleModel,
    getBatchedModel: () => model.batchedModel,
    getTopRows: () =>
      roundValues(
        model.batchedModel.getPartMatrix(2).transpose().elements.slice(0, 12),
      ),
  };
}

test.each([
  [0.01, 0.15],
  [0.5, 1.5 * Math.sqrt(3)],
])(
  'Radial moves a 1 m cube that is %f m off centre by %f m',
  async (distance, expected) => {
    const model = await createTestModel([{}, {position: [2 * distance, 0, 0]}]);

    model.setExplode(1);

    expect(model.getExplodeOffset(1, new Vector3()).x).toBeCloseTo(expected, 5);
  },
);

test('an exploded view at 100% gives the transform from CAD', async () => {
  const {settleModel, getTopRows} = await createExplodeScene();
  const loadedView = createLoadedView({
    part2: TURNED_ROWS,
    deletedPart: TURNED_ROWS,
  });

  await settleModel({explode: 1, explodeStyle: 'cad:view'}, {loadedView});

  expect(getTopRows()).toEqual(TURNED_ROWS);
});

test('a manual move adds to an exploded view', async () => {
  const {settleModel, getTopRows} = await createExplodeScene();
  const partTransforms = {
    part2: {translation: [0, 0, 0.5], rotation: [0, 0, 0, 1]},
  };

  await settleModel(
    {explode: 1, explodeStyle: 'cad:view', partTransforms},
    {loadedView: createLoadedView({part2: TURNED_ROWS})},
  );

  expect(getTopRows()).toEqual([...TURNED_ROWS.slice(0, 11), 0.8]);
});

test('lifts the model for a part that a view turns into the surface', async () => {
  const {settleModel, getBatchedModel} = await createExplodeScene();
  const root = Math.SQRT1_2;
  const loadedView = createLoadedView({
    part0: [1, 0, 0, 0, 0, root, -root, 0, 0, root, root, 0.05],
  });

  await settleModel({explode: 1, explodeStyle: 'cad:view'}, {loadedView});

  expect(getBatchedModel().position.z).toBeCloseTo(0.1 * root - 0.05, 5);
});

test.each(['assembly', 'cad:view'])(
  '0 restores the rest matrices exactly in the style %s',
  async explodeStyle => {
    const {settleModel, getBatchedModel} = await createExplodeScene();
    const restMatrix = getBatchedModel().getPartMatrix(2);
    await settleModel(
      {explode: 1, explodeStyle},
      {loadedView: createLoadedView({part2: TURNED_ROWS})},
    );
    expect(getBatchedModel().getPartMatrix(2)).not.toEqual(restMatrix);

    await settleModel({explode: 0});

    expect(getBatchedModel().getPartMatrix(2)).toEqual(restMatrix);
  },
);

test('keeps the previous style while a view loads', async () => {
  const {settleModel, getTopRows} = await createExplodeScene();
  await settleModel({explode: 1, explodeStyle: 'assembly'});
  const previousRows = getTopRows();

  await settleModel({explodeStyle: 'cad:view'});

  expect(getTopRows()).toEqual(previousRows);
});

test.each([
  ['a view that is unavailable', 'cad:view'],
  ['Radial', 'radial'],
])(
  'explodes radially when %s replaces a pending style',
  async (_title, explodeStyle) => {
    const {changeModel, settleModel, getTopRows} = await createExplodeScene();
    changeModel({explode: 1, explodeStyle: 'assembly'});
    changeModel(
      {explodeStyle},
      {loadedView: {explodeStyle: 'cad:view', explodedView: null}},
    );
    await delay(0);

    await settleModel();

    expect(getTopRows()[11]).toBeCloseTo(0.25 + 0.15 * Math.sqrt(3), 4);
  },
);

test('a rebuilt model stays apart before its own plan is ready', async () => {
  const {changeModel, settleModel, getTopRows} = await createExplodeScene();
  await settleModel({explode: 1, explodeStyle: 'assembly'});
  const previousRows = getTopRows();

  changeModel({}, {batchedModel: await createTestModel(STACKED_CUBES)});

  expect(getTopRows()).toEqual(previousRows);
});

test('plans again when a live update adds a part', async () => {
  const {settleModel} = await createExplodeScene();
  await settleModel({explode: 1, explodeStyle: 'assembly'});
  const parts = [
    ...STACKED_CUBES,
    {size: [0.1, 0.1, 0.1], position: [0, 0, 0.35]},
  ];
  const batchedModel = await createTestModel(parts);

  await settleModel({}, {batchedModel, partTree: createTestPartTree(parts)});

  expect(batchedModel.getPartBounds(3).min.z).toBeGreaterThan(
    batchedModel.getPartBounds(2).max.z + 0.01,
  );
});

/** The cubes, of which the upper two tip together about the lowest one's +Y edge. */
async function createHingedAssets() {
  const definition = createDefinition(
    STACKED_CUBES.map(({position}, index) => ({id: `part${index}`, position})),
  );
  const createEntity = (partId, z) => ({
    matedOccurrence: [partId],
    matedCS: {
      origin: [0, 0.05, z],
      xAxis: [0, 1, 0],
      yAxis: [0, 0, 1],
      zAxis: [1, 0, 0],
    },
  });
  const {rootAssembly} = definition;
  rootAssembly.occurrences.at(-1).fixed = true;
  rootAssembly.features = [
    {
      id: 'hinge',
      featureType: 'mate',
      featureData: {
        name: 'Hinge',
        mateType: 'REVOLUTE',
        matedEntities: [
          createEntity('part1', -0.05),
          createEntity('part0', 0.05),
        ],
      },
    },
    {
      id: 'group',
      featureType: 'mateGroup',
      featureData: {
        name: 'Top',
        occurrences: [{occurrence: ['part1']}, {occurrence: ['part2']}],
      },
    },
  ];
  const {manifest, partTree} = createTestAssets(definition);
  return {
    manifest,
    partTree,
    batchedModel: await createTestModel(STACKED_CUBES),
  };
}

test('By assembly follows the pose of a mechanism', async () => {
  const {settleModel, getBatchedModel} = await createExplodeScene();
  const assets = await createHingedAssets();
  const [{mate}] = getMechanism(assets.manifest).edges;
  await settleModel({explode: 1, explodeStyle: 'assembly'}, assets);

  await settleModel({mateValues: {[mate.key]: [-Math.PI / 2]}});

  const [middle, top] = [1, 2].map(index =>
    getBatchedModel().getPartBounds(index),
  );
  expect(top.min.y - middle.max.y).toBeGreaterThan(0.01);
  expect(top.min.z).toBeCloseTo(middle.min.z, 5);
});
