import {createContext, use, useCallback, useState} from 'react';

import {ThemeProvider, useTheme} from '../theme';
import {Button} from './Button';
import {Dialog} from './Dialog';

const ConfirmContext = createContext(null);

export function ConfirmProvider({children}) {
  const {isDark} = useTheme();
  const [requests, setRequests] = useState([]);
  const [request] = requests;

  function resolveRequest(isConfirmed) {
    setRequests(queue => queue.filter(queued => queued !== request));
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={setRequests}>
      {children}
      {request && (
        // Space is dark whatever the system's scheme.
        <ThemeProvider scheme={isDark ? 'dark' : request.scheme}>
          <Dialog
            title={request.title}
            message={request.message}
            onClose={() => resolveRequest(false)}>
            <Button
              title={request.confirmTitle}
              variant={request.isDestructive ? 'destructive' : 'primary'}
              onPress={() => resolveRequest(true)}
            />
            <Button
              title={request.cancelTitle ?? 'Cancel'}
              variant="secondary"
              onPress={() => resolveRequest(false)}
            />
          </Dialog>
        </ThemeProvider>
      )}
    </ConfirmContext>
  );
}

/**
 * Returns `requestConfirmation({title, message, confirmTitle, cancelTitle,
 * isDestructive, scheme})`, which resolves to whether the user confirmed.
 */
export function useConfirm() {
  const setRequests = use(ConfirmContext);
  const {scheme} = useTheme();
  return useCallback(
    options =>
      new Promise(resolve => {
        setRequests(queue => [
          ...queue,
          {...options, scheme: options.scheme ?? scheme, resolve},
        ]);
      }),
    [scheme, setRequests],
  );
}
