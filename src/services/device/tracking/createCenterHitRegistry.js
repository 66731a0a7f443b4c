import {EventEmitter} from 'eventemitter3';
import {MathUtils, Quaternion, Ray, Vector3} from 'three';

// iOS also reports hits on the unbounded extension of a plane, where nothing need be.
const SOURCES_BY_TYPE = {
  ExistingPlaneUsingExtent: 'plane',
  DepthPoint: 'depth',
  FeaturePoint: 'feature',
};
// A hit that is further from the centre ray may be on another object.
const MAX_HIT_ANGLE_RADIANS = MathUtils.degToRad(1.5);

function getCenterRay({position, quaternion}, {left, right, top, bottom}) {
  const direction = new Vector3((left + right) / 2, (top + bottom) / 2, -1)
    .normalize()
    .applyQuaternion(new Quaternion(...quaternion));
  return new Ray(new Vector3(...position), direction);
}

/**
 * Viro repeats its hit test only after a move of 1 mm or 0.16° within one frame, so
 * slow aiming leaves `hits` behind. Moves them onto `ray`, or omits them if too far.
 */
function projectHitsOntoRay(hits, ray) {
  const getAngle = point =>
    point.clone().sub(ray.origin).angleTo(ray.direction);
  return hits
    .filter(({point}) => getAngle(point) < MAX_HIT_ANGLE_RADIANS)
    .map(({source, point}) => ({
      source,
      point: ray.closestPointToPoint(point, new Vector3()).toArray(),
    }));
}

/**
 * Reports what lies under the centre of the screen, for the pose in the tracking state
 * `reader`. Viro runs that hit test while the scene has a handler, so `getHandler`
 * gives one only if watched.
 */
export function createCenterHitRegistry(reader) {
  const events = new EventEmitter();

  function handleHitTest({hitTestResults}) {
    const hits = hitTestResults
      .filter(({type}) => type in SOURCES_BY_TYPE)
      .map(({type, transform}) => ({
        source: SOURCES_BY_TYPE[type],
        point: new Vector3(...transform.position),
      }));
    events.emit('hits', hits);
  }

  /** Calls `listener` with `{source, point}[]`. Returns the function that stops it. */
  function watchCenterHits(listener) {
    let latestHits = [];

    function reportHits() {
      const pose = reader.getPose();
      const projection = reader.getProjection();
      listener(
        pose && projection
          ? projectHitsOntoRay(latestHits, getCenterRay(pose, projection))
          : [],
      );
    }

    function replaceHits(hits) {
      latestHits = hits;
      reportHits();
    }

    const unsubscribeFromPose = reader.subscribe('pose', reportHits);
    events.on('hits', replaceHits).emit('handlerChange');
    return () => {
      unsubscribeFromPose();
      events.off('hits', replaceHits).emit('handlerChange');
    };
  }

  return {
    getHandler: () =>
      events.listenerCount('hits') > 0 ? handleHitTest : undefined,
    subscribe(listener) {
      events.on('handlerChange', listener);
      return () => events.off('handlerChange', listener);
    },
    watchCenterHits,
  };
}
