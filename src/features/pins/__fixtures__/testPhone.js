import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {MathUtils, Matrix4, Quaternion, Vector3} from 'three';

import {
  planModelPlacement,
  planOriginPlacement,
} from '../../../engine/placement';
import {getSpaceToWorldMatrix} from '../../../engine/placement/layoutMatrix';
import {createStatePersistence} from '../../../store/statePersistence';
import {createTestStorage} from '../../../store/__fixtures__/testStorage';
import * as models from '../../models';
import {startSpaceSync} from '../../models/sync/startSpaceSync';
import {createMemoryFiles} from '../../models/__fixtures__/testFiles';
import {pinsCollections} from '../pinsCollections';
import {selectSpaceAnchor, selectSpaceAnchorData} from '../pinSelectors';
import {pinSpace, unpinSpace} from '../pinThunks';
import {
  computeRoomPose,
  ELEMENT_REFS,
  getModelId,
  getName,
  getRestBounds,
} from './testModels';

// Scoring a photo takes too long for thousands of pins.
jest.mock('../captureAnchor', () => ({
  captureAnchor: services => services.captureTestAnchor(),
}));

const UP = new Vector3(0, 1, 0);
const rootReducer = combineReducers(models.modelReducers);
const collections = Object.entries({
  layouts: models.layoutsCollections,
  pins: pinsCollections,
}).flatMap(([sliceName, list]) => list.map(item => ({sliceName, ...item})));

/**
 * The real slices, thunks, persistence and sync of one phone, driven as its
 * screens drive them. Every AR session has another world frame in the same room.
 */
export class TestPhone {
  constructor(server, storedRecords) {
    const {services, online, link} = server.connectPhone();
    this.online = online;
    this.link = link;
    this.storage = createTestStorage(storedRecords);
    this.anchorPosesById = new Map();
    this.sessionCount = 0;
    this.loadedSizeMeters = [0.2, 0.2, 0.2];
    this.services = {
      ...services,
      clearQueries() {},
      crashLog: {},
      createUuid: () => MathUtils.generateUUID(),
      files: createMemoryFiles(),
      modelCache: {clearCache() {}},
      user: {id: 'user'},
      modelRegistry: {
        getAssets: id => ({
          batchedModel: {restBounds: getRestBounds(getName(id))},
        }),
      },
    };
  }

  async restartApp() {
    this.stopSync?.();
    await this.stopSaving?.();
    const persistence = createStatePersistence({
      keyValueStorage: this.storage,
      keyPrefix: '',
      collections,
    });
    this.services.flushState = persistence.flushState;
    this.store = configureStore({
      reducer: rootReducer,
      preloadedState: await persistence.restoreState(
        rootReducer(undefined, {type: 'store/opened'}),
      ),
      middleware: getDefaultMiddleware =>
        getDefaultMiddleware({
          thunk: {extraArgument: this.services},
          immutableCheck: false,
          serializableCheck: false,
        }),
    });
    this.stopSaving = persistence.watchStore(this.store);
    this.stopSync = startSpaceSync(this);
    return this;
  }

  selectValue(selector) {
    return selector(this.store.getState());
  }

  listOpenNames() {
    return this.selectValue(models.selectModels).map(({id}) => getName(id));
  }

  hasOrigin() {
    return this.selectValue(models.selectOrigin) !== null;
  }

  /** The RoomPose of each model that is visible in the room, by name. */
  getRoomPoses() {
    const origin = this.selectValue(models.selectOrigin);
    if (!origin) {
      return {};
    }
    const spaceToRoomMatrix = getSpaceToWorldMatrix(origin).premultiply(
      this.roomToWorldMatrix.clone().invert(),
    );
    return Object.fromEntries(
      this.selectValue(models.selectModels)
        .filter(model => model.placement.offset)
        .map(model => [
          getName(model.id),
          computeRoomPose(model, spaceToRoomMatrix),
        ]),
    );
  }

  startArSession() {
    this.sessionCount += 1;
    this.worldHeadingDegrees = 37 * this.sessionCount;
    this.roomToWorldMatrix = new Matrix4()
      .makeRotationY(MathUtils.degToRad(this.worldHeadingDegrees))
      .setPosition(this.sessionCount, -1.3, 2);
  }

