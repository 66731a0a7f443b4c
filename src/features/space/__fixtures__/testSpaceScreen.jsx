import {act, fireEvent, screen} from '@testing-library/react-native';
import {createPartTree} from 'dryfit-functions/shared/partTree';

import {createTestModel} from '../../../engine/model/__fixtures__/testModels';
import {
  DESK,
  FLOOR,
  VIEWPORT,
} from '../../../engine/scene/__fixtures__/testScene';
import {createTrackingState} from '../../../services/device/tracking/createTrackingState';
import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {commentsReducer} from '../../comments';
import {annotationsReducer, inspectionReducer} from '../../inspection';
import {
  addElement,
  createModelRegistry,
  modelReducers,
  selectActiveModel,
} from '../../models';
import {createTestManifest} from '../../models/__fixtures__/testManifests';
import {
  createElementRef,
  createObservableValue,
  loadActiveModel,
} from '../../models/__fixtures__/testStore';
import {sessionReducer} from '../../session';
import {viewsReducer} from '../../views';
import {SpaceStage} from '../components/stage/SpaceStage';
import {SpaceScreen} from '../screens/SpaceScreen';

export const SCREEN_CENTER = {x: VIEWPORT.width / 2, y: VIEWPORT.height / 2};

const LOOKING_DOWN_POSE = {
  position: [0, 1.5, 0],
  quaternion: [-Math.SQRT1_2, 0, 0, Math.SQRT1_2],
};

export function pressButton(label) {
  return act(async () => {
    fireEvent.press(screen.getByLabelText(label));
  });
}

function createDevice({cameraStatus, isArSupported}) {
  const {reader, publishValue} = createTrackingState();
  const foreground = createObservableValue(true);
  const backButton = createObservableValue(null);
  const allowSleep = jest.fn();
  const services = {
    appState: {
      isForeground: foreground.getValue,
      isActive: foreground.getValue,
      subscribe: foreground.subscribe,
      subscribeToActive: foreground.subscribe,
    },
    backButton,
    cad: {callOperation: () => new Promise(() => {})},
    modelRegistry: createModelRegistry(),
    permissions: {
      getCameraStatus: jest.fn(async () => cameraStatus),
      requestCamera: jest.fn(async () => 'granted'),
    },
    screenLock: {preventSleep: jest.fn(() => allowSleep)},
    tracking: {
      ...reader,
      checkSupport: async () => isArSupported,
      CameraView: () => null,
    },
  };
  return {services, foreground, allowSleep, publishTracking: publishValue};
}

/**
 * Renders Space with one loading model, "Gearbox". The test file mocks the
 * canvas and the loader, for which `drawFrame` and `loadModel` stand in.
 */
export async function renderSpace({
  cameraStatus = 'granted',
  isArSupported = true,
} = {}) {
  const device = createDevice({cameraStatus, isArSupported});
  const navigation = {popToTop: jest.fn()};
  const {store, services} = renderWithProviders(
    <SpaceScreen navigation={navigation} />,
    {
      services: device.services,
      reducers: {
        comments: commentsReducer,
        annotations: annotationsReducer,
        inspection: inspectionReducer,
        ...modelReducers,
        session: sessionReducer,
        views: viewsReducer,
      },
    },
  );
  const {scene, controller} = screen.UNSAFE_getByType(SpaceStage).props;
  scene.setViewport(VIEWPORT);
  scene.setReducedMotion(true);
  const getModel = () => selectActiveModel(store.getState());

  async function drawFrame(applyChange) {
    await act(async () => {
      applyChange();
    });
    await act(async () => scene.prepareFrame(0));
  }

  const dispatchAction = action => drawFrame(() => store.dispatch(action));
  const addModel = name => dispatchAction(addElement(createElementRef(name)));

  /** Gives the active model a "Lid" on top of a "Base". */
  async function loadModel({
    lengthMeters = 0.3,
    baseHeightMeters = 0.1,
    ...fields
  } = {}) {
    const batchedModel = await createTestModel([
      {size: [lengthMeters, 0.2, baseHeightMeters]},
      {size: [lengthMeters, 0.2, 0.1], position: [0, 0, 0.1]},
    ]);
    const manifest = createTestManifest([{name: 'Base'}, {name: 'Lid'}]);
    const assets = {
      manifest,
      batchedModel,
      partTree: createPartTree(manifest),
      decals: [],
      notes: [],
      missingPartIndices: [],
      failedPartIndices: [],
      uncheckedStudioIndices: [],
    };
    const summary = {
      state: 'ready',
      partCount: 2,
      sizeMeters: [lengthMeters, 0.2, 0.2],
      ...fields,
    };
    const modelId = getModel().id;
    await drawFrame(() => {
      services.modelRegistry.setAssets(modelId, assets);
      loadActiveModel(store, summary);
    });
  }

  const detectPlanes = planes =>
    drawFrame(() => {
      device.publishTracking('status', 'normal');
      device.publishTracking('pose', LOOKING_DOWN_POSE);
      device.publishTracking('projection', {
        left: -0.3,
        right: 0.3,
        top: 0.6,
        bottom: -0.6,
      });
      device.publishTracking('planes', planes);
    });

  await addModel('Gearbox');
  return {
    ...device,
    services,
    store,
    navigation,
    controller,
    getModel,
    addModel,
    loadModel,
    drawFrame,
    dispatchAction,
    tapCenter: () => drawFrame(() => controller.handleTap(SCREEN_CENTER)),
    pressBack: () => drawFrame(() => services.backButton.setValue(null)),
    detectFloor: () => detectPlanes([FLOOR]),
    detectDesk: () => detectPlanes([FLOOR, DESK]),
  };
}

export async function renderPlacedModel({isOnDesk, ...modelOptions} = {}) {
  const space = await renderSpace();
  await (isOnDesk ? space.detectDesk() : space.detectFloor());
  await space.loadModel(modelOptions);
  await space.tapCenter();
  return space;
}
