import {
  selectSavedSpaces,
  deleteSavedSpace,
  selectCurrentSpaceId,
  getModelKey,
} from '../models';
import {createSpaceServer} from '../models/__fixtures__/testSpaceServer';
import {VERSION_1_ENTRY} from '../models/__fixtures__/version1Layouts';
import {ELEMENT_REFS} from './__fixtures__/testModels';
import {TestPhone} from './__fixtures__/testPhone';
import {selectPinnedDocumentIds, selectPinsByDocumentId} from './pinSelectors';

function createPose(position, headingDegrees, options) {
  return {position, headingDegrees, isOnWall: false, scale: 1, ...options};
}

const ON_WALL = createPose([2.9, 1.4, 0], 10, {isOnWall: true});
const ON_FLOOR = createPose([0.8, 0, 0.9], 30);
const ON_DESK = createPose([-2, 0.74, 0.5], -20, {scale: 0.25});
const IN_CORNER = createPose([5, 0, 6], 120, {scale: 0.1});

let server;
let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createSpaceServer();
  phone = await new TestPhone(server).restartApp();
});

afterEach(() => jest.useRealTimers());

const waitForSync = () => jest.advanceTimersByTimeAsync(3000);

/** Opens the models in order, and places each at its RoomPose. */
function arrangeModels(posesByName) {
  Object.entries(posesByName).forEach(([name, pose], index) => {
    if (index === 0) {
      phone.openModel(name);
    } else {
      phone.addModel(name);
    }
    phone.placeModel(name, pose);
  });
}

async function pinModels(posesByName) {
  arrangeModels(posesByName);
  await phone.pinSpace();
  await waitForSync();
}

async function returnToPin(name, ...otherNames) {
  await phone.restartApp();
  phone.openModel(name);
  otherNames.forEach(otherName => phone.addModel(otherName));
  phone.findPin();
}

function expectPoses(posesByName) {
  const matchPose = ({position, headingDegrees, isOnWall, scale}) => ({
    position: position.map(value => expect.closeTo(value, 6)),
    headingDegrees: expect.closeTo(headingDegrees, 6),
    isOnWall,
    scale: expect.closeTo(scale, 6),
  });
  expect(phone.getRoomPoses()).toEqual(
    Object.fromEntries(
      Object.entries(posesByName).map(([name, pose]) => [
        name,
        matchPose(pose),
      ]),
    ),
  );
}

test('a pinned model returns in another set, which keeps its offsets', async () => {
  await pinModels({Bracket: ON_WALL});
  arrangeModels({Bench: ON_FLOOR, Bracket: ON_WALL});
  await phone.restartApp();
  phone.resumeSpace();
  phone.findPin();
  expectPoses({Bench: ON_FLOOR, Bracket: ON_WALL});
});

test('a model pinned again alone keeps its new pin after its pair is viewed', async () => {
  await pinModels({Bench: ON_FLOOR, Bracket: ON_DESK});
  await pinModels({Bracket: ON_WALL});
  await returnToPin('Bench', 'Bracket');
  await returnToPin('Bracket');
  expectPoses({Bracket: ON_WALL});
});

test('one model of a pinned pair returns alone', async () => {
  await pinModels({Bench: ON_FLOOR, Gear: ON_DESK});
  await returnToPin('Gear');
  expectPoses({Gear: ON_DESK});
});

test.each([
  ['never placed', {}],
  ['placed elsewhere', {Shaft: IN_CORNER}],
])(
  'another element, %s, rests on the pinned spot',
  async (_title, earlierPoses) => {
    arrangeModels(earlierPoses);
    await pinModels({Gear: ON_WALL});
    await returnToPin('Shaft');
    expectPoses({Shaft: ON_WALL});
  },
);

test('a model that was never placed beside the pinned one awaits a tap', async () => {
  await pinModels({Bracket: ON_WALL});
  arrangeModels({Bench: ON_FLOOR});
  await returnToPin('Bench', 'Bracket');
  expectPoses({Bracket: ON_WALL});
});

test('a move and a scale after a manual placement leave the pin unchanged', async () => {
  await pinModels({Bench: ON_FLOOR, Gear: ON_DESK});
  phone.resumeSpace();
  phone.placeSpace(IN_CORNER);
  phone.placeModel('Gear', ON_WALL);
  await returnToPin('Bench', 'Gear');
  expectPoses({Bench: ON_FLOOR, Gear: ON_DESK});
});

test('a move and a scale while the pin is found change the pin', async () => {
  await pinModels({Bench: ON_FLOOR, Gear: ON_DESK});
  await returnToPin('Gear');
  phone.placeModel('Gear', IN_CORNER);
  await returnToPin('Bench', 'Gear');
  expectPoses({Bench: ON_FLOOR, Gear: IN_CORNER});
});

