import {useQuery} from '@tanstack/react-query';

import {getExplodedViewId} from '../../../engine/explode';
import {useExplodedViewList} from '../../../queries';
import {useServices} from '../../../services';
import {useShownMicroversionId} from '../hooks/useShownMicroversionId';
import {loadExplodedView} from './loadExplodedView';

/** Queries the exploded `{views}` of an open model, and follows its live updates. */
export function useModelExplodedViews({id, elementRef}) {
  return useExplodedViewList(elementRef, useShownMicroversionId(id));
}

function getViewStatus({data, isError, isFetching}) {
  if (data) {
    return data.error ? 'outdated' : 'current';
  }
  return isError && !isFetching ? 'failed' : 'loading';
}

/**
 * Loads the exploded view that is the style of `model`. `status` is 'loading',
 * 'current', 'outdated' (an earlier copy, with an `error`), 'failed' or 'deleted'.
 */
export function useExplodedView({id: modelId, elementRef, viewState}) {
  const services = useServices();
  const explodedViewId = getExplodedViewId(viewState.explodeStyle);
  const microversionId = useShownMicroversionId(modelId);
  const listQuery = useExplodedViewList(elementRef, microversionId);
  // Only the list can show a deletion: Onshape's answer to an unknown id is not documented.
  const isDeleted =
    listQuery.data?.microversionId === microversionId &&
    !listQuery.data.views.some(({id}) => id === explodedViewId);
  const viewQuery = useQuery({
    queryKey: ['explodedView', modelId, explodedViewId, microversionId],
    queryFn: () =>
      loadExplodedView(services, {
        elementRef,
        manifest: services.modelRegistry.getAssets(modelId).manifest,
        explodedViewId,
        microversionId,
      }),
    enabled: microversionId !== null && !isDeleted && !listQuery.isFetching,
    staleTime: ({state}) => (state.data?.error ? 0 : Infinity),
    // The model's cache holds the offline copy.
    gcTime: 0,
    networkMode: 'always',
    refetchOnReconnect: true,
  });
  return {
    status: isDeleted ? 'deleted' : getViewStatus(viewQuery),
    explodedView: isDeleted ? null : (viewQuery.data?.explodedView ?? null),
    error: viewQuery.data?.error ?? viewQuery.error,
    retryLoad: () => viewQuery.refetch({cancelRefetch: false}),
  };
}
