import * as fc from 'fast-check';

import {createTestGestures} from './__fixtures__/testGestures';

const GESTURE_COUNT = 500;
const PART_IDS = ['part0', 'part1', 'part2'];

const GESTURES = {
  tap: ({controller}, {point}) => controller.handleTap(point),
  longPress: ({controller}, {point}) => controller.handleLongPress(point),
  release: ({controller}, {isCompleted}) =>
    controller.releaseAttachment({keepsTransform: isCompleted}),
  explode: ({changeLayout}, {fraction}) => changeLayout({explode: fraction}),
  drag({controller, startDrag}, {point, deltaX, deltaY, isCompleted}) {
    startDrag(point, deltaX, deltaY);
    controller.endDrag(isCompleted);
  },
  partDrag(gestures, input) {
    GESTURES.tap(gestures, input);
    GESTURES.drag(gestures, input);
  },
  transform({controller, drawFrame}, input) {
    controller.beginTransform(input.point);
    controller.updateTransform(input);
    drawFrame();
    controller.endTransform(input.isCompleted);
  },
  dragInterruptedByTransform(gestures, input) {
    gestures.startDrag(input.point, input.deltaX, input.deltaY);
    GESTURES.transform(gestures, input);
    gestures.controller.endDrag(input.isCompleted);
  },
  dragInterruptedByViewChange(gestures, input) {
    gestures.startDrag(input.point, input.deltaX, input.deltaY);
    gestures.scene.setViewMode(input.fraction < 0.3 ? '3d' : 'ar');
    gestures.drawFrame();
    gestures.controller.endDrag(input.isCompleted);
  },
};

const createDecimals = (min, max) =>
  fc.integer({min: min * 100, max: max * 100}).map(value => value / 100);

const inputs = fc.record({
  name: fc.constantFrom(...Object.keys(GESTURES)),
  partId: fc.constantFrom(...PART_IDS, null),
  deltaX: createDecimals(-400, 400),
  deltaY: createDecimals(-800, 800),
  pinchRatio: fc.oneof(createDecimals(0, 4), fc.constantFrom(0, NaN, Infinity)),
  twistRadians: createDecimals(-7, 7),
  fraction: createDecimals(0, 1),
  isCompleted: fc.boolean(),
});

function getPartMatrices({scene}) {
  const batchedModel = scene.getBatchedModel('model');
  return PART_IDS.map(
    (_id, index) => batchedModel.getPartMatrix(index).elements,
  );
}

function aimAtPart({moveCamera, drawFrame, getPartWorldPoint}, partId) {
  const {x, y, z} = getPartWorldPoint(partId);
  moveCamera([x, y + 0.4, z + 0.7], [x, y, z]);
  drawFrame();
  return {x: 200, y: 400};
}

async function performMixedGestures(seed) {
  const gestures = await createTestGestures();
  const {controller, scene} = gestures;
  for (const input of fc.sample(inputs, {
    seed,
    numRuns: GESTURE_COUNT,
    unbiased: true,
  })) {
    const point = input.partId
      ? aimAtPart(gestures, input.partId)
      : {x: 5, y: 5};
    GESTURES[input.name](gestures, {...input, point});
    gestures.drawFrame();
  }
  controller.releaseAttachment();
  scene.setViewMode('ar');
  gestures.drawUntilIdle();
  jest.clearAllMocks();
  return gestures;
}

describe.each([1, 2, 3])(
  `after ${GESTURE_COUNT} mixed gestures with seed %d`,
  seed => {
    test('every transform is finite', async () => {
      const gestures = await performMixedGestures(seed);
      const {scene} = gestures;
      const values = [
        ...getPartMatrices(gestures).flat(),
        ...scene.getBatchedModel('model').matrixWorld.elements,
        ...scene.camera.projectionMatrix.elements,
        ...scene.cameraRig.orbit.getPose().position,
      ];
      expect(values.filter(value => !Number.isFinite(value))).toEqual([]);
    });

    test('a reset restores the parts exactly', async () => {
      const restMatrices = getPartMatrices(await createTestGestures());
      const gestures = await performMixedGestures(seed);
      expect(getPartMatrices(gestures)).not.toEqual(restMatrices);
      gestures.changeLayout({explode: 0, partTransforms: {}});
      gestures.drawUntilIdle();
      expect(getPartMatrices(gestures)).toEqual(restMatrices);
    });

    test.each([
      ['partDrag', 'partTransforms'],
      ['drag', 'offset'],
      ['transform', 'rotationY'],
    ])('%s still changes %s', async (name, field) => {
      const gestures = await performMixedGestures(seed);
      const previousValue = gestures.getLayout()[field];
      gestures.scene.setSelection(null);
      GESTURES[name](gestures, {
        point: aimAtPart(gestures, 'part2'),
        deltaX: 60,
        deltaY: 0,
        twistRadians: 1,
        isCompleted: true,
      });
      expect(gestures.getLayout()[field]).not.toEqual(previousValue);
    });

    test('a long press still attaches', async () => {
      const gestures = await performMixedGestures(seed);
      gestures.controller.handleLongPress(aimAtPart(gestures, 'part2'));
      expect(gestures.delegate.onAttachmentChange).toHaveBeenCalledWith(
        expect.objectContaining({modelId: 'model'}),
      );
    });
  },
);
