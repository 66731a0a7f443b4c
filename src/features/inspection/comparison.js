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

/** Every two placed models of one element, as `{previous, next}`. */
export function listComparablePairs(models) {
  const sortedModels = models
    .filter(model => model.offset && model.sizeMeters)
    .sort(compareAge);
  return sortedModels.flatMap((previous, index) =>
    sortedModels
      .slice(index + 1)
      .filter(
        ({elementRef}) =>
          elementRef.documentId === previous.elementRef.documentId &&
          elementRef.elementId === previous.elementRef.elementId,
      )
      .map(next => ({previous, next})),
  );
}

// An ElementRef has no date. A workspace is newer than any version, and version
// names usually count upwards; the user can swap a wrong guess.
function compareAge(first, second) {
  const getRank = ({elementRef: {versionId, versionName}}) =>
    versionId
      ? Number(/\d+(\.\d+)?/.exec(versionName)?.[0] ?? 0)
      : Number.MAX_SAFE_INTEGER;
  return getRank(first) - getRank(second);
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
