import {useStore} from 'react-redux';

import {useToast} from '../../../components';
import {useServices} from '../../../services';
import {selectLeaderUserId} from '../state/followSelectors';
import {
  followedUserChanged,
  selectFollowedUserId,
  selectParticipant,
} from '../state/sessionSlice';

/** Returns the function that offers to follow a user, unless their view is on screen. */
export function useInvitationToast(onFollow) {
  const {dispatch, getState} = useStore();
  const showToast = useToast();
  const {haptics} = useServices();

  function followUser(userId) {
    if (selectParticipant(getState(), userId)) {
      dispatch(followedUserChanged(userId));
      onFollow();
    }
  }

  return function showInvitation(userId) {
    const state = getState();
    const participant = selectParticipant(state, userId);
    const leaderId = selectLeaderUserId(state, selectFollowedUserId(state));
    if (participant && leaderId !== userId) {
      haptics.playImpact();
      showToast({
        icon: 'eye-outline',
        message: `${participant.displayName}: “Look at this”`,
        action: {title: 'Follow', onPress: () => followUser(userId)},
      });
    }
  };
}
