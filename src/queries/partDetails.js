import {useQuery} from '@tanstack/react-query';

import {useServices} from '../services';

/** CAD's `{partNumber, materialName, massKilograms}` for a part of `manifest`. */
export function usePartDetails(manifest, partIndex) {
  const {cad} = useServices();
  const {studioIndex, partId} = manifest.getSource(
    manifest.geometryIndices[partIndex],
  );
  const studio = manifest.studios[studioIndex];
  return useQuery({
    queryKey: [
      'partDetails',
      studio.documentId,
      studio.microversionId,
      studio.studioKey,
      partId,
    ],
    queryFn: () => cad.callOperation('getPartDetails', {studio, partId}),
    // A microversion never changes.
    staleTime: Infinity,
  });
}
