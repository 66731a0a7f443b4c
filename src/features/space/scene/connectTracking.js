/**
 * Feeds the tracked camera to `scene`. `onWorldReset` runs when tracking
 * restarts with a new world frame. Returns the function that disconnects it.
 */
export function connectTracking({scene, tracking, onWorldReset}) {
  function updateCamera() {
    const pose = tracking.getPose();
    const projection = tracking.getProjection();
    scene.setTracking({
      trackedCamera: pose && projection && {pose, projection},
      isTrackingLost: tracking.getStatus() !== 'normal',
    });
  }

  function handlePose(pose) {
    if (!pose) {
      scene.setMarkedWalls([]);
      onWorldReset();
    }
    updateCamera();
  }

  updateCamera();
  scene.setPlanes(tracking.getPlanes());
  const unsubscribers = [
    tracking.subscribe('pose', handlePose),
    tracking.subscribe('projection', updateCamera),
    tracking.subscribe('status', updateCamera),
    tracking.subscribe('planes', planes => scene.setPlanes(planes)),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
