import {useState} from 'react';

import {Button, EmptyState} from '../../../components';
import {useServices} from '../../../services';
import {EmailField} from '../components/AuthFields';
import {AuthLayout} from '../components/AuthLayout';
import {SubmitButton} from '../components/SubmitButton';
import {passwordResetSchema} from '../formSchemas';
import {useAuthForm} from '../hooks/useAuthForm';

export function ResetPasswordScreen({navigation, route}) {
  const {auth} = useServices();
  const [recipientEmail, setRecipientEmail] = useState(null);
  const form = useAuthForm({
    schema: passwordResetSchema,
    defaultValues: {email: route.params.email},
    async onSubmit({email}) {
      await auth.sendPasswordReset({email});
      setRecipientEmail(email);
    },
  });

  return (
    <AuthLayout
      title="Reset password"
      subtitle="We’ll email you a link to choose a new one."
      onBack={navigation.goBack}>
      {recipientEmail ? (
        <>
          <EmptyState
            isCompact
            icon="email-check-outline"
            title="Check your email"
            message={`If ${recipientEmail} has an account, a reset link is on its way.`}
          />
          <Button title="Back to sign in" onPress={navigation.goBack} />
        </>
      ) : (
        <>
          <EmailField
            control={form.control}
            enterKeyHint="send"
            onSubmitEditing={form.submitForm}
          />
          <SubmitButton title="Send reset link" form={form} />
        </>
      )}
    </AuthLayout>
  );
}
