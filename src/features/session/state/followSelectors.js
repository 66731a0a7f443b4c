import {selectParticipants, selectPresence} from './sessionSlice';

/**
 * The id of the participant whose view `userId` sees: their own, or that at the end of
 * their chain of Follow. This user has no presence, so a chain that reaches them ends.
 */
export function selectLeaderUserId(state, userId) {
  const userIds = [];
  let nextUserId = userId;
  while (nextUserId && !userIds.includes(nextUserId)) {
    userIds.push(nextUserId);
    nextUserId = selectPresence(state, nextUserId)?.followedUserId;
  }
  return userIds.at(-1) ?? null;
}

/** The number of present participants who see the view of this user, `ownUserId`. */
export function selectFollowerCount(state, ownUserId) {
  return selectParticipants(state).filter(
    ({userId}) =>
      selectPresence(state, userId)?.isAway === false &&
      selectLeaderUserId(state, userId) === ownUserId,
  ).length;
}
