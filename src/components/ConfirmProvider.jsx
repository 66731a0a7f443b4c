import {createContext, use, useCallback, useEffect, useState} from 'react';

import {ThemeProvider, useTheme} from '../theme';
import {Button} from './Button';
import {Dialog} from './Dialog';
import {ModalRegistryContext} from './ModalRegistryContext';
import {TouchBlocker} from './TouchBlocker';

// Covers iOS's dismissal animation, whose end an unmounted Modal does not report.
const MODAL_DISMISSAL_MS = 600;

const ConfirmContext = createContext(null);

/** `isModalPresented` is true while a registered modal is mounted or being dismissed. */
function useModalRegistry() {
  const [modalCount, setModalCount] = useState(0);
  const [isModalPresented, setIsModalPresented] = useState(false);

  const registerModal = useCallback(() => {
    setModalCount(count => count + 1);
    setIsModalPresented(true);
    return () => setModalCount(count => count - 1);
  }, []);

  useEffect(() => {
    if (isModalPresented && modalCount === 0) {
      const timerId = setTimeout(
        () => setIsModalPresented(false),
        MODAL_DISMISSAL_MS,
      );
      return () => clearTimeout(timerId);
    }
  }, [isModalPresented, modalCount]);

  return {modalCount, isModalPresented, registerModal};
}

/** Whether `isOpen` has been true and is now false. */
function useHasClosed(isOpen) {
  const [hasOpened, setHasOpened] = useState(false);
  if (isOpen && !hasOpened) {
    setHasOpened(true);
  }
  return hasOpened && !isOpen;
}

/**
 * Shows one confirmation at a time. It waits for any other modal to close, because
 * iOS refuses a second one, and React Native does not retry. When any modal closes,
 * it keeps the second tap of a double tap from the screen underneath.
 */
export function ConfirmProvider({children}) {
  const {isDark} = useTheme();
  const [requests, setRequests] = useState([]);
  const [request] = requests;
  const {modalCount, isModalPresented, registerModal} = useModalRegistry();
  const [wasOpen, setWasOpen] = useState(false);
  const isOpen = Boolean(request) && (wasOpen || !isModalPresented);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
  }
  const hasModalClosed = useHasClosed(isOpen || modalCount > 0);

  function resolveRequest(isConfirmed) {
    setRequests(queue => queue.filter(queued => queued !== request));
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={setRequests}>
      <ModalRegistryContext value={registerModal}>
        {children}
      </ModalRegistryContext>
      {hasModalClosed && <TouchBlocker />}
      {isOpen && (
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
 * isDestructive, scheme})`, which resolves to whether the user confirmed. An open
 * Dialog must not await it, since the confirmation waits for that Dialog to close.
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
