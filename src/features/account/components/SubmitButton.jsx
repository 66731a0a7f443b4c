import {Banner, Button} from '../../../components';
import {getErrorMessage} from '../../../errors';

const RETRYABLE_ERROR_CODES = ['auth/timeout', 'auth/network-request-failed'];

/** The button of a `useAuthForm` form, under its last request's error. */
export function SubmitButton({title, form}) {
  const {isSubmitting, requestError, submitForm} = form;
  const canRetry = RETRYABLE_ERROR_CODES.includes(requestError?.code);
  return (
    <>
      {requestError && !isSubmitting && (
        <Banner
          tone="error"
          message={getErrorMessage(requestError)}
          action={canRetry && {title: 'Retry', onPress: submitForm}}
        />
      )}
      <Button title={title} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
