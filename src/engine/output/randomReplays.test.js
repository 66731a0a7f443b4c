import {range} from 'es-toolkit';
import {MathUtils} from 'three';

import {readGlInterface} from '../../../bench/hermes/readGlInterface';
import {createRenderer} from '../../../bench/hermes/runtime/createRenderer';
import {AnnotationLines} from '../inspection';
import {
  createBoxGeometry,
  createTestDecal,
  createTestModel,
} from '../model/__fixtures__/testModels';
import {showPartDots, SurfaceHighlights} from '../scene';
import {
  createTestScene,
  DESK,
  FLOOR,
  FRAME_DURATION_MS,
  WALL,
} from '../scene/__fixtures__/testScene';
import {GlStateLog} from './__fixtures__/GlStateLog';
import {FrameRenderer} from './FrameRenderer';
import {RecordingRenderer} from './RecordingRenderer';

const SEEDS = range(1, 7);
const EDIT_COUNT = 30;
const FRAMES_PER_EDIT = 16;
const MODEL_IDS = ['first', 'second'];
const COLORS = ['#ff0000', '#00ff00'];

jest.useFakeTimers();

const getRandom = () => MathUtils.seededRandom();
const pickItem = items => items[Math.floor(getRandom() * items.length)];
const createPoint = () => range(3).map(() => 2 * getRandom() - 1);

function createOffset() {
  const [x, , z] = createPoint();
  return {x, y: 0, z};
}

/** Three boxes, of which some are translucent, off the origin of their model. */
async function createAssets() {
  const parts = range(3).map(() => ({
    geometry: createBoxGeometry(
      [0.2, 0.2, 0.2],
      [getRandom(), 0, 0, pickItem([1, 1, 0.4])],
    ),
    position: createPoint(),
  }));
  return {
    batchedModel: await createTestModel(parts),
    decals: [createTestDecal()],
  };
}

/** Changes that happen once. Each takes the result of `createRun`. */
const EDITS = {
  hidePart: run => run.changeLayout({hiddenPartIds: pickItem([[], ['part1']])}),
  setXray: run => run.changeLayout({isXray: pickItem([true, false])}),
  setUpAxis: run => run.changeLayout({upAxis: pickItem(['+z', '-y'])}),
  raiseModel: run => run.changeLayout({elevationMeters: pickItem([0, 0.3])}),
  placeModel: run =>
    run.changeLayout({offset: getRandom() < 0.2 ? null : createOffset()}),
  addTrails({scene}) {
    const {modelExplode} = pickItem(scene.modelNodes);
    const trails = {modelPoints: createPoint(), partIndices: [0, 1]};
    modelExplode.showPlan({...modelExplode.plan, trails});
  },
  movePart: run =>
    run.changeLayout({
      partTransforms: {
        part0: {translation: createPoint(), rotation: [0, 0, 0, 1]},
      },
    }),
  setSection(run) {
    const normal = {x: 0, y: 0, z: 0, [pickItem(['x', 'y', 'z'])]: 1};
    const section = {normal, offsetMeters: getRandom(), isFlipped: false};
    run.changeLayout({section: pickItem([section, section, null])});
  },
  setEffect(run) {
    const tints = [{color: pickItem(COLORS), partIndices: [0]}];
    const wallPlanes = [{normal: [1, 0, 0], constant: getRandom()}];
    run.changeModel({effects: pickItem([[], [{tints}], [{wallPlanes}]])});
  },
  async rebuildModel(run) {
    const {batchedModel} = run.scene.modelNodes[0];
    run.changeModel(await createAssets(), 0);
    setTimeout(() => batchedModel.dispose(), 200 * getRandom());
  },
  mountModel: run =>
    run.changeLayout({parentModelId: pickItem(['first', null])}, 1),
  previewPlacement(run) {
    run.scene.setPlacementRequest({kind: 'model', modelId: 'second'});
    run.drawFrame();
    run.renderFrame();
    run.scene.setPlacementRequest(null);
  },
  selectParts: ({scene}) =>
    scene.setSelection({
      modelId: pickItem(MODEL_IDS),
      partId: null,
      partIds: pickItem([[], ['part0', 'part2']]),
    }),
  showRemoteDots: ({scene}) =>
    showPartDots(scene, {
      modelId: pickItem(MODEL_IDS),
      partIds: ['part0', 'part1'],
      color: pickItem(COLORS),
    }),
  setAnnotations: ({scene, lines}) =>
    lines.setAnnotations(scene, [
      {color: COLORS[0], anchors: [{point: createPoint()}], outlines: []},
    ]),
  setHighlights({scene, highlights}) {
    const polygons = [pickItem([DESK, WALL]).outline];
    highlights.setHighlights(COLORS.map(color => ({color, polygons})));
    scene.requestFrame();
  },
  setViewMode: ({scene}) => scene.setViewMode(pickItem(['ar', '3d'])),
  loseTracking: ({scene}) =>
    scene.setTracking({
      trackedCamera: pickItem([scene.cameraRig.trackedCamera, null]),
      isTrackingLost: true,
    }),
  resizeCanvas: ({renderer}) =>
    renderer.setSize(pickItem([400, 800]), pickItem([400, 800])),
  captureImage: ({scene}) => scene.captureImage(),
  captureOneModel: ({scene}) => scene.captureImageWithout(['second']),
};

