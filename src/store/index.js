export {useDeletionRecovery} from './useDeletionRecovery';
export {UserScopeProvider} from './UserScopeProvider';
