import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {darkColors, radii, spacing, ThemeProvider} from '../theme';
import {Banner} from './Banner';
import {ControlView} from './ControlView';
import {FontScaleLimit} from './FontScaleLimit';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
const TOP_BAR_HEIGHT = 60;

const ShowToastContext = createContext(null);
// The crash screen is outside the provider, so its slot stays empty.
const SlotContext = createContext({registerSlot() {}});

/** Shows one toast at a time, in the ToastSlot that mounted last, or else at the top. */
export function ToastProvider({children}) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const [slotIds, setSlotIds] = useState([]);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const registerSlot = useCallback(slotId => {
    setSlotIds(ids => [...ids, slotId]);
    return () => setSlotIds(ids => ids.filter(id => id !== slotId));
  }, []);

  const content = toast && <Toast {...toast} onClose={() => setToast(null)} />;
  const activeSlotId = slotIds.at(-1);
  return (
    <ShowToastContext value={setToast}>
      <SlotContext value={{registerSlot, activeSlotId, content}}>
        {children}
      </SlotContext>
      {content && !activeSlotId && (
        <View style={[styles.overlay, {top: insets.top + TOP_BAR_HEIGHT}]}>
          {content}
        </View>
      )}
    </ShowToastContext>
  );
}

function Toast({message, tone, icon, action, onClose}) {
  function handleActionPress() {
    onClose();
    action.onPress();
  }

  return (
    <ThemeProvider scheme="dark">
      <FontScaleLimit surface="panel">
        <Banner
          message={message}
          tone={tone}
          icon={icon}
          isAnnounced={false}
          action={action && {...action, onPress: handleActionPress}}
          style={[styles.toast, !action && styles.passiveToast]}
        />
      </FontScaleLimit>
    </ThemeProvider>
  );
}

/** Lays the toast out among its siblings, so that it covers none of them. */
export function ToastSlot({style}) {
  const slotId = useId();
  const {registerSlot, activeSlotId, content} = use(SlotContext);
  useLayoutEffect(() => registerSlot(slotId), [registerSlot, slotId]);
  if (!content || slotId !== activeSlotId) {
    return null;
  }
  return <ControlView style={[styles.slot, style]}>{content}</ControlView>;
}

/** Ends a toast shown by `children` when `isActive` turns false, or on unmount. */
export function ToastScope({isActive, children}) {
  const scopeId = useId();
  const setToast = use(ShowToastContext);
  const showToast = useCallback(
    toast => setToast(toast && {...toast, scopeId}),
    [scopeId, setToast],
  );

  useEffect(() => {
    if (isActive) {
      return () =>
        setToast(toast =>
          toast?.scopeId === scopeId && !toast.outlivesScreen ? null : toast,
        );
    }
  }, [isActive, scopeId, setToast]);

  return <ShowToastContext value={showToast}>{children}</ShowToastContext>;
}

/**
 * Returns `showToast({message, tone, icon, action, outlivesScreen})`, with Banner's
 * props. `outlivesScreen` is for the result of an action that closes its screen.
 */
export function useToast() {
  return use(ShowToastContext);
}

const styles = StyleSheet.create({
  slot: {pointerEvents: 'box-none'},
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'box-none',
  },
  toast: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.panel,
    borderColor: darkColors.floatingBorder,
    boxShadow: '0 4px 14px rgba(0,0,0,0.22)',
  },
  passiveToast: {pointerEvents: 'none'},
});
