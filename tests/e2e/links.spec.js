import {getElementId} from '../../dev/onshape/model/elements.js';
import {getUrls} from '../../dev/stack/addresses.js';
import {
  answerAuthorization,
  createUniqueName,
  getHeading,
  signInWithForm,
} from './support/account.js';
import {
  cadControl,
  createUser,
  expect,
  getButton,
  restartApp,
  test,
} from './support/fixtures.js';
import {
  createPanelUrl,
  createTabUrl,
  followHandoverPage,
  PAGES_URL,
  pasteLink,
  receiveOnshapeLink,
  scanQrCode,
} from './support/links.js';
import {
  getParticipantRow,
  openSessionSheet,
  startHost,
  startInvitedUser,
} from './support/session.js';
import {openModelList, placeModel, waitForSheet} from './support/space.js';

const DESKTOP = {viewport: {width: 1280, height: 900}, isMobile: false};

function getModelsButton(page, label) {
  return page.getByRole('button', {name: `Models: ${label},`});
}

test.describe('links', {tag: '@finding'}, () => {
  test('a pasted link opens the same model as the picker', async ({
    startApp,
  }) => {
    const {page, cadAccount} = await startApp({samples: ['wallBracket']});
    const url = createTabUrl(cadAccount.documents.wallBracket);

    await pasteLink(page, ` See ${url}?configuration=size%3DLarge. `);
    await expect(getModelsButton(page, 'Wall bracket · Large')).toBeVisible();
    await placeModel(page);

    await openModelList(page);
    await getButton(page, 'Add a model').tap();
    await waitForSheet(page, 'Add a model sheet');
    await getButton(page, 'Open Wall bracket').tap();
    await getButton(page, 'Configurations').tap();
    await getButton(page, 'Large').tap();
    await getButton(page, 'Add this configuration to space').tap();
    await getButton(page, 'Configurations').waitFor({state: 'hidden'});
    await openModelList(page);
    await expect(page.getByText('1 of 4', {exact: true})).toBeVisible();
  });

  test('a link to a drawing offers the document’s models', async ({
    startApp,
  }) => {
    const {page, cadAccount} = await startApp({samples: ['wallBracket']});
    const document = cadAccount.documents.wallBracket;
    const drawingId = getElementId(
      {id: document.documentId},
      'Bracket drawing',
    );

    await pasteLink(page, createTabUrl(document, drawingId));
    await expect(getHeading(page, 'This tab is a drawing')).toBeVisible();
    await getButton(page, 'Choose a model').tap();

    await expect(getHeading(page, 'Wall bracket')).toBeVisible();
  });

  test('a scanned tab survives sign-in, a restart and linking, and leads back to Onshape', async ({
    browser,
    launchApp,
  }) => {
    const [page, user, cadAccount, desktop] = await Promise.all([
      launchApp(),
      createUser(),
      cadControl.createAccount({
        name: createUniqueName(),
        samples: ['wallBracket'],
      }),
      browser.newPage({...DESKTOP, viewport: {width: 300, height: 600}}),
    ]);
    const document = cadAccount.documents.wallBracket;
    await desktop.goto(createPanelUrl(document, {configuration: 'size=Large'}));

    await followHandoverPage(page, await scanQrCode(desktop));
    await desktop.close();
    expect(await cadControl.listCalls(cadAccount.id)).toEqual([]);
    await signInWithForm(page, user);
    await getButton(page, 'Continue to Onshape').waitFor();
    await restartApp(page);
    await getButton(page, 'Continue to Onshape').tap();
    await answerAuthorization(page, `Allow as ${cadAccount.name}`);
    await expect(getModelsButton(page, 'Wall bracket · Large')).toBeVisible();

    await openModelList(page);
    await page.getByRole('link', {name: 'Open in Onshape'}).tap();
    const {pathname} = new URL(createTabUrl(document));
    await expect(page.getByTitle('Browser')).toHaveAttribute(
      'src',
      `${getUrls().cad}${pathname}?configuration=size%3DLarge`,
    );
  });

  test('a guest who joined through the web page leaves only for a link that opens', async ({
    startApp,
  }) => {
    const host = await startHost(startApp);
    const {page} = await startInvitedUser(startApp, host);
    const {gearDrive, wallBracket} = host.cadAccount.documents;
    await openSessionSheet(host.page);
    await getButton(host.page, 'Share invitation').tap();
    const {text} = await host.page.evaluate(() =>
      window.preview.events.find(({type}) => type === 'shareText'),
    );

    await followHandoverPage(page, text.slice(text.indexOf(PAGES_URL)));
    await getModelsButton(page, 'Gear drive').waitFor();
    await receiveOnshapeLink(page, createTabUrl(wallBracket));
    await expect(getHeading(page, 'No access to this document')).toBeVisible();
    await getButton(page, 'Close').tap();
    await expect(getModelsButton(page, 'Gear drive')).toBeVisible();
    await expect(getParticipantRow(host.page, 'Supplier')).toBeVisible();

    const base = gearDrive.elements.find(({name}) => name === 'Base');
    await receiveOnshapeLink(page, createTabUrl(gearDrive, base.elementId));
    await getButton(page, 'Leave and open').tap();
    await expect(getParticipantRow(host.page, 'Supplier')).toBeHidden();
    await placeModel(page);
    await expect(getModelsButton(page, 'Base')).toBeVisible();
  });

  test('a link that arrives in Space replaces the placed model', async ({
    startApp,
  }) => {
    const {page, cadAccount} = await startApp({samples: ['wallBracket']});
    const url = createTabUrl(cadAccount.documents.wallBracket);
    await receiveOnshapeLink(page, url);
    await placeModel(page);

    await receiveOnshapeLink(page, `${url}?configuration=size%3DLarge`);
    await getModelsButton(page, 'Wall bracket · Large').waitFor();
    await placeModel(page);

    await getButton(page, 'Back').tap();
    await expect(getHeading(page, 'Documents')).toBeVisible();
  });

  test.describe('on a desktop', () => {
    test.use(DESKTOP);

    test('the stand-in’s home page shows the panel', async ({page}) => {
      const {documents} = await cadControl.getAccount('designer');
      await page.route(/thumbnail\.png/, route => route.abort());
      await page.goto(getUrls().cad);
      const panel = page.getByTitle('Dryfit panel for Gear drive');

      const text = await scanQrCode(
        panel.contentFrame().getByRole('img', {name: 'QR code for this tab'}),
      );

      expect(text).toBe(
        `${PAGES_URL}/open?url=${encodeURIComponent(createTabUrl(documents.gearDrive))}`,
      );
    });

    for (const [server, expectedOrigin] of [
      ['https://acme.onshape.com', 'https://acme.onshape.com'],
      ['https://onshape.com.example.test', 'https://cad.onshape.com'],
    ]) {
      test(`the code of a version on ${server} holds only its URL on ${expectedOrigin}`, async ({
        page,
      }) => {
        const {gearDrive} = (await cadControl.getAccount('designer')).documents;
        const [{versionId}] = gearDrive.versions;
        await page.goto(
          createPanelUrl(gearDrive, {
            server,
            revisionType: 'v',
            revisionId: versionId,
            userId: 'user-1',
          }),
        );

        const {searchParams} = new URL(await scanQrCode(page));

        expect(Object.fromEntries(searchParams)).toEqual({
          url: `${expectedOrigin}/documents/${gearDrive.documentId}/v/${versionId}/e/${gearDrive.elements[0].elementId}`,
        });
      });
    }
  });
});
