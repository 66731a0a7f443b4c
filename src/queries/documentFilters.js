import {useQuery} from '@tanstack/react-query';

import {useServices} from '../services';

const HOUR_MS = 60 * 60_000;

// A filter shows the merged listings of its `requests` to `listDocuments`.
export const ALL_DOCUMENTS_FILTER = {
  id: 'all',
  kind: 'all',
  name: 'All',
  requests: [{source: 'mine'}, {source: 'shared'}],
};

const PERSONAL_FILTERS = [
  ALL_DOCUMENTS_FILTER,
  {
    id: 'recent',
    kind: 'recent',
    name: 'Recent',
    requests: [{source: 'recent'}],
  },
  {
    id: 'shared',
    kind: 'shared',
    name: 'Shared',
    requests: [{source: 'shared'}],
  },
];

function listFilters({organizations}) {
  const organizationFilters = organizations.map(({id, kind, name}) => ({
    id,
    kind,
    name,
    requests: [{source: kind, ownerId: id}],
  }));
  return [...PERSONAL_FILTERS, ...organizationFilters];
}

/**
 * Returns the `filters` of the document list. Memberships seldom change and cost
 * two CAD calls, so they are read daily, and by `refreshFilters` at most hourly.
 */
export function useDocumentFilters({isEnabled}) {
  const {cad, queryClient} = useServices();
  const options = {
    queryKey: ['organizations'],
    queryFn: () => cad.callOperation('listOrganizations', {}),
    meta: {isPersisted: true},
  };
  const {data: filters = PERSONAL_FILTERS} = useQuery({
    ...options,
    select: listFilters,
    enabled: isEnabled,
    staleTime: 24 * HOUR_MS,
  });
  return {
    filters,
    refreshFilters: () =>
      queryClient.prefetchQuery({...options, staleTime: HOUR_MS}),
  };
}
