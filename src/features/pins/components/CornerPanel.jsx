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

export const UNDO_LABELS = {title: 'Undo', 'aria-label': 'Undo last corner'};

// Larger text would push the panel over the reticle.
const MAX_FONT_SCALE = 1.2;

/**
 * One step of a corner pin. `errorMessage` replaces `message`. `actions` hold the props
 * of its Chips, with the main one last.
 */
export function CornerPanel({
  title,
  message,
  errorMessage,
  leading,
  actions,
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
        {actions.slice(0, -1).map(action => (
          <Chip key={action.title} {...action} style={styles.button} />
        ))}
        <Chip isPrimary {...actions.at(-1)} style={styles.mainButton} />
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
