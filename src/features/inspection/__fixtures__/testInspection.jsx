import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {createPartTree} from 'dryfit-functions/shared/manifestFormat';
import {Vector3} from 'three';
import {createTestAssets} from '../../../engine/kinematics/__fixtures__/testAssets';
import {createTestModel} from '../../../engine/model/__fixtures__/testModels';
import {getPivotPoint} from '../../../engine/placement';
import {SpaceScene} from '../../../engine/scene';
import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {
  addElement,
  createModelRegistry,
  modelReducers,
  openElement,
  selectActiveModel,
  selectModels,
} from '../../models';
import {createTestManifest} from '../../models/__fixtures__/testManifests';
import {
  changeActiveModel,
  createCadId,
  createElementRef,
  loadActiveModel,
} from '../../models/__fixtures__/testStore';
import {sessionReducer} from '../../session';
import {connectStore} from '../../space/scene/connectStore';
import {annotationsReducer} from '../annotationsSlice';
import {InspectionLayer} from '../components/InspectionLayer';
import {InspectionPanel} from '../components/InspectionPanel';
import {inspectionReducer} from '../inspectionSlice';

export const BLOCK = {name: 'Block', size: [0.04, 0.03, 0.02]};
const PIN = {name: 'Pin', size: [0.01, 0.01, 0.01], position: [0.05, 0, 0]};

// The midpoints of two top edges of BLOCK.
export const LONG_EDGE = [0, -0.015, 0.01];
export const SHORT_EDGE = [0.02, 0, 0.01];

/** Gives the active tool a tap on `partPoint`, in metres in the part frame. */
export function tapPartPoint({scene, modelId}, partPoint, partId = 'Block') {
  const worldPoint = scene.getPartWorldPoint({modelId, partId, partPoint});
  act(() => scene.activeTool.handleTap(scene.projectPoint(worldPoint)));
}

/** The texts of the labels on the scene, in order of priority. */
export function listLabelTexts() {
  return screen.UNSAFE_root.findAll(
    ({type, props}) => type === 'View' && props.role === 'note',
  ).map(label => within(label).getByText(/./).props.children);
}

export function getButton(name) {
  return screen.getByRole('button', {name});
}

export function pressButton(name) {
  fireEvent.press(getButton(name));
}

/**
 * Renders `renderContent(scene)` beside the InspectionLayer, over a real scene
 * in the 3D view. Each of `models` has `parts`, and may have `elementRef` fields,
 * `layout` changes, a `content` and the assembly `definition` of its parts.
 * The test must use fake timers.
 */
export async function renderInspection(
  renderContent,
  {models = [{parts: [BLOCK]}], services, reducers} = {},
) {
  const scene = new SpaceScene();
  scene.setViewport({width: 400, height: 800});
  scene.setViewMode('3d');
  scene.setReducedMotion(true);
  const modelRegistry = createModelRegistry();
  const {
    store,
    rerender,
    services: {backButton},
  } = renderWithProviders(<></>, {
    reducers: {
      ...modelReducers,
      annotations: annotationsReducer,
      inspection: inspectionReducer,
      session: sessionReducer,
      ...reducers,
    },
    services: {modelRegistry, ...services},
  });

  connectStore({scene, store, modelRegistry});

  async function loadParts(modelId, parts, content, definition) {
    const [batchedModel] = await Promise.all([
      createTestModel(parts),
      jest.advanceTimersByTimeAsync(100),
    ]);
    const manifest = definition
      ? createTestAssets(definition).manifest
      : createTestManifest(parts);
    await act(async () =>
      modelRegistry.setAssets(modelId, {
        batchedModel,
        manifest,
        content,
        decals: [],
        partTree: createPartTree(manifest),
      }),
    );
    return batchedModel.restBounds;
  }

  /** Draws the store's models, and lets the computations that follow finish. */
  function settleScene() {
    return act(async () => {
      scene.prepareFrame(Date.now());
      await jest.advanceTimersByTimeAsync(300);
    });
  }

  for (const [
    index,
    {parts, elementRef, layout, content, definition},
  ] of models.entries()) {
    const showElement = index === 0 ? openElement : addElement;
    store.dispatch(showElement(createElementRef('Jig', elementRef)));
    const restBounds = await loadParts(
      selectActiveModel(store.getState()).id,
      parts,
      content,
      definition,
    );
    loadActiveModel(store, {
      sizeMeters: restBounds.getSize(new Vector3()).toArray(),
    });
    changeActiveModel(store, {
      scale: 1,
      offset: {x: 0, y: 0, z: 0},
      pivotPoint: getPivotPoint(restBounds, '+z'),
      ...layout,
    });
  }
  rerender(
    <>
      <InspectionLayer scene={scene} />
      {renderContent(scene)}
    </>,
  );
  await settleScene();
  const getModels = () => selectModels(store.getState());
  const pressBack = () => act(() => backButton.subscribe.mock.lastCall[0]());
  return {
    scene,
    store,
    modelRegistry,
    getModels,
    loadParts,
    settleScene,
    pressBack,
  };
}

export function createVersion(versionName, parts, x) {
  return {
    parts,
    elementRef: {versionName, versionId: createCadId(versionName)},
    layout: {offset: {x, y: 0, z: 0}},
  };
}

export const TWO_VERSIONS = [
  createVersion('V10', [BLOCK], 0),
  createVersion('V9', [BLOCK, PIN], 1),
];

/** A `cad` service whose document has `versionNames`, oldest first. */
export function createCad(versionNames) {
  const versions = versionNames.map((name, index) => ({
    id: createCadId(name),
    name,
    createdAt: index,
  }));
  return {callOperation: async () => ({versions})};
}

export async function openTool(toolName, options) {
  const handlers = {
    onAddVersion: jest.fn(),
    onRequestFullScale: jest.fn(),
    onViewIn3d: jest.fn(),
  };
  const inspection = await renderInspection(
    scene => <InspectionPanel scene={scene} {...handlers} />,
    {services: {cad: createCad(['V9', 'V10'])}, ...options},
  );
  pressButton(toolName);
  // The tool's queries settle first, and then its computations.
  await inspection.settleScene();
  await inspection.settleScene();
  const [{id: modelId}] = inspection.getModels();
  return {
    ...inspection,
    ...handlers,
    modelId,
    batchedModel: inspection.scene.getBatchedModel(modelId),
  };
}
