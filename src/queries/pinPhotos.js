import {useQuery} from '@tanstack/react-query';
import {useServices} from '../services';

/** The URI of an anchor's photo: undefined until known, null if the file is gone. */
export function usePinPhotoUri(anchor) {
  const {files} = useServices();
  const photoPath = anchor?.photoPath;
  return useQuery({
    queryKey: ['pinPhotoUri', photoPath],
    queryFn: async () =>
      (await files.hasFile(photoPath)) ? files.getUri(photoPath) : null,
    enabled: photoPath !== undefined,
    networkMode: 'always',
    staleTime: Infinity,
  }).data;
}
