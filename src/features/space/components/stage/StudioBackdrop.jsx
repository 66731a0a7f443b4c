import {StyleSheet, View} from 'react-native';
import {Svg} from 'react-native-svg';

import {StudioGradient} from '../../../../components';

/** Covers the camera image in the 3D view. */
export function StudioBackdrop() {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <StudioGradient />
      </Svg>
    </View>
  );
}
