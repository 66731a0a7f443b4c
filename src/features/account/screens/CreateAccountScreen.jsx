import {AppText} from '../../../components';
import {useServices} from '../../../services';
import {CredentialFields, NameField} from '../components/AuthFields';
import {AuthLayout} from '../components/AuthLayout';
import {SubmitButton} from '../components/SubmitButton';
import {MIN_PASSWORD_LENGTH, newAccountSchema} from '../formSchemas';
import {useAuthForm} from '../hooks/useAuthForm';

export function CreateAccountScreen({navigation, route}) {
  const {auth} = useServices();
  const form = useAuthForm({
    schema: newAccountSchema,
    defaultValues: {displayName: '', email: route.params.email, password: ''},
    onSubmit: auth.createAccount,
  });

  return (
    <AuthLayout
      title="Create account"
      subtitle="Then link Onshape to see your designs at true size."
      onBack={navigation.goBack}>
      <NameField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <CredentialFields form={form} isNewPassword />
      <AppText variant="secondary" color="secondaryLabel">
        A password has {MIN_PASSWORD_LENGTH} or more characters. Colleagues see
        your name in reviews.
      </AppText>
      <SubmitButton title="Create account" form={form} />
    </AuthLayout>
  );
}
