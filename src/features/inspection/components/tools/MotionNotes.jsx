import {StyleSheet} from 'react-native';
import {AppText} from '../../../../components';
import {spacing} from '../../../../theme';
import {listMotionNotes} from '../../motion/jointText';

export function MotionNotes(counts) {
  return listMotionNotes(counts).map(note => (
    <AppText
      key={note}
      variant="secondary"
      color="warning"
      numberOfLines={2}
      style={styles.note}>
      {note}
    </AppText>
  ));
}

const styles = StyleSheet.create({
  note: {paddingHorizontal: spacing.lg, paddingBottom: 2},
});
