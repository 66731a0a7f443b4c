import {getUrls, PROJECT_ID} from '../../dev/stack/addresses.js';
import {expect, getButton, test} from './support/fixtures.js';
import {
  BLANK_WALL_VIEWPOINT,
  getViewpoint,
  pinSpace,
  reopenAfterRestart,
} from './support/pins.js';
import {
  controlRoom,
  getModelRoomBounds,
  matchNumbers,
  placeModel,
  startWithPlacedModel,
} from './support/space.js';

async function listPinFields(request, userId) {
  const response = await request.post(
    `${getUrls().firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`,
    {
      headers: {authorization: 'Bearer owner'},
      data: {structuredQuery: {from: [{collectionId: 'pins'}]}},
    },
  );
  return (await response.json())
    .filter(({document}) => document?.fields.ownerId.stringValue === userId)
    .map(({document}) => Object.keys(document.fields).sort());
}

for (const {sample, surfaceName, returnPosition} of [
  {sample: 'gearDrive', surfaceName: 'desk', returnPosition: [-2.3, 1.3, 1.15]},
  {sample: 'workbench', surfaceName: 'floor', returnPosition: [1.9, 1.65, 4.2]},
  {sample: 'wallBracket', surfaceName: 'wall', returnPosition: [2.6, 1.6, 1]},
]) {
  test(
    `a model pinned to the ${surfaceName} reappears there after a restart`,
    {tag: '@acceptance-06'},
    async ({startApp}) => {
      const {page, cadAccount} = await startWithPlacedModel(startApp, {
        sample,
        surfaceName,
      });
      const pinnedBounds = await getModelRoomBounds(page);
      const firstWorldOrigin = await controlRoom(
        page,
        'convertWorldToRoom',
        [0, 0, 0],
      );
      await pinSpace(page);

      const {target} = await getViewpoint(page, surfaceName);
      await reopenAfterRestart(page, cadAccount.documents[sample].name, {
        position: returnPosition,
        target,
      });
      await expect(getButton(page, 'Pin')).toBeVisible();

      expect(
        await controlRoom(page, 'convertWorldToRoom', [0, 0, 0]),
      ).not.toEqual(firstWorldOrigin);
      const {min, max} = await getModelRoomBounds(page);
      expect([...min, ...max]).toEqual(
        matchNumbers([...pinnedBounds.min, ...pinnedBounds.max], 2),
      );
    },
  );
}

test('a pin photo of another surface is not found, and the model is placed manually', async ({
  startApp,
}) => {
  const {page} = await startWithPlacedModel(startApp);
  await pinSpace(page);

  await reopenAfterRestart(
    page,
    'Gear drive',
    await getViewpoint(page, 'floor'),
  );
  await expect(
    page.getByRole('img', {name: 'Photo of the pinned spot'}),
  ).toBeVisible();
  await getButton(page, 'Place manually').tap();
  await placeModel(page, 'floor');

  expect((await getModelRoomBounds(page)).min[1]).toBeCloseTo(0, 3);
});

test('a blank wall is pinned with a warning', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp, {
    sample: 'wallBracket',
    surfaceName: 'wall',
  });
  await controlRoom(page, 'setCamera', BLANK_WALL_VIEWPOINT);
  await getButton(page, 'Pin').tap();

  await expect(page.getByText('This surface is too plain')).toBeVisible();
});

test("Firestore holds a pin's metadata, and only while it is pinned", async ({
  startApp,
  request,
}) => {
  const {page, user} = await startWithPlacedModel(startApp, {
    sample: 'wallBracket',
  });
  await pinSpace(page);
  await expect
    .poll(() => listPinFields(request, user.id))
    .toEqual([
      ['createdAt', 'documentId', 'ownerId', 'schemaVersion', 'spaceId'],
    ]);

  await getButton(page, 'Pin').tap();
  await getButton(page, 'Unpin').tap();
  await expect.poll(() => listPinFields(request, user.id)).toEqual([]);
});
