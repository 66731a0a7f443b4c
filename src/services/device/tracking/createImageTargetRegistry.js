import {ViroARTrackingTargets} from '@reactvision/react-viro';
import {convertImageAnchor} from './viroPayloads';

/** Holds the image targets for which the scene mounts a ViroARImageMarker. */
export function createImageTargetRegistry() {
  const subscribers = new Set();
  let targets = [];
  let createdCount = 0;

  function setTargets(nextTargets) {
    targets = nextTargets;
    subscribers.forEach(subscriber => subscriber());
  }

  /**
   * Calls `listener({position, quaternion})` whenever the image is seen: its
   * centre, with +X right, +Y out of the image and +Z toward its bottom edge.
   */
  function watchImageTarget({uri, widthMeters}, listener) {
    const name = `target-${++createdCount}`;
    ViroARTrackingTargets.createTargets({
      [name]: {source: {uri}, orientation: 'Up', physicalWidth: widthMeters},
    });
    function handleAnchor(anchor) {
      const pose = convertImageAnchor(anchor);
      if (pose) {
        listener(pose);
      }
    }
    // Append only: iOS can crash when it removes a child inserted mid-list.
    setTargets([...targets, {name, handleAnchor}]);
    return () => {
      setTargets(targets.filter(target => target.name !== name));
      ViroARTrackingTargets.deleteTarget(name);
    };
  }

  return {
    watchImageTarget,
    getTargets: () => targets,
    subscribe(subscriber) {
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },
  };
}
