export {useAccountDeletion} from './useAccountDeletion';
export {UserScopeProvider} from './UserScopeProvider';
