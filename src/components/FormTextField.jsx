import {useController} from 'react-hook-form';

import {TextField} from './TextField';

/** A TextField bound to the field `name` of a React Hook Form. */
export function FormTextField({control, name, ...props}) {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name});
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
