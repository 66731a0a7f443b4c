import {navigateBack} from '../e2e/support/account.js';
import {
  cadControl,
  getButton,
  openElement,
  setOffline,
  test,
} from '../e2e/support/fixtures.js';
import {measureShafts, openTool} from '../e2e/support/inspection.js';
import {
  closeSessionSheet,
  getParticipantRow,
  openSessionSheet,
  startHostAndGuest,
  startSession,
  submitCode,
} from '../e2e/support/session.js';
import {
  addModel,
  controlRoom,
  placeModel,
  selectPart,
} from '../e2e/support/space.js';
import {createGuest} from '../functions/support/index.js';
import {captureScreen} from './captureScreen.js';

test('joining a session', async ({startApp}) => {
  const {page} = await startApp({samples: ['gearDrive', 'workbench']});
  await getButton(page, 'Join a session').tap();
  await captureScreen(page, 'session-join');

  await submitCode(page, 'K7M2QX');
  await page.getByText('Session not found.').waitFor();
  await captureScreen(page, 'session-join-not-found');
});

test('starting a session', async ({startApp}) => {
  const {page, cadAccount} = await startApp({samples: ['gearDrive']});
  await openElement(page, 'Gear drive');
  await placeModel(page);
  await openSessionSheet(page);
  await captureScreen(page, 'session-start');

  await cadControl.injectFault(cadAccount.id, {
    pathPattern: '^/documents/\\w{24}$',
    status: 503,
  });
  await getButton(page, 'Start session').tap();
  await page.getByText('Onshape isn’t responding.').waitFor();
  await captureScreen(page, 'session-start-failed');

  await cadControl.clearFaults(cadAccount.id);
  // A random code rarely has both of the letters that get a caption.
  await page.route(/createSession/, async route => {
    const response = await route.fetch();
    const {result} = await response.json();
    await route.fulfill({
      response,
      json: {result: {...result, code: 'BO7NI2'}},
    });
  });
  await startSession(page);
  await getParticipantRow(page, 'Designer').waitFor();
  await captureScreen(page, 'session-alone');
});

test('a session of three', async ({startApp}) => {
  const {host, guest} = await startHostAndGuest(startApp);
  const {page, code, cadAccount} = host;
  await createGuest({code, ...cadAccount.documents.gearDrive}, 'Machinist');
  await guest.page.evaluate(() =>
    window.preview.room.setCamera({
      position: [-2.1, 0.86, 0.22],
      target: [-1.97, 0.8, 0.44],
    }),
  );
  await captureScreen(page, 'session-markers');

  await openSessionSheet(page);
  await page.getByText('Away').waitFor();
  await captureScreen(page, 'session-people', {hasLandscape: true});

  await getButton(page, 'End session').tap();
  await captureScreen(page, 'session-end-question');
  await getButton(page, 'Cancel').tap();

  await closeSessionSheet(page);
  await openTool(page, 'Section');
  await getButton(page, 'Section on Z').tap();
  await openTool(guest.page, 'Section');
  await captureScreen(guest.page, 'session-section', {hasLandscape: true});
  await getButton(guest.page, 'Close tools').tap();

  await openSessionSheet(guest.page);
  await getButton(guest.page, 'Follow Designer').tap();
  await captureScreen(guest.page, 'session-following');

  await setOffline(guest.page, true);
  await captureScreen(guest.page, 'session-paused');
  await openSessionSheet(guest.page);
  await captureScreen(guest.page, 'session-paused-sheet');
  await setOffline(guest.page, false);

  await getButton(guest.page, 'Back').tap();
  await captureScreen(guest.page, 'session-rejoin');
});

test('a shared review', async ({startApp}) => {
  const {host, guest} = await startHostAndGuest(startApp);
  await openTool(host.page, 'Measure');
  await measureShafts(host.page);
  await getButton(host.page, 'Close tools').tap();
  await controlRoom(host.page, 'lookAt', 'desk');
  await selectPart(host.page, 'Controller');
  await guest.page.getByLabel('Designer selected Controller').waitFor();
  await captureScreen(guest.page, 'session-annotations', {hasLandscape: true});

  await openTool(guest.page, 'Motion');
  await guest.page.getByText('The host moves it for everyone').waitFor();
  await captureScreen(guest.page, 'session-guest-motion');
  await getButton(guest.page, 'Close tools').tap();

  await getButton(host.page, 'Look at this').tap();
  await getButton(guest.page, 'Follow').waitFor();
  await captureScreen(guest.page, 'session-invitation');

  await openSessionSheet(guest.page);
  await getButton(guest.page, 'Follow Designer').tap();
  await host.page.getByText('1 following').waitFor();
  await captureScreen(host.page, 'session-followed');

  await addModel(host.page, 'Wall bracket');
  await openSessionSheet(guest.page);
  await getButton(guest.page, 'Retry').waitFor();
  await captureScreen(guest.page, 'session-no-access');
});

test('a session whose model is replaced', async ({startApp}) => {
  const {host, guest} = await startHostAndGuest(startApp);
  await navigateBack(host.page, 2);
  await openElement(host.page, 'Wall bracket');
  await getButton(host.page, 'Open for everyone').tap();
  await getButton(guest.page, 'Retry').waitFor();
  await captureScreen(guest.page, 'session-no-access-empty');

  const {documentId} = host.cadAccount.documents.wallBracket;
  await cadControl.shareDocument(documentId, guest.cadAccount.id);
  await getButton(guest.page, 'Retry').tap();
  await guest.page.getByText('Waiting for the host').waitFor();
  await captureScreen(guest.page, 'session-waiting');
});

test('a session whose host adds a model', async ({startApp}) => {
  const {host, guest} = await startHostAndGuest(startApp);
  const {documentId} = host.cadAccount.documents.wallBracket;
  await cadControl.shareDocument(documentId, guest.cadAccount.id);
  await addModel(host.page, 'Wall bracket');
  await guest.page.getByText('The host is placing Wall bracket').waitFor();
  await captureScreen(guest.page, 'session-host-placing');
});
