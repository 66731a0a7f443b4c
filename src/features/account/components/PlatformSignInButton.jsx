import {useState} from 'react';

import {Banner, Button} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {useTheme} from '../../../theme';
import {GoogleLogo} from './GoogleLogo';

// Each vendor prescribes its button's title, logo and colours.
const BUTTON_PROPS_BY_PROVIDER = {
  apple: isDark => ({
    title: 'Sign in with Apple',
    icon: 'apple',
    color: isDark ? '#000000' : '#FFFFFF',
    style: {backgroundColor: isDark ? '#FFFFFF' : '#000000'},
  }),
  google: isDark => ({
    title: 'Sign in with Google',
    leading: <GoogleLogo />,
    color: isDark ? '#E3E3E3' : '#1F1F1F',
    style: {
      borderWidth: 1,
      borderColor: isDark ? '#8E918F' : '#747775',
      backgroundColor: isDark ? '#131314' : '#FFFFFF',
    },
  }),
};

function formatSignInError({code}) {
  // Firebase uses one code for a refused token and for a wrong password.
  const isTokenRefused = code === 'auth/invalid-credential';
  return getErrorMessage({code: isTokenRefused ? 'auth/token-refused' : code});
}

export function PlatformSignInButton({disabled}) {
  const {auth, crashLog, platformSignIn} = useServices();
  const {isDark} = useTheme();
  const [{isPending, error}, setRequest] = useState({isPending: false});

  async function signInWithPlatform() {
    setRequest({isPending: true});
    try {
      const result = await platformSignIn.requestCredential();
      if (result) {
        await auth.signInWithPlatform(result);
      }
      setRequest({isPending: false});
    } catch (signInError) {
      // Only the native error names a configuration fault.
      crashLog.recordError(signInError);
      setRequest({isPending: false, error: signInError});
    }
  }

  return (
    <>
      {error && (
        <Banner
          tone="error"
          message={formatSignInError(error)}
          action={{title: 'Retry', onPress: signInWithPlatform}}
        />
      )}
      <Button
        {...BUTTON_PROPS_BY_PROVIDER[platformSignIn.provider](isDark)}
        isLoading={isPending}
        disabled={disabled}
        onPress={signInWithPlatform}
      />
    </>
  );
}
