const VERSION_1_COUNT_STRIDE = 7;

/**
 * Converts the `{header, arrays}` of a version 1 geometry package to version 2.
 * Its parts have no shape signature. Its `failedKeys` are dropped, because they
 * include temporary failures.
 */
export function migrateGeometryPackage({header, arrays}) {
  const {counts, detailLevels} = arrays;
  return {
    header: {keys: header.keys, emptyKeys: []},
    arrays: {
      ...arrays,
      // Version 1 stored the planned level, even for a part that kept its export.
      detailLevels: detailLevels.map((detailLevel, index) => {
        const offset = index * VERSION_1_COUNT_STRIDE;
        return counts[offset + 1] / 3 < counts[offset + 6] ? detailLevel : 0;
      }),
      signatures: new Float64Array(0),
      faceShapeLengths: new Uint32Array(header.keys.length),
      faceShapes: new Uint8Array(0),
    },
  };
}
