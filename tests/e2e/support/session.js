import {cadControl, getButton, openElement} from './fixtures.js';
import {placeModel, waitForSheet} from './space.js';

export const DESK_HEIGHT_METERS = 0.74;

// Away from where the host places, so that the two views differ.
const GUEST_ROOM_POINT = [-1.97, DESK_HEIGHT_METERS, 0.44];

export async function openSessionSheet(page) {
  await page.getByLabel('Session', {exact: true}).tap();
  await waitForSheet(page);
}

export function closeSessionSheet(page) {
  return getButton(page, 'Close Session').tap();
}

export function getPointer(page, displayName) {
  return page.getByRole('img', {name: `Pointer of ${displayName}`});
}

export function getParticipantRow(page, displayName) {
  return page.getByRole('listitem').filter({hasText: displayName});
}

/** Starts a session from the open Session sheet, and returns its code. */
export async function startSession(page) {
  await getButton(page, 'Start session').tap();
  // The tiles' text also holds the captions of O and I.
  const tiles = page.getByRole('img', {name: /^Code /});
  return (await tiles.getAttribute('aria-label')).replace(/^Code| /g, '');
}

/** Submits `code` in the open join form. */
export async function submitCode(page, code) {
  await page.getByRole('textbox', {name: 'Session code'}).fill(code);
  await getButton(page, 'Join with this code').tap();
}

/** Returns Designer, who hosts a session with the gear drive on the desk. */
export async function startHost(startApp) {
  const host = await startApp({samples: ['gearDrive', 'wallBracket']});
  await openElement(host.page, 'Gear drive');
  await placeModel(host.page);
  await openSessionSheet(host.page);
  const code = await startSession(host.page);
  await closeSessionSheet(host.page);
  return {...host, code};
}

/** Returns a user on Documents who can read only the host's gear drive. */
export async function startInvitedUser(startApp, host, name = 'Supplier') {
  const app = await startApp({name});
  const {documentId} = host.cadAccount.documents.gearDrive;
  await cadControl.shareDocument(documentId, app.cadAccount.id);
  return app;
}

/** Returns Designer and Supplier in one session, each with the model placed. */
export async function startHostAndGuest(startApp) {
  const host = await startHost(startApp);
  const guest = await startInvitedUser(startApp, host);
  await getButton(guest.page, 'Join a session').tap();
  await submitCode(guest.page, host.code);
  await placeModel(guest.page, 'desk', GUEST_ROOM_POINT);
  return {host, guest};
}

/** Returns the diagonal of the first model as it is exploded now, in metres. */
export function measureExplodedDiagonal(page) {
  return page.evaluate(() => {
    const scene = window.preview.getScene();
    const model = scene.getBatchedModel(scene.getModelIds()[0]);
    const {min, max} = model.getExplodedBounds(model.restBounds.clone());
    return min.distanceTo(max);
  });
}

/** Returns the camera's position in the first model's own frame. */
function getCameraModelPoint(page) {
  return page.evaluate(() => {
    const scene = window.preview.getScene();
    const model = scene.getBatchedModel(scene.getModelIds()[0]);
    return model.worldToLocal(scene.camera.position.clone()).toArray();
  });
}

/** Returns the distance between two pages' cameras in the model frame, in metres. */
export async function measureCameraDistance(...pages) {
  const [first, second] = await Promise.all(pages.map(getCameraModelPoint));
  return Math.hypot(...first.map((value, axis) => value - second[axis]));
}

export async function endSession(page) {
  await openSessionSheet(page);
  await getButton(page, 'End session').tap();
  await getButton(page, 'End for everyone').tap();
}
