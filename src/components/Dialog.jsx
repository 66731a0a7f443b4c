import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {ModalLayer} from './ModalLayer';
import {SheetContext} from './SheetContext';

/**
 * A modal card that is open while mounted. `children` end with its buttons. While it
 * `hasUnsavedInput`, a tap outside it or Android's Back only dismisses the keyboard.
 */
export function Dialog({title, message, hasUnsavedInput, onClose, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margins = {
    marginTop: insets.top + spacing.sm,
    marginBottom: insets.bottom + spacing.sm,
  };
  const requestClose = hasUnsavedInput ? Keyboard.dismiss : onClose;
  return (
    <ModalLayer
      label={title}
      contentKey={`${title} ${message}`}
      onClose={requestClose}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={requestClose}
          style={[styles.card, margins]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {Boolean(message) && (
              <AppText color="secondaryLabel">{message}</AppText>
            )}
            <SheetContext value={false}>
              <View style={styles.body}>{children}</View>
            </SheetContext>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.panel,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  content: {gap: spacing.xs, padding: 20},
  body: {gap: 10, marginTop: spacing.md},
}));
