import {useDispatch, useSelector} from 'react-redux';

import {StatusChip} from '../../../components';
import {formatCount} from '../../preferences';
import {retryRequested} from '../state/loadStatusSlice';
import {selectLiveStatus} from '../state/selectors';
import {formatLoadedParts} from './liveTexts';

const selectIsOffline = state =>
  selectLiveStatus(state).connection === 'offline';

/** Shows that parts of `model` are arriving or missing. */
export function PartCountChip({model}) {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const {id, missingPartCount, isStreaming, hasFailedRequests, retryAt} = model;
  if (missingPartCount === 0) {
    return null;
  }
  const countText = formatLoadedParts(model);
  if (isOffline) {
    return (
      <StatusChip
        icon="cloud-off-outline"
        iconColor="warning"
        title={`${countText} · Offline`}
      />
    );
  }
  if (isStreaming && !hasFailedRequests) {
    return (
      <StatusChip icon="progress-download" iconColor="link" title={countText} />
    );
  }
  if (retryAt) {
    return (
      <StatusChip
        icon="clock-outline"
        iconColor="warning"
        title={`${countText} · Waiting`}
      />
    );
  }
  const title = isStreaming
    ? countText
    : `${formatCount(missingPartCount, 'part')} missing`;
  return (
    <StatusChip
      icon="alert-outline"
      iconColor="warning"
      title={title}
      actionTitle="Retry"
      aria-label={`${title}. Retry`}
      onPress={() => dispatch(retryRequested(id))}
    />
  );
}
