import {
  getModelLabel,
  selectCanEditLayout,
  selectCurrentSpaceId,
  selectModels,
} from '../../models';
import {selectSessionRecord, selectSessionRole} from './sessionSlice';

/** The distinct, sorted ids of the documents whose models are open. */
export function selectOpenDocumentIds(state) {
  const documentIds = selectModels(state).map(
    model => model.elementRef.documentId,
  );
  return [...new Set(documentIds)].sort();
}

/** The open space's id once a model has a scale to share; else null. */
export function selectShareableSpaceId(state) {
  const hasScale = selectModels(state).some(
    ({placement}) => placement.scale !== null,
  );
  return hasScale ? selectCurrentSpaceId(state) : null;
}

/** Whether the user is in a session and the open models are its models. */
export function selectIsShowingSession(state) {
  const role = selectSessionRole(state);
  if (role === null) {
    return false;
  }
  return role === 'guest'
    ? !selectCanEditLayout(state)
    : selectModels(state).length > 0;
}

/** For a guest, the name of a model that the host has yet to place; else null. */
export function selectAwaitedModelLabel(state) {
  const model = selectModels(state).find(({placement}) => !placement.offset);
  return model && !selectCanEditLayout(state)
    ? getModelLabel(model.elementRef)
    : null;
}

/** The ids of the session's open models that not every participant is verified to read. */
export function selectRestrictedModelIds(state) {
  if (!selectIsShowingSession(state)) {
    return [];
  }
  const commonIds = selectSessionRecord(state)?.commonDocumentIds ?? [];
  return selectModels(state)
    .filter(({elementRef}) => !commonIds.includes(elementRef.documentId))
    .map(({id}) => id);
}
