import {
  DEFAULT_PLACEMENT,
  DEFAULT_VIEW_STATE,
} from 'dryfit-functions/shared/layoutSchema';
import {Box3, PerspectiveCamera, Vector3} from 'three';

import {createTestModel} from '../../model/__fixtures__/testModels';
import {getPivotPoint} from '../../placement';
import {SpaceScene} from '../SpaceScene';

export const VIEWPORT = {width: 400, height: 800};
export const FRAME_DURATION_MS = 1000 / 60;

export const FLOOR = {
  id: 'floor',
  kind: 'floor',
  orientation: 'horizontal',
  center: [0, 0, 0],
  normal: [0, 1, 0],
  outline: [
    [-5, 0, -2],
    [5, 0, -2],
    [5, 0, 5],
    [-5, 0, 5],
  ],
};

export const DESK = {
  ...FLOOR,
  id: 'desk',
  kind: 'table',
  center: [0, 0.74, 0],
  outline: FLOOR.outline.map(([x, , z]) => [x / 5, 0.74, z / 5]),
};

export const CEILING = {
  ...FLOOR,
  id: 'ceiling',
  kind: 'ceiling',
  center: [0, 2.4, 0],
  normal: [0, -1, 0],
  outline: FLOOR.outline.map(([x, , z]) => [x, 2.4, z]),
};

export const WALL = {
  id: 'wall',
  kind: 'wall',
  orientation: 'vertical',
  center: [0, 1, -2],
  normal: [0, 0, 1],
  outline: [
    [-5, 0, -2],
    [5, 0, -2],
    [5, 3, -2],
    [-5, 3, -2],
  ],
};

/** Three 0.1 m cubes stacked along CAD Z. Their ids are `part0` (lowest) to `part2`. */
export const STACKED_CUBES = [0.05, 0.15, 0.25].map(z => ({
  size: [0.1, 0.1, 0.1],
  position: [0, 0, z],
}));

/** A 20 m beam, `part0`, with a screw of 2 × 8 mm standing near its end. */
export const SCREW_ON_BEAM = [
  {size: [20, 0.2, 0.2]},
  {size: [0.002, 0.002, 0.008], position: [9.5, 0, 0.104]},
];

export const PROJECTIONS = ['perspective', 'orthographic'];

function createPartTree(partCount) {
  const partIds = Array.from({length: partCount}, (_, index) => `part${index}`);
  const getPartIndex = partId => partIds.indexOf(partId);
  const collectPartIndices = ids =>
    ids.map(getPartIndex).filter(index => index >= 0);
  return {
    getPartIndex,
    collectPartIndices,
    getPartId: partIndex => partIds[partIndex],
    getPartIndices: partId => collectPartIndices([partId]),
  };
}

async function createAssets(parts) {
  return {
    batchedModel: await createTestModel(parts),
    partTree: createPartTree(parts.length),
  };
}

/**
 * A scene with one model, `'model'`, on the floor at the world origin, and a
 * camera 1 m in front of it. `layout` overrides fields of its layout.
 */
export async function createTestScene({
  parts = STACKED_CUBES,
  layout: layoutOverrides,
  origin = {position: [0, 0, 0], headingDegrees: 0},
} = {}) {
  const scene = new SpaceScene();
  let assets = await createAssets(parts);
  let nowMs = 0;
  let layout = {
    ...DEFAULT_PLACEMENT,
    ...DEFAULT_VIEW_STATE,
    id: 'model',
    scale: 1,
    offset: {x: 0, y: 0, z: 0},
    pivotPoint: getPivotPoint(assets.batchedModel.restBounds, '+z'),
  };

  function drawFrame() {
    nowMs += FRAME_DURATION_MS;
    scene.prepareFrame(nowMs);
  }

  /** Returns the number of frames drawn. */
  function drawUntilIdle() {
    let frameCount = 0;
    while (scene.isFrameRequested) {
      if (++frameCount > 100) {
        throw new Error(
          'scene.isFrameRequested is still true after 100 frames.',
        );
      }
      drawFrame();
    }
    return frameCount;
  }

  function changeLayout(changes) {
    layout = {...layout, ...changes};
    scene.setModels([{layout, ...assets}]);
  }

  function moveCamera(position, target) {
    const camera = new PerspectiveCamera();
    camera.position.set(...position);
    camera.lookAt(...target);
    scene.setTracking({
      isTrackingLost: false,
      trackedCamera: {
        pose: {position, quaternion: camera.quaternion.toArray()},
        projection: {left: -0.3, right: 0.3, top: 0.6, bottom: -0.6},
      },
    });
  }

  scene.setViewport(VIEWPORT);
  scene.setPlanes([FLOOR, WALL]);
  scene.setOrigin(origin);
  changeLayout(layoutOverrides);
  moveCamera([0, 0.6, 1], [0, 0, 0]);
  drawUntilIdle();

  const getPartWorldPoint = partId =>
    scene.getPartWorldPoint({modelId: 'model', partId});
  return {
    scene,
    changeLayout,
    drawFrame,
    drawUntilIdle,
    moveCamera,
    getPartWorldPoint,
    getLayout: () => layout,
    getModel: () => ({layout, ...assets}),
    getPartScreenPoint: partId =>
      scene.projectPoint(
        scene.getPartWorldPoint({
          modelId: 'model',
          partId,
          partPoint: [0, -0.05, 0],
        }),
      ),
    getWorldBounds: () =>
      assets.batchedModel
        .getDrawnBounds(new Box3())
        .applyMatrix4(assets.batchedModel.matrixWorld),
    async swapParts(nextParts) {
      assets = await createAssets(nextParts);
      changeLayout({});
    },
  };
}

/** Switches the result of `createTestScene` to the 3D view, and returns it. */
export function enter3dView(testScene, {projection = 'perspective'} = {}) {
  testScene.scene.setViewMode('3d');
  testScene.scene.setOrbitProjection(projection);
  testScene.drawUntilIdle();
  return testScene;
}

/** `createTestScene` in the 3D view, with the further option `projection`. */
export async function createTest3dView(options) {
  return enter3dView(await createTestScene(options), options);
}

export function expectVectorCloseTo(vector, expected, digitCount = 4) {
  expect(new Vector3().copy(vector).toArray()).toEqual(
    expected.map(value => expect.closeTo(value, digitCount)),
  );
}
