import {useEffectEvent, useLayoutEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {RailButton, useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {
  selectIsSpacePinned,
  selectSpaceAnchor,
  selectUnconfirmedCorners,
} from '../pinSelectors';
import {pinSpace, unpinSpace} from '../pinThunks';
import {ExistingPinDialog, LowDetailDialog} from './PinDialogs';

/**
 * Pins, replaces and unpins. Mount it only for the user's own space, once placed.
 * `onUseCorners` opens CornerPinPanel, which also confirms a restored corner pin.
 */
export function PinButton({scene, onUseCorners}) {
  const {haptics} = useServices();
  const dispatch = useDispatch();
  const showToast = useToast();
  const hasPin = useSelector(selectSpaceAnchor) !== null;
  const isSpacePinned = useSelector(selectIsSpacePinned);
  const [isActionInFlight, setIsActionInFlight] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [lowDetailRating, setLowDetailRating] = useState(null);
  const isUnconfirmed = Boolean(useSelector(selectUnconfirmedCorners));

  const openCornerPanel = useEffectEvent(onUseCorners);
  useLayoutEffect(() => {
    if (isUnconfirmed) {
      openCornerPanel();
    }
  }, [isUnconfirmed]);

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

  function handlePress() {
    if (isUnconfirmed) {
      onUseCorners();
    } else if (hasPin) {
      setIsConfirming(true);
    } else {
      runAction(createPin);
    }
  }

  return (
    <>
      <RailButton
        icon={hasPin ? 'pin' : 'pin-outline'}
        title="Pin"
        isSelected={isSpacePinned}
        aria-busy={isActionInFlight}
        disabled={isActionInFlight}
        onPress={handlePress}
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
