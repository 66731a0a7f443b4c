import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button, TouchBlocker} from '../../../components';
import {
  findCornerMismatch,
  findCornerOrder,
  getCornerDistance,
  getCornerPose,
  measureCornerPair,
} from '../../../engine/pins';
import {useServices} from '../../../services';
import {spacing} from '../../../theme';
import {formatRoomLength, selectWorldFrameNumber} from '../../inspection';
import {attachToAnchor} from '../../models';
import {selectUnits} from '../../preferences';
import {useCornerReticle} from '../hooks/useCornerReticle';
import {selectSpaceAnchor, selectSpaceAnchorData} from '../pinSelectors';
import {CornerPanel, NO_SURFACE_MESSAGE, UNDO_LABELS} from './CornerPanel';
import {CornerOrderDialog} from './PinDialogs';
import {PinPhoto} from './PinPhoto';

const formatDistance = (cornerPair, units) =>
  formatRoomLength(getCornerDistance(cornerPair), units);

function describeMismatch({mismatch, pinnedPair, markedPair, units}) {
  return mismatch === 'height'
    ? 'Their heights don’t match your corners’. Try again, or undo.'
    : `These are ${formatDistance(markedPair, units)} apart, but yours were ${formatDistance(pinnedPair, units)}. Try again, or undo.`;
}

/** Returns a function that positions the space by its two corners, in the pinned order. */
function useCornerAttachment() {
  const dispatch = useDispatch();
  const {haptics} = useServices();
  const anchorData = useSelector(selectSpaceAnchorData);
  return worldPoints => {
    const pose = getCornerPose(worldPoints);
    dispatch(
      attachToAnchor({anchorData, pose, unconfirmedCorners: worldPoints}),
    );
    haptics.playSelection();
  };
}

function CornerSteps({scene, anchor, children}) {
  const {haptics} = useServices();
  const units = useSelector(selectUnits);
  const attachToCorners = useCornerAttachment();
  // Holds both corners only while the user confirms their order.
  const [points, setPoints] = useState([]);
  const [errorMessage, setErrorMessage] = useState(null);
  const {hasSurface, readCorner} = useCornerReticle(scene, points);
  const pinnedPair = anchor.cornerPair;
  const [firstPoint, secondPoint] = points;

  function checkSecondCorner(point) {
    const markedPair = measureCornerPair(
      [firstPoint, point],
      scene.getEyePoint().toArray(),
    );
    const mismatch = findCornerMismatch(pinnedPair, markedPair);
    const order = findCornerOrder(pinnedPair, markedPair);
    if (mismatch) {
      setErrorMessage(
        describeMismatch({mismatch, pinnedPair, markedPair, units}),
      );
    } else if (order === 'unknown') {
      setPoints([firstPoint, point]);
    } else {
      attachToCorners(
        order === 'same' ? [firstPoint, point] : [point, firstPoint],
      );
    }
  }

  function markCorner() {
    const point = readCorner();
    if (!point) {
      return;
    }
    setErrorMessage(null);
    if (firstPoint) {
      checkSecondCorner(point);
    } else {
      setPoints([point]);
      haptics.playSelection();
    }
  }

  function undoCorner() {
    setPoints(points.slice(0, -1));
    setErrorMessage(null);
  }

  const stepTitle = `Aim at corner ${firstPoint ? 2 : 1}`;
  const message = firstPoint
    ? `It is ${formatDistance(pinnedPair, units)} from corner 1.`
    : 'Mark the two corners that you pinned, and the model returns.';
  return (
    <CornerPanel
      title={errorMessage ? 'Not the same corners' : stepTitle}
      message={hasSurface ? message : NO_SURFACE_MESSAGE}
      errorMessage={errorMessage}
      leading={<PinPhoto />}
      actions={[
        {...UNDO_LABELS, disabled: !firstPoint, onPress: undoCorner},
        {title: 'Mark corner', disabled: !hasSurface, onPress: markCorner},
      ]}>
      {children}
      {secondPoint && (
        <CornerOrderDialog
          onKeep={() => attachToCorners(points)}
          onSwap={() => attachToCorners([secondPoint, firstPoint])}
          onClose={undoCorner}
        />
      )}
    </CornerPanel>
  );
}

/** Restores a corner pin, during the `search` of `usePinSearch`. */
export function CornerSearchPanel({scene, search, onViewIn3d}) {
  const anchor = useSelector(selectSpaceAnchor);
  // A marked corner is valid only in its world frame.
  const worldFrameNumber = useSelector(selectWorldFrameNumber);
  const linkProps = {variant: 'plain', isCompact: true, style: styles.link};
  return (
    <CornerSteps
      key={`${anchor.id}/${worldFrameNumber}`}
      scene={scene}
      anchor={anchor}>
      <View style={styles.links}>
        <Button title="View in 3D" onPress={onViewIn3d} {...linkProps} />
        <Button
          title="Place manually"
          onPress={search.chooseManualPlacement}
          {...linkProps}
        />
        <TouchBlocker />
      </View>
    </CornerSteps>
  );
}

const styles = StyleSheet.create({
  // Their touch targets are taller than their text, and need no further spacing.
  links: {flexDirection: 'row', marginVertical: -spacing.sm},
  link: {flexGrow: 1, flexShrink: 1},
});
