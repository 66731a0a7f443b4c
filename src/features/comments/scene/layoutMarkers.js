import {Vector3} from 'three';

import {TOUCH_TARGET_SIZE} from '../../../theme';
import {layoutLabels} from '../../inspection';

// Lengths are viewport points.
const JOIN_DISTANCE = 32;
// Larger, so that hand tremor does not make a cluster split and join in turn.
const SPLIT_DISTANCE = 44;
// A marker could hide much of a smaller model, or take the touch that drags it.
const MAX_SMALL_MODEL_RADIUS = 80;
// A point on a cut face lies in the section plane, apart from rounding.
const SECTION_TOLERANCE_METERS = 1e-4;
// In order of preference. Rows and columns count marker sizes, as in layoutLabels.
const SLOTS = [1.15, 2, 3].flatMap(rowDistance =>
  [-rowDistance, rowDistance].flatMap(row =>
    [-1, 1].map(column => ({row, column})),
  ),
);

/**
 * The marker of one thread, or of several that are close together on screen.
 *
 * @typedef {object} Marker
 * @property {string} key
 * @property {string} modelId
 * @property {Thread[]} threads Oldest first.
 * @property {number} x With `y`, the first thread's point, where the leader line ends.
 * @property {number} left With `top`, the corner of the touch target.
 */

function createSquare({x, y}, radius) {
  return {
    left: x - radius,
    top: y - radius,
    right: x + radius,
    bottom: y + radius,
  };
}

function listSmallModelBounds(scene) {
  const worldUpVector = new Vector3(0, 1, 0).applyQuaternion(
    scene.getCamera().quaternion,
  );
  return scene.getModelIds().flatMap(modelId => {
    const sphere = scene.getModelSphere(modelId);
    const center = scene.projectPoint(sphere.center);
    const top = scene.projectPoint(
      sphere.center.clone().addScaledVector(worldUpVector, sphere.radius),
    );
    const radius = Math.max(center.y - top.y, TOUCH_TARGET_SIZE / 2);
    return center.isVisible && radius <= MAX_SMALL_MODEL_RADIUS
      ? [createSquare(center, radius)]
      : [];
  });
}

/** A line to a point that a section has removed would seem to mark the part behind it. */
function isCutAway(scene, modelId, worldPoint) {
  const model = scene.getBatchedModel(modelId);
  if (!model.sectionPlane) {
    return false;
  }
  const modelPoint = model.worldToLocal(worldPoint.clone());
  return (
    model.sectionPlane.distanceToPoint(modelPoint) < -SECTION_TOLERANCE_METERS
  );
}

function clusterThreads(scene, {modelId, threads}, previousMarkers) {
  const clusters = [];
  for (const thread of threads) {
    const {partId, partPoint} = thread;
    const worldPoint = scene.getPartWorldPoint({modelId, partId, partPoint});
    const point = worldPoint && scene.projectPoint(worldPoint);
    if (!point?.isVisible || isCutAway(scene, modelId, worldPoint)) {
      continue;
    }
    const previousKey = previousMarkers.find(
      marker => marker.modelId === modelId && marker.threads.includes(thread),
    )?.key;
    const cluster = clusters.find(
      ({key, x, y}) =>
        Math.hypot(point.x - x, point.y - y) <
        (key === previousKey ? SPLIT_DISTANCE : JOIN_DISTANCE),
    );
    if (cluster) {
      cluster.threads.push(thread);
    } else {
      clusters.push({
        key: `${modelId}/${thread.id}`,
        modelId,
        threads: [thread],
        x: point.x,
        y: point.y,
        width: TOUCH_TARGET_SIZE,
        height: TOUCH_TARGET_SIZE,
      });
    }
  }
  return clusters;
}

/**
 * Returns the Markers of `markedModels`, each `{modelId, threads}`, in the present frame
 * of `scene`. None covers another, a marked point, a small model or any of `controlBounds`.
 */
export function layoutMarkers(
  scene,
  markedModels,
  {controlBounds, previousMarkers},
) {
  const clusters = markedModels.flatMap(model =>
    clusterThreads(scene, model, previousMarkers),
  );
  return layoutLabels(clusters, {
    area: scene.getUncoveredArea(),
    obstacles: [
      ...controlBounds,
      ...listSmallModelBounds(scene),
      ...clusters.map(cluster => createSquare(cluster, 0)),
    ],
    previousLayout: previousMarkers,
    slots: SLOTS,
  });
}
