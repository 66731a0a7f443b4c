/** Returns a function that finds the open Space's scene, through three's inspector hook. */
export function observeSpaceScenes() {
  const sceneReferences = [];
  window.__THREE_DEVTOOLS__ = new EventTarget();
  window.__THREE_DEVTOOLS__.addEventListener('observe', ({detail}) => {
    if (detail.isScene) {
      sceneReferences.push(new WeakRef(detail));
    }
  });
  return () =>
    sceneReferences
      .map(reference => reference.deref())
      .findLast(scene => scene?.spaceRoot);
}
