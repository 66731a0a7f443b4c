import * as fc from 'fast-check';
import {Vector3} from 'three';

import {expectVectorCloseTo} from '../scene/__fixtures__/testScene';
import {createTestGestures} from './__fixtures__/testGestures';

const EMPTY_POINT = {x: 10, y: 10};

describe('a tap', () => {
  test('selects the part under the finger', async () => {
    const {delegate, selectPart} = await createTestGestures();
    selectPart('part1');
    expect(delegate.onSelect).toHaveBeenCalledWith(
      expect.objectContaining({partId: 'part1'}),
    );
  });

  test('deselects on empty space', async () => {
    const {controller, delegate} = await createTestGestures();
    controller.handleTap(EMPTY_POINT);
    expect(delegate.onSelect).toHaveBeenCalledWith(null);
  });

  test('places, and does not select, while a model awaits placement', async () => {
    const {scene, delegate, controller} = await createTestGestures();
    scene.setPlacementRequest({kind: 'model', modelId: 'other'});
    controller.handleTap({x: 200, y: 380});
    expect(delegate.onSurfaceTap).toHaveBeenCalledWith({x: 200, y: 380});
    expect(delegate.onSelect).not.toHaveBeenCalled();
  });
});

describe('a drag', () => {
  test.each([1, 0.25])(
    'keeps the selected part under the finger at scale %d',
    async scale => {
      const {selectPart, performDrag, getPartScreenPoint} =
        await createTestGestures({
          layout: {scale, rotationY: 30, explode: 0.4},
        });
      const start = selectPart('part2');
      performDrag(start, 80, -50);
      expect(getPartScreenPoint('part2')).toMatchObject({
        x: expect.closeTo(start.x + 80, 1),
        y: expect.closeTo(start.y - 50, 1),
      });
    },
  );

  test('from another part slides the model along the floor', async () => {
    const {selectPart, performDrag, getPartScreenPoint, getLayout} =
      await createTestGestures();
    selectPart('part2');
    performDrag(getPartScreenPoint('part0'), 80, -50);
    const {x, y, z} = getLayout().offset;
    expect([Math.sign(x), y, Math.sign(z)]).toEqual([1, 0, -1]);
  });

  test('moves nothing when it activates away from the touch point', async () => {
    const {controller, getPartScreenPoint, getLayout} =
      await createTestGestures();
    const touchPoint = getPartScreenPoint('part0');
    controller.beginDrag(touchPoint, {...touchPoint, x: touchPoint.x + 12});
    controller.endDrag(true);
    expectVectorCloseTo(getLayout().offset, [0, 0, 0], 9);
  });

  test('stays within 4 m at and above the horizon', async () => {
    const gestures = await createTestGestures();
    const deltas = fc.integer({min: -800, max: 800});
    fc.assert(
      fc.property(
        fc.double({min: 0.01, max: 1, noNaN: true}),
        deltas,
        deltas,
        (eyeHeight, deltaX, deltaY) => {
          gestures.changeLayout({offset: {x: 0, y: 0, z: 0}});
          gestures.moveCamera([0, eyeHeight, 1], [0, 0.25, 0]);
          gestures.drawUntilIdle();
          gestures.performDrag(
            gestures.getPartScreenPoint('part2'),
            deltaX,
            deltaY,
          );
          expect(
            new Vector3().copy(gestures.getLayout().offset).length(),
          ).toBeLessThan(4);
        },
      ),
      {seed: 20270109},
    );
  });

  test('commits once, when the finger lifts', async () => {
    const {delegate, performDrag, getPartScreenPoint} =
      await createTestGestures();
    performDrag(getPartScreenPoint('part0'), 80, 0);
    expect(delegate.onCommit).toHaveBeenCalledTimes(1);
  });

  test('restores the part transform when it is cancelled', async () => {
    const gestures = await createTestGestures();
    const restPoint = gestures.getPartWorldPoint('part2');
    gestures.startDrag(gestures.selectPart('part2'), 80, 0);
    gestures.controller.endDrag(false);
    gestures.drawUntilIdle();
    expect(gestures.getPartWorldPoint('part2')).toEqual(restPoint);
  });

  test('is committed when a second finger follows', async () => {
    const gestures = await createTestGestures();
    gestures.startDrag(gestures.getPartScreenPoint('part0'), 120, 0);
    const draggedPoint = gestures.getPartWorldPoint('part0').toArray();
    gestures.controller.beginTransform();
    gestures.drawUntilIdle();
    expectVectorCloseTo(gestures.getPartWorldPoint('part0'), draggedPoint);
  });

  test('is discarded when it is only the first finger of a pinch', async () => {
    const gestures = await createTestGestures();
    gestures.startDrag(gestures.getPartScreenPoint('part0'), 20, 0);
    gestures.controller.beginTransform();
    expect(gestures.delegate.onCommit).not.toHaveBeenCalled();
  });

  test('commits nothing for a part that a live update has removed', async () => {
    const gestures = await createTestGestures();
    gestures.startDrag(gestures.selectPart('part2'), 80, 0);
    await gestures.swapParts([{size: [0.1, 0.1, 0.1]}]);
    gestures.controller.endDrag(true);
    expect(gestures.delegate.onCommit).not.toHaveBeenCalled();
  });

  test('orbits a lone model in the 3D view', async () => {
    const {scene, delegate, drawUntilIdle, performDrag} =
      await createTestGestures();
    scene.setViewMode('3d');
    drawUntilIdle();
    const startPosition = scene.camera.position.clone();
    performDrag({x: 200, y: 400}, 100, 0);
    expect(scene.camera.position.x).toBeLessThan(startPosition.x - 0.1);
    expect(delegate.onCommit).not.toHaveBeenCalled();
  });
});

