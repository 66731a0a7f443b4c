export {ErrorBoundary} from './components/ErrorBoundary';
export {useSignOut} from './hooks/accountActions';
export {CrashLogScreen} from './screens/CrashLogScreen';
export {DownloadsScreen} from './screens/DownloadsScreen';
export {PrivacyScreen} from './screens/PrivacyScreen';
export {SettingsScreen} from './screens/SettingsScreen';
export {UnsentCommentsScreen} from './screens/UnsentCommentsScreen';
