import {useQuery} from '@tanstack/react-query';

import {useServices} from '../services';

/** Queries the `{endedAt}` of a session, which is null unless someone has ended it. */
export function useSessionEnd(sessionId, {isEnabled}) {
  const {callFunction} = useServices();
  return useQuery({
    queryKey: ['sessionEnd', sessionId],
    queryFn: () => callFunction('getSessionEnd', {sessionId}),
    enabled: isEnabled,
    staleTime: ({state}) => (state.data?.endedAt ? Infinity : 0),
    meta: {isPersisted: true},
  });
}
