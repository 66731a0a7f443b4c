export {JoinSessionButton} from './components/JoinSessionButton';
export {SessionSheet} from './components/SessionSheet';
export {SessionStatus} from './components/SessionStatus';
export {useSessionConnection} from './hooks/useSessionConnection';
export {SessionLayer} from './scene/SessionLayer';
export {
  selectFollowedUserId,
  selectMembership,
  selectSessionRole,
  sessionCollections,
  sessionReducer,
} from './state/sessionSlice';
export {exitSession} from './state/sessionThunks';
