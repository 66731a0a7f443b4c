import {z} from 'zod';
import {encodePath} from '../../cad/encodePath.js';
import {parseResponse} from '../../cad/onshape/parseResponse.js';
import {mapConcurrently} from '../mapConcurrently.js';

const elementsSchema = z.array(z.object({elementType: z.string()}));

function encodeElementsPath({documentId, versionId, microversionId}) {
  return versionId
    ? encodePath`/documents/d/${documentId}/v/${versionId}/elements`
    : encodePath`/documents/d/${documentId}/m/${microversionId}/elements`;
}

/**
 * Returns the studios that can have decals. A decal's image is an uploaded file
 * (a blob element), so one listing rules out every studio of a document that
 * has none. A lone studio is kept, as reading it costs the same one call.
 */
export async function filterStudiosWithImages(onshape, studios) {
  const studiosByPath = new Map();
  for (const studio of studios) {
    const path = encodeElementsPath(studio);
    if (!studiosByPath.has(path)) studiosByPath.set(path, []);
    studiosByPath.get(path).push(studio);
  }

  const groups = await mapConcurrently(
    [...studiosByPath],
    async ([path, group]) => {
      if (group.length === 1) return group;
      const query = {
        elementType: 'BLOB',
        linkDocumentId: group[0].linkDocumentId,
      };
      const elements = parseResponse(
        elementsSchema,
        await onshape.getJson(path, query),
      );
      return elements.some(element => element.elementType === 'BLOB')
        ? group
        : [];
    },
  );
  return groups.flat();
}
