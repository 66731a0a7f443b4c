import {Box3, Matrix4, Vector3} from 'three';

import {createTestGestures} from '../gestures/__fixtures__/testGestures';
import {
  createTestModel,
  createTubeGeometry,
} from '../model/__fixtures__/testModels';
import {moveWithParent} from '../placement';
import {getMountShift, ModelPosition} from '../position';
import {
  CEILING,
  expectVectorCloseTo,
  FLOOR,
  VIEWPORT,
  WALL,
} from './__fixtures__/testScene';

// Its top is at y = 0.2.
const PLINTH_PARTS = [{size: [0.4, 0.4, 0.2]}];
const SHIFTED_PLINTH_PARTS = [{...PLINTH_PARTS[0], position: [0.5, 0.3, 0]}];
const TWO_SLABS = [-0.05, 0.05].map(z => ({
  size: [0.4, 0.4, 0.1],
  position: [0, 0, z],
}));
const HALF_TURN = {translation: [0, 0, 0], rotation: [1, 0, 0, 0]};

/** A scene with the model 'model' and an unplaced 0.1 m cube, 'child'. */
async function createTwoModels(parts = PLINTH_PARTS) {
  const gestures = await createTestGestures({parts});
  const {scene, drawUntilIdle, getModel, moveCamera} = gestures;
  const child = {
    ...getModel(),
    layout: {...getModel().layout, id: 'child', offset: null},
    batchedModel: await createTestModel([{size: [0.1, 0.1, 0.1]}]),
  };
  scene.setModels([getModel(), child]);

  function previewModel(modelId, target, position = [0, 0.9, 1]) {
    scene.setPlacementRequest({kind: 'model', modelId});
    moveCamera(position, target);
    drawUntilIdle();
    return scene.planPlacementTap(VIEWPORT.width / 2, VIEWPORT.height / 2)
      .changes;
  }
  const getChildBounds = () =>
    child.batchedModel
      .getDrawnBounds(new Box3())
      .applyMatrix4(child.batchedModel.matrixWorld);
  return {...gestures, child, previewModel, getChildBounds};
}

describe('the placement preview', () => {
  test.each([
    ['top', [0.1, 0.2, 0], [0.05, 0.2, -0.05]],
    ['front', [0.1, 0.1, 0.2], [0.05, 0.05, 0.2]],
  ])(
    'mounts a model on the %s face of another',
    async (_name, target, expectedMin) => {
      const {previewModel, getChildBounds} = await createTwoModels();
      expect(previewModel('child', target, [0.1, 0.9, 1]).parentModelId).toBe(
        'model',
      );
      expectVectorCloseTo(getChildBounds().min, expectedMin);
    },
  );

  test('is drawn on a moved part, and plans the offset for that part at rest', async () => {
    const {scene, child, changeLayout, getModel, previewModel, getChildBounds} =
      await createTwoModels();
    const part0 = {translation: [0, 0, 0.1], rotation: [0, 0, 0, 1]};
    changeLayout({partTransforms: {part0}});
    scene.setModels([getModel(), child]);
    expectVectorCloseTo(previewModel('child', [0, 0.3, 0]).offset, [0, 0.2, 0]);
    expect(getChildBounds().min.y).toBeCloseTo(0.3, 4);
  });

  test('keeps the slope of a face', async () => {
    const matrix = new Matrix4().makeRotationX(0.3);
    const {previewModel} = await createTwoModels([
      {size: [0.4, 0.4, 0.2], matrix},
    ]);
    const {surfaceNormal} = previewModel('child', [0, 0.25, 0]);
    expectVectorCloseTo(surfaceNormal, [0, Math.cos(0.3), Math.sin(0.3)]);
  });

  test.each([
    [
      'curved',
      {
        geometry: createTubeGeometry({
          outerDiameter: 0.3,
          innerDiameter: 0.1,
          length: 0.5,
        }),
      },
    ],
    ['much smaller', {size: [0.01, 0.01, 0.01]}],
  ])('ignores a %s face', async (_title, part) => {
    const {previewModel} = await createTwoModels([part]);
    expect(previewModel('child', [0, 0.005, 0]).parentModelId).toBeNull();
  });

  test('hangs a model upright from a ceiling', async () => {
    const {scene, previewModel, getChildBounds} = await createTwoModels();
    scene.setPlanes([FLOOR, CEILING]);
    expect(previewModel('child', [0, 2.4, 0]).upAxis).toBe('-z');
    expectVectorCloseTo(getChildBounds().max, [0.05, 2.4, 0.05]);
  });

  test('turns the front of a model on a ceiling to the viewer', async () => {
    const {scene, previewModel} = await createTwoModels();
    scene.setPlanes([FLOOR, CEILING]);
    expect(previewModel('child', [0, 2.4, 0.8]).rotationY).toBeCloseTo(0);
  });

  test('restores a raised model at its height', async () => {
    const {scene, changeLayout, drawUntilIdle, getWorldBounds} =
      await createTestGestures({origin: null});
    changeLayout({offset: {x: 0, y: 0.3, z: 0}, elevationMeters: 0.3});
    scene.setPlacementRequest({kind: 'origin'});
    drawUntilIdle();
    expect(getWorldBounds().min.y).toBeCloseTo(0.3, 6);
  });
});

