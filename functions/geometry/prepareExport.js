import {chunk, sumBy} from 'es-toolkit';
import {MAX_PACKAGE_BYTES} from '../shared/limits.js';
import {buildDetailLevels} from './buildDetailLevels.js';
import {attachBvh} from './buildPartGeometry.js';
import {encodeGeometry} from './encodeGeometry.js';
import {readExportedParts} from './readExportedParts.js';

/**
 * Does the mesh work of one getGeometry call on the export's `bytes`. Returns:
 * - `entries`: `{partId, detailLevel, geometry}`, one or more for each part.
 *   `geometry` is encoded, or null if the export holds nothing usable.
 * - `texturedParts`: `{partId, decals}` for the parts with mesh textures.
 * - `remainingBatches`: lists of the part ids that each need another call,
 *   because the export does not identify them or they exceed `maxTextLength`.
 */
export async function prepareExport(
  {bytes, partIds, instanceCounts, ...budget},
  maxTextLength = MAX_PACKAGE_BYTES,
) {
  const partsById = await readExportedParts(bytes, partIds);
  const parts = partIds
    .map((partId, index) => ({
      ...partsById.get(partId),
      partId,
      instanceCount: instanceCounts[index],
    }))
    .filter(part => partsById.has(part.partId));
  const usableParts = parts.filter(part => part.mesh);
  const entries = parts
    .filter(part => !part.mesh)
    .map(({partId}) => ({partId, detailLevel: 0, geometry: null}));

  const texturedParts = [];
  const excessIds = [];
  let textLength = 0;
  buildDetailLevels(usableParts, budget).forEach((levels, index) => {
    const {partId, decals} = usableParts[index];
    const partEntries = levels.map(({detailLevel, mesh}) => ({
      partId,
      detailLevel,
      geometry: encodeGeometry(attachBvh(mesh)),
    }));
    textLength += sumBy(partEntries, entry => entry.geometry.text.length);
    if (index > 0 && textLength > maxTextLength) {
      excessIds.push(partId);
      return;
    }
    entries.push(...partEntries);
    if (decals.length > 0) {
      texturedParts.push({partId, decals});
    }
  });

  const unidentifiedIds = partIds.filter(partId => !partsById.has(partId));
  const remainingBatches = [excessIds, ...chunk(unidentifiedIds, 1)].filter(
    batch => batch.length > 0,
  );
  return {entries, texturedParts, remainingBatches};
}
