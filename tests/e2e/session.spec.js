import {createTestSession} from '../functions/support/index.js';
import {
  cadControl,
  expect,
  getButton,
  restartApp,
  setOffline,
  test,
} from './support/fixtures.js';
import {openTool} from './support/inspection.js';
import {
  getParticipantRow,
  getPointer,
  measureCameraDistance,
  measureExplodedDiagonal,
  openSessionSheet,
  startHost,
  startHostAndGuest,
  startInvitedUser,
  submitCode,
} from './support/session.js';
import {
  addModel,
  getModelRoomBounds,
  getPartScreenPoint,
  placeModel,
  waitForIdleScene,
} from './support/space.js';
import {dragSlider, holdFinger} from './support/touch.js';

const POINTER_TOLERANCE_METERS = 0.002;
const NO_ACCESS_TEXT = 'You lack access to this document in the CAD system.';

function measureDistance(first, second) {
  return Math.hypot(...first.map((value, index) => value - second[index]));
}

/** Returns the `{partId, partPoint}` that a screen point shows, or null. */
async function pickPart(page, {x, y}) {
  const stage = await page
    .getByRole('img', {name: /^(Room|3D) view$/})
    .boundingBox();
  return page.evaluate(
    point => {
      const hit = window.preview.getScene().pickPart(...point);
      return hit && {partId: hit.partId, partPoint: hit.partPoint.toArray()};
    },
    [x - stage.x, y - stage.y],
  );
}

/** `sender` points at a part, and `receiver` must draw the pointer on that spot. */
async function expectSharedPointer(sender, receiver, partName) {
  const touchPoint = await getPartScreenPoint(sender.page, partName);
  const expected = await pickPart(sender.page, touchPoint);
  const liftFinger = await holdFinger(sender.page, touchPoint);

  await expect
    .poll(async () => {
      const {x, y, width, height} = await getPointer(
        receiver.page,
        sender.user.displayName,
      ).boundingBox();
      const actual = await pickPart(receiver.page, {
        x: x + width / 2,
        y: y + height / 2,
      });
      return actual?.partId === expected.partId
        ? measureDistance(actual.partPoint, expected.partPoint)
        : Infinity;
    })
    .toBeLessThan(POINTER_TOLERANCE_METERS);
  await liftFinger();
}

/** A host's held finger lifts the model, unless a tool is open. */
async function expectHostPointer(host, guest, partName) {
  await openTool(host.page, 'Measure');
  await expectSharedPointer(host, guest, partName);
  await getButton(host.page, 'Close tools').tap();
}

/** Explodes the model by 25%, and returns its new diagonal. */
async function explodeModel(page) {
  const restDiagonal = await measureExplodedDiagonal(page);
  await page.getByLabel('Explode', {exact: true}).tap();
  await dragSlider(page, 'Explode', 0.25);
  await expect
    .poll(() => measureExplodedDiagonal(page))
    .toBeGreaterThan(restDiagonal + 0.01);
  await waitForIdleScene(page);
  return measureExplodedDiagonal(page);
}

test('host and guest see each other’s pointer on the same spot @acceptance-10', async ({
  startApp,
}) => {
  const {host, guest} = await startHostAndGuest(startApp);
  const worldOrigins = await Promise.all(
    [host, guest].map(({page}) =>
      page.evaluate(() => window.preview.room.convertWorldToRoom([0, 0, 0])),
    ),
  );
  expect(worldOrigins[0]).not.toEqual(worldOrigins[1]);

  await expectHostPointer(host, guest, 'Bracket L');
  await expectSharedPointer(guest, host, 'Controller');
});

test('a pointer lands on the same spot of an exploded model @acceptance-10', async ({
  startApp,
}) => {
  const {host, guest} = await startHostAndGuest(startApp);

  const diagonal = await explodeModel(host.page);

  await expect
    .poll(() => measureExplodedDiagonal(guest.page))
    .toBeCloseTo(diagonal, 3);
  await expectSharedPointer(guest, host, 'Bracket L');
});

