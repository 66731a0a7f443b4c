import {useState} from 'react';

import {Banner, Button} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {useTheme} from '../../../theme';

const PROVIDER_NAMES = {apple: 'Apple', google: 'Google'};

export function PlatformSignInButton({disabled}) {
  const {auth, platformSignIn} = useServices();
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
      setRequest({isPending: false, error: signInError});
    }
  }

  // Apple allows only pure black and pure white.
  const [backgroundColor, color] = isDark ? ['#FFF', '#000'] : ['#000', '#FFF'];
  return (
    <>
      {error && (
        <Banner
          tone="error"
          message={getErrorMessage(error)}
          action={{title: 'Retry', onPress: signInWithPlatform}}
        />
      )}
      <Button
        title={`Sign in with ${PROVIDER_NAMES[platformSignIn.provider]}`}
        icon={platformSignIn.provider}
        color={color}
        isLoading={isPending}
        disabled={disabled}
        onPress={signInWithPlatform}
        style={{backgroundColor}}
      />
    </>
  );
}
