import {isEqual} from 'es-toolkit/predicate';

import {darkColors} from '../../theme';
import {placeBesideOthers, selectModel} from '../models';
import {
  comparisonStarted,
  overlayChanged,
  selectComparison,
} from './inspectionSlice';

// None is orange, which is the selection's colour.
export const CHANGE_KINDS = {
  added: {title: 'Added', icon: 'plus-circle', color: darkColors.positive},
  removed: {title: 'Removed', icon: 'minus-circle', color: darkColors.error},
  moved: {title: 'Moved', icon: 'arrow-right-circle', color: '#6CB0FF'},
  reshaped: {title: 'Reshaped', icon: 'pencil-circle', color: '#C69BFF'},
};

/** Whether the layout itself puts both models of a pair on one CAD origin. */
export function hasSamePlacement({previous, next}) {
  return isEqual(previous.placement, next.placement);
}

/** Tells two models of one element apart: "V2", "Latest" or "V2 · Large". */
export function getRevisionLabel({
  elementRef: {versionName, configurationName},
}) {
  return [versionName ?? 'Latest', configurationName]
    .filter(Boolean)
    .join(' · ');
}

/** Every two placed models of one element, with the first opened as `next`. */
export function listComparablePairs(models) {
  const placedModels = models.filter(
    model => model.placement.offset && model.sizeMeters,
  );
  return placedModels.flatMap((next, index) =>
    placedModels
      .slice(index + 1)
      .filter(
        ({elementRef}) =>
          elementRef.documentId === next.elementRef.documentId &&
          elementRef.elementId === next.elementRef.elementId,
      )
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
