import {selectLiveStatus, selectModels} from '../state/selectors';

export function isDisconnected(connection) {
  return connection === 'offline' || connection === 'unreachable';
}

/** 'live', 'updating' or 'stale'. An empty tab is live: its first part will appear. */
export function getModelLiveState({state, errorCode}) {
  if (state === 'ready' || errorCode === 'model/empty') {
    return 'live';
  }
  return state === 'loading' || state === 'updating' ? 'updating' : 'stale';
}

/** The worst live state among the connection and the open models. */
export function selectLiveState(state) {
  const {connection} = selectLiveStatus(state);
  const modelStates = selectModels(state).map(getModelLiveState);
  if (isDisconnected(connection) || modelStates.includes('stale')) {
    return 'stale';
  }
  return connection === 'slow' || modelStates.includes('updating')
    ? 'updating'
    : 'live';
}
