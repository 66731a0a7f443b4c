import {createThemedStyles, radii} from '../theme';
import {ControlView} from './ControlView';
import {FontScaleLimit} from './FontScaleLimit';

/** The translucent panel that holds controls above the camera image. */
export function FloatingPanel({style, ...props}) {
  return (
    <FontScaleLimit surface="panel">
      <ControlView style={[useStyles().panel, style]} {...props} />
    </FontScaleLimit>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    borderWidth: 1,
    borderRadius: radii.panel,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.floatingPanel,
  },
}));
