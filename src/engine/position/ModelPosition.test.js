import {createTubeGeometry} from '../model/__fixtures__/testModels';
import {getPivotPoint} from '../placement';
import {
  CEILING,
  createTestScene,
  DESK,
  expectVectorCloseTo,
  FLOOR,
  WALL,
} from '../scene/__fixtures__/testScene';
import {ModelPosition} from './ModelPosition';

// WALL is z = -2, and the space is turned by 30° against it.
const ORIGIN = {position: [0, 0, 0], headingDegrees: 30};
const BENCH_PARTS = [{size: [2, 0.8, 1], position: [5, 6, 7]}];
const SIDE_WALL = {
  ...WALL,
  id: 'side',
  center: [3, 1, 0],
  normal: [-1, 0, 0],
  outline: WALL.outline.map(([x, y]) => [3, y, x]),
};

async function createTestPosition({
  parts = BENCH_PARTS,
  origin = ORIGIN,
  layout = {},
  planes = [FLOOR, WALL, SIDE_WALL, CEILING],
} = {}) {
  const testScene = await createTestScene({parts, origin});
  const {batchedModel} = testScene.getModel();
  const pivotPoint = getPivotPoint(
    batchedModel.restBounds,
    layout.upAxis ?? '+z',
  );
  testScene.changeLayout({...layout, pivotPoint});
  const getPosition = options =>
    new ModelPosition({
      placement: testScene.getLayout(),
      batchedModel,
      origin,
      planes,
      ...options,
    });

  /** Returns the world box of the model as drawn afterwards. */
  function applyPlan(getChanges, options) {
    testScene.changeLayout(getChanges(getPosition(options)));
    testScene.drawUntilIdle();
    return testScene.getWorldBounds();
  }
  return {getPosition, applyPlan};
}

describe('on a floor', () => {
  test('measures to the nearest wall from the nearest corner', async () => {
    const {getPosition} = await createTestPosition();
    const {angleDegrees, gapMeters, heightMeters} = getPosition();
    const cornerDepthMeters =
      1 * Math.sin(Math.PI / 6) + 0.4 * Math.cos(Math.PI / 6);
    expect([angleDegrees, gapMeters, heightMeters]).toEqual([
      30,
      expect.closeTo(2 - cornerDepthMeters, 4),
      0,
    ]);
  });

  test('measures to a round model, not to its box', async () => {
    const geometry = createTubeGeometry({
      outerDiameter: 1,
      innerDiameter: 0.5,
      length: 1,
      segmentCount: 36,
    });
    const {getPosition} = await createTestPosition({parts: [{geometry}]});
    expect(getPosition().gapMeters).toBeCloseTo(1.5, 4);
  });

  test('squaring keeps a gap that was set before', async () => {
    const {applyPlan} = await createTestPosition();
    applyPlan(position => position.planGap(0.05));
    const {min, max} = applyPlan(position => position.planRightAngle());
    expectVectorCloseTo(min, [-1, 0, -1.95]);
    expectVectorCloseTo(max, [1, 1, -1.15]);
  });

  test('a gap to a second wall keeps the gap to the first', async () => {
    const {applyPlan} = await createTestPosition();
    applyPlan(position => position.planGap(0.05));
    const {min, max} = applyPlan(position => position.planGap(0.1), {
      wallId: 'side',
    });
    expect([min.z, max.x]).toEqual([
      expect.closeTo(-1.95, 4),
      expect.closeTo(2.9, 4),
    ]);
  });

  test('a turn onto the left side keeps the gap and the floor contact', async () => {
    const {applyPlan} = await createTestPosition();
    applyPlan(position => position.planGap(0.05));
    const {min, max} = applyPlan(position => position.planUpAxis('+x'));
    expect([min.z, min.y, max.y]).toEqual(
      [-1.95, 0, 2].map(value => expect.closeTo(value, 4)),
    );
  });

  test('a height raises the model without any plane', async () => {
    const {applyPlan, getPosition} = await createTestPosition({planes: []});
    applyPlan(position => position.planHeight(1));
    const {min} = applyPlan(position => position.planHeight(0.3));
    expect([min.y, getPosition().heightMeters]).toEqual([
      expect.closeTo(0.3, 6),
      0.3,
    ]);
  });

  test.each([
    ['on a desk', 0, 0],
    ['slid off a desk', 2, 0.74],
  ])(
    'the height of a model %s is from the surface below',
    async (_title, x, expected) => {
      const {getPosition} = await createTestPosition({
        planes: [FLOOR, DESK],
        layout: {offset: {x, y: 0.74, z: 0}},
      });
      expect(getPosition().heightMeters).toBeCloseTo(expected, 6);
    },
  );
});

test('on a wall, the gap and the height are set independently', async () => {
  const {applyPlan} = await createTestPosition({
    origin: {position: [0, 1, -2], headingDegrees: 0},
    layout: {upAxis: '-y', surfaceNormal: {x: 0, y: 0, z: 1}},
  });
  applyPlan(position => position.planGap(0.02));
  const {min} = applyPlan(position => position.planHeight(1.2));
  expectVectorCloseTo(min, [-1, 1.2, -1.98]);
});

test('on a ceiling, a model is squared and lowered', async () => {
  const {applyPlan} = await createTestPosition({
    origin: {...ORIGIN, position: [0, 2.4, 0]},
    layout: {upAxis: '-z', surfaceNormal: {x: 0, y: -1, z: 0}},
  });
  applyPlan(position => position.planRightAngle());
  applyPlan(position => position.planGap(0.2));
  const {max} = applyPlan(position => position.planHeight(0.3));
  expectVectorCloseTo(max, [1, 2.1, -1]);
});
