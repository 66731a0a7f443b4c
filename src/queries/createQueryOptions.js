/** Returns the options of a query that reads one document and is kept offline. */
export function createQueryOptions(cad, operation, parameters) {
  return {
    // Saved queries are found by key, so the key is part of the stored format.
    queryKey: [operation, parameters.documentId, parameters],
    queryFn: () => cad.callOperation(operation, parameters),
    meta: {isPersisted: true},
    // A version never changes, so its reads are never repeated.
    ...(parameters.versionId && {staleTime: Infinity}),
  };
}
