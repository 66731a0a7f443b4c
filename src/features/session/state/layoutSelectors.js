import {
  selectCanEditLayout,
  selectCurrentSpaceId,
  selectModels,
} from '../../models';
import {selectMembership} from './sessionSlice';

/** The distinct, sorted ids of the documents whose models are open. */
export function selectOpenDocumentIds(state) {
  const documentIds = selectModels(state).map(
    model => model.elementRef.documentId,
  );
  return [...new Set(documentIds)].sort();
}

/** The open space's id once a model has loaded, which saves it; else null. */
export function selectSavedSpaceId(state) {
  const isSaved = selectModels(state).some(({scale}) => scale !== null);
  return isSaved ? selectCurrentSpaceId(state) : null;
}

/** Tells whether the user is in a session and the open models are its models. */
export function selectIsShowingSession(state) {
  const membership = selectMembership(state);
  if (!membership) {
    return false;
  }
  return membership.sharedSpaceId === null
    ? !selectCanEditLayout(state)
    : selectModels(state).length > 0;
}
