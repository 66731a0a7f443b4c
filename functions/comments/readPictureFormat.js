import {AppError} from '../shared/AppError.js';

const SIGNATURES_BY_FORMAT = {jpeg: 'ffd8ff', png: '89504e47', gif: '47494638'};

/** Returns jpeg, png or gif, which Onshape accepts. Anything else throws. */
export function readPictureFormat(bytes) {
  const header = bytes.toString('hex', 0, 4);
  const format = Object.keys(SIGNATURES_BY_FORMAT).find(name =>
    header.startsWith(SIGNATURES_BY_FORMAT[name]),
  );
  if (!format) {
    throw new AppError(
      'comment/picture-unreadable',
      `The header 0x${header} is not that of a JPEG, PNG or GIF.`,
    );
  }
  return format;
}
