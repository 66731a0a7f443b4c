import {Group, Mesh} from 'three';

import {AnnotationLines} from '../inspection';
import {createTestRenderer} from '../model/__fixtures__/testRenderer';
import {createTestScene, enter3dView} from '../scene/__fixtures__/testScene';
import {FrameRenderer} from './FrameRenderer';

jest.useFakeTimers();

/** A test scene whose frame has been recorded. */
async function createRecordedScene({is3d = false} = {}) {
  const testScene = await createTestScene();
  const {scene} = is3d ? enter3dView(testScene) : testScene;
  const renderer = {
    ...createTestRenderer(),
    state: {activeTexture() {}},
    getContext: () => ({getParameter: () => 0}),
    getDrawingBufferSize: size => size.set(1200, 2400),
    recordCalls(drawPasses) {
      drawPasses();
      return () => {};
    },
  };
  const frameRenderer = new FrameRenderer(renderer);

  /** Returns whether the frame was 'rendered' or 'replayed'. */
  function drawFrame(options) {
    renderer.render.mockClear();
    testScene.drawFrame();
    frameRenderer.drawFrame(scene, scene.getCamera(), options);
    return renderer.render.mock.calls.length > 0 ? 'rendered' : 'replayed';
  }

  const drawFrames = frameCount =>
    Array.from({length: frameCount}, () => drawFrame());
  // The shadow appears in the second frame.
  drawFrames(5);
  return {...testScene, renderer, drawFrame, drawFrames};
}

test('replays the frame for a new pose', async () => {
  const {moveCamera, drawFrame} = await createRecordedScene();

  moveCamera([1, 1, 1], [0, 0, 0]);

  expect(drawFrame()).toBe('replayed');
});

test('replays the frame for a new viewpoint in the 3D view', async () => {
  const {scene, drawFrame} = await createRecordedScene({is3d: true});

  scene.setViewpoint({position: [0, 0, 2], quaternion: [0, 0, 0, 1]});

  expect(drawFrame()).toBe('replayed');
});

test('replays the frame beside an empty overlay', async () => {
  const {scene, drawFrame} = await createRecordedScene();

  scene.add(new Group());

  expect(drawFrame()).toBe('replayed');
});

test.each([
  [
    'a hidden part',
    ({changeLayout}) => changeLayout({hiddenPartIds: ['part0']}),
  ],
  ['mounting', ({changeLayout}) => changeLayout({parentModelId: 'parent'})],
  ['X-ray', ({changeLayout}) => changeLayout({isXray: true})],
  [
    'a selection',
    ({scene}) => scene.setSelection({modelId: 'model', partId: 'part0'}),
  ],
  ['a rebuilt model', ({swapParts}) => swapParts([{}])],
  ['a removed model', ({scene}) => scene.setModels([])],
  [
    'lost tracking',
    ({scene}) =>
      scene.setTracking({
        trackedCamera: scene.cameraRig.trackedCamera,
        isTrackingLost: true,
      }),
  ],
  [
    'a lost projection',
    ({scene}) =>
      scene.setTracking({trackedCamera: null, isTrackingLost: false}),
  ],
  [
    'a resize',
    ({renderer}) =>
      Object.assign(renderer, {
        getDrawingBufferSize: size => size.set(2400, 1200),
      }),
  ],
  [
    'a straight-alpha snapshot',
    ({drawFrame}) => drawFrame({isStraightAlpha: true}),
  ],
])('discards the recording after %s', async (_name, applyChange) => {
  const recordedScene = await createRecordedScene();

  await applyChange(recordedScene);

  expect(recordedScene.drawFrame()).toBe('rendered');
});

test.each([
  ['an overlay is visible', scene => scene.add(new Mesh())],
  [
    'a placement is previewed',
    scene => scene.setPlacementRequest({kind: 'origin'}),
  ],
])('replays no frame while %s', async (_name, applyChange) => {
  const {scene, drawFrames} = await createRecordedScene();

  applyChange(scene);

  expect(drawFrames(10)).not.toContain('replayed');
});

test.each([
  ['explodes', fraction => ({explode: fraction})],
  ['moves', fraction => ({offset: {x: fraction, y: 0, z: 0}})],
])('replays frames while a model %s', async (_name, getChanges) => {
  const {scene, drawFrame} = await createRecordedScene();

  const results = Array.from({length: 10}, (_, index) => {
    scene.setSliderDraft('model', getChanges((index + 1) / 10));
    return drawFrame();
  });

  expect(results.slice(-4)).not.toContain('rendered');
});

describe('with annotation lines', () => {
  const ANNOTATIONS = [
    {color: '#ffffff', anchors: [{point: [0, 0, 0]}], outlines: []},
  ];

  test.each([
    ['unchanged', 'replayed', () => {}],
    [
      'changed',
      'rendered',
      (lines, scene) => lines.setAnnotations(scene, ANNOTATIONS),
    ],
    ['removed', 'rendered', lines => lines.dispose()],
  ])('that are %s, a frame is %s', async (_name, expected, applyChange) => {
    const {scene, drawFrame, drawFrames} = await createRecordedScene();
    const lines = new AnnotationLines();
    scene.add(lines);
    lines.setAnnotations(scene, ANNOTATIONS);
    drawFrames(3);

    applyChange(lines, scene);

    expect(drawFrame()).toBe(expected);
  });
});

test('replays again after an animation', async () => {
  const {changeLayout, drawFrames} = await createRecordedScene();

  changeLayout({explode: 1});

  expect(drawFrames(20).at(-1)).toBe('replayed');
});
