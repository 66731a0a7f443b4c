import {useQuery} from '@tanstack/react-query';
import {useServices} from '../services';

/** The URI of a stored picture: undefined until known, null if the file is gone. */
export function useFileUri(path) {
  const {files} = useServices();
  return useQuery({
    queryKey: ['fileUri', path],
    queryFn: async () =>
      (await files.hasFile(path)) ? files.getUri(path) : null,
    enabled: path !== undefined,
    networkMode: 'always',
    staleTime: Infinity,
  }).data;
}
