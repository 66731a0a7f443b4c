import {useSelector} from 'react-redux';

import {useServices} from '../../../services';
import {useAnnotationSubscriber} from '../hooks/annotationHooks';
import {useDraftPublisher, useDraftSubscriber} from '../hooks/draftHooks';
import {useFloorLimit} from '../hooks/useFloorLimit';
import {useFollowedViewpoint} from '../hooks/useFollowedViewpoint';
import {useInvitationToast} from '../hooks/useInvitationToast';
import {usePoseMessageCache} from '../hooks/usePoseMessageCache';
import {usePoseMessageSender} from '../hooks/usePoseMessageSender';
import {selectIsShowingSession} from '../state/layoutSelectors';
import {
  selectMembership,
  selectParticipants,
  selectRemoteSelections,
  selectSessionRole,
} from '../state/sessionSlice';
import {ParticipantMarkers} from './ParticipantMarkers';
import {SelectionMarker} from './SelectionMarker';

/**
 * Connects `scene` to a session and draws the others over it. `onFollow` must
 * switch to the 3D view, where the camera can be moved.
 */
export function SessionLayer({scene, onFollow}) {
  const sessionId = useSelector(selectMembership)?.sessionId;
  const isShowingSession = useSelector(selectIsShowingSession);
  return isShowingSession ? (
    <ConnectedLayer key={sessionId} scene={scene} onFollow={onFollow} />
  ) : null;
}

function ConnectedLayer({scene, onFollow}) {
  const {user} = useServices();
  const isHosting = useSelector(selectSessionRole) === 'host';
  const participants = useSelector(selectParticipants);
  const selections = useSelector(selectRemoteSelections);
  const showInvitation = useInvitationToast(onFollow);
  const poseMessageCache = usePoseMessageCache(scene, showInvitation);
  usePoseMessageSender(scene);
  useFollowedViewpoint(scene, poseMessageCache);
  useAnnotationSubscriber();
  useDraftPublisher(scene, {isEnabled: isHosting});
  useDraftSubscriber(scene, {isEnabled: !isHosting});
  useFloorLimit(scene, {isEnabled: !isHosting});

  return (
    <>
      {selections.map(selection => (
        <SelectionMarker
          key={`${selection.participant.userId}:${selection.modelId}`}
          scene={scene}
          selection={selection}
        />
      ))}
      {participants
        .filter(({userId}) => userId !== user.id)
        .map(participant => (
          <ParticipantMarkers
            key={participant.userId}
            scene={scene}
            poseMessageCache={poseMessageCache}
            participant={participant}
          />
        ))}
    </>
  );
}
