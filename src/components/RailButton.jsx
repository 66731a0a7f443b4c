import {StyleSheet} from 'react-native';

import {PanelTab} from './PanelTab';

/** One labelled button of a vertical FloatingPanel. It takes PanelTab's props. */
export function RailButton(props) {
  return <PanelTab {...props} style={styles.button} />;
}

const styles = StyleSheet.create({button: {minHeight: 48}});
