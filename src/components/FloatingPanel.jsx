import {createThemedStyles, radii} from '../theme';
import {ControlView} from './ControlView';
import {
  FONT_SCALE_LIMITS,
  FontScaleLimitContext,
} from './FontScaleLimitContext';

/** The translucent panel that holds controls above the camera image. */
export function FloatingPanel({style, ...props}) {
  return (
    <FontScaleLimitContext value={FONT_SCALE_LIMITS.panel}>
      <ControlView style={[useStyles().panel, style]} {...props} />
    </FontScaleLimitContext>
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