describe('a mounted model', () => {
  async function createMountedPair(parts = PLINTH_PARTS) {
    const models = await createTwoModels(parts);
    const {scene, child, getModel} = models;
    child.layout = {
      ...child.layout,
      ...models.previewModel('child', [0.1, 0.2, -0.1]),
    };
    scene.setPlacementRequest(null);
    scene.setModels([child, getModel()]);
    models.drawUntilIdle();
    const getRelativeMatrix = () =>
      getModel()
        .batchedModel.matrixWorld.clone()
        .invert()
        .multiply(child.batchedModel.matrixWorld).elements;
    const expected = getRelativeMatrix().map(value => expect.closeTo(value, 6));
    const startBounds = models.getChildBounds();

    function expectMovedWithParent() {
      expect(
        models.getChildBounds().min.distanceTo(startBounds.min),
      ).toBeGreaterThan(0.01);
      expect(getRelativeMatrix()).toEqual(expected);
    }

    async function changeParent(changes, nextParts = parts) {
      await models.swapParts(nextParts);
      models.changeLayout(changes);
      scene.setModels([child, getModel()]);
      models.drawUntilIdle();
    }
    return {...models, changeParent, expectMovedWithParent};
  }

  test('follows a running drag', async () => {
    const {startDrag, getPartScreenPoint, expectMovedWithParent} =
      await createMountedPair();
    startDrag(getPartScreenPoint('part0'), 80, 20);
    expectMovedWithParent();
  });

  test('follows a running pinch and twist', async () => {
    const {controller, drawFrame, expectMovedWithParent} =
      await createMountedPair();
    controller.beginTransform();
    controller.updateTransform({pinchRatio: 0.5, twistRadians: 1});
    drawFrame();
    expectMovedWithParent();
  });

  test('follows a parent that is attached to the camera', async () => {
    const {
      controller,
      drawUntilIdle,
      getPartScreenPoint,
      expectMovedWithParent,
    } = await createMountedPair();
    controller.handleLongPress(getPartScreenPoint('part0'));
    drawUntilIdle();
    expectMovedWithParent();
  });

  test('follows in each frame while its parent eases', async () => {
    const {scene, child, drawFrame, getModel, expectMovedWithParent} =
      await createMountedPair();
    const layout = {...getModel().layout, rotationY: 170};
    scene.setModels([
      {...getModel(), layout},
      {
        ...child,
        layout: moveWithParent(child.layout, getModel().layout, layout),
      },
    ]);
    do {
      drawFrame();
      expectMovedWithParent();
    } while (scene.isFrameRequested);
  });

  test('follows the lift and the offset of an exploded part', async () => {
    const models = await createMountedPair(TWO_SLABS);
    await models.changeParent({explode: 0.5});
    const {max} = models.getWorldBounds();
    expect(max.y).toBeGreaterThan(0.5);
    expect(models.getChildBounds().min.y).toBeCloseTo(max.y, 4);
  });

  test('follows a part that turns over', async () => {
    const models = await createMountedPair();
    await models.changeParent({partTransforms: {part0: HALF_TURN}});
    expectVectorCloseTo(
      models.getChildBounds().getCenter(new Vector3()),
      [0.1, -0.05, 0.1],
    );
  });

  test.each([0.25, 0.12])(
    'follows a face that a CAD edit moves to %d m',
    async heightMeters => {
      const models = await createMountedPair();
      const position = [0, 0, heightMeters / 2 - 0.1];
      await models.changeParent({}, [
        {size: [0.4, 0.4, heightMeters], position},
      ]);
      expect(models.getChildBounds().min.y).toBeCloseTo(heightMeters, 4);
    },
  );

  test('follows a part that a CAD edit moves sideways', async () => {
    const models = await createMountedPair();
    await models.changeParent({}, SHIFTED_PLINTH_PARTS);
    expectVectorCloseTo(
      models.getChildBounds().getCenter(new Vector3()),
      [0.6, 0.25, -0.4],
    );
  });

  test('ignores a sideways edit if its mount has no model point', async () => {
    const models = await createMountedPair();
    delete models.child.layout.mountPoint.modelPoint;
    await models.changeParent({}, SHIFTED_PLINTH_PARTS);
    expectVectorCloseTo(
      models.getChildBounds().getCenter(new Vector3()),
      [0.1, 0.25, -0.1],
    );
  });

  test('has the wall gap at which a CAD edit has left it', async () => {
    const {scene, child, changeParent, getChildBounds} =
      await createMountedPair();
    await changeParent({}, SHIFTED_PLINTH_PARTS);
    const {gapMeters} = new ModelPosition({
      placement: child.layout,
      batchedModel: child.batchedModel,
      mountShift: getMountShift(child.layout, scene.getModelNode('model')),
      origin: scene.spaceRoot.origin,
      planes: [WALL],
    });
    expect(gapMeters).toBeCloseTo(getChildBounds().min.z - WALL.center[2], 4);
  });

  test('stays in place if a CAD edit removes its part', async () => {
    const models = await createMountedPair(TWO_SLABS);
    await models.changeParent({}, TWO_SLABS.slice(0, 1));
    expect(models.getChildBounds().min.y).toBeCloseTo(0.2, 4);
  });

  test('follows the finger on a part that has turned', async () => {
    const models = await createMountedPair();
    const part0 = {translation: [0, 0, 0], rotation: [0, 0, 1, 0]};
    await models.changeParent({partTransforms: {part0}});
    const {min} = models.getChildBounds();
    models.startDrag(
      models.scene.projectPoint(new Vector3(-0.1, 0.3, 0.1)),
      60,
      0,
    );
    expect(models.getChildBounds().min.x - min.x).toBeGreaterThan(0.05);
  });

  test('is no surface for its own parent', async () => {
    const {previewModel, expectMovedWithParent} = await createMountedPair();
    expect(previewModel('model', [0.1, 0.3, -0.1]).parentModelId).toBeNull();
    expectMovedWithParent();
  });
});
