import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {RailButton, useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {selectIsSpacePinned, selectSpaceAnchor} from '../pinSelectors';
import {pinSpace, unpinSpace} from '../pinThunks';
import {ExistingPinDialog, LowDetailDialog} from './PinDialogs';

/** Pins, replaces and unpins. Mount it only for the user's own space, once placed. */
export function PinButton({scene, onUseCorners}) {
  const {haptics} = useServices();
  const dispatch = useDispatch();
  const showToast = useToast();
  const hasPin = useSelector(selectSpaceAnchor) !== null;
  const isSpacePinned = useSelector(selectIsSpacePinned);
  const [isActionInFlight, setIsActionInFlight] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [lowDetailRating, setLowDetailRating] = useState(null);

  async function runAction(action) {
    setIsConfirming(false);
    setIsActionInFlight(true);
    try {
      await action();
    } catch (error) {
      showToast({
        message: getErrorMessage(error),
        tone: 'error',
        // A blank surface is often not detected at all.
        action:
          error.code === 'pin/no-surface'
            ? {title: 'Use corners', onPress: onUseCorners}
            : undefined,
      });
    }
    setIsActionInFlight(false);
  }

  async function createPin() {
    showToast({message: 'Hold still…', icon: 'camera-outline'});
    const detailRating = await dispatch(pinSpace(scene.getPlanes()));
    if (detailRating === 'good') {
      haptics.playSuccess();
      showToast({
        message: 'Pinned. It will reappear here next time.',
        tone: 'positive',
        icon: 'pin',
      });
    } else {
      showToast(null);
      setLowDetailRating(detailRating);
    }
  }

  function startCornerPin() {
    setIsConfirming(false);
    setLowDetailRating(null);
    onUseCorners();
  }

  async function removePin() {
    await dispatch(unpinSpace());
    showToast({message: 'Pin removed.', icon: 'pin-off-outline'});
  }

  return (
    <>
      <RailButton
        icon={hasPin ? 'pin' : 'pin-outline'}
        title="Pin"
        isSelected={isSpacePinned}
        aria-busy={isActionInFlight}
        disabled={isActionInFlight}
        onPress={() => (hasPin ? setIsConfirming(true) : runAction(createPin))}
      />
      {isConfirming && (
        <ExistingPinDialog
          onReplace={() => runAction(createPin)}
          onUseCorners={startCornerPin}
          onUnpin={() => runAction(removePin)}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {lowDetailRating && (
        <LowDetailDialog
          detailRating={lowDetailRating}
          onUseCorners={startCornerPin}
          onClose={() => setLowDetailRating(null)}
        />
      )}
    </>
  );
}
