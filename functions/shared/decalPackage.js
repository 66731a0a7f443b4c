import {readContainer, writeContainer} from './binaryContainer.js';

// docs/formats.md describes the package and the fields of a decal.
const FORMAT = {magic: 'DFDP', version: 1};
const ARRAY_FIELDS = ['positions', 'normals', 'uvs', 'indices'];

/**
 * Serializes `[{key, decals, missingCount}]`, one entry for each part that was
 * examined. `missingCount` counts its decals whose image or face was not found.
 */
export function writeDecalPackage(entries) {
  const arrays = {
    missingCounts: Uint32Array.from(entries, entry => entry.missingCount),
  };
  const decals = [];
  entries.forEach((entry, entryIndex) => {
    for (const decal of entry.decals) {
      for (const field of ARRAY_FIELDS) {
        arrays[`${field}${decals.length}`] = decal[field];
      }
      const {imageName, wrapS, wrapT, alphaMode, alphaCutoff, color} = decal;
      decals.push({
        entryIndex,
        imageName,
        wrapS,
        wrapT,
        alphaMode,
        alphaCutoff,
        color,
      });
    }
  });
  const header = {keys: entries.map(entry => entry.key), decals};
  return writeContainer({...FORMAT, header, arrays});
}

/** Returns the entries of a package. Their arrays are views of `bytes`. */
export function readDecalPackage(bytes) {
  const {header, arrays} = readContainer(bytes, FORMAT);
  const entries = header.keys.map((key, index) => ({
    key,
    decals: [],
    missingCount: arrays.missingCounts[index],
  }));
  header.decals.forEach(({entryIndex, ...decal}, decalIndex) => {
    for (const field of ARRAY_FIELDS) {
      decal[field] = arrays[`${field}${decalIndex}`];
    }
    entries[entryIndex].decals.push(decal);
  });
  return entries;
}
