import {
  DEFAULT_PLACEMENT,
  DEFAULT_VIEW_STATE,
  LAYOUT_SCHEMA_VERSION,
} from 'dryfit-functions/shared/layoutSchema';
import {pick} from 'es-toolkit/object';

import {getModelKey} from '../elementRefs';
import {REDACTED_FIELDS} from './savedSpaces';
import {listChangedKeys, listPlacementKeys} from './spaceFields';

/** The `writeCount` of a Firestore document that has just been migrated. */
export const MIGRATED_WRITE_COUNT = 1;

// Version 2 had no mounting, explode style or mechanism pose.
function migrateVersion2Entry(entry) {
  return {
    ...entry,
    placement: {...DEFAULT_PLACEMENT, ...entry.placement},
    viewState: {...DEFAULT_VIEW_STATE, ...entry.viewState},
  };
}

// Version 1 had flat entries without X-ray. Only those of a session had an id,
// which was random, and a section.
function migrateVersion1Entry(entry) {
  return migrateVersion2Entry({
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
  });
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

// An unsent space replaces its migrated document whole, or merges with a later one.
function migrateVersion1Space(space) {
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

/** Converts a space of `storedVersion`, from storage or Firestore, to the current version. */
export function migrateSpace(space, storedVersion) {
  return storedVersion === 1
    ? migrateVersion1Space(space)
    : {...space, models: space.models.map(migrateVersion2Entry)};
}

/** Converts a version 2 Firestore document of a space or session. Any other value is unchanged. */
export function migrateLayoutDocument(document) {
  return document?.schemaVersion === 2 && Array.isArray(document.models)
    ? {
        ...document,
        schemaVersion: LAYOUT_SCHEMA_VERSION,
        models: document.models.map(migrateVersion2Entry),
      }
    : document;
}

/** Converts a session's layout to the current version. Version 1 has no `schemaVersion`. */
export function migrateSharedLayout(layout) {
  return layout.schemaVersion === undefined
    ? {
        schemaVersion: LAYOUT_SCHEMA_VERSION,
        models: layout.models.map(migrateVersion1Entry),
      }
    : migrateLayoutDocument(layout);
}
