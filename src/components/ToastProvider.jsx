import {createContext, use, useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {radii, spacing, ThemeProvider} from '../theme';
import {Banner} from './Banner';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
const TOP_BAR_HEIGHT = 60;

const ToastContext = createContext(null);

export function ToastProvider({children}) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);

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

  function handleActionPress() {
    setToast(null);
    toast.action.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <ThemeProvider scheme="dark">
          <View style={[styles.area, {top: insets.top + TOP_BAR_HEIGHT}]}>
            <Banner
              {...toast}
              isAnnounced={false}
              action={
                toast.action && {...toast.action, onPress: handleActionPress}
              }
              style={[styles.toast, !toast.action && styles.passiveToast]}
            />
          </View>
        </ThemeProvider>
      )}
    </ToastContext>
  );
}

/** Returns `showToast({message, tone, icon, action})`, with Banner's props. */
export function useToast() {
  return use(ToastContext);
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 420,
    borderRadius: radii.card,
    boxShadow: '0 6px 20px rgba(0,0,0,0.3)',
  },
  passiveToast: {pointerEvents: 'none'},
});
