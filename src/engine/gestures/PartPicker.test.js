import {createBoxGeometry} from '../model/__fixtures__/testModels';
import {createTestGestures} from './__fixtures__/testGestures';

const GLASS = [1, 1, 1, 0.3];

/** Concentric cubes, from the outside: two of glass and two opaque ones. */
async function createNestedCubes() {
  const gestures = await createTestGestures({
    parts: [[0.4, GLASS], [0.3, GLASS], [0.2], [0.1]].map(([side, color]) => ({
      geometry: createBoxGeometry([side, side, side], color),
    })),
  });
  const {controller, scene, getPartWorldPoint} = gestures;
  const center = scene.projectPoint(getPartWorldPoint('part3'));

  /** Returns the selected part after a tap at each offset from the centre. */
  function tapAtOffsets(offsetsPoints) {
    return offsetsPoints.map(deltaX => {
      controller.handleTap({x: center.x + deltaX, y: center.y});
      return scene.sceneSelection.selection.partId;
    });
  }
  return {...gestures, center, tapAtOffsets};
}

test('repeated taps cycle through translucent parts and the first opaque one', async () => {
  const {tapAtOffsets} = await createNestedCubes();

  expect(tapAtOffsets([0, 5, -5, 0])).toEqual([
    'part0',
    'part1',
    'part2',
    'part0',
  ]);
});

test('repeated taps reach every part in X-ray', async () => {
  const {scene, tapAtOffsets} = await createNestedCubes();

  scene.getBatchedModel('model').setXray('test', true);

  expect(tapAtOffsets([0, 0, 0, 0])).toEqual([
    'part0',
    'part1',
    'part2',
    'part3',
  ]);
});

test('a tap at another point selects the nearest part', async () => {
  const {tapAtOffsets} = await createNestedCubes();

  expect(tapAtOffsets([0, 0, 40])).toEqual(['part0', 'part1', 'part0']);
});

test('a drag moves the selected part behind translucent ones', async () => {
  const {center, getLayout, performDrag, tapAtOffsets} =
    await createNestedCubes();
  tapAtOffsets([0, 0, 0]);

  performDrag(center, 50, 0);

  expect(Object.keys(getLayout().partTransforms)).toEqual(['part2']);
});
