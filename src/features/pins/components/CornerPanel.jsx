import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Chip,
  FloatingPanel,
  useVoiceOverAnnouncement,
} from '../../../components';
import {spacing} from '../../../theme';

export const NO_SURFACE_MESSAGE =
  'Move the phone slowly until the dot finds a surface.';

// Larger text would push the panel over the reticle.
const MAX_FONT_SCALE = 1.2;

/**
 * One step of marking two corners. `errorMessage` replaces `message`. `action` holds
 * the main Chip's props, and Undo is disabled without `onUndo`. `isSaving` disables all.
 */
export function CornerPanel({
  title,
  message,
  errorMessage,
  leading,
  action,
  isSaving = false,
  onUndo,
  onCancel,
  children,
}) {
  useVoiceOverAnnouncement(errorMessage ?? title);
  return (
    <FloatingPanel role="group" aria-label="Pin corners" style={styles.panel}>
      <View style={styles.header}>
        {leading}
        <View role="status" aria-live="polite" style={styles.guidance}>
          <AppText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </AppText>
          <AppText
            variant="secondary"
            color={errorMessage ? 'error' : 'secondaryLabel'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {errorMessage ?? message}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        {onCancel && (
          <Chip
            title="Cancel"
            disabled={isSaving}
            onPress={onCancel}
            style={styles.button}
          />
        )}
        <Chip
          title="Undo"
          aria-label="Undo last corner"
          disabled={isSaving || !onUndo}
          onPress={onUndo}
          style={styles.button}
        />
        <Chip
          isPrimary
          disabled={isSaving}
          {...action}
          style={styles.mainButton}
        />
      </View>
      {children}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.md, padding: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  guidance: {flex: 1, gap: 2, paddingHorizontal: spacing.xs},
  buttons: {flexDirection: 'row', gap: 6},
  button: {flexGrow: 1},
  mainButton: {flexGrow: 3, flexShrink: 1},
});
