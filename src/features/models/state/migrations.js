import {pick} from 'es-toolkit/object';

import {getModelKey} from '../elementRefs';
import {listLayoutKeys} from './spaceFields';

// Version 1 had flat entries without X-ray. Only those of a session had an id,
// which was random, and a section.
function migrateVersion1Entry(entry) {
  return {
    id: getModelKey(entry.elementRef),
    elementRef: entry.elementRef,
    placement: pick(entry, [
      'scale',
      'offset',
      'rotationY',
      'upAxis',
      'surfaceNormal',
      'pivotPoint',
    ]),
    viewState: {
      ...pick(entry, [
        'explode',
        'hiddenPartIds',
        'cadHiddenPartIds',
        'partTransforms',
      ]),
      section: entry.section ?? null,
      isXray: false,
    },
  };
}

/** Converts a version 1 space, from storage or Firestore, to the current version. */
export function migrateSpace(space) {
  const models = space.models.map(migrateVersion1Entry);
  // Version 1 did not record which fields an unsent edit had changed.
  const unsentKeys =
    space.syncedAt === space.updatedAt ? [] : listLayoutKeys(models);
  return {
    ...pick(space, ['id', 'documentKey', 'anchorId', 'updatedAt']),
    name: null,
    arrangementId: space.id,
    writeCount: null,
    unsentEdits: Object.fromEntries(unsentKeys.map(key => [key, 1])),
    models,
  };
}

/** Converts a session's layout to the current version. Version 1 has no `schemaVersion`. */
export function migrateSharedLayout(layout) {
  return layout.schemaVersion === undefined
    ? {schemaVersion: 2, models: layout.models.map(migrateVersion1Entry)}
    : layout;
}