  convertToWorld({position, headingDegrees, isOnWall, parentName}) {
    const viewerHeadingDegrees = headingDegrees + this.worldHeadingDegrees;
    const normal = isOnWall
      ? new Vector3(0, 0, 1).applyQuaternion(
          new Quaternion().setFromAxisAngle(
            UP,
            MathUtils.degToRad(viewerHeadingDegrees),
          ),
        )
      : UP;
    const point = new Vector3(...position).applyMatrix4(this.roomToWorldMatrix);
    const modelId = parentName && getModelId(parentName);
    return {hit: {point, normal, modelId}, viewerHeadingDegrees};
  }

  /** Dispatches `action`, then what the loader and the pin hooks dispatch after it. */
  dispatchAndLoad(action) {
    const {dispatch} = this.store;
    dispatch(action);
    for (const {id, state} of this.selectValue(models.selectModels)) {
      if (state === 'loading' || !this.loadedIds.has(id)) {
        dispatch(
          models.modelLoaded({
            modelId: id,
            elementRef: ELEMENT_REFS[getName(id)],
            summary: {state: 'ready', sizeMeters: this.loadedSizeMeters},
            newPartIds: {},
            cadHiddenPartIds: [],
          }),
        );
      }
    }
    this.loadedIds = new Set(this.listOpenNames().map(getModelId));
    while (this.selectValue(models.selectUnrestedModelId)) {
      dispatch(
        models.restOnPinnedSurface(
          this.selectValue(models.selectUnrestedModelId),
        ),
      );
    }
  }

  enterSpace(action) {
    this.startArSession();
    this.loadedIds = new Set();
    this.dispatchAndLoad(action);
  }

  openModel(name) {
    this.enterSpace(models.openElement(ELEMENT_REFS[name]));
  }

  resumeSpace(index = 0) {
    const {id} = this.selectValue(models.selectRecentSpaces)[index];
    this.enterSpace(models.openSavedSpace(id));
  }

  addModel(name) {
    this.dispatchAndLoad(models.addElement(ELEMENT_REFS[name]));
  }

  removeModel(name) {
    this.dispatchAndLoad(models.removeModel(getModelId(name)));
  }

  /** Places, or places again, one model at a RoomPose, mounted on its `parentName` if any. */
  placeModel(name, pose) {
    const modelId = getModelId(name);
    const origin = this.selectValue(models.selectOrigin);
    const plan = planModelPlacement({
      layout: models.selectModel(this.store.getState(), modelId).placement,
      restBounds: getRestBounds(name),
      origin,
      ...this.convertToWorld(pose),
    });
    this.store.dispatch(
      models.updatePlacement(modelId, {...plan.changes, scale: pose.scale}),
    );
    if (plan.origin !== origin) {
      this.store.dispatch(models.originChanged(plan.origin));
    }
  }

  /** Puts a saved layout at a RoomPose with one tap, as after "Place manually". */
  placeSpace(pose) {
    const {placement} = this.selectValue(models.selectModels).find(
      model => model.placement.offset,
    );
    this.store.dispatch(
      models.originChanged(
        planOriginPlacement({layout: placement, ...this.convertToWorld(pose)}),
      ),
    );
  }

  getAnchorWorldPose(anchorId) {
    const {hit, viewerHeadingDegrees} = this.convertToWorld(
      this.anchorPosesById.get(anchorId),
    );
    return {
      position: hit.point.toArray(),
      headingDegrees: viewerHeadingDegrees,
    };
  }

  /** Pins the open space to a patch of the room that no other pin uses. */
  async pinSpace() {
    const index = this.anchorPosesById.size;
    const id = `anchor-${index}`;
    this.anchorPosesById.set(id, {
      position: [index, 0.7, -1],
      headingDegrees: 25 + 50 * index,
    });
    this.services.captureTestAnchor = async () => ({
      anchor: {id, photoPath: `pins/${id}.jpg`, widthMeters: 0.3},
      pose: this.getAnchorWorldPose(id),
    });
    await this.store.dispatch(pinSpace([]));
  }

  unpinSpace() {
    return this.store.dispatch(unpinSpace());
  }

  /** Points the camera at the patch that the app searches for. */
  findPin() {
    this.dispatchAndLoad(
      models.attachToAnchor({
        anchorData: this.selectValue(selectSpaceAnchorData),
        pose: this.getAnchorWorldPose(this.selectValue(selectSpaceAnchor).id),
      }),
    );
  }

  async relinkAccount() {
    await this.store.dispatch(models.uploadUnsentSpaces());
    this.link.setValue(null);
    await this.store.dispatch(models.purgeCadData());
    this.link.setValue({status: 'linked'});
  }
}
