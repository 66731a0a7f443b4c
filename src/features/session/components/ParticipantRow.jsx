import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Avatar, Button, ListRow} from '../../../components';
import {useServices} from '../../../services';
import {useModelAssets} from '../../models';
import {awayStyle} from '../awayStyle';
import {selectLeaderUserId} from '../state/followSelectors';
import {
  followedUserChanged,
  selectFollowedUserId,
  selectParticipant,
  selectPresence,
} from '../state/sessionSlice';

function formatActivity({isAway, followedName, partName}) {
  if (isAway) {
    return 'Away';
  }
  if (followedName) {
    return `Following ${followedName}`;
  }
  return partName && `Pointing at ${partName}`;
}

function formatStatus(role, activity) {
  if (role === 'host') {
    return activity ? `Host · ${activity}` : 'Host';
  }
  return activity || 'Guest';
}

/** One participant. Another's row offers Follow when `onFollow` is given. */
export function ParticipantRow({participant, onFollow}) {
  const {userId, displayName, color, role} = participant;
  const {user} = useServices();
  const isSelf = user.id === userId;
  const {isAway, modelId, partId, followedUserId} =
    useSelector(state => selectPresence(state, userId)) ?? {};
  const followedName = useSelector(state =>
    followedUserId === user.id
      ? 'you'
      : selectParticipant(state, followedUserId)?.displayName,
  );
  const isLedByUser = useSelector(
    state => selectLeaderUserId(state, userId) === user.id,
  );
  // The name comes from this user's own copy of the model, never from the pose message.
  const partName = useModelAssets(modelId)?.partTree.getNode(partId)?.name;

  return (
    <ListRow
      role="listitem"
      title={isSelf ? `${displayName} (you)` : displayName}
      subtitle={formatStatus(
        role,
        formatActivity({isAway, followedName, partName}),
      )}
      color={isAway ? 'secondaryLabel' : 'label'}
      leading={
        <View style={isAway && awayStyle}>
          <Avatar name={displayName} color={color} size={34} />
        </View>
      }
      trailing={
        !isLedByUser &&
        onFollow && (
          <FollowButton participant={participant} onFollow={onFollow} />
        )
      }
      style={styles.row}
    />
  );
}

function FollowButton({participant: {userId, displayName}, onFollow}) {
  const dispatch = useDispatch();
  const isFollowed = useSelector(selectFollowedUserId) === userId;

  function toggleFollowing() {
    dispatch(followedUserChanged(isFollowed ? null : userId));
    if (!isFollowed) {
      onFollow();
    }
  }

  return (
    <Button
      title={isFollowed ? 'Following' : 'Follow'}
      aria-label={`${isFollowed ? 'Stop following' : 'Follow'} ${displayName}`}
      variant={isFollowed ? 'tinted' : 'plain'}
      isCompact
      onPress={toggleFollowing}
    />
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 6, paddingRight: 6},
});
