import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {TouchBlocker, useToast} from '../../../components';
import {findCornerProblem, MIN_CORNER_SPAN_METERS} from '../../../engine/pins';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {formatRoomLength} from '../../inspection';
import {selectUnits} from '../../preferences';
import {useCornerReticle} from '../hooks/useCornerReticle';
import {selectUnconfirmedCorners} from '../pinSelectors';
import {pinSpaceToCorners} from '../pinThunks';
import {CornerConfirmation} from './CornerConfirmation';
import {CornerPanel, NO_SURFACE_MESSAGE, UNDO_LABELS} from './CornerPanel';

const STEPS = [
  {
    title: 'Aim at a corner',
    message: '1 of 3 · One that stays put, such as a desk’s',
  },
  {
    title: 'Aim at a second corner',
    message: '2 of 3 · The further apart, the more exact',
  },
  {
    title: 'Photograph both corners',
    message: '3 of 3 · Step back until both are in view',
  },
];

function describeProblem(problem, units) {
  const span = formatRoomLength(MIN_CORNER_SPAN_METERS, units);
  return problem === 'stacked'
    ? `These are one above the other. Choose a corner at least ${span} to the side.`
    : `These are too close together. Choose a corner at least ${span} away.`;
}

/** Pins the space to two corners that the user marks. */
function CornerPinSteps({scene, onClose}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const {haptics} = useServices();
  const units = useSelector(selectUnits);
  const [points, setPoints] = useState([]);
  const [errorMessage, setErrorMessage] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const {hasSurface, readCorner} = useCornerReticle(scene, points);
  const isAiming = points.length < 2;

  function changePoints(nextPoints) {
    setPoints(nextPoints);
    setErrorMessage(null);
    haptics.playSelection();
  }

  function markCorner() {
    const point = readCorner();
    if (!point) {
      return;
    }
    const nextPoints = [...points, point];
    const problem = nextPoints.length === 2 && findCornerProblem(nextPoints);
    if (problem) {
      setErrorMessage(describeProblem(problem, units));
    } else {
      changePoints(nextPoints);
    }
  }

  async function savePin() {
    setErrorMessage(null);
    setIsSaving(true);
    try {
      await dispatch(pinSpaceToCorners(points, scene.getPlanes()));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setIsSaving(false);
      return;
    }
    haptics.playSuccess();
    showToast({
      message: 'Pinned. Mark the same corners next time.',
      tone: 'positive',
      icon: 'pin',
    });
    onClose();
  }

  const photoTitle = isSaving ? 'Hold still…' : 'Take photo';
  const {title, message} = STEPS[points.length];
  return (
    <CornerPanel
      title={title}
      message={isAiming && !hasSurface ? NO_SURFACE_MESSAGE : message}
      errorMessage={errorMessage}
      actions={[
        {title: 'Cancel', disabled: isSaving, onPress: onClose},
        {
          ...UNDO_LABELS,
          disabled: isSaving || points.length === 0,
          onPress: () => changePoints(points.slice(0, -1)),
        },
        isAiming
          ? {title: 'Mark corner', disabled: !hasSurface, onPress: markCorner}
          : {title: photoTitle, disabled: isSaving, onPress: savePin},
      ]}>
      {!isAiming && <TouchBlocker />}
    </CornerPanel>
  );
}

/** Confirms a restored corner pin, or else creates one. It closes in the 3D view. */
export function CornerPinPanel({scene, viewMode, onClose}) {
  const corners = useSelector(selectUnconfirmedCorners);

  useEffect(() => {
    if (viewMode !== 'ar') {
      onClose();
    }
  }, [onClose, viewMode]);

  return corners ? (
    <CornerConfirmation scene={scene} corners={corners} onClose={onClose} />
  ) : (
    <CornerPinSteps scene={scene} onClose={onClose} />
  );
}
