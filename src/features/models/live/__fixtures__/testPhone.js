import {QueryClient} from '@tanstack/react-query';
import {asyncNoop, noop, range} from 'es-toolkit';
import {Texture} from 'three';

import {createModelCache} from '../../cache/createModelCache';
import {selectActiveModel} from '../../state/selectors';
import {openElement} from '../../state/spaceThunks';
import {computeChecksum, createMemoryFiles} from '../../__fixtures__/testFiles';
import {
  createModelsStore,
  createObservableValue,
} from '../../__fixtures__/testStore';
import {selectLiveState} from '../liveState';
import {startModelLoading} from '../startModelLoading';

/** The real store, cache, loader and engine, with stand-ins for the device. */
export function createTestPhone({
  cad,
  online = createObservableValue(true),
  maxSizeBytes,
}) {
  const foreground = createObservableValue(true);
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
      crashLog: {recordError: noop},
      network: {isOnline: online.getValue, subscribe: online.subscribe},
      appState: {
        isForeground: foreground.getValue,
        subscribe: foreground.subscribe,
      },
      spaceRepository: {
        probeConnection: asyncNoop,
        resetConnection: asyncNoop,
      },
    },
  });
  let stopLoading = null;

  const phone = {
    store,
    services,
    cad,
    online,
    foreground,
    liveTextures,
    getModel: () => selectActiveModel(store.getState()),
    getAssets: () => services.modelRegistry.getAssets(phone.getModel().id),
    getLiveState: () => selectLiveState(store.getState()),
    closeSpace: () => stopLoading?.(),

    listShownParts() {
      const {batchedModel, partTree} = phone.getAssets();
      return range(partTree.partCount)
        .filter(partIndex => batchedModel.getPartGeometry(partIndex))
        .map(partTree.getPartId);
    },

    getWidthMeters() {
      const {min, max} = phone.getAssets().batchedModel.restBounds;
      return max.x - min.x;
    },

    /** Opens a space as after a restart: only the files are left of the cache. */
    openSpace(elementRef) {
      phone.closeSpace();
      services.modelCache = createCache();
      store.dispatch(openElement(elementRef));
      stopLoading = startModelLoading({store, services});
    },
  };
  return phone;
}
