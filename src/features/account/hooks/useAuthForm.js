import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

/** A validated form whose `onSubmit` failure becomes `requestError`. */
export function useAuthForm({schema, defaultValues, onSubmit}) {
  const {control, formState, getValues, handleSubmit, setError, setFocus} =
    useForm({resolver: zodResolver(schema), defaultValues});
  const {errors, isSubmitSuccessful, isSubmitting} = formState;

  async function sendValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      setError('root', {type: error.code});
    }
  }

  function submitForm() {
    // The keyboard's Go key stays enabled while a request runs.
    if (!isSubmitting) {
      handleSubmit(sendValues)();
    }
  }

  return {
    control,
    getValues,
    isSubmitSuccessful,
    isSubmitting,
    requestError: errors.root && {code: errors.root.type},
    setFocus,
    submitForm,
  };
}
