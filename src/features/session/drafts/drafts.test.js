import {createTestGestures} from '../../../engine/gestures/__fixtures__/testGestures';
import {
  createTestScene,
  expectVectorCloseTo,
} from '../../../engine/scene/__fixtures__/testScene';
import {createChannelPublisher} from '../channels/createChannelPublisher';
import {createDraftPlayer} from './createDraftPlayer';
import {
  createDraftMessage,
  DRAFT_INTERVAL_MS,
  parseDraftMessage,
} from './draftMessages';
import {interpolateDraft} from './interpolateDraft';

const CHANNEL = {documentIds: ['model']};

afterEach(() => jest.useRealTimers());

async function connectScenes() {
  const host = await createTestGestures();
  const guest = await createTestScene();
  jest.useFakeTimers();
  const player = createDraftPlayer(guest.scene);
  const saveMessage = jest.fn((_channel, message) =>
    player.setDrafts(parseDraftMessage(message)),
  );
  const publisher = createChannelPublisher({
    channels: [CHANNEL],
    createMessage: createDraftMessage,
    saveMessage,
    minIntervalMs: DRAFT_INTERVAL_MS,
  });

  /** Draws `frameCount` frames of 16 ms on both phones, each after `onFrame(index)`. */
  async function drawFrames(frameCount, onFrame = () => {}) {
    for (let index = 0; index < frameCount; index++) {
      onFrame(index);
      host.drawFrame();
      publisher.publishValue(host.scene.getDrafts());
      await jest.advanceTimersByTimeAsync(16);
      guest.drawFrame();
    }
  }

  const slideModel = frameIndex =>
    host.scene.setSliderDraft('model', {
      offset: {x: frameIndex / 100, y: 0, z: 0},
    });
  return {host, guest, saveMessage, drawFrames, slideModel};
}

test('two seconds of dragging cost 16 writes', async () => {
  const {drawFrames, saveMessage, slideModel} = await connectScenes();

  await drawFrames(124, slideModel);

  expect(saveMessage).toHaveBeenCalledTimes(16);
});

test('a draft that does not change is written once', async () => {
  const {drawFrames, saveMessage, slideModel} = await connectScenes();

  await drawFrames(60, () => slideModel(5));

  expect(saveMessage).toHaveBeenCalledTimes(1);
});

test('a drag of 10 mm a frame moves the guest’s model by 7 to 13 mm in every frame', async () => {
  const {drawFrames, guest, slideModel} = await connectScenes();
  const positions = [];

  await drawFrames(90, index => {
    slideModel(index);
    positions.push(guest.getPartWorldPoint('part0').x);
  });

  const steps = positions
    .slice(41)
    .map((x, index) => x - positions[40 + index]);
  expect(Math.min(...steps)).toBeGreaterThan(0.007);
  expect(Math.max(...steps)).toBeLessThan(0.013);
});

test('a cancelled draft returns the guest’s model', async () => {
  const {drawFrames, guest, host, slideModel} = await connectScenes();
  await drawFrames(30, slideModel);

  host.scene.setSliderDraft('model', null);
  await drawFrames(30);

  expect(guest.getPartWorldPoint('part0').x).toBeCloseTo(0, 6);
});

test('a model that the host lifts has the same pose for the guest', async () => {
  const {drawFrames, guest, host} = await connectScenes();
  host.controller.handleLongPress(host.getPartScreenPoint('part1'));

  host.moveCamera([1, 1.5, 1], [0, 1, 0]);
  await drawFrames(70);

  const expected = host.getPartWorldPoint('part2');
  expect(expected.y).toBeGreaterThan(1);
  expectVectorCloseTo(guest.getPartWorldPoint('part2'), expected.toArray());
});

test('the placement preview is not a shared draft', async () => {
  const {scene, drawFrame} = await createTestScene();

  scene.setPlacementRequest({kind: 'model', modelId: 'model'});
  drawFrame();

  expect(scene.getPreviewModelId()).toBe('model');
  expect(scene.getDrafts()).toEqual({});
});

test('a channel carries no draft of another channel’s model', () => {
  const drafts = {'other:size=5': {explode: 1}};

  expect(createDraftMessage(drafts, CHANNEL)).toEqual({json: '{}'});
});

test.each([
  [{rotationY: 170}, {rotationY: -170}, {rotationY: 180}],
  [
    {mateValues: {hinge: [0, 2]}},
    {mateValues: {hinge: [1, 4]}},
    {mateValues: {hinge: [0.5, 3]}},
  ],
  [{explode: 0}, {scale: 0.5}, {scale: 0.5}],
])('midway from %j to %j is %j', (start, end, expected) => {
  expect(interpolateDraft(start, end, 0.5)).toEqual(expected);
});
