import {useSelector} from 'react-redux';

import {useServices} from '../../../services';
import {useFollowedViewpoint} from '../hooks/useFollowedViewpoint';
import {usePoseSender} from '../hooks/usePoseSender';
import {useRemotePoses} from '../hooks/useRemotePoses';
import {selectIsShowingSession} from '../state/layoutSelectors';
import {selectMembership, selectParticipants} from '../state/sessionSlice';
import {ParticipantMarkers} from './ParticipantMarkers';

/** Exchanges poses with a session and draws the others over `scene`. */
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
  const remotePoses = useRemotePoses(scene, sessionId);
  usePoseSender(scene, sessionId);
  useFollowedViewpoint(scene, remotePoses);

  return participants
    .filter(({userId}) => userId !== user.id)
    .map(participant => (
      <ParticipantMarkers
        key={participant.userId}
        scene={scene}
        remotePoses={remotePoses}
        participant={participant}
      />
    ));
}
