import {useQuery} from '@tanstack/react-query';

import {useServices} from '../../../services';
import {createThumbnailCache, getThumbnailPath} from './createThumbnailCache';

const UNUSED_QUERY_LIFETIME_MS = 5 * 60_000;

// Each user has their own services, and so their own cache.
const cachesByServices = new WeakMap();

function getThumbnailCache(services) {
  if (!cachesByServices.has(services)) {
    cachesByServices.set(services, createThumbnailCache(services));
  }
  return cachesByServices.get(services);
}

async function loadThumbnail(cache, subject, signal) {
  try {
    return {uri: await cache.loadUri(subject, signal), isCurrent: true};
  } catch {
    return {uri: await cache.findSavedUri(subject), isCurrent: false};
  }
}

/** Returns the image's URI, null if there is none, or undefined while loading. */
export function useThumbnailUri(subject) {
  const cache = getThumbnailCache(useServices());
  const {data} = useQuery({
    queryKey: ['thumbnail', subject.documentId, getThumbnailPath(subject)],
    queryFn: ({signal}) => loadThumbnail(cache, subject, signal),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: query => (query.state.data?.isCurrent ? Infinity : 0),
    gcTime: UNUSED_QUERY_LIFETIME_MS,
  });
  return data?.uri;
}
