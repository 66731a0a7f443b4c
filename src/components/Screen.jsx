import {StatusBar} from 'expo-status-bar';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, spacing, useTheme} from '../theme';
import {FontScaleLimit} from './FontScaleLimit';
import {ToastSlot} from './ToastProvider';

/**
 * A screen's background. Content is centred, at most `maxWidth` points wide,
 * and clear of the keyboard and of the safe area on the sides and on `edges`.
 */
export function Screen({edges = ['top', 'bottom'], maxWidth = 640, children}) {
  const styles = useStyles();
  const {isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const bounds = {
    maxWidth: maxWidth + insets.left + insets.right,
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const toastMargin = Math.max(
    insets.bottom - bounds.paddingBottom,
    spacing.md,
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the two must not add up.
      keyboardVerticalOffset={-bounds.paddingBottom}
      style={styles.background}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View style={[styles.content, bounds]}>
        <FontScaleLimit surface="screen">{children}</FontScaleLimit>
        <ToastSlot style={[styles.toast, {marginBottom: toastMargin}]} />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: {flex: 1, backgroundColor: colors.background},
  content: {flex: 1, alignSelf: 'center', width: '100%'},
  toast: {marginTop: spacing.sm, marginHorizontal: spacing.lg},
}));
