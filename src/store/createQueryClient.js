import {focusManager, onlineManager, QueryClient} from '@tanstack/react-query';

const RETRIED_ERROR_CODES = ['network/unreachable', 'cad/unavailable'];

export function createQueryClient({network, appState}) {
  onlineManager.setEventListener(setOnline => {
    setOnline(network.isOnline());
    return network.subscribe(setOnline);
  });
  focusManager.setEventListener(appState.subscribe);

  return new QueryClient({
    defaultOptions: {
      queries: {
        // Every refetch spends CAD API quota.
        staleTime: 60_000,
        // Collecting a query would also delete its offline copy.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount === 0 && RETRIED_ERROR_CODES.includes(error.code),
      },
    },
  });
}
