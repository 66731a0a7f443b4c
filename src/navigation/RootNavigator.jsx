import {
  CreateAccountScreen,
  ResetPasswordScreen,
  SignInScreen,
  useAuthUser,
} from '../features/account';
import {useSignedOutEnds} from '../features/session';
import {useAccountDeletion, UserScopeProvider} from '../store';
import {AppStack, Stack} from './AppStack';
import {SignedInNavigator} from './SignedInNavigator';

export function RootNavigator() {
  const {user, isRestoring} = useAuthUser();
  const accountDeletion = useAccountDeletion();
  useSignedOutEnds(user?.id);

  if (isRestoring) {
    return null;
  }
  if (user) {
    return (
      <UserScopeProvider
        key={user.id}
        userId={user.id}
        accountDeletion={accountDeletion}>
        <SignedInNavigator />
      </UserScopeProvider>
    );
  }
  return (
    <AppStack>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </AppStack>
  );
}
