import {
  getCommentField,
  getCommentRow,
  openComments,
} from './support/comments.js';
import {
  cadControl,
  expect,
  getButton,
  restartApp,
  setOffline,
} from './support/fixtures.js';
import {getBadge, waitForDecals} from './support/live.js';
import {openSessionSheet, submitCode} from './support/session.js';
import {
  computeRelativePose,
  getModelRoomBounds,
  getPartRoomPoint,
  matchNumbers,
  placeModel,
} from './support/space.js';
import {openStructure} from './support/structure.js';
import {readFixtureJson, SESSION_CODE, test} from './support/upgrade.js';

const EXPECTED = readFixtureJson('expected.json');
const COMMENT_TEXT = 'Can this be 10 mm plate?';
// A pin is found again to within 5 mm.
const PIN_DIGIT_COUNT = 2;

function resumePair(page) {
  return getButton(page, 'Resume Gear drive + Wall bracket').tap();
}

function waitForPair(page) {
  return page.waitForFunction(
    () => window.preview.getScene()?.getModelIds().length === 2,
  );
}

/** The camera starts at the desk, so the pin is found without a tap. */
async function waitForPinnedPair(page) {
  await getButton(page, 'Tools').waitFor();
  await waitForPair(page);
}

async function openPinnedPair(page) {
  await resumePair(page);
  await waitForPinnedPair(page);
}

function getPairBounds(page) {
  return Promise.all([0, 1].map(index => getModelRoomBounds(page, index)));
}

async function expectPinnedPositions(page) {
  const listCorners = bounds =>
    bounds.flatMap(({min, max}) => [...min, ...max]);
  expect(listCorners(await getPairBounds(page))).toEqual(
    matchNumbers(listCorners(EXPECTED.modelRoomBounds), PIN_DIGIT_COUNT),
  );
}

async function expectModelOffsets(page) {
  expect(computeRelativePose(...(await getPairBounds(page)))).toEqual(
    matchNumbers(computeRelativePose(...EXPECTED.modelRoomBounds)),
  );
}

async function expectMovedPart(page) {
  const computePartPose = (modelBounds, center) =>
    computeRelativePose(modelBounds, {...modelBounds, center});
  const partPose = computePartPose(
    await getModelRoomBounds(page),
    await getPartRoomPoint(page, 'Bracket L'),
  );
  expect(partPose).toEqual(
    matchNumbers(
      computePartPose(EXPECTED.modelRoomBounds[0], EXPECTED.movedPartRoomPoint),
    ),
  );
}

async function expectHiddenPart(page) {
  const sheet = await openStructure(page, 'Controller');
  await expect(getButton(sheet, 'Show Controller')).toBeVisible();
}

async function expectWholeLayout(page) {
  await expectModelOffsets(page);
  await expectMovedPart(page);
  await expectHiddenPart(page);
}

// Every test restores the same user, so they run one after another.
test.describe.configure({mode: 'default'});

test.describe('Version 1 data', {tag: '@upgrade'}, () => {
  test('downloaded models open offline, with their decals', async ({
    startUpgradedPhone,
  }) => {
    const page = await startUpgradedPhone({isOffline: true});

    await openPinnedPair(page);

    await waitForDecals(page);
    expect((await getPairBounds(page)).map(({size}) => size)).toEqual([
      matchNumbers([0.26, 0.18, 0.141]),
      matchNumbers([0.08, 0.09, 0.12]),
    ]);
  });

  for (const [subject, expectRestored] of [
    ['the pin', expectPinnedPositions],
    ['the offset between the models', expectModelOffsets],
    ['the moved part', expectMovedPart],
    ['the hidden part', expectHiddenPart],
  ]) {
    test(`${subject} is restored offline`, async ({startUpgradedPhone}) => {
      const page = await startUpgradedPhone({isOffline: true});

      await openPinnedPair(page);

      await expectRestored(page);
    });
  }

  test('the pinned layout survives a sync and a second start', async ({
    startUpgradedPhone,
  }) => {
    const page = await startUpgradedPhone();
    await openPinnedPair(page);
    await getBadge(page, 'Live').waitFor();

    await restartApp(page);
    await openPinnedPair(page);

    await expectPinnedPositions(page);
    await expectWholeLayout(page);
  });

  test('the draft is restored offline', async ({startUpgradedPhone}) => {
    const page = await startUpgradedPhone({isOffline: true});
    await openPinnedPair(page);

    await openComments(page);

    await expect(getCommentField(page)).toHaveValue('Check the gap to the');
  });

  test('the unsent comment is delivered once online', async ({
    cadAccount,
    startUpgradedPhone,
  }) => {
    const page = await startUpgradedPhone({isOffline: true});
    await openPinnedPair(page);
    await openComments(page);
    const row = getCommentRow(page, COMMENT_TEXT).filter({
      hasText: 'Bracket L',
    });
    await expect(row).toContainText('Pending');

    await setOffline(page, false);

    await expect(row).toContainText('Saved');
    expect(
      await cadControl.listComments(cadAccount.documents.gearDrive.documentId),
    ).toMatchObject([{message: expect.stringContaining(COMMENT_TEXT)}]);
  });

  test('the hosted session reopens offline', async ({startUpgradedPhone}) => {
    const page = await startUpgradedPhone({isOffline: true, isInSession: true});

    await waitForPinnedPair(page);
    await openSessionSheet(page);

    await expect(page.getByRole('img', {name: /^Code /})).toHaveAccessibleName(
      `Code ${[...SESSION_CODE].join(' ')}`,
    );
    await expect(getButton(page, 'End session')).toBeVisible();
  });

  test('the hosted session shares its layout with a new guest', async ({
    cadAccount,
    startApp,
    startUpgradedPhone,
  }) => {
    await waitForPinnedPair(await startUpgradedPhone({isInSession: true}));
    const {page, cadAccount: guestAccount} = await startApp({name: 'Supplier'});
    for (const {documentId} of Object.values(cadAccount.documents)) {
      await cadControl.shareDocument(documentId, guestAccount.id);
    }

    await getButton(page, 'Join a session').tap();
    await submitCode(page, SESSION_CODE);
    await placeModel(page);
    await waitForPair(page);

    await expectWholeLayout(page);
  });

  test('the Firestore space opens on an empty phone', async ({
    startEmptyPhone,
  }) => {
    const page = await startEmptyPhone();

    await resumePair(page);
    await placeModel(page);
    await waitForPair(page);

    await expectWholeLayout(page);
  });
});
