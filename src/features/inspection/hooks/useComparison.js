import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {compareParts} from '../../../engine/inspection';
import {findRenamedParts, selectModel, useModelAssets} from '../../models';
import {CHANGE_KINDS} from '../comparison';
import {
  comparisonComputed,
  comparisonEnded,
  selectComparison,
} from '../inspectionSlice';
import {startComputation} from './startComputation';

/** Keeps the `changes` of the store's comparison up to date. */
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

  useChanges(
    useModelAssets(previous?.id),
    useModelAssets(next?.id),
    next?.elementRef.kind,
  );
}

function useChanges(previous, next, elementKind) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (!previous || !next) {
      return;
    }
    const renamedIds =
      elementKind === 'partStudio' ? findRenamedParts(previous, next) : {};
    return startComputation(compareParts(previous, next, renamedIds), changes =>
      dispatch(comparisonComputed(listChangeRows(previous, next, changes))),
    );
  }, [dispatch, elementKind, next, previous]);
}

function listChangeRows(previous, next, changes) {
  return Object.keys(CHANGE_KINDS).flatMap(kind =>
    changes
      .filter(change => change.kind === kind)
      .map(({previousIndex, nextIndex}) => {
        const [{partTree}, partIndex] =
          kind === 'removed' ? [previous, previousIndex] : [next, nextIndex];
        const partId = partTree.getPartId(partIndex);
        const {name} = partTree.getNode(partId);
        return {kind, partId, name, previousIndex, nextIndex};
      }),
  );
}
