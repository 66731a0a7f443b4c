import {useDispatch, useSelector} from 'react-redux';
import {useFrameValue, useHasTimedOut} from '../../../components';
import {
  findSurroundingsConflict,
  measureCornerSurroundings,
} from '../../../engine/pins';
import {useServices} from '../../../services';
import {DOUBLE_TAP_TIMEOUT_MS} from '../../../theme';
import {formatRoomLength, worldFrameLost} from '../../inspection';
import {anchorFound, originChanged, selectFoundAnchor} from '../../models';
import {selectUnits} from '../../preferences';
import {useCornerMarks} from '../hooks/useCornerReticle';
import {selectSpaceAnchor} from '../pinSelectors';
import {CornerPanel} from './CornerPanel';
import {PinPhoto} from './PinPhoto';

/** A warning if two CornerSurroundings contradict each other. Otherwise null. */
function describeConflict(pinned, marked, units) {
  const formatHeight = ({heightMeters}) =>
    formatRoomLength(heightMeters, units);
  switch (pinned && findSurroundingsConflict(pinned, marked)) {
    case 'height':
      return `These are ${formatHeight(marked)} above the floor, but yours were ${formatHeight(pinned)}.`;
    case 'side':
      return 'This looks like the table’s opposite edge, or the corners are swapped.';
    default:
      return null;
  }
}

/**
 * Asks whether the marked `corners` have restored the space correctly. No check can
 * tell them from every other pair at the same distance.
 */
export function CornerConfirmation({scene, corners, onClose}) {
  const dispatch = useDispatch();
  const {haptics} = useServices();
  const units = useSelector(selectUnits);
  const foundAnchor = useSelector(selectFoundAnchor);
  const pinnedSurroundings = useSelector(selectSpaceAnchor)?.surroundings;
  const planes = useFrameValue(scene, () => scene.getPlanes());
  // The panel opens under the finger, and a second tap on Mark corner must not answer it.
  const disabled = !useHasTimedOut(DOUBLE_TAP_TIMEOUT_MS);
  const warning = describeConflict(
    pinnedSurroundings,
    measureCornerSurroundings(corners, planes),
    units,
  );
  useCornerMarks(corners, null);

  function confirmCorners() {
    dispatch(anchorFound({...foundAnchor, unconfirmedCorners: undefined}));
    haptics.playSuccess();
    onClose();
  }

  // Other corners misplace the room's marks as well as the models.
  function restartSearch() {
    dispatch(worldFrameLost());
    dispatch(originChanged(null));
    onClose();
  }

  const markAction = {title: 'Mark again', disabled, onPress: restartSearch};
  const keepAction = {disabled, onPress: confirmCorners};
  return (
    <CornerPanel
      title={warning ? 'Check the corners' : 'Is it in the right place?'}
      message="Compare the marked corners with those in the photo."
      errorMessage={warning}
      leading={<PinPhoto />}
      actions={
        warning
          ? [{...keepAction, title: 'Keep it here'}, markAction]
          : [markAction, {...keepAction, title: 'Looks right'}]
      }
    />
  );
}
