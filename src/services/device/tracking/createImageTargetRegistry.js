import {ViroARTrackingTargets} from '@reactvision/react-viro';
import {partition} from 'es-toolkit';
import {EventEmitter} from 'eventemitter3';
import {convertImageAnchor} from './viroPayloads';

/**
 * Holds the image targets for which the scene mounts a ViroARImageMarker. Viro
 * cannot remove an image from a running session, and reports a photo that was
 * registered twice under either copy. So each photo has one target and one
 * marker until the session ends.
 */
export function createImageTargetRegistry() {
  // Emits 'change' for the list, and each target's name with its poses.
  const events = new EventEmitter();
  let targets = [];
  let createdCount = 0;

  function addListener(eventName, listener) {
    events.on(eventName, listener);
    return () => {
      events.off(eventName, listener);
    };
  }

  function setTargets(nextTargets) {
    targets = nextTargets;
    events.emit('change');
  }

  function createTarget({uri, widthMeters}) {
    const name = `target-${++createdCount}`;
    ViroARTrackingTargets.createTargets({
      [name]: {source: {uri}, orientation: 'Up', physicalWidth: widthMeters},
    });
    function handleAnchor(anchor) {
      const pose = convertImageAnchor(anchor);
      if (pose) {
        events.emit(name, pose);
      }
    }
    const target = {name, uri, handleAnchor};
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
    const {name} =
      targets.find(target => target.uri === photo.uri) ?? createTarget(photo);
    return addListener(name, listener);
  }

  /** For the end of a session. Watched targets carry over to the next one. */
  function deleteUnwatchedTargets() {
    const [watchedTargets, unwatchedTargets] = partition(
      targets,
      target => events.listenerCount(target.name) > 0,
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
    subscribe: listener => addListener('change', listener),
  };
}
