import {HttpError} from '../HttpError.js';
import {createMainTarget} from '../model/elements.js';
import {listPlacedParts} from '../model/listPlacedParts.js';
import {renderThumbnail} from '../thumbnails/renderThumbnail.js';
import {createBytesReply} from './Reply.js';
import {resolveMicroversion, resolveTarget} from './resolveTarget.js';

export const THUMBNAIL_SIZES = ['600x340', '300x300', '300x170', '70x40'];

async function createThumbnailReply({state, params}, target) {
  const placedParts = listPlacedParts(state, target);
  if (!THUMBNAIL_SIZES.includes(params.size) || placedParts.length === 0) {
    throw new HttpError(404, `No thumbnail of size ${params.size} exists.`);
  }
  const [width, height] = params.size.split('x').map(Number);
  const png = await renderThumbnail(placedParts, {width, height});
  return createBytesReply(png, 'image/png');
}

export function getDocumentThumbnail(call) {
  const {document} = resolveMicroversion(call, {scopes: ['w']});
  return createThumbnailReply(call, createMainTarget(document));
}

export function getElementThumbnail(call) {
  return createThumbnailReply(call, resolveTarget(call, {scopes: ['w', 'v']}));
}
