import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {AppText, FormTextField} from '../../components';
import {formatQuantity, formatTypedNumber, parseQuantity} from '../preferences';

/** A FormTextField for a quantity in `unit`. Beside text that is not a plain number it shows the parsed value. */
export function QuantityInput({control, name, unit, ...props}) {
  const text = useWatch({control, name});
  const value = parseQuantity(text, unit);
  const isConverted =
    value !== null && formatTypedNumber(value) !== text.trim();
  return (
    <FormTextField
      control={control}
      name={name}
      // The decimal keypad has no letters, slash, quotes or minus sign. Android
      // has no such keyboard type, and shows its full keyboard.
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      trailing={
        <AppText aria-live="polite" color="secondaryLabel" style={styles.unit}>
          {isConverted
            ? `= ${formatQuantity(Number(value.toPrecision(7)), unit)}`
            : unit}
        </AppText>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  unit: {paddingRight: 14},
});
