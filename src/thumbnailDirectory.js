/**
 * Holds a directory of thumbnails for each document id. It is declared outside
 * src/queries, so that the loader, which purges it, imports no React Native.
 */
export const THUMBNAIL_DIRECTORY = 'thumbnails';
