import {StyleSheet} from 'react-native';

import {TOUCH_TARGET_SIZE} from '../theme';
import {PanelTab} from './PanelTab';

export const RAIL_BUTTON_HEIGHT = 48;

/**
 * One labelled button of a vertical FloatingPanel. It takes PanelTab's props, and
 * shrinks to the minimum touch target in a parent that lacks height.
 */
export function RailButton(props) {
  return <PanelTab {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    height: RAIL_BUTTON_HEIGHT,
    minHeight: TOUCH_TARGET_SIZE,
  },
});
