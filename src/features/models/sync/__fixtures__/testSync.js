import {getModelKey} from '../../elementRefs';
import {modelActivated} from '../../state/selectionSlice';
import {selectRecentSpaces} from '../../state/selectors';
import {addElement, openElement} from '../../state/spaceThunks';
import {createSpaceServer} from '../../__fixtures__/testSpaceServer';
import {
  changeActiveModel,
  createElementRef,
  createModelsStore,
  placeActiveModel,
} from '../../__fixtures__/testStore';
import {startSpaceSync} from '../startSpaceSync';

export const GEAR = createElementRef('Gear');
export const BENCH = createElementRef('Bench');

export const waitForSync = () => jest.advanceTimersByTimeAsync(3000);

export const listOffsets = space =>
  space.models.map(model => model.placement.offset?.x);

/** Starts a syncing store. `spaces` are the records that it finds on disk. */
export function startPhone(server, {spaces, isOnline = true} = {}) {
  const {services, online, link} = server.connectPhone();
  online.setValue(isOnline);
  const updateSpace = jest.spyOn(services.spaceRepository, 'updateSpace');
  const {store} = createModelsStore({spaces, services});
  const stopSync = startSpaceSync({store, services});

  return {
    store,
    online,
    link,
    updateSpace,
    callOperation: jest.spyOn(services.cad, 'callOperation'),
    listSpaces: () => selectRecentSpaces(store.getState()),
    getSpace: () => selectRecentSpaces(store.getState())[0],

    /** Opens Gear, and Bench too if it has an offset, and places them along X. */
    async placeModels(gearX, benchX) {
      store.dispatch(openElement(GEAR));
      placeActiveModel(store, gearX);
      if (benchX !== undefined) {
        store.dispatch(addElement(BENCH));
        placeActiveModel(store, benchX);
      }
      await waitForSync();
    },

    async changeModel(elementRef, changes) {
      store.dispatch(modelActivated(getModelKey(elementRef)));
      changeActiveModel(store, changes);
      await waitForSync();
    },

    async reconnectNetwork() {
      online.setValue(true);
      await waitForSync();
    },

    restartApp() {
      stopSync();
      return startPhone(server, {spaces: store.getState().layouts.spaces});
    },
  };
}

/** Two online phones that both show Gear at 1 m and Bench at 2 m. */
export async function startTwoPhones() {
  const server = createSpaceServer();
  const [first, second] = [startPhone(server), startPhone(server)];
  await first.placeModels(1, 2);
  second.store.dispatch(openElement(GEAR));
  second.store.dispatch(addElement(BENCH));
  return {first, second};
}
