import {createTestScene} from './__fixtures__/testScene';
import {planMarker} from './planMarker';

const ARROW_AREA = {left: 40, top: 40, right: 360, bottom: 760};
const UP_RADIANS = -Math.PI / 2;

// The test camera aims at the world origin, which is the centre of a 400 × 800 viewport.
const SEAL_AND_BLOCK = [
  {size: [0.002, 0.002, 0.002], position: [0, 0, 0.001]},
  {size: [0.2, 0.2, 0.1], position: [0, 0, 0.1]},
];

const getMarker = scene =>
  planMarker(scene, {modelId: 'model', arrowArea: ARROW_AREA});

async function createFramedScene(partId) {
  const testScene = await createTestScene({parts: SEAL_AND_BLOCK});
  testScene.scene.setSelection({modelId: 'model', partId, isFramed: true});
  testScene.drawUntilIdle();
  return testScene;
}

async function getMarkerFromViewpoint(layout, position, target) {
  const {scene, moveCamera, drawUntilIdle} = await createTestScene({layout});
  moveCamera(position, target);
  drawUntilIdle();
  return getMarker(scene);
}

describe('a ring', () => {
  const RING = {
    shape: 'ring',
    x: expect.closeTo(200, 0),
    y: expect.closeTo(400, -1),
  };

  test('surrounds a framed part of 1 pt', async () => {
    const {scene} = await createFramedScene('part0');
    expect(getMarker(scene)).toMatchObject({...RING, subject: 'selection'});
  });

  test('is omitted for a framed part that is large enough', async () => {
    const {scene} = await createFramedScene('part1');
    expect(getMarker(scene)).toBeNull();
  });

  test('appears when a part of 1 pt is isolated', async () => {
    const {scene, changeLayout} = await createTestScene({
      parts: SEAL_AND_BLOCK,
    });
    expect(getMarker(scene)).toBeNull();
    changeLayout({hiddenPartIds: ['part1']});
    expect(getMarker(scene)).toMatchObject({...RING, subject: 'model'});
  });

  test('is omitted when every part is hidden', async () => {
    const {scene} = await createTestScene({
      parts: SEAL_AND_BLOCK,
      layout: {hiddenPartIds: ['part0', 'part1']},
    });
    expect(getMarker(scene)).toBeNull();
  });
});

describe('an arrow', () => {
  test('points left to a framed part when the camera turns right', async () => {
    const {scene, moveCamera, drawUntilIdle} = await createFramedScene('part0');
    moveCamera([0, 0, 1], [1, 0, 0]);
    drawUntilIdle();
    expect(getMarker(scene)).toMatchObject({
      subject: 'selection',
      x: expect.closeTo(ARROW_AREA.left),
    });
  });

  test('is omitted for a framed part that is visible outside arrowArea', async () => {
    const {scene} = await createFramedScene('part1');
    const arrowArea = {...ARROW_AREA, bottom: 200};
    expect(planMarker(scene, {modelId: 'model', arrowArea})).toBeNull();
  });

  test('points right to a model when the camera turns left', async () => {
    const marker = await getMarkerFromViewpoint(
      {},
      [0, 0.15, 1],
      [-1, 0.15, 0],
    );
    expect(marker).toMatchObject({
      subject: 'model',
      angleRadians: expect.closeTo(0),
    });
  });

  test('points up to parts that are exploded above the view', async () => {
    const marker = await getMarkerFromViewpoint(
      {explode: 1},
      [0, 0.05, 0.3],
      [0, 0.05, 0],
    );
    expect(marker).toMatchObject({
      subject: 'partsAbove',
      angleRadians: expect.closeTo(UP_RADIANS),
    });
  });

  test('points to parts that are exploded behind the camera', async () => {
    // CAD -Y faces the viewer, so the camera stands between the two cubes.
    const {scene, moveCamera, drawUntilIdle} = await createTestScene({
      parts: [-0.5, 0.5].map(y => ({
        size: [0.1, 0.1, 0.1],
        position: [0, y, 0.05],
      })),
      layout: {explode: 1},
    });
    moveCamera([0, 0.2, 0.55], [0, 0.05, -1]);
    drawUntilIdle();
    expect(getMarker(scene)).toMatchObject({subject: 'partsBehind'});
  });

  test('is omitted for an assembled model that overflows the view', async () => {
    const marker = await getMarkerFromViewpoint(
      {},
      [0, 0.05, 0.3],
      [0, 0.05, 0],
    );
    expect(marker).toBeNull();
  });
});
