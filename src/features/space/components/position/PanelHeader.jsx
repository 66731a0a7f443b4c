import {StyleSheet, View} from 'react-native';

import {AppText, Button} from '../../../../components';
import {spacing} from '../../../../theme';

export function PanelHeader({title, detail, onDone}) {
  return (
    <View style={styles.header}>
      <View role="status" aria-live="polite" style={styles.text}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="secondary" color="secondaryLabel">
          {detail}
        </AppText>
      </View>
      <Button title="Done" isCompact onPress={onDone} style={styles.done} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  text: {flex: 1, paddingLeft: spacing.xs},
  done: {marginTop: spacing.xs},
});
