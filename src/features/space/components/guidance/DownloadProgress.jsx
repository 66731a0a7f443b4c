import {StyleSheet, View} from 'react-native';

import {AppText, ProgressBar} from '../../../../components';
import {spacing} from '../../../../theme';
import {getModelLabel} from '../../../models';

export function DownloadProgress({model: {elementRef, progress}}) {
  return (
    <View style={styles.row}>
      <AppText variant="label" color="secondaryLabel">
        Downloading
      </AppText>
      <ProgressBar
        label={`Downloading ${getModelLabel(elementRef)}`}
        progress={progress}
        style={styles.bar}
      />
      <AppText variant="label" style={styles.percent}>
        {Math.round(progress * 100)}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  bar: {flex: 1},
  percent: {minWidth: 28, textAlign: 'right', fontVariant: ['tabular-nums']},
});
