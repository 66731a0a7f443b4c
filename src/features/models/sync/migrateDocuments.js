import {savedSpaceSchema} from 'dryfit-functions/shared/layoutSchema';
import {groupBy, sortBy} from 'es-toolkit/array';

import {
  MIGRATED_WRITE_COUNT,
  migrateLayoutDocument,
  migrateSpace,
} from '../state/migrations';
import {getSetKey} from '../state/savedSpaces';

function parseVersion1Space(document) {
  try {
    return savedSpaceSchema.parse(migrateSpace(document, 1));
  } catch {
    return null;
  }
}

/**
 * Moves each version 1 document among `documents` from its random id to the
 * document of its set, unless that exists. Of two for one set, the newer stays.
 */
export async function migrateDocuments(documents, spaceRepository) {
  const spaces = documents
    .filter(document => document.schemaVersion === 1)
    .map(parseVersion1Space)
    .filter(Boolean);
  const spacesBySetKey = groupBy(sortBy(spaces, ['updatedAt']), space =>
    getSetKey(space.models),
  );
  for (const [setKey, copies] of Object.entries(spacesBySetKey)) {
    await spaceRepository.updateSpace(
      setKey,
      document =>
        migrateLayoutDocument(document) ?? {
          ...copies.at(-1),
          writeCount: MIGRATED_WRITE_COUNT,
        },
    );
    await Promise.all(copies.map(({id}) => spaceRepository.deleteDocument(id)));
  }
}
