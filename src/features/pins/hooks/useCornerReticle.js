import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {TremorFilter} from '../../../engine/pins';
import {getPointDistance} from '../../../engine/room';
import {useServices} from '../../../services';
import {
  createLineAnnotation,
  createRoomAnchor,
  formatEstimate,
  useReticle,
  useRoomDraft,
} from '../../inspection';
import {selectUnits} from '../../preferences';

// The second tap of a double tap lands this near the first.
const DOUBLE_TAP_RADIUS_METERS = 0.03;

/** The line from the first corner to the reticle, with its length. */
function createAimingDraft([start], reticlePoint, units) {
  const label =
    start && reticlePoint
      ? formatEstimate(getPointDistance(start, reticlePoint), units)
      : undefined;
  const anchors = [start, reticlePoint].filter(Boolean).map(createRoomAnchor);
  return {
    annotations: start ? [createLineAnnotation(anchors, {label})] : [],
    reticleStatus: reticlePoint ? 'found' : 'searching',
  };
}

/** Both corners, numbered as in the hint photo. */
function createPairDraft(cornerPoints) {
  const anchors = cornerPoints.map(createRoomAnchor);
  const numbers = anchors.map((anchor, index) =>
    createLineAnnotation([anchor], {label: `${index + 1}`}),
  );
  return {
    annotations: [createLineAnnotation(anchors), ...numbers],
    reticleStatus: null,
  };
}

/** Draws `cornerPoints`. Until there are two, it draws the reticle too. */
export function useCornerMarks(cornerPoints, reticlePoint) {
  const units = useSelector(selectUnits);
  useRoomDraft(
    useMemo(
      () =>
        cornerPoints.length < 2
          ? createAimingDraft(cornerPoints, reticlePoint, units)
          : createPairDraft(cornerPoints),
      [cornerPoints, reticlePoint, units],
    ),
  );
}

/**
 * Draws the reticle and the `cornerPoints` marked so far. `readCorner()` returns the
 * aimed world point without hand tremor, or null without a surface or on a double tap.
 */
export function useCornerReticle(scene, cornerPoints) {
  const {tracking} = useServices();
  const {point: reticlePoint, readPoint} = useReticle(scene);
  const [filter] = useState(() => new TremorFilter());
  useCornerMarks(cornerPoints, reticlePoint);

  function samplePoint() {
    const point = readPoint();
    if (point) {
      filter.addSample(point, Date.now());
    }
    return point;
  }

  const handlePose = useEffectEvent(samplePoint);
  useEffect(() => tracking.subscribe('pose', () => handlePose()), [tracking]);

  function readCorner() {
    if (!samplePoint()) {
      return null;
    }
    const point = filter.getSteadyPoint(scene.getEyePoint().toArray());
    const isDoubleTap = cornerPoints.some(
      corner => getPointDistance(corner, point) < DOUBLE_TAP_RADIUS_METERS,
    );
    return isDoubleTap ? null : point;
  }

  return {hasSurface: reticlePoint !== null, readCorner};
}
