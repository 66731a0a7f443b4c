import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../../theme';
import {PartCountChip} from '../../../models';

/** A chip for each state that hides or distorts `model`. Empty, it has no height. */
export function StatusChips({model}) {
  return (
    <View style={styles.row}>
      <PartCountChip model={model} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
