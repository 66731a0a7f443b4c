import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {Button} from './Button';
import {FormTextField} from './FormTextField';

/** Returns the props of a Dialog that edits `name`, and passes a valid one to `onRename`. */
export function useRenameDialog({
  name,
  nameSchema,
  saveTitle = 'Save',
  onRename,
  onClose,
  ...dialogProps
}) {
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(z.object({name: nameSchema})),
    defaultValues: {name},
  });
  const saveName = handleSubmit(values => {
    onRename(values.name);
    onClose();
  });
  return {
    ...dialogProps,
    hasUnsavedInput: formState.isDirty,
    onClose,
    children: (
      <>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoFocus
          selectTextOnFocus
          enterKeyHint="done"
          onSubmitEditing={saveName}
        />
        <Button title={saveTitle} onPress={saveName} />
        <Button title="Cancel" variant="secondary" onPress={onClose} />
      </>
    ),
  };
}
