import {useQuery} from '@tanstack/react-query';

import {useServices} from '../../../services';
import {invalidateDownloads, useDownloadedModels} from '../../models';

/** Models share files, so `totalSizeBytes` can be less than the sum of theirs. */
export function useDownloads() {
  const {modelCache, queryClient} = useServices();
  const models = useDownloadedModels();
  const {data: totalSizeBytes = 0, refetch} = useQuery({
    queryKey: ['downloadSize'],
    queryFn: () => modelCache.getTotalSizeBytes(),
    networkMode: 'always',
    staleTime: 0,
  });

  return {
    models,
    totalSizeBytes,
    refreshDownloads: () =>
      Promise.all([invalidateDownloads(queryClient), refetch()]),
  };
}
