export const FILE_DIRECTORY = 'modelFiles';
export const RECORD_DIRECTORY = 'modelRecords';

/** Returns the path, relative to the user's directory, of a cached file. */
export function getCachePath(fileName) {
  return `${FILE_DIRECTORY}/${fileName}`;
}

export function getBatchPath({contentKey, microversionId}) {
  return getCachePath(`${contentKey}-${microversionId}.batches`);
}

export function isBatchPath(path) {
  return path.endsWith('.batches');
}
