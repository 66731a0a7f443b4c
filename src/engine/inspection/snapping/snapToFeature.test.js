import {pick} from 'es-toolkit';
import {Matrix4} from 'three';
import {
  createTestModel,
  createTubeGeometry,
  roundValues,
} from '../../model/__fixtures__/testModels';
import {matchExactLength, tapPart} from '../__fixtures__/testTaps';
import {measureFeatures} from '../measuring/measureFeatures';
import {getFeatureAxis, getFeaturePlane} from '../measuring/modelShapes';
import {locateFeature, refineFeature} from './snapToFeature';

const TUBE_SIZE = {outerDiameter: 0.06, innerDiameter: 0.03, length: 0.01};
const TUBE = {geometry: createTubeGeometry(TUBE_SIZE)};
const ABOVE = [0, -3, 60];
const HOLE_TAP = [[0, 0, 5], ABOVE];

function storeFeature(feature) {
  return JSON.parse(
    JSON.stringify(pick(feature, ['modelId', 'partId', 'shape', 'reducedTap'])),
  );
}

async function createAssets(partsById) {
  return {
    batchedModel: await createTestModel(Object.values(partsById)),
    partTree: {getPartIndex: partId => Object.keys(partsById).indexOf(partId)},
  };
}

describe('a tap through a hole', () => {
  // A corner of the block lies on the hole's axis.
  const createModel = () =>
    createTestModel([
      TUBE,
      {size: [0.1, 0.1, 0.01], position: [0.05, 0.05, -0.012]},
    ]);

  test('selects the hole at its centre', async () => {
    expect(tapPart(await createModel(), HOLE_TAP).shape.kind).toBe('hole');
  });

  test('selects the part behind it away from the centre', async () => {
    expect(tapPart(await createModel(), [[7, 7, 5], ABOVE])).toMatchObject({
      partId: 'part1',
      shape: {kind: 'face'},
    });
  });

  test('selects the hole wherever nothing lies behind it', async () => {
    expect(tapPart(await createModel(), [[-7, -7, 5], ABOVE]).shape.kind).toBe(
      'hole',
    );
  });
});

describe('a stored feature', () => {
  async function storeHoles() {
    const model = await createTestModel([
      TUBE,
      {...TUBE, position: [0.1, 0, 0]},
    ]);
    return [0, 1].map(partIndex =>
      storeFeature(tapPart(model, [...HOLE_TAP, partIndex])),
    );
  }

  test('follows its part to another index and pose', async () => {
    const assets = await createAssets({
      part1: {...TUBE, position: [0, 0.125, 0]},
      part0: TUBE,
    });

    const features = (await storeHoles()).map(feature =>
      locateFeature(feature, assets),
    );

    expect(measureFeatures(features)).toEqual(
      matchExactLength('parallelDistance', 125),
    );
  });

  test('is not located once its part is deleted', async () => {
    const [feature] = await storeHoles();

    expect(
      locateFeature(feature, await createAssets({part1: TUBE})),
    ).toBeNull();
  });

  test('has no nested array, which Firestore refuses', async () => {
    expect(JSON.stringify(await storeHoles())).not.toContain('[[');
  });
});

test('a hole tapped at reduced detail becomes exact at full detail', async () => {
  const geometry = {
    ...createTubeGeometry({...TUBE_SIZE, segmentCount: 9}),
    sourceTriangleCount: TUBE.geometry.triangleCount,
  };
  const feature = tapPart(await createTestModel([{geometry}]), HOLE_TAP);

  const refinedFeature = refineFeature(feature, await createTestModel([TUBE]));

  expect(measureFeatures([feature]).isApproximate).toBe(true);
  expect(measureFeatures([refinedFeature])).toEqual(
    matchExactLength('diameter', 30),
  );
});

describe('in the model frame', () => {
  const matrix = new Matrix4().makeRotationY(Math.PI / 2).setPosition(1, 2, 3);
  const createModel = () => createTestModel([{...TUBE, matrix}]);

  test('a hole exposes its axis', async () => {
    const {origin, direction} = getFeatureAxis(
      tapPart(await createModel(), HOLE_TAP),
    );

    expect(roundValues([...origin, Math.abs(direction.x)])).toEqual([
      1, 2, 3, 1,
    ]);
  });

  test('a face exposes its outward plane', async () => {
    const {normal, constant} = getFeaturePlane(
      tapPart(await createModel(), [[22, 0, 5], ABOVE]),
    );

    expect(roundValues([...normal, constant])).toEqual([1, 0, 0, -1.005]);
  });
});
