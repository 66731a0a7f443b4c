import {View} from 'react-native';

import {createThemedStyles, radii} from '../theme';

/** The translucent panel that holds controls above the camera image. */
export function FloatingPanel({style, ...props}) {
  return <View style={[useStyles().panel, style]} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    borderWidth: 1,
    borderRadius: radii.panel,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.floatingPanel,
  },
}));
