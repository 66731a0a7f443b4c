import {MathUtils, Quaternion} from 'three';

import {expect, setPreviewSetting, test} from './support/fixtures.js';
import {getModelRoomBounds, startWithPlacedModel} from './support/space.js';

function getCameraRoomPosition(page) {
  return page.evaluate(() => {
    const {room, services} = window.preview;
    const [x, y, z] = room.convertWorldToRoom(
      services.tracking.getPose().position,
    );
    return {x, y, z};
  });
}

test('the keyboard and a right-drag move the camera, not the model', async ({
  startApp,
}) => {
  const {page} = await startWithPlacedModel(startApp, {sample: 'wallBracket'});
  const startPosition = await getCameraRoomPosition(page);
  const startBounds = await getModelRoomBounds(page);

  await page.mouse.move(195, 420);
  await page.mouse.down({button: 'right'});
  await page.mouse.move(295, 420, {steps: 2});
  await page.mouse.up({button: 'right'});
  expect((await getCameraRoomPosition(page)).x).toBeLessThan(
    startPosition.x - 0.1,
  );

  await page.keyboard.down('e');
  await expect
    .poll(async () => (await getCameraRoomPosition(page)).y)
    .toBeGreaterThan(startPosition.y + 0.01);
  await page.keyboard.up('e');

  expect(await getModelRoomBounds(page)).toEqual(startBounds);
});

test('the tremor setting shakes the tracked camera by its amplitude', async ({
  startApp,
}) => {
  const {page} = await startWithPlacedModel(startApp, {sample: 'wallBracket'});
  const getQuaternion = async () =>
    new Quaternion().fromArray(
      await page.evaluate(
        () => window.preview.services.tracking.getPose().quaternion,
      ),
    );
  const restQuaternion = await getQuaternion();
  await setPreviewSetting(page, 'poseDelayMs', 33);
  await setPreviewSetting(page, 'tremorDegrees', 0.2);
  await expect
    .poll(
      async () =>
        MathUtils.radToDeg(restQuaternion.angleTo(await getQuaternion())),
      {intervals: [50]},
    )
    .toBeCloseTo(0.2, 1);
});
