import {confirmAction, navigateBack} from './support/account.js';
import {
  cadControl,
  expect,
  getButton,
  openElement,
  restartApp,
  setOffline,
  signIn,
  storeCadLink,
  test,
} from './support/fixtures.js';
import {
  closeSessionSheet,
  DESK_HEIGHT_METERS,
  openSessionSheet,
  startHostAndGuest,
  submitCode,
} from './support/session.js';
import {
  addModel,
  getModelRoomBounds,
  placeModel,
  selectPart,
} from './support/space.js';

const countModels = page =>
  page.evaluate(() => window.preview.getScene().getModelIds().length);

test('a guest receives nothing of a model until they can read it @review', async ({
  startApp,
}) => {
  const {host, guest} = await startHostAndGuest(startApp);
  const {documentId, elements} = host.cadAccount.documents.wallBracket;
  const [{elementId}] = elements;
  await guest.page.addInitScript(recordResponses);
  await restartApp(guest.page);
  await placeModel(guest.page);
  const readResponses = () => guest.page.evaluate(() => window.responseText);

  await addModel(host.page, 'Wall bracket');
  await placeModel(host.page, 'desk', [-2.3, 0.74, 0.48]);
  await selectPart(host.page, 'Controller');
  await guest.page.getByLabel('Designer selected Controller').waitFor();

  expect(await readResponses()).toContain('restrictedDocumentIds');
  expect(await readResponses()).not.toMatch(
    new RegExp(`Wall bracket|${elementId}`),
  );

  await openSessionSheet(guest.page);
  await getButton(guest.page, 'Retry').waitFor();
  await cadControl.shareDocument(documentId, guest.cadAccount.id);
  await getButton(guest.page, 'Retry').tap();
  await closeSessionSheet(guest.page);

  await expect.poll(() => countModels(guest.page)).toBe(2);
  expect(await readResponses()).toContain(elementId);
});

// Runs in the page. Firestore streams its updates, so each body is read as it arrives.
function recordResponses() {
  const sendRequest = window.fetch;
  window.responseText = '';
  window.fetch = async (...args) => {
    const response = await sendRequest(...args);
    const sink = new WritableStream({
      write(text) {
        window.responseText += text;
      },
    });
    response
      .clone()
      .body?.pipeThrough(new TextDecoderStream())
      .pipeTo(sink)
      .catch(() => {});
    return response;
  };
}

test('a session survives links and lost connections @review', async ({
  startApp,
}) => {
  const {host, guest} = await startHostAndGuest(startApp);

  await test.step('a dead join link leaves the space open', async () => {
    await host.page.evaluate(() =>
      window.preview.receiveLink('dryfit://join?code=ZZZZZZ'),
    );
    await getButton(host.page, 'Join').tap();

    await expect(host.page.getByText('Session not found.')).toBeVisible();
    await expect(getButton(host.page, 'Tools')).toBeVisible();
  });

  await test.step('a guest who restarts offline rejoins on reconnecting', async () => {
    await setOffline(guest.page, true);
    await restartApp(guest.page);
    await guest.page.getByText(/You’ll rejoin the session/).waitFor();

    await setOffline(guest.page, false);

    await expect(
      guest.page.getByRole('button', {name: /^Models: Gear drive/}),
    ).toBeVisible();
  });

  await test.step('an offline sign-out ends the session on reconnecting', async () => {
    await setOffline(host.page, true);
    await navigateBack(host.page, 2);
    await getButton(host.page, 'Settings').tap();
    await confirmAction(host.page, 'Sign out');
    await getButton(host.page, 'Sign in').waitFor();
    await expect(
      host.page.getByText(/when this phone is back online/),
    ).toBeVisible();

    await setOffline(host.page, false);

    await expect(guest.page.getByText('The session has ended.')).toBeVisible();
  });
});

test('the host’s second phone opens a model for everyone @review', async ({
  launchApp,
  startApp,
}) => {
  const {host, guest} = await startHostAndGuest(startApp);
  const {documentId} = host.cadAccount.documents.wallBracket;
  await cadControl.shareDocument(documentId, guest.cadAccount.id);
  const page = await launchApp();
  await storeCadLink(page, host.user, host.cadAccount);
  await signIn(page, host.user);
  await getButton(page, 'Join a session').tap();
  await submitCode(page, host.code);
  await getButton(page, 'Back').tap();

  await openElement(page, 'Wall bracket');
  await getButton(page, 'Open for everyone').tap();

  for (const viewer of [host, guest]) {
    await expect(
      viewer.page.getByText('They haven’t placed Wall bracket yet'),
    ).toBeVisible();
  }
  await placeModel(page, 'floor');
  await getButton(guest.page, 'Tools').waitFor();
  expect((await getModelRoomBounds(guest.page)).min[1]).toBeCloseTo(
    DESK_HEIGHT_METERS,
    3,
  );
});
