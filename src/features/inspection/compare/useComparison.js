import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {findRenamedParts, selectModel, useModelAssets} from '../../models';
import {startComputation} from '../hooks/startComputation';
import {useFullGeometries} from '../hooks/useFullGeometries';
import {
  comparisonComputed,
  comparisonEnded,
  selectComparison,
} from '../inspectionSlice';
import {listChangeRows} from './changeRows';
import {usePendingOverlay} from './usePendingOverlay';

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

  usePendingOverlay();
  useChanges(useModelAssets(previous?.id), useModelAssets(next?.id), {
    elementKind: next?.elementRef.kind,
    fullGeometries: useSignedGeometries(comparison),
  });
}

/** Downloads again the parts that a comparison needs the shape signatures of. */
function useSignedGeometries(comparison) {
  const {fullGeometries, requestParts} = useFullGeometries();
  useEffect(() => {
    const rows = comparison?.changes?.filter(
      row => row.uncertainty === 'unsigned',
    );
    if (rows) {
      requestParts([
        {
          modelId: comparison.previousModelId,
          partIndices: rows.map(row => row.previousIndex),
        },
        {
          modelId: comparison.nextModelId,
          partIndices: rows.map(row => row.nextIndex),
        },
      ]);
    }
  }, [comparison, requestParts]);
  return fullGeometries;
}

function useChanges(previous, next, {elementKind, fullGeometries}) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (!previous || !next) {
      return;
    }
    const renamedIds =
      elementKind === 'partStudio' ? findRenamedParts(previous, next) : {};
    return startComputation(
      listChangeRows(previous, next, {renamedIds, fullGeometries}),
      rows => dispatch(comparisonComputed(rows)),
    );
  }, [dispatch, elementKind, fullGeometries, next, previous]);
}
