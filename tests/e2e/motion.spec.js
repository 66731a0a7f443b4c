import {
  expect,
  getButton,
  openElement,
  restartApp,
  setOffline,
} from './support/fixtures.js';
import {getReadout} from './support/inspection.js';
import {test} from './support/live.js';
import {
  expectPartAngle,
  getJointSlider,
  getPartMotion,
  getPoseChip,
  openMotion,
} from './support/motion.js';
import {startHostAndGuest} from './support/session.js';
import {
  getModelRoomBounds,
  getPartScreenPoint,
  placeModel,
  startWithPlacedModel,
  waitForIdleScene,
} from './support/space.js';
import {dragFinger, dragSlider, tapAt} from './support/touch.js';

/** Drags the slider Output to about 72°, and returns how far each gear has turned. */
async function turnGears(page) {
  await openMotion(page);
  await dragSlider(page, 'Output', 0.2);
  await expect(getPoseChip(page)).toBeVisible();
  await waitForIdleScene(page);
  return {
    gearDegrees: (await getPartMotion(page, 'Output gear')).degrees,
    pinionDegrees: (await getPartMotion(page, 'Pinion')).degrees,
  };
}

/** Drags a part by `[deltaX, deltaY]`, and returns how far it ends from the finger. */
async function dragPart(page, partName, [deltaX, deltaY]) {
  const start = await getPartScreenPoint(page, partName);
  const end = {x: start.x + deltaX, y: start.y + deltaY};
  const dragHit = await page.evaluate(({x, y}) => {
    const {modelId, partId, partPoint} = window.preview
      .getScene()
      .pickPart(x, y);
    return {modelId, partId, partPoint: partPoint.toArray()};
  }, start);
  await dragFinger(page, start, end);
  await waitForIdleScene(page);
  const {x, y} = await page.evaluate(anchor => {
    const scene = window.preview.getScene();
    return scene.projectPoint(scene.getPartWorldPoint(anchor));
  }, dragHit);
  return Math.hypot(x - end.x, y - end.y);
}

test.describe('Motion', {tag: '@motion'}, () => {
  test('a drag moves an arm in the tool, and pulls a part free outside it', async ({
    startApp,
  }) => {
    const {page} = await startWithPlacedModel(startApp, {
      sample: 'robotArm',
      surfaceName: 'floor',
    });
    await openMotion(page);

    expect(await dragPart(page, 'Gripper body', [-30, -40])).toBeLessThan(3);
    await expect(getPoseChip(page)).toBeVisible();

    await tapAt(page, await getPartScreenPoint(page, 'Gripper body'));
    await getButton(page, 'Close tools').tap();
    const fingerMotion = await getPartMotion(page, 'Finger');
    const bodyMotion = await getPartMotion(page, 'Gripper body');
    // Its first step exceeds the touch slop, so a slow frame makes no long press.
    await dragPart(page, 'Gripper body', [0, -120]);

    expect(await getPartMotion(page, 'Gripper body')).not.toEqual(bodyMotion);
    expect(await getPartMotion(page, 'Finger')).toEqual(fingerMotion);
  });

  test('a slider turns both gears, and the chip puts them back', async ({
    gearDrive: {page},
  }) => {
    const {gearDegrees, pinionDegrees} = await turnGears(page);
    // One point of the slider is 3°, and the gears have 36 and 16 teeth.
    expect(Math.abs(gearDegrees - 72)).toBeLessThan(4);
    expect(Math.abs(pinionDegrees - (gearDegrees * 36) / 16)).toBeLessThan(2);
    await expect(getJointSlider(page, 'Output')).toHaveAttribute(
      'aria-valuetext',
      `${gearDegrees}°`,
    );

    await getPoseChip(page).tap();

    await expectPartAngle(page, 'Pinion', 0);
  });

  test('the pose survives a live update and an offline restart', async ({
    gearDrive: {page, setParameter},
  }) => {
    const {pinionDegrees} = await turnGears(page);

    await setParameter('baseLength', 320);
    await expect
      .poll(async () => (await getModelRoomBounds(page)).size[0], {
        timeout: 60_000,
      })
      .toBeCloseTo(0.32);
    await expectPartAngle(page, 'Pinion', pinionDegrees);

    await setOffline(page, true);
    await restartApp(page);
    await openElement(page, 'Gear drive');
    await placeModel(page);
    await expectPartAngle(page, 'Pinion', pinionDegrees);
  });

  test('a guest follows the host’s Play, and cannot move a joint', async ({
    startApp,
  }) => {
    const {host, guest} = await startHostAndGuest(startApp);
    await openMotion(guest.page);
    await openMotion(host.page);

    await getButton(host.page, 'Play Output').tap();
    await expect
      .poll(
        async () => (await getPartMotion(guest.page, 'Output gear')).degrees,
      )
      .toBeGreaterThan(10);
    await getButton(host.page, 'Pause Output').tap();
    await waitForIdleScene(host.page);

    const {degrees} = await getPartMotion(host.page, 'Pinion');
    await expectPartAngle(guest.page, 'Pinion', degrees);
    await expect(getReadout(guest.page)).toContainText('The host moves it');
    await expect(getJointSlider(guest.page, 'Output')).toBeDisabled();
  });
});
