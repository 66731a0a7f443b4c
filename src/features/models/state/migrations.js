import {pick} from 'es-toolkit/object';

import {getModelKey} from '../elementRefs';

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

/** Converts a space of `schemaVersion`, from storage or Firestore, to the current one. */
export function migrateSpace(space, schemaVersion) {
  if (schemaVersion !== 1) {
    return space;
  }
  return {
    ...space,
    editCount: space.syncedAt === space.updatedAt ? 0 : 1,
    syncedEditCount: 0,
    models: space.models.map(migrateVersion1Entry),
  };
}

/** Converts a session's layout to the current version. Version 1 has no `schemaVersion`. */
export function migrateSharedLayout(layout) {
  return layout.schemaVersion === undefined
    ? {schemaVersion: 2, models: layout.models.map(migrateVersion1Entry)}
    : layout;
}
