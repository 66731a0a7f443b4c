import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText, ProgressBar} from '../../../../components';
import {darkColors, spacing} from '../../../../theme';
import {formatLoadedParts, getModelLabel} from '../../../models';

export function DownloadProgress({model}) {
  const {elementRef, partCount, missingPartCount} = model;
  // Progress stays at 0 while Onshape exports the first parts.
  const hasStarted = partCount > 0;
  const progress = hasStarted ? 1 - missingPartCount / partCount : 0;
  return (
    <View style={styles.row}>
      <AppText variant="label" color="secondaryLabel">
        {hasStarted ? 'Downloading' : 'Preparing'}
      </AppText>
      <ProgressBar
        label={`Downloading ${getModelLabel(elementRef)}`}
        progress={progress}
        style={styles.bar}
      />
      {hasStarted ? (
        <AppText variant="label" style={styles.count}>
          {formatLoadedParts(model)}
        </AppText>
      ) : (
        <ActivityIndicator aria-hidden color={darkColors.link} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 20,
    paddingHorizontal: spacing.xs,
  },
  bar: {flex: 1},
  count: {fontVariant: ['tabular-nums']},
});
