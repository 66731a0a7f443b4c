import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

import {Sheet} from '../../../components';
import {formatRemainingTime} from '../formatRemainingTime';
import {selectIsSummaryOpen, selectMembership} from '../state/sessionSlice';
import {SummarySheet} from '../summary/SummarySheet';
import {SessionDetails} from './SessionDetails';
import {SessionStart} from './SessionStart';

const COUNTDOWN_INTERVAL_MS = 15_000;

/** `onFollow` must switch to the 3D view, where the camera can be moved. */
export function SessionSheet({onClose, onFollow}) {
  const membership = useSelector(selectMembership);
  const isSummaryOpen = useSelector(selectIsSummaryOpen);
  if (isSummaryOpen) {
    return <SummarySheet onClose={onClose} />;
  }

  function handleFollow() {
    onFollow();
    onClose();
  }

  return (
    <Sheet
      title="Session"
      detail={membership && <Countdown expiresAt={membership.expiresAt} />}
      onClose={onClose}>
      {membership ? (
        <SessionDetails code={membership.code} onFollow={handleFollow} />
      ) : (
        <SessionStart onJoined={onClose} />
      )}
    </Sheet>
  );
}

function Countdown({expiresAt}) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(
      () => setNowMs(Date.now()),
      COUNTDOWN_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);
  return formatRemainingTime(expiresAt - nowMs);
}
