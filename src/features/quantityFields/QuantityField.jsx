import {clamp} from 'es-toolkit';
import {useState} from 'react';
import {View} from 'react-native';

import {AppText, Touchable} from '../../components';
import {
  createThemedStyles,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../theme';
import {formatQuantity} from '../preferences';
import {QuantityDialog} from './QuantityDialog';
import {StepButton} from './StepButton';

/**
 * A labelled row whose buttons move `value` to the next multiple of `step`. A
 * tap on the value opens a dialog to type it, since the keyboard would cover a
 * bottom panel. `value` is null while there is none.
 */
export function QuantityField({
  label,
  hint,
  value,
  step,
  range,
  disabled = false,
  onChange,
}) {
  const styles = useStyles();
  const [isTyping, setIsTyping] = useState(false);
  const {unit, minValue, maxValue} = range;
  const isEmpty = value === null;
  const valueText = isEmpty ? '–' : formatQuantity(value, unit);

  function setStepCount(stepCount) {
    onChange(clamp(stepCount * step, minValue, maxValue));
  }

  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        color={disabled ? 'secondaryLabel' : 'label'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.label}>
        {label}
      </AppText>
      <View style={styles.stepper}>
        <StepButton
          icon="minus"
          label={`Decrease ${label.toLowerCase()}`}
          disabled={disabled || isEmpty || value <= minValue}
          onStep={() => setStepCount(Math.ceil(value / step) - 1)}
        />
        <Touchable
          aria-label={`${label}: ${isEmpty ? 'none' : valueText}`}
          accessibilityHint="Type a value"
          disabled={disabled}
          onPress={() => setIsTyping(true)}
          style={styles.value}>
          <AppText
            variant="readout"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}>
            {valueText}
          </AppText>
        </Touchable>
        <StepButton
          icon="plus"
          label={`Increase ${label.toLowerCase()}`}
          disabled={disabled || isEmpty || value >= maxValue}
          onStep={() => setStepCount(Math.floor(value / step) + 1)}
        />
      </View>
      {isTyping && (
        <QuantityDialog
          label={label}
          hint={hint}
          value={value}
          range={range}
          onSubmit={onChange}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  label: {flex: 1, marginRight: spacing.sm},
  stepper: {
    flexDirection: 'row',
    width: 184,
    maxWidth: '65%',
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
  value: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
  },
}));
