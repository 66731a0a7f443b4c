import {use} from 'react';
import {Text} from 'react-native';

import {typography, useTheme} from '../theme';
import {FontScaleLimitContext} from './FontScaleLimit';

/**
 * Body text and smaller variants grow by the factor `limit`. A larger variant
 * gains as many points as body text, so it stays as many points larger.
 */
function getMaxFontScale(variant, limit) {
  const bodyGrowthPoints = typography.body.fontSize * (limit - 1);
  return Math.min(limit, 1 + bodyGrowthPoints / typography[variant].fontSize);
}

/**
 * `color` is a theme token name or a colour value. `maxFontSizeMultiplier` can
 * only lower the limit of the enclosing FontScaleLimit.
 */
export function AppText({
  variant = 'body',
  color = 'label',
  maxFontSizeMultiplier = Infinity,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const limit = use(FontScaleLimitContext);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        maxFontSizeMultiplier,
        getMaxFontScale(variant, limit),
      )}
      style={[typography[variant], {color: colors[color] ?? color}, style]}
      {...props}
    />
  );
}
