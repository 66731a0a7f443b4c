import {View} from 'react-native';

import {createThemedStyles, radii} from '../theme';

/** `progress` runs from 0 to 1. */
export function ProgressBar({label, progress, style}) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {height: 4, borderRadius: radii.pill, backgroundColor: colors.track},
  fill: {
    flex: 1,
    minWidth: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