test('a placement on a second phone leaves the pin unchanged', async () => {
  await pinModels({Bracket: ON_WALL});
  const secondPhone = await new TestPhone(server).restartApp();
  secondPhone.openModel('Bracket');
  secondPhone.placeModel('Bracket', ON_DESK);
  await waitForSync();
  expectPoses({Bracket: ON_WALL});
  await returnToPin('Bracket');
  expectPoses({Bracket: ON_WALL});
});

test('finding a pin changes neither a saved space nor a pin', async () => {
  await pinModels({Bracket: ON_WALL});
  arrangeModels({Bracket: ON_DESK});
  phone.openModel('Bracket');
  const spaces = phone.selectValue(selectSavedSpaces);
  const pins = phone.selectValue(selectPinsByDocumentId);
  phone.findPin();
  expect(phone.selectValue(selectSavedSpaces)).toBe(spaces);
  expect(phone.selectValue(selectPinsByDocumentId)).toBe(pins);
});

test('a pin outlasts the deletion of its space', async () => {
  await pinModels({Bracket: ON_WALL});
  phone.store.dispatch(
    deleteSavedSpace(phone.selectValue(selectCurrentSpaceId)),
  );
  await returnToPin('Bracket');
  expectPoses({Bracket: ON_WALL});
});

test('adding to a saved set keeps the first model where it is', () => {
  arrangeModels({Bench: ON_FLOOR, Bracket: ON_WALL});
  arrangeModels({Bracket: ON_WALL});
  phone.addModel('Bench');
  expectPoses({Bench: ON_FLOOR, Bracket: ON_WALL});
});

describe('Unpin in a space with two separate pins', () => {
  beforeEach(async () => {
    await pinModels({Bracket: ON_WALL});
    await pinModels({Bench: ON_FLOOR});
    phone.addModel('Bracket');
    phone.placeModel('Bracket', ON_DESK);
    await phone.unpinSpace();
  });

  test('removes only the pin of the first document', () => {
    expect(phone.selectValue(selectPinnedDocumentIds)).toEqual([
      ELEMENT_REFS.Bracket.documentId,
    ]);
  });

  test('moves no model', () => {
    expectPoses({Bench: ON_FLOOR, Bracket: ON_DESK});
  });
});

describe('a version 1 pin', () => {
  const {Gear, Bench} = ELEMENT_REFS;
  // The centre of the bottom face of the Gear of testModels.js.
  const GEAR_ENTRY = {
    ...VERSION_1_ENTRY,
    pivotPoint: {x: 3.1, y: -1.9, z: 1},
    rotationY: 15,
  };
  const PIN = {
    id: 'pin',
    ownerId: 'user',
    documentId: Gear.documentId,
    anchorData: JSON.stringify({
      id: 'old',
      photoPath: 'pins/old.jpg',
      widthMeters: 0.3,
      relativeOrigin: {position: [1, 0, 0], headingDegrees: 90},
    }),
    spaceId: 'pair',
    createdAt: 100,
  };

  const createGearEntry = x => ({...GEAR_ENTRY, offset: {x, y: 0, z: 0}});
  const createSpace = (id, updatedAt, models) => ({
    id,
    documentKey: '',
    anchorId: null,
    isListed: true,
    updatedAt,
    syncedAt: updatedAt,
    models,
  });
  // The anchor is at the room's origin, and 90 degrees turn +X to -Z.
  const getExpectedPose = x => createPose([1, 0, -x], 105, {scale: 0.25});

  async function upgradePhone({singleUpdatedAt, savedPlacements}) {
    const valuesByKey = {
      [`pins/pinsByDocumentId/${Gear.documentId}`]: {...PIN, savedPlacements},
      'models/spaces/pair': createSpace('pair', 101, [
        createGearEntry(4),
        {...createGearEntry(0), elementRef: Bench},
      ]),
      'models/spaces/single': createSpace('single', singleUpdatedAt, [
        createGearEntry(7),
      ]),
    };
    const records = Object.entries(valuesByKey).map(([key, value]) => [
      key,
      JSON.stringify({schemaVersion: 1, value}),
    ]);
    phone = new TestPhone(server, Object.fromEntries(records));
    phone.anchorPosesById.set('old', createPose([0, 0, 0], 0));
    await returnToPin('Gear');
  }

  test('takes the placement from its space', async () => {
    await upgradePhone({singleUpdatedAt: 50});
    expectPoses({Gear: getExpectedPose(4)});
  });

  test('takes a later placement of the model alone', async () => {
    await upgradePhone({singleUpdatedAt: 200});
    expectPoses({Gear: getExpectedPose(7)});
  });

  test('takes the placement saved before a manual one', async () => {
    const savedPlacements = {[getModelKey(Gear)]: {offset: {x: 2, y: 0, z: 0}}};
    await upgradePhone({singleUpdatedAt: 200, savedPlacements});
    expectPoses({Gear: getExpectedPose(2)});
  });

  test('ignores a manual placement made after the upgrade', async () => {
    await upgradePhone({singleUpdatedAt: 50});
    arrangeModels({Gear: IN_CORNER});
    await returnToPin('Gear');
    expectPoses({Gear: getExpectedPose(4)});
  });
});
