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

function createDraft(cornerPoints, reticlePoint, units) {
  const [start, end = reticlePoint] = cornerPoints;
  const label =
    start && end
      ? formatEstimate(getPointDistance(start, end), units)
      : undefined;
  const anchors = [start, end].filter(Boolean).map(createRoomAnchor);
  const reticleStatus = reticlePoint ? 'found' : 'searching';
  return {
    annotations: start ? [createLineAnnotation(anchors, {label})] : [],
    reticleStatus: cornerPoints.length < 2 ? reticleStatus : null,
  };
}

/** Draws `cornerPoints` and their distance. Until there are two, it draws the reticle too. */
export function useCornerMarks(cornerPoints, reticlePoint) {
  const units = useSelector(selectUnits);
  useRoomDraft(
    useMemo(
      () => createDraft(cornerPoints, reticlePoint, units),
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
