import * as fc from 'fast-check';
import assert from 'node:assert';
import {setImmediate as flushPromises} from 'node:timers/promises';

import {selectSavedSpaces} from '../models';
import {findEntry, findSpace} from '../models/state/savedSpaces';
import {createSpaceServer} from '../models/__fixtures__/testSpaceServer';
import {ExpectedPhone, UNKNOWN} from './__fixtures__/ExpectedPhone';
import {hasSameOffset} from './__fixtures__/roomPoses';
import {assertPoses, COMMANDS} from './__fixtures__/spaceCommands';
import {ELEMENT_REFS} from './__fixtures__/testModels';
import {TestPhone} from './__fixtures__/testPhone';
import {selectPinsByDocumentId} from './pinSelectors';

const SEED = 13;
const SEQUENCE_COUNT = 500;
const START_TIME_MS = Date.UTC(2027, 0, 1);
const CLOCK_OFFSETS_MS = [0, 3 * 3_600_000];
const STEP_DURATION_MS = 10_000;

const coordinateArbitrary = fc
  .integer({min: -5000, max: 5000})
  .map(millimeters => millimeters / 1000);

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 0, 1),
  // Chooses among the commands that can run at this step.
  commandSeed: fc.noBias(fc.nat(9999)),
  name: fc.constantFrom(...Object.keys(ELEMENT_REFS)),
  index: fc.nat(11),
  pose: fc.record({
    position: fc.tuple(...Array(3).fill(coordinateArbitrary)),
    headingDegrees: fc.integer({min: -180, max: 180}),
    isOnWall: fc.boolean(),
    scale: fc.constantFrom(1, 0.25, 0.1),
  }),
});

const checkCounts = {pinnedPose: 0, offset: 0, noChange: 0};

// advanceTimersByTimeAsync waits for a real timer, which is slow over 9,000 steps.
async function waitForSync() {
  // After relinking, a fetch of CAD names can precede the upload's timer.
  await flushPromises();
  jest.advanceTimersByTime(STEP_DURATION_MS);
  await flushPromises();
}

function chooseCommandName(user, step) {
  const names = Object.entries(COMMANDS)
    .filter(([, command]) => command.canRun(user, step))
    .flatMap(([name, {weight}]) => Array(weight).fill(name));
  return names[step.commandSeed % names.length];
}

function assertPinnedPoses({phone, expected}) {
  for (const name of expected.listPinnedNames()) {
    assertPoses(phone, {[name]: expected.getFoundPoses(name)[name]});
    checkCounts.pinnedPose += 1;
  }
}

function assertOffsets({phone, expected}) {
  const arrangement = expected.getArrangement();
  const isPredicted =
    arrangement && arrangement !== UNKNOWN && !expected.isCarriedOver;
  if (!isPredicted || !phone.hasOrigin() || expected.openNames.length < 2) {
    return;
  }
  const poses = phone.getRoomPoses();
  const pinnedNames = expected.listPinnedNames();
  const otherNames = expected.openNames.filter(
    name => !pinnedNames.includes(name),
  );
  const referenceNames = pinnedNames.length > 0 ? pinnedNames : otherNames;
  assert(
    referenceNames.some(referenceName =>
      otherNames.every(name =>
        hasSameOffset(arrangement, poses, referenceName, name),
      ),
    ),
    `The set ${expected.openNames} lost its offsets`,
  );
  checkCounts.offset += 1;
}

function assertConverged(server, {phone}) {
  const spaces = Object.values(phone.selectValue(selectSavedSpaces));
  for (const {models} of server.listDocuments()) {
    const space = findSpace(spaces, models);
    for (const {id, placement} of models) {
      assert.deepEqual(findEntry(space, id).placement.offset, placement.offset);
    }
  }
}

const serializePins = ({phone}) =>
  JSON.stringify(
    Object.entries(phone.selectValue(selectPinsByDocumentId))
      .map(([documentId, pin]) => [
        documentId,
        pin.anchorData,
        pin.placementsByModelId,
      ])
      .sort(),
  );

const countUnsentEdits = ({phone}) =>
  Object.values(phone.selectValue(selectSavedSpaces))
    .flatMap(space => Object.values(space.unsentEdits))
    .reduce((sum, editCount) => sum + editCount, 0);

async function runStep({server, user, otherUser, command, step}) {
  const writeCount = server.getWriteCount();
  const unsentEditCount = countUnsentEdits(user);
  const [pins, otherPins] = [user, otherUser].map(serializePins);

  await command.runCommand(user, step);
  await waitForSync();

  for (const checkedUser of [user, otherUser]) {
    checkedUser.expected.syncArrangements();
    assertPinnedPoses(checkedUser);
    assertOffsets(checkedUser);
  }
  assert.equal(serializePins(otherUser), otherPins);
  if (!command.isEdit) {
    assert.equal(serializePins(user), pins);
    assert.equal(server.getWriteCount(), writeCount, 'The step uploaded');
    assert(countUnsentEdits(user) <= unsentEditCount, 'The step made an edit');
    checkCounts.noChange += 1;
  }
}

async function runSequence(steps, log) {
  jest.clearAllTimers();
  const server = createSpaceServer();
  const remoteSets = new Map();
  const users = await Promise.all(
    CLOCK_OFFSETS_MS.map(async () => ({
      phone: await new TestPhone(server).restartApp(),
      expected: new ExpectedPhone(remoteSets),
    })),
  );

  for (const [stepIndex, step] of steps.entries()) {
    const {phoneIndex} = step;
    const [user, otherUser] = [users[phoneIndex], users[1 - phoneIndex]];
    const commandName = chooseCommandName(user, step);
    log.log(
      `phone ${phoneIndex} with [${user.expected.openNames}]: ${commandName}`,
    );
    jest.setSystemTime(
      START_TIME_MS +
        stepIndex * STEP_DURATION_MS +
        CLOCK_OFFSETS_MS[phoneIndex],
    );
    await runStep({
      server,
      user,
      otherUser,
      command: COMMANDS[commandName],
      step,
    });
  }

  users.forEach(({phone}) => phone.online.setValue(true));
  await waitForSync();
  users.forEach(user => assertConverged(server, user));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('pins and layouts hold through 500 random sequences on two phones', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {maxLength: 36, size: 'max'}),
      fc.context(),
      runSequence,
    ),
    // A shorter sequence chooses other commands, so shrinking gains little.
    {seed: SEED, numRuns: SEQUENCE_COUNT, endOnFailure: true},
  );

  // Guards against sequences that never reach the states under test.
  expect(Math.min(...Object.values(checkCounts))).toBeGreaterThan(500);
});
