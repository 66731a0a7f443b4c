import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../theme';
import {AppText} from './AppText';
import {IconTile} from './IconTile';

// Below this window height, a half-height sheet has no room for the icon.
const MIN_ICON_WINDOW_HEIGHT = 640;

/** An empty or error state. `children` are the buttons for what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  isCompact = false,
  style,
  children,
}) {
  const {height} = useWindowDimensions();
  const hasIcon = !isCompact || height >= MIN_ICON_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compact, style]}>
      {hasIcon && (
        <IconTile name={icon} size={isCompact ? 56 : 88} style={styles.icon} />
      )}
      <AppText
        role="heading"
        variant={isCompact ? 'bodyStrong' : 'heading'}
        style={styles.text}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText
          variant={isCompact ? 'secondary' : 'body'}
          color="secondaryLabel"
          style={styles.text}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: '100%',
    maxWidth: 400,
    padding: spacing.xl,
  },
  compact: {padding: spacing.lg},
  icon: {marginBottom: spacing.md},
  text: {textAlign: 'center'},
  actions: {alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.lg},
});
