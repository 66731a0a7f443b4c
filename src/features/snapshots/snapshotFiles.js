import {format} from 'date-fns';

const TEMPORARY_DIRECTORY = 'snapshots';
const PNG_BASE64_PREFIX = 'iVBORw0KGgo';
const MIME_TYPES = {jpg: 'image/jpeg', pdf: 'application/pdf'};
// A file name has at most 255 bytes, and a character up to 4.
const MAX_TITLE_LENGTH = 50;

export function createDataUri(base64) {
  const subtype = base64.startsWith(PNG_BASE64_PREFIX) ? 'png' : 'jpeg';
  return `data:image/${subtype};base64,${base64}`;
}

/** Reads and deletes the cache file at `uri`, which no account deletion would reach. */
export async function consumeAsBase64(uri, {createUuid, files}) {
  const path = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  await files.importFile(uri, path);
  try {
    return await files.readBase64(path);
  } finally {
    await files.removePath(path);
  }
}

export function removeSharedFiles(files) {
  return files.removePath(TEMPORARY_DIRECTORY);
}

/** A name that every file system accepts, such as "Assembly-bay-2027-01-09.pdf". */
function getFileName({title, createdAt, extension}) {
  const shortTitle = [...title].slice(0, MAX_TITLE_LENGTH).join('');
  const words = shortTitle.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Dryfit'];
  return `${words.join('-')}-${format(createdAt, 'yyyy-MM-dd')}.${extension}`;
}

/**
 * Opens the share sheet with the file that `writeFile(path)` creates, under a name
 * from `title` and `createdAt`. `extension` is 'jpg' or 'pdf'. The file outlasts the
 * call, because on Android the receiving app can read it later.
 */
export async function shareNamedFile(file, {files, sharing}) {
  const path = `${TEMPORARY_DIRECTORY}/${getFileName(file)}`;
  await file.writeFile(path);
  await sharing.shareFile(await files.getUri(path), MIME_TYPES[file.extension]);
}
