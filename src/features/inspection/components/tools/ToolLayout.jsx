import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../../components';
import {spacing, TOUCH_TARGET_SIZE} from '../../../../theme';

// The panel's Snapshot and Close buttons lie over the header's right end.
const PANEL_ACTIONS_WIDTH = 2 * TOUCH_TARGET_SIZE + spacing.sm;

/** A tool's answer or next step, above its controls. `isReadout` enlarges a value. */
export function ToolLayout({
  title,
  titleColor,
  isReadout = false,
  detail,
  children,
}) {
  return (
    <View style={styles.tool}>
      <View role="status" aria-live="polite" style={styles.header}>
        <AppText
          variant={isReadout ? 'heading' : 'bodyStrong'}
          color={titleColor}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color="secondaryLabel"
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}>
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export function ControlRow({style, ...props}) {
  return <View style={[styles.controlRow, style]} {...props} />;
}

const styles = StyleSheet.create({
  tool: {gap: spacing.xs, paddingTop: 6, paddingBottom: spacing.sm},
  header: {
    justifyContent: 'center',
    minHeight: 58,
    paddingLeft: spacing.lg,
    paddingRight: PANEL_ACTIONS_WIDTH,
    paddingVertical: spacing.xs,
  },
  controlRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
});
