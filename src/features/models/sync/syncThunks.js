import {
  LAYOUT_SCHEMA_VERSION,
  savedSpaceSchema,
} from 'dryfit-functions/shared/layoutSchema';
import {sortBy} from 'es-toolkit/array';
import {omit} from 'es-toolkit/object';
import {withTimeout} from 'es-toolkit/promise';

import {fetchElementNames} from '../../../queries';
import {discardDeletedModels} from '../state/discardDeletedModels';
import {
  spaceNamesFetched,
  spacesDownloaded,
  spaceUploaded,
} from '../state/layoutsSlice';
import {migrateLayoutDocument} from '../state/migrations';
import {findSpace, getSetKey, isRedacted} from '../state/savedSpaces';
import {
  selectModel,
  selectSpacesByRecency,
  selectUnsentSpaces,
} from '../state/selectors';
import {mergeSpaces} from '../state/spaceFields';
import {applyCadVisibility} from '../state/viewStates';

const FINAL_UPLOAD_TIMEOUT_MS = 5000;

/** Returns the Space in a Firestore document, unless it is absent, malformed or of an unknown version. */
function parseSpace(storedDocument) {
  const document = migrateLayoutDocument(storedDocument);
  return document?.schemaVersion === LAYOUT_SCHEMA_VERSION
    ? savedSpaceSchema.safeParse({...document, unsentEdits: {}}).data
    : undefined;
}

// Another phone's entry can predate a CAD edit that this phone has loaded.
function applyLoadedVisibility(state, entry) {
  const model = selectModel(state, entry.id);
  if (!model?.sizeMeters) {
    return entry;
  }
  const {cadHiddenPartIds} = model.viewState;
  const viewState = applyCadVisibility(entry.viewState, cadHiddenPartIds);
  return {...entry, viewState};
}

/** Merges the Firestore `documents` that are newer than this phone's copies. */
export function receiveDocuments(documents) {
  return (dispatch, getState, {cad}) => {
    // An upload can settle after unlinking, and must not restore CAD names.
    if (!cad.getLink()) {
      return;
    }
    const state = getState();
    const localSpaces = [
      ...selectSpacesByRecency(state),
      state.layouts.draftSpace,
    ].filter(Boolean);
    const newerSpaces = documents.map(parseSpace).flatMap(space => {
      const localSpace = space && findSpace(localSpaces, space.models);
      if (!space || space.writeCount <= (localSpace?.writeCount ?? 0)) {
        return [];
      }
      const models = space.models.map(entry =>
        applyLoadedVisibility(state, entry),
      );
      return [{...space, id: (localSpace ?? space).id, models}];
    });
    if (newerSpaces.length > 0) {
      dispatch(spacesDownloaded(sortBy(newerSpaces, ['updatedAt'])));
      dispatch(discardDeletedModels(state));
    }
  };
}

/** Writes the unsent edits of `space` over the latest document of its set. */
export function uploadSpace(space) {
  function createNextDocument(document) {
    const remoteSpace = parseSpace(document);
    const mergedSpace =
      remoteSpace && remoteSpace.writeCount !== space.writeCount
        ? mergeSpaces(space, remoteSpace)
        : space;
    const writeCount =
      Math.max(document?.writeCount ?? 0, space.writeCount ?? 0) + 1;
    return {...omit(mergedSpace, ['updatedAt']), writeCount};
  }

  return async (dispatch, _getState, {spaceRepository}) => {
    const document = await spaceRepository.updateSpace(
      getSetKey(space.models),
      createNextDocument,
    );
    dispatch(receiveDocuments([{...document, updatedAt: space.updatedAt}]));
    const {id, unsentEdits} = space;
    dispatch(spaceUploaded({id, unsentEdits, writeCount: document.writeCount}));
  };
}

/**
 * Makes one attempt to upload every unsent edit, and never rejects. It precedes
 * unlinking, which stops the sync.
 */
export function uploadUnsentSpaces() {
  return async (dispatch, getState, {network}) => {
    const spaces = Object.values(selectUnsentSpaces(getState()));
    if (network.isOnline()) {
      await Promise.allSettled(
        spaces.map(space =>
          withTimeout(
            () => dispatch(uploadSpace(space)),
            FINAL_UPLOAD_TIMEOUT_MS,
          ),
        ),
      );
    }
  };
}

/** Reads from CAD the names that unlinking removed from `space`. */
export function fetchSpaceNames({id, models}) {
  return async (dispatch, _getState, services) => {
    const namesByModelId = {};
    for (const entry of models.filter(isRedacted)) {
      namesByModelId[entry.id] = await fetchElementNames(
        services,
        entry.elementRef,
      );
    }
    // The user can unlink again during the requests.
    if (services.cad.getLink()) {
      dispatch(spaceNamesFetched({id, namesByModelId}));
    }
  };
}
