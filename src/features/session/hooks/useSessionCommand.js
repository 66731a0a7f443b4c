import {useMutation} from '@tanstack/react-query';
import {useDispatch} from 'react-redux';

/** Returns a mutation that dispatches `createThunk(variables)`. */
export function useSessionCommand(createThunk) {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: variables => dispatch(createThunk(variables)),
    // Offline it fails with a message, instead of waiting for the network.
    networkMode: 'always',
  });
}
