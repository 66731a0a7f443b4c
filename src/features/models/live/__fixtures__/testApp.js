import {QueryClient} from '@tanstack/react-query';
import {range} from 'es-toolkit';
import {Texture} from 'three';

import {createModelCache} from '../../cache/createModelCache';
import {selectActiveModel} from '../../state/selectors';
import {openElement} from '../../state/spaceThunks';
import {computeChecksum, createMemoryFiles} from '../../__fixtures__/testFiles';
import {
  createElementRef,
  createModelsStore,
  createObservableValue,
} from '../../__fixtures__/testStore';
import {selectLiveState} from '../liveState';
import {startModelLoading} from '../startModelLoading';
import {createTestCad} from './testCad';

export const GEAR_DRIVE = createElementRef('Gear drive');

/** Advances Jest's fake clock. */
export function advanceSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

/** The real store, cache and engine, with stand-ins for the device and server. */
export function createTestApp({maxSizeBytes} = {}) {
  const online = createObservableValue(true);
  const foreground = createObservableValue(true);
  const cad = createTestCad(online.getValue);
  const files = createMemoryFiles();
  const liveTextures = new Set();
  const createCache = () =>
    createModelCache({files, computeChecksum, maxSizeBytes});

  async function loadTexture() {
    const texture = new Texture({width: 1, height: 1});
    liveTextures.add(texture);
    texture.addEventListener('dispose', () => liveTextures.delete(texture));
    return texture;
  }

  const {store, services} = createModelsStore({
    services: {
      cad,
      files,
      modelCache: createCache(),
      graphics: {loadTexture},
      queryClient: new QueryClient(),
      crashLog: {recordError: jest.fn()},
      network: {isOnline: online.getValue, subscribe: online.subscribe},
      appState: {
        isForeground: foreground.getValue,
        subscribe: foreground.subscribe,
      },
      spaceRepository: {
        probeConnection: jest.fn(async () => {}),
        resetConnection: async () => {},
      },
    },
  });
  let stopLoading = null;

  const app = {
    store,
    services,
    cad,
    online,
    foreground,
    liveTextures,
    getModel: () => selectActiveModel(store.getState()),
    getAssets: () => services.modelRegistry.getAssets(app.getModel().id),
    getLiveState: () => selectLiveState(store.getState()),
    closeSpace: () => stopLoading?.(),

    listShownParts() {
      const {batchedModel, partTree} = app.getAssets();
      return range(partTree.partCount)
        .filter(partIndex => batchedModel.getPartGeometry(partIndex))
        .map(partTree.getPartId);
    },

    getWidthMeters() {
      const {min, max} = app.getAssets().batchedModel.restBounds;
      return max.x - min.x;
    },

    /** Opens a space as after a restart: only the files are left of the cache. */
    async openSpace(elementRef = GEAR_DRIVE) {
      app.closeSpace();
      services.modelCache = createCache();
      cad.calls.length = 0;
      store.dispatch(openElement(elementRef));
      stopLoading = startModelLoading({store, services});
      await advanceSeconds(0);
    },
  };
  return app;
}
