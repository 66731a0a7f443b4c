export {selectRemoteSelectionEffects} from './annotations/annotationSelectors';
export {AccessDeniedState} from './components/AccessDeniedState';
export {JoinSessionButton} from './components/JoinSessionButton';
export {SessionSheet} from './components/SessionSheet';
export {SessionStatus} from './components/SessionStatus';
export {useSessionConnection} from './hooks/useSessionConnection';
export {useSignedOutEnds} from './hooks/useSignedOutEnds';
export {PENDING_END_MESSAGE} from './pendingEndMessage';
export {SessionLayer} from './scene/SessionLayer';
export {selectRestrictedModelIds} from './state/layoutSelectors';
export {
  selectDeniedDocumentIds,
  selectFollowedUserId,
  selectIsSecondHostPhone,
  selectMembership,
  selectSessionRole,
  sessionCollections,
  sessionReducer,
} from './state/sessionSlice';
export {
  exitSession,
  exitSessionForSignOut,
  takeOverSession,
} from './state/sessionThunks';
export {SummarySheet} from './summary/SummarySheet';
