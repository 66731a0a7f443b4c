import {focusManager, onlineManager, QueryClient} from '@tanstack/react-query';

const RETRIED_ERROR_CODES = ['network/unreachable', 'cad/unavailable'];

/**
 * Data saved while the phone's clock was ahead would stay fresh until the clock
 * caught up. Data that never goes stale, such as a version's, is unaffected.
 */
function expireIfFutureDated(query) {
  if (query.state.dataUpdatedAt > Date.now()) {
    query.setState({dataUpdatedAt: 0});
  }
}

export function createQueryClient({network, appState}) {
  const queryClient = new QueryClient({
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
  const queryCache = queryClient.getQueryCache();

  // Staleness is evaluated on mount, on reconnection and on focus.
  queryCache.subscribe(({type, query}) => {
    if (type === 'observerAdded') {
      expireIfFutureDated(query);
    }
  });
  const createListener = setValue => value => {
    queryCache.getAll().forEach(expireIfFutureDated);
    setValue(value);
  };
  onlineManager.setEventListener(setOnline => {
    setOnline(network.isOnline());
    return network.subscribe(createListener(setOnline));
  });
  focusManager.setEventListener(setFocused =>
    appState.subscribe(createListener(setFocused)),
  );

  return queryClient;
}
