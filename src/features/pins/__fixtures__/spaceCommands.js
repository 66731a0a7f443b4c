import assert from 'node:assert';

import {selectModels, selectRecentSpaces} from '../../models';
import {UNKNOWN} from './ExpectedPhone';
import {hasSameOffset, isSamePose} from './roomPoses';

export function assertPoses(phone, expectedPoses) {
  const poses = phone.getRoomPoses();
  for (const [name, expectedPose] of Object.entries(expectedPoses)) {
    if (!isSamePose(poses[name], expectedPose)) {
      assert.fail(
        `${name} is at ${JSON.stringify(poses[name])}, expected ${JSON.stringify(expectedPose)}`,
      );
    }
  }
}

function awaitsOrigin(phone) {
  return (
    !phone.hasOrigin() &&
    phone.selectValue(selectModels).some(model => model.placement.offset)
  );
}

// A set without an arrangement takes the one on screen.
function saveFirstArrangement({phone, expected}) {
  const arrangement = expected.getArrangement();
  const poses =
    phone.hasOrigin() && !arrangement ? phone.getRoomPoses() : UNKNOWN;
  if ((!arrangement || arrangement === UNKNOWN) && expected.isComplete(poses)) {
    expected.saveArrangement(poses);
  }
}

function placeModel({phone, expected}, name, pose) {
  const previousPoses = phone.getRoomPoses();
  const arrangement = expected.getArrangement();
  const [referenceName, ...otherPinnedNames] = expected.listPinnedNames();
  // Two pinned models can be at other offsets than those that the set saves.
  const isPredictable = otherPinnedNames.every(
    otherName =>
      arrangement?.[otherName] &&
      hasSameOffset(arrangement, previousPoses, referenceName, otherName),
  );

  phone.placeModel(name, pose);

  const poses = {...previousPoses, [name]: pose};
  assertPoses(phone, poses);
  expected.saveArrangement(isPredictable ? poses : UNKNOWN);
  Object.assign(expected.getFoundPoses(name) ?? {}, {[name]: pose});
}

const pickItem = (items, index) => items[index % items.length];
const findUnplacedName = ({phone, expected}) => {
  const poses = phone.getRoomPoses();
  return expected.openNames.find(name => !poses[name]);
};

/**
 * What a user can do. Each function takes `{phone, expected}`, a TestPhone and
 * its ExpectedPhone, and the step's random `{name, index, pose}`.
 */
export const COMMANDS = {
  open: {
    weight: 2,
    isEdit: false,
    canRun: () => true,
    runCommand({phone, expected}, {name}) {
      phone.openModel(name);
      expected.openSet([name]);
    },
  },

  resume: {
    weight: 3,
    isEdit: false,
    canRun: ({phone}) => phone.selectValue(selectRecentSpaces).length > 0,
    runCommand({phone, expected}, {index}) {
      phone.resumeSpace(index % phone.selectValue(selectRecentSpaces).length);
      expected.openSet(phone.listOpenNames());
    },
  },

  add: {
    weight: 5,
    isEdit: true,
    canRun: ({expected: {openNames}}, {name}) =>
      openNames.length > 0 && !openNames.includes(name),
    runCommand({phone, expected}, {name}) {
      const poses = phone.getRoomPoses();
      phone.addModel(name);
      expected.openNames.push(name);
      expected.isCarriedOver = false;
      if (!expected.getArrangement()) {
        assertPoses(phone, poses);
      }
      if (expected.foundAnchor) {
        saveFirstArrangement({phone, expected});
      }
    },
  },

  remove: {
    weight: 2,
    isEdit: true,
    canRun: ({expected}) => expected.openNames.length > 1,
    runCommand({phone, expected}, {index}) {
      const name = pickItem(expected.openNames, index);
      const poses = phone.getRoomPoses();
      delete poses[name];
      phone.removeModel(name);
      assertPoses(phone, poses);
      expected.openNames = expected.openNames.filter(other => other !== name);
      expected.isCarriedOver = true;
      saveFirstArrangement({phone, expected});
    },
  },

  place: {
    weight: 20,
    isEdit: true,
    canRun: user => findUnplacedName(user) && !awaitsOrigin(user.phone),
    runCommand: (user, {pose}) =>
      placeModel(user, findUnplacedName(user), pose),
  },

  move: {
    weight: 3,
    isEdit: true,
    canRun: ({phone}) => phone.hasOrigin(),
    runCommand: (user, {index, pose}) =>
      placeModel(user, pickItem(user.expected.openNames, index), pose),
  },

  placeManually: {
    weight: 8,
    isEdit: false,
    canRun: ({phone}) => awaitsOrigin(phone),
    runCommand: ({phone}, {pose}) => phone.placeSpace(pose),
  },

  pin: {
    weight: 4,
    isEdit: true,
    canRun: user => user.phone.hasOrigin() && !findUnplacedName(user),
    async runCommand({phone, expected}) {
      const poses = phone.getRoomPoses();
      await phone.pinSpace();
      expected.addPin(poses);
      expected.saveArrangement(poses);
    },
  },

  unpin: {
    weight: 1,
    isEdit: true,
    canRun: ({phone, expected}) =>
      phone.hasOrigin() && expected.getFirstPinnedName(),
    async runCommand({phone, expected}) {
      const poses = phone.getRoomPoses();
      await phone.unpinSpace();
      assertPoses(phone, poses);
      expected.removePin();
      if (expected.foundAnchor) {
        expected.saveArrangement(expected.isComplete(poses) ? poses : UNKNOWN);
      }
    },
  },

  findPin: {
    weight: 20,
    isEdit: false,
    canRun: ({phone, expected}) =>
      !phone.hasOrigin() && expected.getFirstPinnedName(),
    runCommand({phone, expected}) {
      const name = expected.getFirstPinnedName();
      const pin = expected.getPin(name);
      phone.findPin();
      expected.foundAnchor = pin.anchor;
      if (expected.listPinnedNames().length === 0) {
        assertPoses(phone, {[name]: Object.values(pin.poses)[0]});
      }
    },
  },

  restart: {
    weight: 1,
    isEdit: false,
    canRun: () => true,
    async runCommand({phone, expected}) {
      await phone.restartApp();
      expected.openSet([]);
    },
  },

  goOffline: {
    weight: 1,
    isEdit: false,
    canRun: ({expected}) => expected.isOnline,
    runCommand({phone, expected}) {
      phone.online.setValue(false);
      expected.isOnline = false;
    },
  },

  goOnline: {
    weight: 2,
    isEdit: true,
    canRun: ({expected}) => !expected.isOnline,
    runCommand({phone, expected}) {
      phone.online.setValue(true);
      expected.isOnline = true;
    },
  },

  relink: {
    weight: 1,
    isEdit: false,
    canRun: ({expected}) => expected.openNames.length > 0,
    async runCommand({phone, expected}) {
      await phone.relinkAccount();
      expected.openSet([]);
    },
  },
};
