import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {z} from 'zod';
import {Button, Dialog, FormTextField} from '../../../../components';
import {markNameSchema} from '../../room/roomSchemas';

const resolver = zodResolver(z.object({name: markNameSchema}));

export function RenameDialog({name, onRename, onClose}) {
  const form = useForm({resolver, defaultValues: {name}});
  const submitName = form.handleSubmit(values => {
    onRename(values.name);
    onClose();
  });
  return (
    <Dialog
      title={`Rename ${name}`}
      onClose={form.formState.isDirty ? Keyboard.dismiss : onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      <Button title="Save name" onPress={submitName} />
      <Button title="Cancel" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
