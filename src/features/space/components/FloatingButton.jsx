import {StyleSheet} from 'react-native';

import {Button, FloatingPanel} from '../../../components';

/** A labelled pill that floats above the camera image. It takes Button's props. */
export function FloatingButton(props) {
  return (
    <FloatingPanel style={styles.panel}>
      <Button variant="plain" color="label" isCompact {...props} />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({panel: {alignSelf: 'flex-start'}});
