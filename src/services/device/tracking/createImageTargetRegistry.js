import {ViroARTrackingTargets} from '@reactvision/react-viro';
import {partition} from 'es-toolkit';
import {convertImageAnchor} from './viroPayloads';

/**
 * Holds the image targets for which the scene mounts a ViroARImageMarker. Viro
 * cannot remove an image from a running session, and reports a photo that was
 * registered twice under either copy. So each photo has one target and one
 * marker until the session ends.
 */
export function createImageTargetRegistry() {
  const subscribers = new Set();
  let targets = [];
  let createdCount = 0;

  function setTargets(nextTargets) {
    targets = nextTargets;
    subscribers.forEach(subscriber => subscriber());
  }

  function createTarget({uri, widthMeters}) {
    const name = `target-${++createdCount}`;
    const listeners = new Set();
    ViroARTrackingTargets.createTargets({
      [name]: {source: {uri}, orientation: 'Up', physicalWidth: widthMeters},
    });
    function handleAnchor(anchor) {
      const pose = convertImageAnchor(anchor);
      if (pose) {
        listeners.forEach(listener => listener(pose));
      }
    }
    const target = {name, uri, listeners, handleAnchor};
    // Append only: iOS can crash when it removes a child inserted mid-list.
    setTargets([...targets, target]);
    return target;
  }

  /**
   * Calls `listener({position, quaternion})` whenever `photo`, which is
   * `{uri, widthMeters}`, is seen: its centre, with +X right, +Y out of the image
   * and +Z toward its bottom edge.
   */
  function watchImageTarget(photo, listener) {
    const {listeners} =
      targets.find(target => target.uri === photo.uri) ?? createTarget(photo);
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  /** For the end of a session. Watched targets carry over to the next one. */
  function deleteUnwatchedTargets() {
    const [watchedTargets, unwatchedTargets] = partition(
      targets,
      target => target.listeners.size > 0,
    );
    unwatchedTargets.forEach(({name}) =>
      ViroARTrackingTargets.deleteTarget(name),
    );
    setTargets(watchedTargets);
  }

  return {
    watchImageTarget,
    deleteUnwatchedTargets,
    getTargets: () => targets,
    subscribe(subscriber) {
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },
  };
}
