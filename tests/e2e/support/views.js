import jpeg from 'jpeg-js';

import {getTextField} from './account.js';
import {getButton} from './fixtures.js';
import {waitForIdleScene, waitForSheet} from './space.js';

export async function openViews(page) {
  await getButton(page, 'Views').tap();
  await waitForSheet(page, 'Views sheet');
}

/** Taps Snapshot in the tools or the Views sheet, and names the view. */
export async function saveView(page, name) {
  await waitForIdleScene(page);
  await getButton(page, 'Snapshot').tap();
  await getTextField(page, 'Name').fill(name);
  await getButton(page, 'Done').tap();
  await getTextField(page, 'Name').waitFor({state: 'hidden'});
}

function waitForPreviewEvent(page, eventType) {
  return page.waitForFunction(
    expectedType =>
      window.preview.events.find(({type}) => type === expectedType),
    eventType,
  );
}

/** Resolves to the `{data, width, height}` of the JPEG in the share sheet. */
export async function readSharedPicture(page) {
  const event = await waitForPreviewEvent(page, 'shareFile');
  const base64 = await event.evaluate(async ({uri}) =>
    (await (await fetch(uri)).bytes()).toBase64(),
  );
  return jpeg.decode(Buffer.from(base64, 'base64'));
}

/** Shares a report from the Views sheet, and resolves to a page that shows its HTML. */
export async function openReport(page, {includesComments = false} = {}) {
  await getButton(page, 'Share a report').tap();
  if (includesComments) {
    await page.getByRole('switch', {name: 'Include open comments'}).tap();
  }
  await getButton(page, 'Share PDF').tap();
  return openPrintedPage(page);
}

/** Resolves to a page that shows the HTML which `page` has printed. */
export async function openPrintedPage(page) {
  const {html} = await (await waitForPreviewEvent(page, 'savePdf')).jsonValue();
  const reportPage = await page.context().newPage();
  await reportPage.setContent(html);
  return reportPage;
}
