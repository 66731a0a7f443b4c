import {act} from '@testing-library/react-native';
import {
  createTestFloor,
  createTestPixels,
  createTestPose,
  getMosaicGray,
  TEST_PROJECTION,
} from '../../../engine/pins/__fixtures__/testSurfaces';
import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {annotationsReducer} from '../../inspection';
import {
  addElement,
  modelReducers,
  openElement,
  originChanged,
} from '../../models';
import {createMemoryFiles} from '../../models/__fixtures__/testFiles';
import {
  createElementRef,
  placeActiveModel,
} from '../../models/__fixtures__/testStore';
import {pinSpace} from '../pinThunks';

export const TEST_PLANES = [createTestFloor()];
const STEADY_POSE = createTestPose([0, 1, 1], [0, 0, 0]);

function createTestTracking(getGray) {
  const targetListeners = new Set();
  return {
    targetListeners,
    getStatus: jest.fn(() => 'normal'),
    getPose: jest.fn(() => STEADY_POSE),
    getProjection: () => TEST_PROJECTION,
    capturePhoto: async () => ({
      uri: 'file:///camera.jpg',
      pose: STEADY_POSE,
      projection: {left: -0.3, right: 0.3, top: 0.6, bottom: -0.6},
    }),
    rectifyPhoto: async ({sizePixels}) => ({
      uri: 'file:///patch.jpg',
      pixels: createTestPixels(sizePixels, getGray),
    }),
    subscribe: jest.fn(() => () => {}),
    watchCenterHits: jest.fn(() => () => {}),
    watchImageTarget: jest.fn((_target, listener) => {
      targetListeners.add(listener);
      return () => targetListeners.delete(listener);
    }),
  };
}

/** Renders `element` over a floor whose patch is centred on the world origin. */
export function renderWithPins(
  element,
  {getGray = getMosaicGray, services, preloadedState} = {},
) {
  const files = createMemoryFiles();
  const app = renderWithProviders(element ?? <></>, {
    reducers: {...modelReducers, annotations: annotationsReducer},
    preloadedState,
    services: {
      files: {
        ...files,
        hasFile: async path => files.buffersByPath.has(path),
        importFile: (uri, path) => files.writeText(path, uri),
      },
      flushState: jest.fn(async () => {}),
      images: {saveJpeg: jest.fn(async () => 'file:///hint.jpg')},
      tracking: createTestTracking(getGray),
      ...services,
    },
  });
  const {store} = app;
  const dispatchAction = action => act(async () => store.dispatch(action));

  /** Opens and lays out one model from each document, without an origin. */
  function openSpace(...documentNames) {
    return act(async () => {
      documentNames.forEach((name, index) => {
        store.dispatch(
          (index === 0 ? openElement : addElement)(createElementRef(name)),
        );
        placeActiveModel(store, index);
      });
    });
  }

  async function placeSpace(...documentNames) {
    await openSpace(...documentNames);
    await dispatchAction(
      originChanged({position: [1, 0, 0], headingDegrees: 30, source: 'tap'}),
    );
  }

  async function pinDocuments(...documentNames) {
    await placeSpace(...documentNames);
    await dispatchAction(pinSpace(TEST_PLANES));
  }

  const listPhotoPaths = () => [...files.buffersByPath.keys()];
  return {
    ...app,
    dispatchAction,
    openSpace,
    placeSpace,
    pinDocuments,
    listPhotoPaths,
  };
}
