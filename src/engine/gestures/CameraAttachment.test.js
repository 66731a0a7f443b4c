import {expectVectorCloseTo} from '../scene/__fixtures__/testScene';
import {createTestGestures} from './__fixtures__/testGestures';

const EMPTY_POINT = {x: 10, y: 10};

describe('a long press', () => {
  async function attachPart() {
    const gestures = await createTestGestures();
    gestures.controller.handleLongPress(gestures.selectPart('part2'));
    gestures.moveCamera([2, 1.5, 2], [4, 1, 0]);
    gestures.drawUntilIdle();
    return gestures;
  }

  const SCREEN_CENTER = {
    x: expect.closeTo(200),
    y: expect.closeTo(400),
    isVisible: true,
  };

  test('makes the selected part follow the camera', async () => {
    const {scene, getPartWorldPoint} = await attachPart();
    expect(scene.projectPoint(getPartWorldPoint('part2'))).toEqual(
      SCREEN_CENTER,
    );
  });

  test('makes the whole model follow when no part is selected', async () => {
    const gestures = await createTestGestures();
    gestures.controller.handleLongPress(gestures.getPartScreenPoint('part0'));
    gestures.moveCamera([2, 1.5, 2], [4, 1, 0]);
    gestures.drawUntilIdle();
    expect(
      gestures.scene.projectPoint(gestures.getPartWorldPoint('part1')),
    ).toEqual(SCREEN_CENTER);
  });

  test('lets a drag rotate the part about its centre', async () => {
    const {performDrag, getPartScreenPoint, getPartWorldPoint} =
      await attachPart();
    const center = getPartWorldPoint('part2').toArray();
    const facePoint = getPartScreenPoint('part2');
    performDrag(EMPTY_POINT, -100, 0);
    expect(getPartScreenPoint('part2').x).toBeLessThan(facePoint.x - 50);
    expectVectorCloseTo(getPartWorldPoint('part2'), center);
  });

  test('commits the part transform with keepsTransform', async () => {
    const {controller, drawUntilIdle, getPartWorldPoint} = await attachPart();
    const attachedPoint = getPartWorldPoint('part2').toArray();
    controller.releaseAttachment({keepsTransform: true});
    drawUntilIdle();
    expectVectorCloseTo(getPartWorldPoint('part2'), attachedPoint);
  });

  test('ends when the view mode changes', async () => {
    const {scene, delegate, drawUntilIdle} = await attachPart();
    scene.setViewMode('3d');
    drawUntilIdle();
    expect(delegate.onAttachmentChange).toHaveBeenLastCalledWith(null);
  });

  test('ends when the part is deleted in CAD', async () => {
    const {delegate, swapParts, drawUntilIdle} = await attachPart();
    await swapParts([{size: [0.1, 0.1, 0.1]}]);
    drawUntilIdle();
    expect(delegate.onAttachmentChange).toHaveBeenLastCalledWith(null);
  });
});
