// Runs inside the Hermes CLI, for engineOnHermes.test.js.
import {PerspectiveCamera, Plane, Ray, Vector3} from 'three';
import {createRenderer} from '../../bench/hermes/runtime/index.js';
import {
  AnnotationLines,
  measureClearance,
  measureFeatures,
  snapToFeature,
} from '../../src/engine/inspection/index.js';
import {createTestScene} from '../../src/engine/inspection/__fixtures__/testScene.js';
import {
  AmbientOcclusion,
  ContactShadow,
  runInSlices,
} from '../../src/engine/model/index.js';
import {
  createBoxGeometry,
  createTestDecal,
  createTestModel,
  createTubeGeometry,
} from '../../src/engine/model/__fixtures__/testModels.js';
import {OnDemandScene} from '../../src/engine/scene/OnDemandScene.js';

/** A glass block at the origin, and a row of tubes 10 cm apart along +X. */
function createRowModel(tubeCount) {
  const geometry = createTubeGeometry({
    outerDiameter: 0.04,
    innerDiameter: 0.01,
    length: 0.02,
  });
  return createTestModel([
    {geometry: createBoxGeometry([0.04, 0.04, 0.04], [1, 1, 1, 0.5])},
    ...Array.from({length: tubeCount}, (_, index) => ({
      geometry,
      position: [0.1 * (index + 1), 0, 0],
    })),
  ]);
}

/** Draws `model` in each mode in turn, and returns the draw calls of each frame. */
function renderEveryMode(model, renderer) {
  const shadow = new ContactShadow();
  const lines = new AnnotationLines();
  const occlusion = new AmbientOcclusion();
  const scene = new OnDemandScene().add(model, shadow, lines, occlusion);
  const annotation = {
    color: '#ffffff',
    anchors: [{point: [0, 0, 0]}],
    outlines: [],
  };
  const changes = [
    () => shadow.setModel(model),
    () => model.setExplode(0.5),
    () => model.setSelectedParts([0, 1]),
    () =>
      model.setPartTransform(1, {
        translation: [0, 1, 0],
        rotation: [0, 0, 0, 1],
      }),
    () => model.setDecals([createTestDecal()]),
    () => model.setSectionPlane(new Plane(new Vector3(0, 0, -1), 0)),
    () => Object.assign(occlusion, {visible: true}),
    () => model.setWallPlanes([new Plane()]),
    () => model.setXray('test', true),
    () => lines.setAnnotations(scene, [annotation]),
    () =>
      [model, shadow, lines, occlusion].forEach(object =>
        object.removeFromParent().dispose(),
      ),
  ];
  return changes.map(applyChange => {
    applyChange();
    if (shadow.parent) {
      shadow.prepareDraw(renderer);
      shadow.drawMapIfDue(renderer);
    }
    renderer.render(scene, new PerspectiveCamera());
    return renderer.info.render.calls;
  });
}

export async function runEntry({tubeCount}) {
  const model = await createRowModel(tubeCount);
  const hit = model.pickPart(
    new Ray(new Vector3(0.31, 0, 1), new Vector3(0, 0, -1)),
  );
  const view = createTestScene(model, {
    position: [0.1, 0, 0.1],
    target: [0.1, 0, 0],
  });
  const measurement = measureFeatures([
    snapToFeature(view, view.projectPoint(new Vector3(0.105, 0, 0.01))),
  ]);
  const neighbor = await createTestModel([
    {size: [0.01, 0.01, 0.01], position: [-0.03, 0, 0]},
  ]);
  const {gapMeters} = await runInSlices(measureClearance(model, neighbor));

  const callCounts = {};
  const parameters = [];
  const undefinedArgumentCalls = [];
  const renderer = createRenderer({
    onCall(methodName, args) {
      callCounts[methodName] = (callCounts[methodName] ?? 0) + 1;
      if (args.includes(undefined)) {
        undefinedArgumentCalls.push(methodName);
      }
      if (methodName === 'getParameter') {
        parameters.push(args[0]);
      }
    },
  });
  const drawCallCounts = renderEveryMode(model, renderer);
  return {
    hit,
    measurement,
    gapMeters,
    drawCallCounts,
    callCounts,
    parameters,
    undefinedArgumentCalls,
  };
}
