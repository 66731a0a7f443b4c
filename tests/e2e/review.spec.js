import {getCommentField, openComments} from './support/comments.js';
import {expect, getButton, restartApp, test} from './support/fixtures.js';
import {measureShafts, openTool, selectTool} from './support/inspection.js';
import {
  DESK_HEIGHT_METERS,
  measureCameraDistance,
  measureExplodedDiagonal,
  startHostAndGuest,
} from './support/session.js';
import {
  getModelRoomBounds,
  getPartScreenPoint,
  matchNumbers,
  openModelList,
  openPanel,
  placeModel,
  selectPart,
} from './support/space.js';
import {holdFinger, moveFingers, sendTouch} from './support/touch.js';

const HOST_COLOR = 'rgb(111, 177, 255)';
const GUEST_COLOR = 'rgb(245, 220, 81)';

const getShaftLabel = page =>
  page.getByRole('note').filter({hasText: '78.0 mm'});

/** Returns what the first model is drawn with. */
function readAppearance(page) {
  return page.evaluate(() => {
    const [{appearance, matrix}] = window.preview.getScene().modelNodes;
    return {
      ...appearance.appliedInputs,
      position: matrix.elements.slice(12, 15),
    };
  });
}

/** Leaves the finger down. The first move exceeds the touch slop. */
async function startDrag(page, startPoint, deltaX) {
  const getPoints = offsetX => [{...startPoint, x: startPoint.x + offsetX}];
  await sendTouch(page, 'touchStart', getPoints(0));
  await sendTouch(page, 'touchMove', getPoints(20));
  await moveFingers(page, getPoints(20), getPoints(20 + deltaX));
}

async function expectSamePosition(host, guest, restPosition) {
  await expect(async () => {
    const {position} = await readAppearance(host.page);
    expect(position).not.toEqual(matchNumbers(restPosition, 2));
    expect((await readAppearance(guest.page)).position).toEqual(
      matchNumbers(position),
    );
  }).toPass({timeout: 30_000});
}

test('host and guest share what they inspect @review', async ({startApp}) => {
  const {host, guest} = await startHostAndGuest(startApp);

  await test.step('each sees the other’s selection in their colour', async () => {
    await selectPart(host.page, 'Controller');
    await selectPart(guest.page, 'Bracket L');

    await expect(
      guest.page.getByLabel('Designer selected Controller'),
    ).toHaveCSS('border-color', HOST_COLOR);
    await expect(host.page.getByLabel('Supplier selected Bracket L')).toHaveCSS(
      'border-color',
      GUEST_COLOR,
    );
    expect((await readAppearance(guest.page)).tints).toMatchObject([
      {color: '#6FB1FF'},
    ]);
  });

  await test.step('the host sees the guest’s measurement', async () => {
    await openTool(guest.page, 'Measure');
    await measureShafts(guest.page);
    await getButton(guest.page, 'Close tools').tap();

    await expect(getShaftLabel(host.page)).toHaveCSS(
      'background-color',
      GUEST_COLOR,
    );
  });

  await test.step('the guest sees the host’s section and X-ray', async () => {
    await openTool(host.page, 'Section');
    await getButton(host.page, 'Section on Z').tap();
    await selectTool(host.page, 'X-ray');

    await expect
      .poll(() => readAppearance(guest.page))
      .toMatchObject({isXray: true, section: {normal: {z: 1}}});
  });

  await test.step('a restart of the host changes nothing for the guest', async () => {
    await selectPart(guest.page, 'Base plate');
    await openComments(guest.page);
    await getCommentField(guest.page).fill('This bore');
    const {section, position} = await readAppearance(guest.page);

    await restartApp(host.page);
    await placeModel(host.page);
    await getShaftLabel(host.page).waitFor();

    expect(await readAppearance(guest.page)).toMatchObject({section, position});
    await expect(getShaftLabel(guest.page)).toHaveCount(1);
    await expect(getCommentField(guest.page)).toHaveValue('This bore');
    await expect(
      guest.page.getByRole('region', {name: 'Comments sheet'}),
    ).toContainText('Base plate');
  });
});

test('the guest sees the host’s movements @review', async ({startApp}) => {
  const {host, guest} = await startHostAndGuest(startApp);

  await test.step('a drag, before the finger lifts', async () => {
    const {position} = await readAppearance(host.page);
    await startDrag(
      host.page,
      await getPartScreenPoint(host.page, 'Base plate'),
      50,
    );

    await expectSamePosition(host, guest, position);
    await expect(getButton(host.page, 'Put back')).toBeHidden();
    await sendTouch(host.page, 'touchEnd');
  });

  await test.step('a lifted model', async () => {
    const point = await getPartScreenPoint(host.page, 'Base plate');
    const {position} = await readAppearance(host.page);
    const liftFinger = await holdFinger(host.page, point);
    await host.page.getByText('Holding Gear drive').waitFor();
    await liftFinger();

    await expectSamePosition(host, guest, position);
    await getButton(host.page, 'Put back').tap();
    await expect
      .poll(() => readAppearance(guest.page))
      .toMatchObject({position: matchNumbers(position)});
  });

  await test.step('but not Place again, on the floor or on a wall', async () => {
    const {center} = await getModelRoomBounds(guest.page);
    for (const surfaceName of ['floor', 'wall']) {
      const {position} = await readAppearance(host.page);
      await openModelList(host.page);
      await getButton(host.page, 'Place again').tap();
      await placeModel(host.page, surfaceName);
      await expectSamePosition(host, guest, position);

      const bounds = await getModelRoomBounds(guest.page);
      expect(bounds.min[1]).toBeCloseTo(DESK_HEIGHT_METERS, 3);
      expect(
        Math.hypot(...center.map((value, axis) => value - bounds.center[axis])),
      ).toBeLessThan(0.1);
    }
  });
});

test('the guest sees the host’s slider and view @review', async ({
  startApp,
}) => {
  const {host, guest} = await startHostAndGuest(startApp);

  await test.step('a slider, before the finger lifts', async () => {
    const restDiagonal = await measureExplodedDiagonal(guest.page);
    await openPanel(host.page, 'Explode');
    const slider = host.page.getByRole('slider', {name: 'Explode'});
    await slider.tap({trial: true});
    const {x, y, height} = await slider.boundingBox();
    await startDrag(host.page, {x: x + 20, y: y + height / 2}, 80);

    await expect
      .poll(() => measureExplodedDiagonal(guest.page))
      .toBeGreaterThan(restDiagonal + 0.01);
    await sendTouch(host.page, 'touchEnd');
  });

  await test.step('the host’s view, after "Look at this"', async () => {
    await getButton(host.page, 'Look at this').tap();
    await getButton(guest.page, 'Follow').tap();

    await expect
      .poll(() => measureCameraDistance(host.page, guest.page))
      .toBeLessThan(0.01);
    await expect(host.page.getByText('1 following')).toBeVisible();
  });
});
