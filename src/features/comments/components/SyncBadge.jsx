import {AppText, Icon} from '../../../components';

const SYNC_BADGES = {
  saved: {title: 'Saved', icon: 'check', color: 'positive'},
  pending: {title: 'Pending', icon: 'clock-outline', color: 'warning'},
  failed: {title: 'Failed', icon: 'alert-circle-outline', color: 'error'},
};

/** An icon and a title, for a parent that lays them out in a row. */
export function SyncBadge({syncState}) {
  const {title, icon, color} = SYNC_BADGES[syncState];
  return (
    <>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="secondary" color={color}>
        {title}
      </AppText>
    </>
  );
}
