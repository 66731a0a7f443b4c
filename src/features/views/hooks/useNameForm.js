import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useDispatch} from 'react-redux';
import {z} from 'zod';

import {viewNameSchema} from '../viewSchema';
import {viewRenamed} from '../viewsSlice';

const nameResolver = zodResolver(z.object({name: viewNameSchema}));

/**
 * The form that renames `view`. `fieldProps` are for a FormTextField, and
 * `submitName(onRenamed)` saves a valid name and passes it on.
 */
export function useNameForm(view) {
  const dispatch = useDispatch();
  const {control, handleSubmit} = useForm({
    resolver: nameResolver,
    defaultValues: {name: view.name},
  });

  function submitName(onRenamed) {
    return handleSubmit(({name}) => {
      dispatch(viewRenamed({id: view.id, name}));
      onRenamed(name);
    })();
  }

  return {
    submitName,
    fieldProps: {
      control,
      name: 'name',
      label: 'Name',
      selectTextOnFocus: true,
      enterKeyHint: 'done',
    },
  };
}
