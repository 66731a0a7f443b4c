import {selectModel, updatePlacement} from '../models';
import {modelLoaded} from '../models/state/loadStatusSlice';
import {undoEdit} from '../models/state/spaceThunks';
import {createSpaceServer} from '../models/__fixtures__/testSpaceServer';
import {hasSameOffset, isSamePose} from './__fixtures__/roomPoses';
import {getModelId} from './__fixtures__/testModels';
import {TestPhone} from './__fixtures__/testPhone';

function createPose(position, headingDegrees, parentName) {
  return {position, headingDegrees, parentName, isOnWall: false, scale: 1};
}

const POSES = {
  Bench: createPose([1, 0, 1], 0),
  Gear: createPose([1.2, 0.6, 1], 10, 'Bench'),
};
// The same pair after a move and a quarter turn.
const MOVED_POSES = {
  Bench: createPose([4, 0, 3], 90),
  Gear: createPose([4, 0.6, 2.8], 100),
};
const ON_FLOOR = createPose([-2, 0, 0], 0);

let server;
let phone;

const waitForSync = () => jest.advanceTimersByTimeAsync(3000);
const moveBench = (target = phone) =>
  target.placeModel('Bench', MOVED_POSES.Bench);
const isGearAt = pose => isSamePose(phone.getRoomPoses().Gear, pose);
const getParentId = (name, target = phone) =>
  selectModel(target.store.getState(), getModelId(name)).placement
    .parentModelId;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createSpaceServer();
  phone = await new TestPhone(server).restartApp();
  phone.openModel('Bench');
  phone.placeModel('Bench', POSES.Bench);
  phone.addModel('Gear');
  phone.placeModel('Gear', POSES.Gear);
});

afterEach(() => jest.useRealTimers());

test('a mounted model follows when its parent is placed again', () => {
  moveBench();
  expect(isGearAt(MOVED_POSES.Gear)).toBe(true);
});

test('a mounted model scales about the pivot of its parent', () => {
  phone.store.dispatch(updatePlacement(getModelId('Bench'), {scale: 0.25}));
  expect(isGearAt({...createPose([1.05, 0.15, 1], 10), scale: 0.25})).toBe(
    true,
  );
});

test('a model placed again on the floor is unmounted', () => {
  phone.placeModel('Gear', ON_FLOOR);
  moveBench();
  expect(isGearAt(ON_FLOOR)).toBe(true);
});

test('a parent is not mounted on its own child', () => {
  phone.placeModel('Bench', createPose([1.2, 0.8, 1], 0, 'Gear'));
  expect(getParentId('Bench')).toBeNull();
});

describe.each([
  ['unpinned', () => {}],
  ['pinned', () => phone.pinSpace()],
])('in a space that is %s', (_title, prepareSpace) => {
  beforeEach(prepareSpace);

  test('a mount follows a new id of its part', () => {
    const {dispatch, getState} = phone.store;
    const mountPoint = {partId: 'old', partPoint: [0, 0, 0]};
    dispatch(updatePlacement(getModelId('Gear'), {mountPoint}));
    const {id, elementRef, sizeMeters} = selectModel(
      getState(),
      getModelId('Bench'),
    );
    dispatch(
      modelLoaded({
        modelId: id,
        elementRef,
        summary: {sizeMeters},
        newPartIds: {old: 'new'},
        cadHiddenPartIds: [],
      }),
    );
    const {placement} = selectModel(getState(), getModelId('Gear'));
    expect(placement.mountPoint.partId).toBe('new');
  });

  test('a model stays in place when its parent is removed', () => {
    phone.removeModel('Bench');
    expect(isGearAt(POSES.Gear)).toBe(true);
  });

  test('undoing the removal of a parent restores the mount', () => {
    phone.removeModel('Bench');
    phone.dispatchAndLoad(undoEdit());
    moveBench();
    expect(isGearAt(MOVED_POSES.Gear)).toBe(true);
  });

  test('undoing it does not mount a model that has moved since', () => {
    phone.removeModel('Bench');
    phone.store.dispatch(updatePlacement(getModelId('Gear'), {rotationY: 45}));
    phone.dispatchAndLoad(undoEdit());
    expect(getParentId('Gear')).toBeNull();
  });

  test('undoing the removal of a child returns it to its moved parent', () => {
    phone.removeModel('Gear');
    moveBench();
    phone.dispatchAndLoad(undoEdit());
    expect(isGearAt(MOVED_POSES.Gear)).toBe(true);
  });
});

