import decodeQrCode from 'jsqr';
import sharp from 'sharp';

import {getUrls} from '../../../dev/stack/addresses.js';

export const PAGES_URL = `${getUrls().functions}/pages`;

/** Returns the Onshape URL of a control API document's tab, by default the first. */
export function createTabUrl(
  document,
  elementId = document.elements[0].elementId,
) {
  return `https://cad.onshape.com/documents/${document.documentId}/w/${document.workspaceId}/e/${elementId}`;
}

/** Returns the panel's URL for a document's first tab, as Onshape requests it. */
export function createPanelUrl(document, parameters) {
  const query = new URLSearchParams({
    documentId: document.documentId,
    revisionType: 'w',
    revisionId: document.workspaceId,
    elementId: document.elements[0].elementId,
    configuration: '{$configuration}',
    server: 'https://cad.onshape.com',
    ...parameters,
  });
  return `${PAGES_URL}/panel?${query}`;
}

export function pasteLink(scope, text) {
  return scope.getByLabel('Search documents').last().fill(text);
}

function receiveLink(page, appUrl) {
  return page.evaluate(url => window.preview.receiveLink(url), appUrl);
}

export function receiveOnshapeLink(page, onshapeUrl) {
  return receiveLink(
    page,
    `dryfit://open?url=${encodeURIComponent(onshapeUrl)}`,
  );
}

/** Returns the text of the QR code in a screenshot of `locator`. */
export async function scanQrCode(locator) {
  const {data, info} = await sharp(await locator.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return decodeQrCode(new Uint8ClampedArray(data), info.width, info.height)
    ?.data;
}

/** Opens a hand-over page in the phone's browser, and follows its button into the app. */
export async function followHandoverPage(page, url) {
  const browserTab = await page.context().newPage();
  await browserTab.goto(url, {waitUntil: 'commit'});
  const appUrl = await browserTab
    .getByRole('link', {name: 'Open in Dryfit'})
    .getAttribute('href');
  await browserTab.close();
  await receiveLink(page, appUrl);
}
