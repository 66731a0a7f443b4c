import {useQueries} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {useServices} from '../../../services';
import {selectModels} from '../../models';
import {listComparablePairs, orderPair} from '../comparison';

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
  const {cad} = useServices();
  const pairs = listComparablePairs(useSelector(selectModels));
  const documentIds = new Set(
    pairs.filter(hasTwoVersions).map(({next}) => next.elementRef.documentId),
  );
  const queries = useQueries({
    queries: Array.from(documentIds, documentId => ({
      // The element picker's query, so the list is usually cached.
      queryKey: ['listVersions', documentId, {documentId}],
      queryFn: () => cad.callOperation('listVersions', {documentId}),
      meta: {isPersisted: true},
      // A version's date never changes.
      staleTime: Infinity,
    })),
  });
  const versions = queries.flatMap(query => query.data?.versions ?? []);
  return {
    pairs: pairs.map(pair => orderPair(pair, versions)),
    isLoading: queries.some(
      query => query.isLoading && query.failureCount === 0,
    ),
  };
}
