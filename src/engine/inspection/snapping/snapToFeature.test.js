import {Matrix4, Plane, Vector3} from 'three';
import {
  createTestModel,
  createTubeGeometry,
  roundValues,
} from '../../model/__fixtures__/testModels';
import {createTestScene} from '../__fixtures__/testScene';
import {matchExactLength, tapPart} from '../__fixtures__/testTaps';
import {measureFeatures} from '../measuring/measureFeatures';
import {getFeatureAxis, getFeaturePlane} from '../measuring/modelShapes';
import {refineFeature, snapToFeature} from './snapToFeature';

const TUBE_SIZE = {outerDiameter: 0.06, innerDiameter: 0.03, length: 0.01};
const TUBE = {geometry: createTubeGeometry(TUBE_SIZE)};
const ABOVE = [0, -3, 60];
const HOLE_TAP = [[0, 0, 5], ABOVE];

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

test.each([
  [-0.05, 'part1'],
  [0.05, 'part2'],
])(
  'a tap at x = %d passes through a housing to the selected %s',
  async (x, expectedId) => {
    const model = await createTestModel([
      {size: [0.3, 0.3, 0.3]},
      {size: [0.05, 0.05, 0.05], position: [-0.05, 0, 0]},
      {size: [0.05, 0.05, 0.05], position: [0.05, 0, 0]},
    ]);
    const scene = createTestScene(model, {position: [0, 0, 0.6]});
    const selection = {modelId: 'model', partIds: ['part1', 'part2']};

    const feature = snapToFeature(
      scene,
      scene.projectPoint(new Vector3(x, 0, 0.025)),
      selection,
    );

    expect(feature.partId).toBe(expectedId);
  },
);

test('a feature has no nested array, which Firestore refuses', async () => {
  const feature = tapPart(await createTestModel([TUBE]), HOLE_TAP);

  expect(JSON.stringify(feature)).not.toContain('[[');
});

test('a tap on a cut face is not refined once the section is off', async () => {
  const geometry = {...TUBE.geometry, sourceTriangleCount: 1000};
  const model = await createTestModel([{geometry}]);
  model.setSectionPlane(new Plane(new Vector3(0, 0, -1), 0));
  const feature = tapPart(model, [[22, 0, 0], ABOVE]);

  expect(refineFeature(feature, await createTestModel([TUBE]))).toBe(feature);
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
