import {useQuery} from '@tanstack/react-query';

import {useServices} from '../../../services';

export function useCrashEntries() {
  const {crashLog} = useServices();
  return useQuery({
    queryKey: ['crashEntries'],
    queryFn: crashLog.listEntries,
    networkMode: 'always',
    staleTime: 0,
  });
}
