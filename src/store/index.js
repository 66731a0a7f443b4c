export {UserScopeProvider} from './UserScopeProvider';
