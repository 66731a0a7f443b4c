import {use} from 'react';
import {Text} from 'react-native';

import {typography, useTheme} from '../theme';
import {FontScaleLimitContext} from './FontScaleLimitContext';

// Display type starts large, so it grows less with the system's text size.
const MAX_FONT_SCALES = {title: 1.3, heading: 1.4, readout: 1.4, label: 1.5};

/** `color` is a theme token name or a colour value. */
export function AppText({variant = 'body', color = 'label', style, ...props}) {
  const {colors} = useTheme();
  const limit = use(FontScaleLimitContext);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALES[variant] ?? limit, limit)}
      style={[typography[variant], {color: colors[color] ?? color}, style]}
      {...props}
    />
  );
}
