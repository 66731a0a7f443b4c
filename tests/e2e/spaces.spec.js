import {
  confirmAction,
  createUniqueName,
  getTextField,
  linkCadAccount,
  navigateBack,
} from './support/account.js';
import {
  expect,
  getButton,
  openElement,
  restartApp,
  setOffline,
  startSecondPhone,
  test,
} from './support/fixtures.js';
import {pinSpace} from './support/pins.js';
import {
  addModel,
  controlRoom,
  getModelRoomBounds,
  matchNumbers,
  placeModel,
  startWithPlacedModel,
} from './support/space.js';

// A pin is found again to within 5 mm.
const PIN_DIGIT_COUNT = 2;

async function getRoomCorners(page, modelIndex) {
  const {min, max} = await getModelRoomBounds(page, modelIndex);
  return [...min, ...max];
}

async function expectRoomCorners(page, modelIndex, expectedCorners) {
  await page.waitForFunction(
    index => window.preview.getScene()?.getModelIds().length > index,
    modelIndex,
  );
  await expect
    .poll(() => getRoomCorners(page, modelIndex))
    .toEqual(matchNumbers(expectedCorners, PIN_DIGIT_COUNT));
}

async function renameSpace(page, title, name) {
  await getButton(page, `Options for ${title}`).tap();
  await getButton(page, 'Rename').tap();
  await getTextField(page, 'Name').fill(name);
  await getButton(page, 'Save').tap();
}

// Runs in the page. Writes the user's only space with `partCount` hidden parts,
// and resolves to the number that Firestore then returns, or to the error code.
async function writeHiddenParts({userId, partCount}) {
  const {spaceRepository} = window.preview.services.createUserBackend(userId);
  const [space] = await new Promise(resolve =>
    spaceRepository.watchSpaces(spaces => spaces.length > 0 && resolve(spaces)),
  );
  const createInstanceId = () =>
    `M${crypto.getRandomValues(new Uint8Array(12)).toBase64()}`;
  const parentId = Array.from({length: 3}, createInstanceId).join('.');
  const [entry] = space.models;
  entry.viewState.hiddenPartIds = Array.from(
    {length: partCount},
    () => `${parentId}.${createInstanceId()}`,
  );
  const setKey = JSON.stringify([entry.id]);
  try {
    await spaceRepository.updateSpace(setKey, () => space);
  } catch (error) {
    return error.code;
  }
  const {models} = await spaceRepository.updateSpace(setKey, stored => stored);
  return models[0].viewState.hiddenPartIds.length;
}

test.describe('Spaces', {tag: '@spaces'}, () => {
  test('a pair returns by the pin that one of its models got alone', async ({
    startApp,
  }) => {
    const {page} = await startApp({samples: ['wallBracket', 'workbench']});
    await openElement(page, 'Wall bracket');
    await placeModel(page, 'wall');
    await pinSpace(page);
    const bracketCorners = await getRoomCorners(page, 0);
    await navigateBack(page, 2);
    await openElement(page, 'Workbench');
    await placeModel(page, 'floor');
    const benchCorners = await getRoomCorners(page, 0);
    await addModel(page, 'Wall bracket');
    await placeModel(page, 'wall');

    await restartApp(page);
    await controlRoom(page, 'lookAt', 'wall');
    await getButton(page, 'Resume Workbench + Wall bracket').tap();
    await getButton(page, 'Pin').waitFor();

    await expectRoomCorners(page, 1, bracketCorners);
    await expectRoomCorners(page, 0, benchCorners);
  });

  test('another tab of a pinned document rests on the pinned spot', async ({
    startApp,
  }) => {
    const {page} = await startWithPlacedModel(startApp);
    async function getContactPoint() {
      const {center, min} = await getModelRoomBounds(page);
      return [center[0], min[1], center[2]];
    }
    const pinnedPoint = await getContactPoint();
    await pinSpace(page);

    await restartApp(page);
    await openElement(page, 'Gear drive', 'Brackets');
    await getButton(page, 'Pin').waitFor();

    await expect
      .poll(getContactPoint)
      .toEqual(matchNumbers(pinnedPoint, PIN_DIGIT_COUNT));
  });

  test('a placement on a second phone leaves the pin unchanged', async ({
    launchApp,
    startApp,
  }) => {
    const app = await startWithPlacedModel(startApp, {
      sample: 'wallBracket',
      surfaceName: 'wall',
    });
    const {page} = app;
    await pinSpace(page);
    const pinnedCorners = await getRoomCorners(page, 0);
    await navigateBack(page, 2);

    const secondPage = await startSecondPhone(launchApp, app);
    await getButton(secondPage, 'Resume Wall bracket').tap();
    await placeModel(secondPage, 'desk');
    await navigateBack(secondPage);
    // The name shows when the first phone has every edit.
    await renameSpace(secondPage, 'Wall bracket', 'Office desk');

    await getButton(page, 'Resume Office desk').tap();
    await getButton(page, 'Pin').waitFor();
    await expectRoomCorners(page, 0, pinnedCorners);
  });

  test('a deletion made offline reaches a running phone', async ({
    launchApp,
    startApp,
  }) => {
    const app = await startWithPlacedModel(startApp, {sample: 'wallBracket'});
    const {page} = app;
    await navigateBack(page, 2);
    const secondPage = await startSecondPhone(launchApp, app);
    const secondRow = getButton(secondPage, 'Resume Wall bracket');
    await secondRow.waitFor();

    await setOffline(page, true);
    await getButton(page, 'Options for Wall bracket').tap();
    await confirmAction(page, 'Delete', 'Delete space');
    await expect(page.getByText('Recent spaces')).toBeHidden();
    await setOffline(page, false);

    await expect(secondRow).toBeHidden();
  });

  test('recent spaces return after unlinking and linking again', async ({
    startApp,
  }) => {
    const {page, cadAccount} = await startApp({
      name: createUniqueName(),
      samples: ['wallBracket'],
    });
    await openElement(page, 'Wall bracket');
    await placeModel(page);
    await navigateBack(page, 2);

    await getButton(page, 'Settings').tap();
    await confirmAction(page, 'Unlink');
    await linkCadAccount(page, cadAccount);

    await expect(getButton(page, 'Resume Wall bracket')).toBeVisible();
  });

  test('Firestore takes 30,000 hidden parts and refuses 100,000 as too large', async ({
    startApp,
  }) => {
    const {page, user} = await startWithPlacedModel(startApp, {
      sample: 'wallBracket',
    });
    const writeParts = partCount =>
      page.evaluate(writeHiddenParts, {userId: user.id, partCount});

    expect(await writeParts(30_000)).toBe(30_000);
    expect(await writeParts(100_000)).toBe('space/too-large');
  });
});
