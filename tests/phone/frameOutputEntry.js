// Runs inside the Hermes CLI, for frameOutputOnHermes.test.js.
import {Plane, Vector3} from 'three';
import {createRenderer} from '../../bench/hermes/runtime/index.js';
import {AnnotationLines} from '../../src/engine/inspection/index.js';
import {
  createTestDecal,
  createTestModel,
} from '../../src/engine/model/__fixtures__/testModels.js';
import {
  FrameRenderer,
  RecordingRenderer,
  ShaderPrecompiler,
} from '../../src/engine/output/index.js';
import {SurfaceHighlights} from '../../src/engine/scene/index.js';
import {
  createTestScene,
  DESK,
  STACKED_CUBES,
} from '../../src/engine/scene/__fixtures__/testScene.js';

const glObjects = [];

/** Copies an array, and replaces a GL object with a string that identifies it. */
function serializeArgument(value) {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if ('length' in value) {
    return Array.from(value);
  }
  if (!glObjects.includes(value)) {
    glObjects.push(value);
  }
  return `object ${glObjects.indexOf(value)}`;
}

/** Adds a model that differs from the first in every matrix. */
async function addSecondModel({scene, getModel}) {
  const model = getModel();
  const batchedModel = await createTestModel(STACKED_CUBES);
  const offset = {x: 0.5, y: 0, z: -2};
  const layout = {...model.layout, id: 'second', offset, upAxis: '+y'};
  scene.setModels([model, {...model, layout, batchedModel}]);
  batchedModel.setSectionPlane(new Plane(new Vector3(1, 0, 0), 0));
  batchedModel.setWallPlanes([new Plane()]);
  await batchedModel.renderPasses.capsPromise;
}

function addOverlays(scene) {
  const lines = new AnnotationLines();
  const highlights = new SurfaceHighlights();
  const color = '#ffffff';
  scene.add(lines, highlights);
  lines.setAnnotations(scene, [
    {color, anchors: [{point: [0, 0, 0]}], outlines: []},
  ]);
  highlights.setHighlights([{color, polygons: [DESK.outline]}]);
  scene.setSelection({
    modelId: 'model',
    partId: null,
    partIds: ['part0', 'part2'],
  });
}

/**
 * Lists the GL calls of each step as `[methodName, ...args]`. Like Android's, the
 * context has no samples.
 */
export async function runEntry() {
  let calls = [];
  const renderer = createRenderer({
    Renderer: RecordingRenderer,
    onCall: (name, args) => calls.push([name, ...args.map(serializeArgument)]),
  });
  const frameRenderer = new FrameRenderer(renderer);
  const testScene = await createTestScene({origin: null});
  const {scene, moveCamera} = testScene;
  const model = scene.getBatchedModel('model');

  function listCalls(runStep) {
    calls = [];
    runStep();
    return [...calls];
  }

  function drawFrame() {
    testScene.drawFrame();
    frameRenderer.drawFrame(scene, scene.getCamera());
  }

  /** Draws a new camera pose and room twice: as a replay, then through three. */
  function compareFrames() {
    for (let i = 0; i < 10; i++) {
      moveCamera([0, 0.6, 1], [0, 0, 0]);
      drawFrame();
    }
    moveCamera([0.7, 0.2, 0.4], [0, 0.1, 0]);
    scene.setPlanes([...scene.getPlanes(), DESK]);
    const firstRenderIndex = renderer.info.render.frame;
    const replayedCalls = listCalls(drawFrame);
    const renderCount = renderer.info.render.frame - firstRenderIndex;
    scene.requestFrame();
    return {renderCount, replayedCalls, renderedCalls: listCalls(drawFrame)};
  }

  /** Explodes and raises the models for 20 frames, then rests for 5. */
  function listAnimationCalls({isReplayEnabled}) {
    return listCalls(() => {
      for (let frame = 0; frame < 25; frame++) {
        scene.modelNodes.forEach((node, index) => {
          // The models stop in different frames, which varies the order of the recordings.
          const step = Math.min(frame, 20 - 7 * index);
          const offset = {...node.storedLayout.offset, y: step / 100};
          node.setDraft('slider', {explode: step / 20, offset}, 0);
        });
        if (!isReplayEnabled) {
          scene.requestFrame();
        }
        drawFrame();
      }
    });
  }

  /** Each of the two runs follows an equal one, and so starts from an equal state. */
  function compareAnimations() {
    const precedingCalls = listAnimationCalls({isReplayEnabled: false});
    const renderedCalls = listAnimationCalls({isReplayEnabled: false});
    const firstRenderIndex = renderer.info.render.frame;
    const replayedCalls = listAnimationCalls({isReplayEnabled: true});
    const renderCount = renderer.info.render.frame - firstRenderIndex;
    return {precedingCalls, renderedCalls, replayedCalls, renderCount};
  }

  const steps = {
    firstFrame: listCalls(drawFrame),
    laterFrame: listCalls(drawFrame),
    precompilation: listCalls(() =>
      new ShaderPrecompiler(renderer).compileNextVariant(0),
    ),
  };
  scene.setOrigin({position: [0, 0, 0], headingDegrees: 0});
  steps.plainModel = compareFrames();
  model.setDecals([createTestDecal()]);
  model.setSelectedParts([0]);
  model.setXray('test', true);
  model.setSectionPlane(new Plane(new Vector3(0, 1, 0), 0));
  await model.renderPasses.capsPromise;
  steps.everyPass = compareFrames();
  await addSecondModel(testScene);
  steps.twoModels = compareFrames();
  steps.animation = compareAnimations();
  addOverlays(scene);
  steps.overlays = compareFrames();
  return steps;
}