test('Follow shows the model from the other person’s viewpoint', async ({
  startApp,
}) => {
  const {host, guest} = await startHostAndGuest(startApp);
  await openSessionSheet(guest.page);
  await getButton(guest.page, 'Follow Designer').tap();

  await host.page.evaluate(() =>
    window.preview.room.setCamera({
      position: [-2.5, 1.3, 0.9],
      target: [-2, 0.74, 0.48],
    }),
  );

  await expect
    .poll(() => measureCameraDistance(host.page, guest.page))
    .toBeLessThan(0.01);
});

test('a CAD edit reaches the host and the guest', async ({startApp}) => {
  const {host, guest} = await startHostAndGuest(startApp);
  const {documentId} = host.cadAccount.documents.gearDrive;

  await cadControl.setParameter(documentId, 'baseLength', 300);

  for (const {page} of [host, guest]) {
    await expect
      .poll(async () => (await getModelRoomBounds(page)).size[0])
      .toBeCloseTo(0.3, 3);
  }
});

test('a guest who was offline catches up with the host', async ({startApp}) => {
  const {host, guest} = await startHostAndGuest(startApp);
  await setOffline(guest.page, true);
  await expect(guest.page.getByText('Session paused')).toBeVisible();
  const diagonal = await explodeModel(host.page);

  await setOffline(guest.page, false);

  await expect
    .poll(() => measureExplodedDiagonal(guest.page))
    .toBeCloseTo(diagonal, 3);
  await expect(guest.page.getByText('Session paused')).toBeHidden();
});

test('host and guest rejoin after a restart', async ({startApp}) => {
  const {host, guest} = await startHostAndGuest(startApp);

  for (const {page} of [host, guest]) {
    await restartApp(page);
    await placeModel(page);
  }

  await expectHostPointer(host, guest, 'Bracket L');
});

test('a guest is told when the host ends the session', async ({startApp}) => {
  const {host, guest} = await startHostAndGuest(startApp);

  await openSessionSheet(host.page);
  await getButton(host.page, 'End session').tap();
  await getButton(host.page, 'End for everyone').tap();

  await expect(guest.page.getByText('The session has ended.')).toBeVisible();
  await expect(getButton(guest.page, 'Join a session')).toBeVisible();
});

test('a link opened before sign-in joins the session', async ({startApp}) => {
  const host = await startHost(startApp);
  const {page, user} = await startInvitedUser(startApp, host);
  await page.evaluate(() => window.preview.services.auth.signOut());
  await getButton(page, 'Sign in').waitFor();
  await page.evaluate(
    url => window.preview.receiveLink(url),
    `dryfit://join?code=${host.code}`,
  );

  await page.getByRole('textbox', {name: 'Email'}).fill(user.email);
  await page.getByLabel('Password', {exact: true}).fill(user.password);
  await getButton(page, 'Sign in').tap();

  await openSessionSheet(host.page);
  await expect(getParticipantRow(host.page, 'Supplier')).toBeVisible();
});

test('a user without CAD access is not admitted', async ({startApp}) => {
  const {code} = await createTestSession();
  const {page} = await startApp({name: 'Outsider'});

  await getButton(page, 'Join a session').tap();
  await submitCode(page, code);

  await expect(page.getByText(NO_ACCESS_TEXT)).toBeVisible();
});

test('a guest gets no geometry of an added model that they cannot read', async ({
  startApp,
}) => {
  const {host, guest} = await startHostAndGuest(startApp);
  const {documentId} = host.cadAccount.documents.wallBracket;

  await Promise.all([
    guest.page.getByText(NO_ACCESS_TEXT).waitFor(),
    addModel(host.page, 'Wall bracket'),
  ]);

  const calls = await cadControl.listCalls(guest.cadAccount.id);
  const statuses = calls
    .filter(call => JSON.stringify(call).includes(documentId))
    .map(({status}) => status);
  expect(new Set(statuses)).toEqual(new Set([403]));
});
