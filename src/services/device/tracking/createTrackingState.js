import {EventEmitter} from 'eventemitter3';

const INITIAL_VALUES = {
  status: 'initializing',
  pose: null,
  projection: null,
  planes: [],
};

/**
 * Holds the observable half of the tracking interface, outside React because
 * the pose changes on every frame. The world frame is in metres with Y up.
 *
 * - status: initializing | normal | tooDark | tooFast | lowDetail | lost, or
 *   unavailable if the camera did not start
 * - pose: `{position, quaternion}` of the camera, the last reliable one. A change
 *   to null means that the world frame has restarted
 * - projection: `{left, right, top, bottom}` of the frustum at unit distance
 * - planes: `{id, kind, orientation, center, normal, outline}[]`, where `kind` is
 *   floor | table | wall | ceiling
 */
export function createTrackingState() {
  const values = {...INITIAL_VALUES};
  const events = new EventEmitter();

  function publishValue(topic, value) {
    if (values[topic] === value) {
      return;
    }
    values[topic] = value;
    events.emit(topic, value);
  }

  function resetValues() {
    for (const [topic, value] of Object.entries(INITIAL_VALUES)) {
      publishValue(topic, value);
    }
  }

  const reader = {
    getStatus: () => values.status,
    getPose: () => values.pose,
    getProjection: () => values.projection,
    getPlanes: () => values.planes,
    subscribe(topic, listener) {
      events.on(topic, listener);
      return () => {
        events.off(topic, listener);
      };
    },
  };

  return {reader, publishValue, resetValues};
}
