import {
  createTestModel,
  createTubeGeometry,
} from '../../model/__fixtures__/testModels';
import {matchExactLength, tapPart} from '../__fixtures__/testTaps';
import {measureFeatures} from './measureFeatures';
import {restoreFeature, storeFeature} from './storedFeatures';

const TUBE_SIZE = {outerDiameter: 0.06, innerDiameter: 0.03, length: 0.01};
const geometry = createTubeGeometry(TUBE_SIZE);
const LEFT = {id: 'part0', cadPartId: 'JHD', geometry};
const RIGHT = {id: 'part1', cadPartId: 'JHH', geometry, position: [0.1, 0, 0]};
const UNSIGNED = {...LEFT, geometry: {...geometry, shapeSignature: null}};

async function createAssets(parts, studioKey) {
  return {
    batchedModel: await createTestModel(parts),
    partTree: {
      partCount: parts.length,
      getPartId: partIndex => parts[partIndex].id,
      getPartIndex: partId => parts.findIndex(({id}) => id === partId),
    },
    manifest: {
      studios: [{studioKey}],
      geometryIndices: [...parts.keys()],
      getSource: index => ({studioIndex: 0, partId: parts[index].cadPartId}),
    },
  };
}

/** Stores the hole of each of `previousParts`, and restores it on `nextParts`. */
async function restoreHoles(
  previousParts,
  nextParts,
  {elementKind = 'assembly', studioKey = 'edited'} = {},
) {
  const previous = await createAssets(previousParts, 'original');
  const next = await createAssets(nextParts, studioKey);
  return previousParts.map((_part, partIndex) => {
    const tap = [[0, 0, 5], [0, -3, 60], partIndex];
    const stored = storeFeature(tapPart(previous.batchedModel, tap), previous);
    return restoreFeature(stored, next, {modelId: 'model', elementKind});
  });
}

test('follows a part to another index and pose', async () => {
  const holes = await restoreHoles(
    [LEFT, RIGHT],
    [{...RIGHT, position: [0, 0.125, 0]}, LEFT],
  );

  expect(measureFeatures(holes.map(({feature}) => feature))).toEqual(
    matchExactLength('parallelDistance', 125),
  );
});

test('follows a renamed part of a Part Studio', async () => {
  const [hole] = await restoreHoles([LEFT], [RIGHT, {...LEFT, id: 'Sleeve'}], {
    elementKind: 'partStudio',
  });

  expect(hole.feature).toMatchObject({partId: 'Sleeve', partIndex: 1});
});

test('does not move to another instance of a deleted assembly part', async () => {
  const [hole] = await restoreHoles([LEFT], [{...LEFT, id: 'other'}]);

  expect(hole.status).toBe('outdated');
});

test.each([{innerDiameter: 0.03005}, {length: 0.01005}])(
  'is outdated after the 0.05 mm change %j',
  async change => {
    const [hole] = await restoreHoles(
      [LEFT],
      [{...LEFT, geometry: createTubeGeometry({...TUBE_SIZE, ...change})}],
    );

    expect(hole.status).toBe('outdated');
  },
);

test('is pending while its part has no geometry', async () => {
  const [hole] = await restoreHoles([LEFT], [{...LEFT, geometry: null}, RIGHT]);

  expect(hole.status).toBe('pending');
});

test.each([
  ['current', 'original'],
  ['outdated', 'edited'],
])('without a signature, is %s in the %s studio', async (status, studioKey) => {
  const [hole] = await restoreHoles([UNSIGNED], [LEFT], {studioKey});

  expect(hole.status).toBe(status);
});
