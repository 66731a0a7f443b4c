import {StyleSheet, View} from 'react-native';

import {AppText, Button} from '../../../components';
import {useServices} from '../../../services';
import {spacing} from '../../../theme';
import {CredentialFields} from '../components/AuthFields';
import {AuthLayout} from '../components/AuthLayout';
import {PlatformSignInButton} from '../components/PlatformSignInButton';
import {SubmitButton} from '../components/SubmitButton';
import {signInSchema} from '../formSchemas';
import {useAuthForm} from '../hooks/useAuthForm';

export function SignInScreen({navigation}) {
  const {auth} = useServices();
  const form = useAuthForm({
    schema: signInSchema,
    defaultValues: {email: '', password: ''},
    onSubmit: auth.signInWithEmail,
  });

  function navigateWithEmail(routeName) {
    navigation.navigate(routeName, {email: form.getValues('email')});
  }

  return (
    <AuthLayout
      title="Dryfit"
      subtitle="See it in the room before you build it.">
      <CredentialFields form={form} />
      <Button
        title="Forgot password?"
        variant="plain"
        isCompact
        onPress={() => navigateWithEmail('ResetPassword')}
        style={[styles.link, styles.resetLink]}
      />
      <SubmitButton title="Sign in" form={form} />
      <AppText
        variant="secondary"
        color="secondaryLabel"
        style={styles.separator}>
        or
      </AppText>
      <PlatformSignInButton disabled={form.isSubmitting} />
      <View style={styles.footer}>
        <AppText color="secondaryLabel" style={styles.prompt}>
          New here?
        </AppText>
        <Button
          title="Create account"
          variant="plain"
          isCompact
          onPress={() => navigateWithEmail('CreateAccount')}
          style={styles.link}
        />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  link: {paddingHorizontal: spacing.xs},
  resetLink: {alignSelf: 'flex-end', marginVertical: -spacing.md},
  separator: {textAlign: 'center'},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.md,
  },
  prompt: {fontSize: 14},
});
