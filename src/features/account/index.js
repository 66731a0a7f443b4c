export {useAuthUser} from './hooks/useAuthUser';
export {CreateAccountScreen} from './screens/CreateAccountScreen';
export {ResetPasswordScreen} from './screens/ResetPasswordScreen';
export {SignInScreen} from './screens/SignInScreen';
