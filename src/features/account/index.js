export {useAuthUser} from './hooks/useAuthUser';
export {CreateAccountScreen} from './screens/CreateAccountScreen';
export {DisplayNameScreen} from './screens/DisplayNameScreen';
export {ResetPasswordScreen} from './screens/ResetPasswordScreen';
export {SignInScreen} from './screens/SignInScreen';
