export {
  compressJson,
  compressLayout,
  decompressJson,
  decompressLayout,
  mapPartIdLists,
} from './layoutCompression';
