import {shallowEqual} from 'react-redux';
import {planAdjacentPlacement} from '../../engine/placement';
import {darkColors} from '../../theme';
import {modelChanged, selectModel, selectModels} from '../models';
import {
  comparisonEnded,
  comparisonStarted,
  comparisonUpdated,
  selectComparison,
} from './inspectionSlice';

// None is orange, which is the selection's colour.
export const CHANGE_KINDS = {
  added: {title: 'Added', icon: 'plus-circle', color: darkColors.positive},
  removed: {title: 'Removed', icon: 'minus-circle', color: darkColors.error},
  moved: {title: 'Moved', icon: 'arrow-right-circle', color: '#6CB0FF'},
  reshaped: {title: 'Reshaped', icon: 'pencil-circle', color: '#C69BFF'},
};

// Models with equal values of these stand on the same CAD origin.
const POSE_FIELDS = [
  'offset',
  'pivotPoint',
  'rotationY',
  'upAxis',
  'surfaceNormal',
  'scale',
  'explode',
];

export function getPose(model) {
  return Object.fromEntries(POSE_FIELDS.map(field => [field, model[field]]));
}

export function hasSamePose(first, second) {
  return POSE_FIELDS.every(field => shallowEqual(first[field], second[field]));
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
  const placedModels = models.filter(model => model.offset && model.sizeMeters);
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
    isOverlaid: hasSamePose(previous, next),
  });
}

/** Moves the previous revision onto the next one, or to beside all other models. */
export function arrangeComparison(isOverlaid) {
  return (dispatch, getState, {modelRegistry}) => {
    const comparison = selectComparison(getState());
    if (!comparison || comparison.isOverlaid === isOverlaid) {
      return;
    }
    const {previousModelId, nextModelId} = comparison;
    const next = selectModel(getState(), nextModelId);
    const getRestBounds = modelId =>
      modelRegistry.getAssets(modelId)?.batchedModel.restBounds;
    // A model that is loading or has failed has no bounds to place it by.
    if (!isOverlaid && !getRestBounds(previousModelId)) {
      return;
    }
    const changes = isOverlaid
      ? getPose(next)
      : planAdjacentPlacement({
          layout: next,
          restBounds: getRestBounds(previousModelId),
          placedModels: selectModels(getState())
            .filter(
              ({id, offset}) =>
                id !== previousModelId && offset && getRestBounds(id),
            )
            .map(layout => ({layout, restBounds: getRestBounds(layout.id)})),
        });
    dispatch(comparisonUpdated({isOverlaid}));
    dispatch(modelChanged({modelId: previousModelId, changes}));
  };
}

/** Separates overlaid models first: in their own colours they would flicker. */
export function endComparison() {
  return dispatch => {
    dispatch(arrangeComparison(false));
    dispatch(comparisonEnded());
  };
}
