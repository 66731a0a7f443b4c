import {StyleSheet, View} from 'react-native';

import {Chip} from '../../../../components';
import {spacing} from '../../../../theme';
import {getModelLabel} from '../../../models';

/** Marks a configurable element, and opens each of its `downloadedRefs` in one tap. */
export function ConfigurationChips({
  elementRef,
  downloadedRefs,
  onConfigure,
  onOpen,
}) {
  return (
    <View style={styles.chips}>
      <Chip
        title="Configure"
        aria-label={`Configure ${elementRef.name}`}
        icon="tune-variant"
        onPress={() => onConfigure(elementRef)}
      />
      {downloadedRefs.map(downloadedRef => (
        <Chip
          key={downloadedRef.configuration}
          title={downloadedRef.configurationName ?? 'Configured'}
          aria-label={`Open ${getModelLabel(downloadedRef)}`}
          accessibilityHint="Downloaded configuration"
          icon="arrow-down-circle"
          onPress={() => onOpen(downloadedRef)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  chip: {maxWidth: '100%'},
});
