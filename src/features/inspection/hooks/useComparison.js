import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {compareParts} from '../../../engine/inspection';
import {
  findRenamedParts,
  modelChanged,
  selectActiveModel,
  selectModel,
  useModelAssets,
} from '../../models';
import {CHANGE_KINDS, getPose, hasSamePose} from '../comparison';
import {
  comparisonEnded,
  comparisonUpdated,
  selectComparison,
} from '../inspectionSlice';
import {startComputation} from './startComputation';

const LAYER_NAME = 'comparison';
const UNCHANGED_COLOR = '#C4C4C4';

/** Computes the comparison in the store, and shows it on its two models. */
export function useComparison() {
  const dispatch = useDispatch();
  const comparison = useSelector(selectComparison);
  const previous = useSelector(state =>
    selectModel(state, comparison?.previousModelId),
  );
  const next = useSelector(state =>
    selectModel(state, comparison?.nextModelId),
  );
  const hasBothModels = Boolean(previous && next);

  useEffect(() => {
    if (comparison && !hasBothModels) {
      dispatch(comparisonEnded());
    }
  }, [comparison, dispatch, hasBothModels]);

  useSharedPose(previous, next, hasBothModels && comparison.isOverlaid);
  useChangeColors(
    useChanges(
      useModelAssets(previous?.id),
      useModelAssets(next?.id),
      next?.elementRef.kind,
    ),
    hasBothModels && hasSamePose(previous, next),
  );
}

/** Keeps overlaid models together: the one that the user handles leads. */
function useSharedPose(previous, next, isEnabled) {
  const dispatch = useDispatch();
  const activeModel = useSelector(selectActiveModel);
  const [leader, follower] =
    activeModel === previous ? [previous, next] : [next, previous];
  useEffect(() => {
    if (isEnabled && leader.offset && !hasSamePose(leader, follower)) {
      dispatch(modelChanged({modelId: follower.id, changes: getPose(leader)}));
    }
  }, [dispatch, follower, isEnabled, leader]);
}

/** `{previous, next, changes}` for two models' assets, or null while computing. */
function useChanges(previous, next, elementKind) {
  const dispatch = useDispatch();
  const [result, setResult] = useState(null);
  useEffect(() => {
    if (!previous || !next) {
      return;
    }
    const renamedIds =
      elementKind === 'partStudio' ? findRenamedParts(previous, next) : {};
    const cancelComputation = startComputation(
      compareParts(previous, next, renamedIds),
      changes => {
        setResult({previous, next, changes});
        dispatch(
          comparisonUpdated({changes: listChangeRows(previous, next, changes)}),
        );
      },
    );
    return () => {
      cancelComputation();
      setResult(null);
    };
  }, [dispatch, elementKind, next, previous]);
  return result;
}

function listChangeRows(previous, next, changes) {
  return Object.keys(CHANGE_KINDS).flatMap(kind =>
    changes
      .filter(change => change.kind === kind)
      .map(({previousIndex, nextIndex}) => {
        const [{partTree}, partIndex] =
          kind === 'removed' ? [previous, previousIndex] : [next, nextIndex];
        const partId = partTree.getPartId(partIndex);
        return {kind, partId, name: partTree.getNode(partId).name};
      }),
  );
}

/** Overlaid, the previous revision shows only what changed, and translucently. */
function useChangeColors(result, isOverlaid) {
  useEffect(() => {
    if (!result) {
      return;
    }
    const previousModel = result.previous.batchedModel;
    const nextModel = result.next.batchedModel;
    const previousColors = listPartColors(
      previousModel,
      result.changes,
      'previousIndex',
    );
    const nextColors = listPartColors(nextModel, result.changes, 'nextIndex');
    const hiddenIndices = Array.from(previousColors.keys()).filter(
      partIndex => isOverlaid && previousColors[partIndex] === UNCHANGED_COLOR,
    );
    nextModel.setPartTints(LAYER_NAME, new Map(nextColors.entries()));
    previousModel.setPartTints(LAYER_NAME, new Map(previousColors.entries()));
    previousModel.setHiddenParts(hiddenIndices, LAYER_NAME);
    previousModel.setXray(LAYER_NAME, isOverlaid);
    return () => {
      nextModel.setPartTints(LAYER_NAME, null);
      previousModel.setPartTints(LAYER_NAME, null);
      previousModel.setHiddenParts([], LAYER_NAME);
      previousModel.setXray(LAYER_NAME, false);
    };
  }, [isOverlaid, result]);
}

function listPartColors({partCount}, changes, indexField) {
  const colors = new Array(partCount).fill(UNCHANGED_COLOR);
  for (const change of changes.filter(each => each[indexField] >= 0)) {
    colors[change[indexField]] = CHANGE_KINDS[change.kind].color;
  }
  return colors;
}
