import {Vector3} from 'three';

const viewPoint = new Vector3();

function collectDrawnObjects(object, drawnObjects) {
  if (!object.visible) {
    return;
  }
  if (object.material) {
    drawnObjects.push(object);
  }
  object.children.forEach(child => collectDrawnObjects(child, drawnObjects));
}

function getViewZ({batchedModel: {restBounds, matrixWorld}}, camera) {
  return restBounds
    .getCenter(viewPoint)
    .applyMatrix4(matrixWorld)
    .applyMatrix4(camera.matrixWorldInverse).z;
}

/**
 * Detects the frames of a SpaceScene in which a move of the camera changes the GL calls.
 * An overlay, which is any object beside the models, can be replayed if it has the
 * method `setCamera` and reads the camera only from arrays like those of ViewUniforms.
 */
export class ReplayGuard {
  constructor(scene) {
    this.scene = scene;
    this.drawnObjects = [];
  }

  listOverlays() {
    const {children, spaceRoot} = this.scene;
    const overlays = [];
    children.forEach(child => {
      if (child !== spaceRoot) {
        collectDrawnObjects(child, overlays);
      }
    });
    return overlays;
  }

  /** Gives `camera` to the overlays, once a frame. Returns whether it can be a replay. */
  prepareReplay(camera) {
    const {modelNodes, placementPreview} = this.scene;
    const overlays = this.listOverlays();
    overlays.forEach(overlay => overlay.setCamera?.(camera));
    const previousObjects = this.drawnObjects;
    // three blends the translucent faces of the farthest model first.
    this.drawnObjects = modelNodes
      .slice()
      .sort((a, b) => getViewZ(a, camera) - getViewZ(b, camera))
      .concat(overlays);
    return (
      !placementPreview.request &&
      overlays.every(overlay => overlay.setCamera) &&
      this.drawnObjects.length === previousObjects.length &&
      this.drawnObjects.every((object, i) => object === previousObjects[i])
    );
  }
}
