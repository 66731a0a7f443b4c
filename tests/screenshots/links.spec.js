import {getElementId} from '../../dev/onshape/model/elements.js';
import {getUrls} from '../../dev/stack/addresses.js';
import {cadControl, getButton, test} from '../e2e/support/fixtures.js';
import {
  createPanelUrl,
  createTabUrl,
  PAGES_URL,
  pasteLink,
} from '../e2e/support/links.js';
import {openModelList} from '../e2e/support/space.js';
import {captureScreen} from './captureScreen.js';

test('Pasted links', async ({startApp}) => {
  const {page, cadAccount} = await startApp({samples: ['wallBracket']});
  const document = cadAccount.documents.wallBracket;
  const unknownId = 'f'.repeat(24);
  const drawingId = getElementId({id: document.documentId}, 'Bracket drawing');

  async function captureDialog(name, url, buttonName) {
    await pasteLink(page, url);
    await getButton(page, buttonName).waitFor();
    await captureScreen(page, name);
    await getButton(page, buttonName).tap();
  }

  await captureDialog(
    'link-no-access',
    createTabUrl({...document, documentId: unknownId}),
    'Close',
  );
  await captureDialog(
    'link-drawing',
    createTabUrl(document, drawingId),
    'Choose a model',
  );
  await captureScreen(page, 'link-document');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Settings').waitFor();
  await pasteLink(page, createTabUrl(document).slice(0, -4));
  await page.getByText('That isn’t a whole link').waitFor();
  await captureScreen(page, 'link-incomplete');
  await captureDialog(
    'link-history',
    createTabUrl(document).replace('/e/', `/m/${unknownId}/e/`),
    'Open the latest',
  );
  await openModelList(page);
  await captureScreen(page, 'link-open-in-onshape');
});

test('Web pages', async ({context}) => {
  const {gearDrive} = (await cadControl.getAccount('designer')).documents;
  for (const [name, path] of Object.entries({
    open: `open?url=${encodeURIComponent(createTabUrl(gearDrive))}`,
    join: 'join?code=K7M2QX',
    incomplete: 'open',
  })) {
    const page = await context.newPage();
    await page.goto(`${PAGES_URL}/${path}`, {waitUntil: 'commit'});
    await captureScreen(page, `page-${name}`);
  }
});

test.describe('on a desktop', () => {
  test.use({viewport: {width: 300, height: 560}, isMobile: false});

  test('Onshape panel', async ({page}) => {
    const {gearDrive} = (await cadControl.getAccount('designer')).documents;
    for (const [name, parameters] of Object.entries({
      code: {configuration: 'size=Large'},
      'no-tab': {elementId: '{$elementId}'},
      'too-long': {configuration: 'a=1;'.repeat(500)},
    })) {
      await page.goto(createPanelUrl(gearDrive, parameters));
      await page.screenshot({path: `screenshots/desktop/panel-${name}.png`});
    }
    await page.setViewportSize({width: 1200, height: 860});
    await page.goto(getUrls().cad, {waitUntil: 'domcontentloaded'});
    await page
      .locator('iframe')
      .first()
      .contentFrame()
      .getByRole('heading')
      .waitFor();
    await page.screenshot({path: 'screenshots/desktop/stand-in-home.png'});
  });
});