describe('with a pin', () => {
  async function returnToPin(...names) {
    await phone.restartApp();
    phone.openModel(names[0]);
    names.slice(1).forEach(name => phone.addModel(name));
    phone.findPin();
  }

  test('a mounted model returns on its moved parent', async () => {
    await phone.pinSpace();
    moveBench();
    await returnToPin('Gear', 'Bench');
    expect(isGearAt(MOVED_POSES.Gear)).toBe(true);
  });

  test('a mounted model follows a parent that moved in another set', async () => {
    await phone.pinSpace();
    await returnToPin('Bench');
    moveBench();
    await returnToPin('Bench', 'Gear');
    expect(isGearAt(MOVED_POSES.Gear)).toBe(true);
  });

  test.each(['Bench', 'Bracket'])(
    'an unpinned model stays on the pinned bench after %s moved alone',
    async name => {
      phone.removeModel('Gear');
      phone.addModel('Bracket');
      phone.placeModel('Bracket', ON_FLOOR);
      await phone.pinSpace();
      phone.addModel('Gear');
      phone.placeModel('Gear', POSES.Gear);
      await returnToPin(name);
      phone.placeModel(name, MOVED_POSES.Bench);
      await returnToPin('Bench', 'Bracket', 'Gear');
      expect(hasSameOffset(phone.getRoomPoses(), POSES, 'Bench', 'Gear')).toBe(
        true,
      );
    },
  );
});

describe.each([
  ['first', phones => phones],
  ['last', phones => phones.reverse()],
])('when this phone uploads an offline edit %s', (_title, orderPhones) => {
  let otherPhone;

  async function editOffline(applyEdits) {
    await waitForSync();
    otherPhone = await new TestPhone(server).restartApp();
    await waitForSync();
    otherPhone.openModel('Bench');
    otherPhone.addModel('Gear');
    otherPhone.placeSpace(POSES.Bench);
    const phones = orderPhones([phone, otherPhone]);
    phones.forEach(({online}) => online.setValue(false));
    applyEdits();
    for (const {online} of phones) {
      online.setValue(true);
      await waitForSync();
    }
  }

  function expectGearOnBench(gearPose) {
    for (const target of [phone, otherPhone]) {
      const expected = {...POSES, Gear: gearPose};
      expect(
        hasSameOffset(target.getRoomPoses(), expected, 'Bench', 'Gear'),
      ).toBe(true);
    }
  }

  test('its move of a parent merges with a slide of the child', async () => {
    const slidPose = createPose([0.9, 0.6, 1.1], -40, 'Bench');
    await editOffline(() => {
      moveBench();
      otherPhone.placeModel('Gear', slidPose);
    });
    expectGearOnBench(slidPose);
  });

  test('its move of a parent merges with a new mount', async () => {
    phone.placeModel('Gear', ON_FLOOR);
    await editOffline(() => {
      moveBench();
      otherPhone.placeModel('Gear', POSES.Gear);
    });
    expectGearOnBench(POSES.Gear);
  });

  test('opposite mounts merge into the same single mount on both phones', async () => {
    phone.placeModel('Gear', ON_FLOOR);
    await editOffline(() => {
      phone.placeModel('Gear', POSES.Gear);
      otherPhone.placeModel('Bench', createPose([-2, 0.2, 0], 0, 'Gear'));
    });
    const listParentIds = target =>
      ['Bench', 'Gear'].map(name => getParentId(name, target)).filter(Boolean);
    expect(listParentIds(phone)).toHaveLength(1);
    expect(listParentIds(otherPhone)).toEqual(listParentIds(phone));
  });
});
