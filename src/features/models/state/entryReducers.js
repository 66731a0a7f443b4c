import {current} from '@reduxjs/toolkit';
import {
  placementSchema,
  viewStateSchema,
} from 'dryfit-functions/shared/layoutSchema';
import {isEqual} from 'es-toolkit/predicate';
import {z} from 'zod';

import {planMountedEntries} from '../../../engine/placement';
import {createEditReducer} from './createEditReducer';
import {renameMountPart} from './renameMountPart';
import {findEntry, getOpenSpace} from './savedSpaces';
import {getInitialScale} from './scales';
import {
  listChangedKeys,
  listChangedNames,
  listPlacementKeys,
} from './spaceFields';
import {
  assignChanges,
  commitEdit,
  markEdited,
  saveNewSpace,
} from './spaceMutations';
import {applyCadVisibility, replacePartIds} from './viewStates';

/** Accepts any subset of the fields of `schema`, each with a defined value. */
function createChangesSchema(schema) {
  return schema
    .partial()
    .strict()
    .refine(fields => !Object.values(fields).includes(undefined), {
      message: 'A changed field must not be undefined.',
    });
}

/** A session's layout is read-only, so it has no editable entry. */
function findEditableEntry(layouts, modelId) {
  return layouts.sessionSpace
    ? undefined
    : findEntry(getOpenSpace(layouts), modelId);
}

/** Assigns `changes` to an entry's placement, and moves the models mounted on it. Returns those. */
function assignPlacement(layouts, entry, changes) {
  const mountedEntries = planMountedEntries(
    current(getOpenSpace(layouts)).models,
    entry.id,
    {...current(entry.placement), ...changes},
  );
  assignChanges(entry.placement, changes);
  for (const {id, placement} of mountedEntries) {
    assignChanges(findEditableEntry(layouts, id).placement, placement);
  }
  return mountedEntries.filter(({placement}) => placement.parentModelId);
}

function changePlacement(layouts, {modelId, placement}, timestamp) {
  const entry = findEditableEntry(layouts, modelId);
  const previous = entry && current(entry.placement);
  if (!entry || isEqual({...previous, ...placement}, previous)) {
    return;
  }
  const mountedEntries = assignPlacement(layouts, entry, placement);
  // A draft's mounts are themselves unsent.
  const derivedKeys = layouts.draftSpace
    ? []
    : listPlacementKeys(mountedEntries);
  commitEdit(layouts, timestamp, derivedKeys);
}

function changePlacementAtPin(layouts, payload, timestamp) {
  const {modelId, placement, origin, displayedPlacements} = payload;
  layouts.origin = origin;
  for (const [id, displayedPlacement] of Object.entries(displayedPlacements)) {
    assignChanges(findEditableEntry(layouts, id).placement, displayedPlacement);
  }
  assignChanges(findEditableEntry(layouts, modelId).placement, placement);
  commitEdit(layouts, timestamp);
}

function applyViewState(layouts, {modelId, viewState, isUndoable}, timestamp) {
  const entry = findEditableEntry(layouts, modelId);
  if (!entry) {
    return;
  }
  const previous = current(entry.viewState);
  // `viewState` can predate a CAD edit that hid or showed parts.
  const next = applyCadVisibility(
    {...previous, ...viewState},
    previous.cadHiddenPartIds,
  );
  if (!assignChanges(entry.viewState, next)) {
    return;
  }
  if (isUndoable) {
    layouts.undoEntry = {
      kind: 'viewState',
      modelId,
      entry: {...current(entry), viewState: previous},
      fieldNames: [...listChangedNames(previous, next), 'cadHiddenPartIds'],
    };
  }
  commitEdit(layouts, timestamp);
}

/** The reducers of the layouts slice that change one entry of the open space. */
export const entryReducers = {
  placementChanged: createEditReducer(
    changePlacement,
    z.strictObject({
      modelId: z.string(),
      placement: createChangesSchema(placementSchema),
    }),
  ),

  // Takes the place of `placementChanged` while a pin is found. The pins slice
  // reads `pinUpdates`, whose placements are in the anchor frame.
  placedAtPin: createEditReducer(
    changePlacementAtPin,
    z.strictObject({
      modelId: z.string(),
      placement: createChangesSchema(placementSchema),
      origin: z.looseObject({}),
      displayedPlacements: z.record(z.string(), placementSchema),
      pinUpdates: z.array(
        z.strictObject({
          modelId: z.string(),
          documentId: z.string(),
          placement: placementSchema,
        }),
      ),
    }),
  ),

  viewStateApplied: createEditReducer(
    applyViewState,
    z.strictObject({
      modelId: z.string(),
      viewState: createChangesSchema(viewStateSchema),
      isUndoable: z.boolean().default(false),
    }),
  ),

  // Not an edit: every phone derives the same pivot from the geometry.
  pivotCorrected(layouts, {payload: {modelId, pivotPoint}}) {
    const entry = findEditableEntry(layouts, modelId);
    if (entry) {
      assignPlacement(layouts, entry, {pivotPoint});
    }
  },

  // Not an edit: an unplaced model's first scale follows its arriving parts.
  scaleCorrected(layouts, {payload: {modelId, scale}}) {
    findEditableEntry(layouts, modelId).placement.scale = scale;
  },
};

/**
 * Replaces a model's part ids in every layout that holds it. This is an edit,
 * because `newPartIds` cannot be derived again without the old geometry.
 */
function renameParts(layouts, {modelId, newPartIds}, timestamp) {
  function renameEntryParts(entry) {
    if (entry?.id === modelId) {
      const {viewState} = entry;
      assignChanges(viewState, replacePartIds(current(viewState), newPartIds));
    } else if (entry) {
      renameMountPart(entry.placement, {modelId, newPartIds});
    }
  }

  for (const space of Object.values(layouts.spaces)) {
    const previousSpace = current(space);
    space.models.forEach(renameEntryParts);
    markEdited(
      space,
      listChangedKeys(previousSpace, current(space)),
      timestamp,
    );
  }
  layouts.draftSpace?.models.forEach(renameEntryParts);
  layouts.sessionSpace?.models.forEach(renameEntryParts);
  renameEntryParts(layouts.undoEntry?.entry);
}

/** Reduces `modelLoaded`: updates an entry from CAD. */
export function updateLoadedEntry(layouts, {payload, meta}) {
  const {modelId, summary, elementRef, newPartIds, cadHiddenPartIds} = payload;
  const space = getOpenSpace(layouts);
  const entry = findEntry(space, modelId);
  const {placement, viewState} = entry;
  assignChanges(entry.elementRef, elementRef);
  if (Object.keys(newPartIds).length > 0) {
    renameParts(layouts, payload, meta.timestamp);
  }
  assignChanges(
    viewState,
    applyCadVisibility(current(viewState), cadHiddenPartIds),
  );
  placement.scale ??=
    space.models.map(model => model.placement.scale).find(Boolean) ??
    getInitialScale(summary.sizeMeters);

  if (space === layouts.draftSpace) {
    saveNewSpace(layouts, meta.timestamp);
  }
}