describe('a framed part inside a housing', () => {
  async function frameInnerPart() {
    const gestures = await createTestGestures({
      parts: [{size: [0.3, 0.3, 0.3]}, {size: [0.1, 0.1, 0.1]}],
    });
    gestures.scene.setSelection({
      modelId: 'model',
      partId: 'part1',
      isFramed: true,
    });
    return {...gestures, point: gestures.getPartScreenPoint('part1')};
  }

  test('is moved by a drag', async () => {
    const {performDrag, getLayout, point} = await frameInnerPart();
    performDrag(point, 80, 0);
    expect(Object.keys(getLayout().partTransforms)).toEqual(['part1']);
  });

  test('is attached by a long press', async () => {
    const {controller, delegate, point} = await frameInnerPart();
    controller.handleLongPress(point);
    expect(delegate.onAttachmentChange).toHaveBeenCalledWith({
      modelId: 'model',
      partId: 'part1',
    });
  });
});

describe('two fingers', () => {
  test.each([
    [0.001, 0.01],
    [50, 1],
  ])('pinching by %d stops at scale %d', async (pinchRatio, expectedScale) => {
    const {performTransform, getLayout} = await createTestGestures({
      layout: {scale: 0.25},
    });
    performTransform({pinchRatio});
    expect(getLayout().scale).toBe(expectedScale);
  });

  test('leave a locked scale at 1:1', async () => {
    const {performTransform, getLayout} = await createTestGestures({
      delegate: {isScaleLocked: () => true},
    });
    performTransform({pinchRatio: 0.5});
    expect(getLayout().scale).toBe(1);
  });

  test('turn the model clockwise with a clockwise twist', async () => {
    const {performTransform, getLayout} = await createTestGestures();
    performTransform({twistRadians: Math.PI / 2});
    expect(getLayout().rotationY).toBeCloseTo(-90, -1);
  });

  test('keep the scale exact for a pinch inside the dead zone', async () => {
    const {performTransform, getLayout} = await createTestGestures({
      layout: {scale: 0.1},
    });
    performTransform({twistRadians: 1, pinchRatio: 0.97});
    expect(getLayout().scale).toBe(0.1);
  });
});

test('a guest changes nothing by dragging, pinching or pressing', async () => {
  const gestures = await createTestGestures({
    delegate: {canEditLayout: () => false},
  });
  const point = gestures.selectPart('part2');
  gestures.performDrag(point, 80, 0);
  gestures.performTransform({pinchRatio: 0.5});
  gestures.controller.handleLongPress(point);
  expect(gestures.delegate.onCommit).not.toHaveBeenCalled();
  expect(gestures.delegate.onAttachmentChange).not.toHaveBeenCalled();
});
