import {AppText, Icon} from '../../../components';
import {needsWriteAccess} from '../commentsSlice';

const SYNC_BADGES = {
  // Not green and not a tick, which mean resolved.
  saved: {title: 'Saved', icon: 'cloud-outline', color: 'secondaryLabel'},
  pending: {title: 'Pending', icon: 'clock-outline', color: 'warning'},
  waiting: {title: 'Waiting', icon: 'lock-outline', color: 'warning'},
  failed: {title: 'Failed', icon: 'alert-circle-outline', color: 'error'},
};

function getBadgeName(entry) {
  if (!entry) {
    return 'saved';
  }
  return needsWriteAccess(entry) ? 'waiting' : entry.syncState;
}

/** The state of an outbox `entry`, or Saved without one. The parent must be a row. */
export function SyncBadge({entry}) {
  const {title, icon, color} = SYNC_BADGES[getBadgeName(entry)];
  return (
    <>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="secondary" color={color}>
        {title}
      </AppText>
    </>
  );
}
