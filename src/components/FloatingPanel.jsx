import {createThemedStyles, radii} from '../theme';
import {ControlView} from './ControlView';

/** The translucent panel that holds controls above the camera image. */
export function FloatingPanel({style, ...props}) {
  return <ControlView style={[useStyles().panel, style]} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    borderWidth: 1,
    borderRadius: radii.panel,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.floatingPanel,
  },
}));
