import {useSelector} from 'react-redux';

import {useServices} from '../../../services';
import {useFollowedViewpoint} from '../hooks/useFollowedViewpoint';
import {usePoseMessageSender} from '../hooks/usePoseMessageSender';
import {usePoseMessageCache} from '../hooks/usePoseMessageCache';
import {selectIsShowingSession} from '../state/layoutSelectors';
import {selectMembership, selectParticipants} from '../state/sessionSlice';
import {ParticipantMarkers} from './ParticipantMarkers';

/** Exchanges pose messages with a session and draws the others over `scene`. */
export function SessionLayer({scene}) {
  const sessionId = useSelector(selectMembership)?.sessionId;
  const isShowingSession = useSelector(selectIsShowingSession);
  return isShowingSession ? (
    <ConnectedLayer key={sessionId} scene={scene} sessionId={sessionId} />
  ) : null;
}

function ConnectedLayer({scene, sessionId}) {
  const {user} = useServices();
  const participants = useSelector(selectParticipants);
  const poseMessageCache = usePoseMessageCache(scene, sessionId);
  usePoseMessageSender(scene, sessionId);
  useFollowedViewpoint(scene, poseMessageCache);

  return participants
    .filter(({userId}) => userId !== user.id)
    .map(participant => (
      <ParticipantMarkers
        key={participant.userId}
        scene={scene}
        poseMessageCache={poseMessageCache}
        participant={participant}
      />
    ));
}
