// Runs inside the Hermes CLI, for frameOutputOnHermes.test.js.
import {Plane, Vector3} from 'three';
import {createRenderer} from '../../bench/hermes/runtime/index.js';
import {createTestDecal} from '../../src/engine/model/__fixtures__/testModels.js';
import {
  FrameRenderer,
  RecordingRenderer,
  ShaderPrecompiler,
} from '../../src/engine/output/index.js';
import {
  createTestScene,
  DESK,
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
  return steps;
}
