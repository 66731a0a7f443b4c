export {
  compressLayout,
  decompressLayout,
  decompressPartIds,
  mapPartIdLists,
} from './layoutCompression';
