import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';
import {ControlRow, PillButton} from './ToolLayout';

/**
 * The Motion tool's two buttons, as PillButton props. The check keeps its position and
 * width before, during and after a run, so a double tap on it cannot hit Cancel.
 */
export function TravelControlRow({checkButton, sideButton}) {
  return (
    <ControlRow>
      <PillButton {...checkButton} style={styles.checkButton} />
      <PillButton {...sideButton} style={styles.sideButton} />
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  checkButton: {flexBasis: '58%'},
  sideButton: {flexBasis: '42%', paddingHorizontal: spacing.sm},
});
