import {PNG} from 'pngjs';
import {HttpError} from '../HttpError.js';
import {createMainTarget} from '../model/elements.js';
import {listPlacedParts} from '../model/listPlacedParts.js';
import {renderThumbnail} from '../thumbnails/renderThumbnail.js';
import {createBytesReply} from './Reply.js';
import {resolveMicroversion, resolveTarget} from './resolveTarget.js';

export const THUMBNAIL_SIZES = ['600x340', '300x300', '300x170', '70x40'];

function renderDefaultImage({width, height}) {
  return PNG.sync.write({
    width,
    height,
    data: Buffer.alloc(width * height * 4, 0xcc),
  });
}

async function createThumbnailReply({state, params, query}, target) {
  const placedParts = listPlacedParts(state, target);
  const hasThumbnail = placedParts.length > 0;
  if (
    !THUMBNAIL_SIZES.includes(params.size) ||
    (!hasThumbnail && query.skipDefaultImage === 'true')
  ) {
    throw new HttpError(404, `No thumbnail of size ${params.size} exists.`);
  }
  const [width, height] = params.size.split('x').map(Number);
  const png = hasThumbnail
    ? await renderThumbnail(placedParts, {width, height})
    : renderDefaultImage({width, height});
  return createBytesReply(png, 'image/png');
}

export function getDocumentThumbnail(call) {
  const {document} = resolveMicroversion(call, {scopes: ['w']});
  return createThumbnailReply(call, createMainTarget(document));
}

export function getElementThumbnail(call) {
  return createThumbnailReply(call, resolveTarget(call, {scopes: ['w', 'v']}));
}
