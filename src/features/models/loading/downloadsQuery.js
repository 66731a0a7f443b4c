export const DOWNLOADS_QUERY_KEY = ['downloadedModels'];

/** Makes `useDownloadedModels` read the cache again. */
export function invalidateDownloads(queryClient) {
  return queryClient.invalidateQueries({queryKey: DOWNLOADS_QUERY_KEY});
}
