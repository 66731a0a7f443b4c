import {pick} from 'es-toolkit/object';

import {getModelKey} from '../elementRefs';
import {REDACTED_FIELDS} from './savedSpaces';
import {listChangedKeys, listPlacementKeys} from './spaceFields';

/** The `writeCount` of a Firestore document that has just been migrated. */
export const MIGRATED_WRITE_COUNT = 1;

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

// Version 1 kept the `microversionId` of an unlisted space's entries.
function redactEntry(entry) {
  return {...entry, elementRef: {...entry.elementRef, ...REDACTED_FIELDS}};
}

// Version 1 did not record which fields were unsent, and counted opening as an edit.
// A view state's default values are left out, so that they clear no other phone's edit.
function listUnsentKeys({anchorId}, models) {
  const layoutKeys = [
    ...listPlacementKeys(models),
    ...listChangedKeys(null, {models}),
  ];
  return anchorId ? [...layoutKeys, 'anchorId'] : layoutKeys;
}

/**
 * Converts a version 1 space, from storage or Firestore, to the current version.
 * An unsent one replaces its migrated document whole, or merges with a later one.
 */
export function migrateSpace(space) {
  const entries = space.models.map(migrateVersion1Entry);
  const models = space.isListed ? entries : entries.map(redactEntry);
  const isUnsent = space.syncedAt !== space.updatedAt;
  const unsentKeys = isUnsent ? listUnsentKeys(space, models) : [];
  const replacesDocument =
    isUnsent && space.isListed && space.syncedAt !== null;
  return {
    ...pick(space, ['id', 'documentKey', 'anchorId', 'updatedAt']),
    name: null,
    arrangementId: space.id,
    writeCount: replacesDocument ? MIGRATED_WRITE_COUNT : null,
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
