import {useQuery} from '@tanstack/react-query';

import {useServices} from '../../../services';
import {DOWNLOADS_QUERY_KEY} from '../loading/downloadsQuery';

const NO_MODELS = [];

/** `[{modelKey, elementRef, isPartial, sizeBytes, lastUsedAt}]`, newest first. */
export function useDownloadedModels() {
  const {modelCache} = useServices();
  const {data = NO_MODELS} = useQuery({
    queryKey: DOWNLOADS_QUERY_KEY,
    queryFn: () => modelCache.listModels(),
    networkMode: 'always',
    staleTime: 0,
  });
  return data;
}
