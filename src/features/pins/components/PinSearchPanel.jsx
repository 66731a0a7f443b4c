import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText, Button, FloatingPanel} from '../../../components';
import {spacing, useTheme} from '../../../theme';
import {PinPhoto} from './PinPhoto';

function getGuidance({photoUri, hasTimedOut}) {
  if (photoUri === null) {
    return {
      title: 'This pin has lost its photo',
      message: 'Place the model yourself, then pin it again.',
    };
  }
  if (hasTimedOut) {
    return {
      title: 'Still looking',
      message: 'Stand where you pinned it and fill the screen with this spot.',
    };
  }
  return {
    title: 'Looking for your pin',
    message: 'Point the camera at the spot in this photo.',
  };
}

/** Shows the result of `usePinSearch` for a photo pin. */
export function PinSearchPanel({search, onViewIn3d}) {
  const {colors} = useTheme();
  if (!search.isSearching || search.needsCorners) {
    return null;
  }
  const {title, message} = getGuidance(search);
  const isPhotoMissing = search.photoUri === null;
  const manualButtonProps =
    search.hasTimedOut || isPhotoMissing
      ? {icon: 'gesture-tap'}
      : {variant: 'plain', isCompact: true, style: styles.manualLink};

  return (
    <FloatingPanel style={styles.panel}>
      <View style={styles.row}>
        <PinPhoto />
        <View aria-live="polite" style={styles.guidance}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            {!isPhotoMissing && (
              <ActivityIndicator aria-hidden color={colors.link} />
            )}
          </View>
          <AppText variant="secondary" color="secondaryLabel">
            {message}
          </AppText>
          <Button
            title="View in 3D"
            icon="cube-outline"
            variant="secondary"
            isCompact
            onPress={onViewIn3d}
            style={styles.viewButton}
          />
        </View>
      </View>
      <Button
        title="Place manually"
        onPress={search.chooseManualPlacement}
        {...manualButtonProps}
      />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.md, padding: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  guidance: {flex: 1, gap: spacing.xs},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flexShrink: 1},
  viewButton: {alignSelf: 'flex-start', marginTop: spacing.xs},
  // Its touch target is taller than its text, and needs no further spacing.
  manualLink: {alignSelf: 'center', marginVertical: -spacing.sm},
});
