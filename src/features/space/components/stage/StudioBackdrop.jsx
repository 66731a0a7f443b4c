import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet} from 'react-native';

import {darkColors} from '../../../../theme';

// The middle is light enough for black parts to stand out against it.
const COLORS = [darkColors.card, '#343B4F', '#343B4F', darkColors.card];
const LOCATIONS = [0, 0.38, 0.5, 1];

/** Covers the camera image in the 3D view. */
export function StudioBackdrop() {
  return (
    <LinearGradient
      colors={COLORS}
      locations={LOCATIONS}
      style={StyleSheet.absoluteFill}
    />
  );
}
