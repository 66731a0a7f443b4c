import {useQuery} from '@tanstack/react-query';

import {useServices} from '../../../services';
import {
  DOWNLOADS_QUERY_KEY,
  invalidateDownloads,
  useDownloadedModels,
} from '../../models';

/** Models share files, so `totalSizeBytes` can be less than the sum of theirs. */
export function useDownloads() {
  const {modelCache, queryClient} = useServices();
  const models = useDownloadedModels();
  const {data: totalSizeBytes = 0} = useQuery({
    queryKey: [...DOWNLOADS_QUERY_KEY, 'totalSize'],
    queryFn: () => modelCache.getTotalSizeBytes(),
    networkMode: 'always',
    staleTime: 0,
  });

  return {
    models,
    totalSizeBytes,
    refreshDownloads: () => invalidateDownloads(queryClient),
  };
}
