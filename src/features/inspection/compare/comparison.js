import {isEqual} from 'es-toolkit/predicate';

import {darkColors} from '../../../theme';
import {placeBesideOthers, selectActiveModel, selectModel} from '../../models';
import {
  comparisonStarted,
  overlayChanged,
  pendingOverlayChanged,
  selectComparison,
} from '../inspectionSlice';

export const CHANGE_KINDS = {
  added: {title: 'Added', icon: 'plus-circle', color: darkColors.positive},
  removed: {title: 'Removed', icon: 'minus-circle', color: darkColors.error},
  moved: {
    title: 'Moved',
    icon: 'arrow-right-circle',
    color: darkColors.movedPart,
  },
  reshaped: {
    title: 'Reshaped',
    icon: 'pencil-circle',
    color: darkColors.changedPart,
  },
  uncompared: {
    title: 'Not compared',
    icon: 'help-circle',
    color: darkColors.warning,
  },
};

/** Whether the layout itself puts both models of a pair on one CAD origin. */
export function hasSamePlacement({previous, next}) {
  return isEqual(previous.placement, next.placement);
}

/** Names both sides of a pair: "V1 to Latest", or "V2 · Default to V2 · Large". */
export function getPairLabel({previous, next}) {
  const elementRefs = [previous.elementRef, next.elementRef];
  const isConfigured = elementRefs.some(
    elementRef => elementRef.configurationName,
  );
  return elementRefs
    .map(
      ({versionName, configurationName}) =>
        (versionName ?? 'Latest') +
        (isConfigured ? ` · ${configurationName ?? 'Default'}` : ''),
    )
    .join(' to ');
}

function isSameElement({elementRef: first}, {elementRef: second}) {
  return (
    first.documentId === second.documentId &&
    first.elementId === second.elementId
  );
}

/** Every two placed models of one element, with the first opened as `next`. */
export function listComparablePairs(models) {
  const placedModels = models.filter(
    model => model.placement.offset && model.sizeMeters,
  );
  return placedModels.flatMap((next, index) =>
    placedModels
      .slice(index + 1)
      .filter(model => isSameElement(model, next))
      .map(previous => ({previous, next})),
  );
}

/**
 * Makes the older model `previous`. What `versions` does not list is newer: a
 * workspace, or a version made since. Two of equal age keep their order.
 */
export function orderPair({previous, next}, versions) {
  const getCreationTime = ({elementRef}) =>
    versions.find(({id}) => id === elementRef.versionId)?.createdAt ??
    (elementRef.versionId ? Number.MAX_SAFE_INTEGER : Infinity);
  return getCreationTime(previous) > getCreationTime(next)
    ? {previous: next, next: previous}
    : {previous, next};
}

export function startComparison({previous, next}) {
  return comparisonStarted({
    previousModelId: previous.id,
    nextModelId: next.id,
    overlay: hasSamePlacement({previous, next})
      ? {leaderId: next.id, followerId: previous.id}
      : null,
  });
}

/** Overlays the model that was just added on `leaderId`, if it is another version of it. */
export function overlayAddedVersion(leaderId) {
  return (dispatch, getState) => {
    const follower = selectActiveModel(getState());
    if (
      follower.id !== leaderId &&
      isSameElement(follower, selectModel(getState(), leaderId))
    ) {
      dispatch(pendingOverlayChanged({leaderId, followerId: follower.id}));
    }
  };
}

/** Exchanges old and new. Overlaid models stay where they are. */
export function swapComparison({previousModelId, nextModelId, overlay}) {
  return comparisonStarted({
    previousModelId: nextModelId,
    nextModelId: previousModelId,
    overlay,
  });
}

/**
 * Draws the previous model on the next one, or at its own placement again. The
 * layout changes only to put models side by side that coincide in it.
 */
export function arrangeComparison(isOverlaid) {
  return (dispatch, getState) => {
    const {previousModelId, nextModelId, overlay} =
      selectComparison(getState());
    const previous = selectModel(getState(), previousModelId);
    const next = selectModel(getState(), nextModelId);
    if (isOverlaid) {
      dispatch(
        overlayChanged(overlay ?? {leaderId: next.id, followerId: previous.id}),
      );
      return;
    }
    dispatch(overlayChanged(null));
    if (hasSamePlacement({previous, next})) {
      dispatch(placeBesideOthers(previous.id));
    }
  };
}
