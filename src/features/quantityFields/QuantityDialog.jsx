import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';

import {Button, Dialog} from '../../components';
import {spacing} from '../../theme';
import {createQuantitySchema, formatTypedNumber} from '../preferences';
import {QuantityInput} from './QuantityInput';

/** Takes one typed quantity within `range` (see createQuantitySchema), above the keyboard. */
export function QuantityDialog({label, hint, value, range, onSubmit, onClose}) {
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(z.object({quantity: createQuantitySchema(range)})),
    defaultValues: {quantity: value === null ? '' : formatTypedNumber(value)},
  });

  const submitQuantity = handleSubmit(({quantity}) => {
    onSubmit(quantity);
    onClose();
  });

  return (
    <Dialog
      title={label}
      message={hint}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}>
      <QuantityInput
        control={control}
        name="quantity"
        label={label}
        placeholder="0"
        unit={range.unit}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitQuantity}
      />
      <View style={styles.actions}>
        <Button
          title="Cancel"
          variant="secondary"
          onPress={onClose}
          style={styles.action}
        />
        <Button title="Set" onPress={submitQuantity} style={styles.action} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: spacing.sm},
  action: {flex: 1},
});