/** Changes that are repeated in successive frames. */
const MOTIONS = {
  keepStill() {},
  moveCamera({scene, moveCamera}) {
    const [x, y, z] = createPoint();
    moveCamera([3 * x, 1 + y, 3 * z], [0, 0, 0]);
    if (scene.viewMode === '3d') {
      scene.setViewpoint(scene.cameraRig.trackedCamera.pose);
    }
  },
  explodeModel: ({scene}) =>
    scene.setSliderDraft(pickItem(MODEL_IDS), {explode: getRandom()}),
  assembleModel: ({scene}) => scene.setSliderDraft(pickItem(MODEL_IDS), null),
  moveModel: run =>
    run.changeLayout({
      offset: createOffset(),
      rotationY: getRandom(),
      scale: 0.5 + getRandom(),
    }),
  moveOrigin: ({scene}) =>
    scene.spaceRoot.setOrigin({position: createPoint(), headingDegrees: 30}),
  changeRoom: ({scene}) => scene.setPlanes([FLOOR, pickItem([DESK, WALL])]),
};

/** A scene of two models, which three draws into a GlStateLog. */
async function createRun({isMultisampled}) {
  const testScene = await createTestScene();
  const {scene} = testScene;
  const log = new GlStateLog();
  const renderer = createRenderer({
    Renderer: RecordingRenderer,
    onCall: (name, args) => log.handleCall(name, args),
  });
  const frameRenderer = new FrameRenderer(renderer);
  frameRenderer.isMultisampled = isMultisampled;
  const renderFrame = options =>
    frameRenderer.drawFrame(scene, scene.getCamera(), options);
  scene.attachCanvas({
    requestFrame() {},
    requestPoseFrame() {},
    captureImage: () => renderFrame({isStraightAlpha: !isMultisampled}),
  });
  const lines = new AnnotationLines();
  const highlights = new SurfaceHighlights();
  scene.add(lines, highlights);

  const models = [];
  for (const id of MODEL_IDS) {
    const layout = {...testScene.getLayout(), id, offset: createOffset()};
    models.push({...testScene.getModel(), ...(await createAssets()), layout});
  }
  scene.setModels(models);

  function changeModel(changes, index = pickItem([0, 1])) {
    models[index] = {...models[index], ...changes};
    scene.setModels(models);
  }

  function changeLayout(changes, index = pickItem([0, 1])) {
    changeModel({layout: {...models[index].layout, ...changes}}, index);
  }

  return {
    ...testScene,
    log,
    renderer,
    lines,
    highlights,
    renderFrame,
    changeModel,
    changeLayout,
  };
}

/** Resolves to `{stepName, isReplayed, entries}` for each frame of the sequence `seed`. */
async function listFrames(seed, {isReplayEnabled}) {
  MathUtils.seededRandom(seed);
  const run = await createRun({isMultisampled: seed % 2 === 0});
  const {renderer} = run;
  if (!isReplayEnabled) {
    renderer.recordCalls = drawPasses => {
      drawPasses();
      return null;
    };
  }
  const frames = [];
  for (let editIndex = 0; editIndex < EDIT_COUNT; editIndex++) {
    const applyEdit = pickItem(Object.values(EDITS));
    const motions = range(2).map(() => pickItem(Object.values(MOTIONS)));
    await applyEdit(run);
    for (let frameIndex = 0; frameIndex < FRAMES_PER_EDIT; frameIndex++) {
      const applyMotion = pickItem(motions);
      applyMotion(run);
      await jest.advanceTimersByTimeAsync(FRAME_DURATION_MS);
      const renderCount = renderer.info.render.frame;
      run.drawFrame();
      run.renderFrame();
      frames.push({
        stepName: `${frames.length}: ${applyMotion.name} after ${applyEdit.name}`,
        isReplayed: renderer.info.render.frame === renderCount,
        entries: run.log.takeEntries(),
      });
    }
  }
  run.scene.dispose();
  return frames;
}

beforeAll(async () => {
  globalThis.harnessData = {glInterface: await readGlInterface()};
});

test.each(SEEDS)(
  'replays give each draw call the GL state that three would, in sequence %i',
  async seed => {
    const expectedFrames = await listFrames(seed, {isReplayEnabled: false});

    const frames = await listFrames(seed, {isReplayEnabled: true});

    frames.forEach(({stepName, entries}, index) =>
      expect({stepName, entries}).toEqual({
        stepName,
        entries: expectedFrames[index].entries,
      }),
    );
    expect(frames.some(frame => frame.isReplayed)).toBe(true);
  },
);
