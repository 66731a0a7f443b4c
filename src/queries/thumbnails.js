import {useQuery} from '@tanstack/react-query';

import {useServices} from '../services';
import {THUMBNAIL_DIRECTORY} from '../thumbnailDirectory';
import {createThumbnailCache} from './thumbnailCache/createThumbnailCache';

const THUMBNAIL_QUERY_KEY = ['thumbnail'];
const UNUSED_QUERY_LIFETIME_MS = 5 * 60_000;

// Each user has their own services, and so their own cache.
const cachesByServices = new WeakMap();

function getThumbnailCache(services) {
  if (!cachesByServices.has(services)) {
    cachesByServices.set(
      services,
      createThumbnailCache({...services, rootDirectory: THUMBNAIL_DIRECTORY}),
    );
  }
  return cachesByServices.get(services);
}

/** Repeats the downloads that failed for the thumbnails on screen. */
export function retryThumbnails(queryClient) {
  return queryClient.refetchQueries({
    queryKey: THUMBNAIL_QUERY_KEY,
    type: 'active',
    stale: true,
  });
}

/** Returns the image's URI, null if there is none, or undefined while loading. */
export function useThumbnailUri(subject) {
  const cache = getThumbnailCache(useServices());
  const {data} = useQuery({
    queryKey: [...THUMBNAIL_QUERY_KEY, subject],
    queryFn: ({signal}) => cache.loadImage(subject, signal),
    networkMode: 'always',
    refetchOnReconnect: true,
    // Without a changeKey, a newer image may have replaced the file.
    staleTime: ({state}) =>
      state.data?.isCurrent && subject.changeKey !== null ? Infinity : 0,
    gcTime: UNUSED_QUERY_LIFETIME_MS,
  });
  return data?.uri;
}
