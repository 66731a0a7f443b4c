import {useSelector} from 'react-redux';
import {useVersionDates} from '../../../queries';
import {selectModels} from '../../models';
import {listComparablePairs, orderPair} from './comparison';

function hasTwoVersions({previous, next}) {
  const [first, second] = [previous, next].map(
    model => model.elementRef.versionId,
  );
  return Boolean(first && second) && first !== second;
}

/**
 * The space's comparable `pairs`, each with its older model as `previous`.
 * `isLoading` holds during the first request for the versions' dates.
 */
export function useComparablePairs() {
  const pairs = listComparablePairs(useSelector(selectModels));
  const documentIds = new Set(
    pairs.filter(hasTwoVersions).map(({next}) => next.elementRef.documentId),
  );
  const {versions, isLoading} = useVersionDates([...documentIds]);
  return {pairs: pairs.map(pair => orderPair(pair, versions)), isLoading};
}
