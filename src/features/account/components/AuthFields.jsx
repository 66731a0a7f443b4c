import {useState} from 'react';

import {FormTextField, IconButton} from '../../../components';

export function NameField(props) {
  return (
    <FormTextField
      name="displayName"
      label="Name"
      icon="account-outline"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField(props) {
  return (
    <FormTextField
      name="email"
      label="Email"
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** The email and password of a `useAuthForm` form. The keyboard submits it. */
export function CredentialFields({form, isNewPassword = false}) {
  return (
    <>
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        onSubmitEditing={form.submitForm}
      />
    </>
  );
}

function PasswordField(props) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name="password"
      label="Password"
      icon="lock-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="secondaryLabel"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
