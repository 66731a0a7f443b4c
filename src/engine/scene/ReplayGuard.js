import {Matrix4, Vector3, Vector4} from 'three';

const center = new Vector3();
const clipPoint = new Vector4();
const worldToClipMatrix = new Matrix4();

function collectDrawnObjects(object, drawnObjects) {
  if (!object.visible) {
    return;
  }
  if (object.material) {
    drawnObjects.push(object);
  }
  object.children.forEach(child => collectDrawnObjects(child, drawnObjects));
}

/**
 * For each node, the number of nearer ones. three blends the farthest model first, and
 * this repeats its arithmetic, because rounding orders models that stand side by side.
 */
function listDepthRanks(modelNodes, {projectionMatrix, matrixWorldInverse}) {
  worldToClipMatrix.multiplyMatrices(projectionMatrix, matrixWorldInverse);
  const depths = modelNodes.map(
    ({batchedModel: {restBounds, matrixWorld}}) =>
      clipPoint
        .copy(restBounds.getCenter(center))
        .applyMatrix4(matrixWorld)
        .applyMatrix4(worldToClipMatrix).z,
  );
  return depths.map(depth => depths.filter(other => other < depth).length);
}

/**
 * Detects the frames of a SpaceScene in which a move of the camera changes the GL calls.
 * An overlay, which is any object beside the models, can be replayed if it has the
 * method `setCamera` and reads the camera only from arrays like those of ViewUniforms.
 */
export class ReplayGuard {
  constructor(scene) {
    this.scene = scene;
    this.drawOrder = [];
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
    const depthRanks =
      modelNodes.length > 1 ? listDepthRanks(modelNodes, camera) : [];
    const previousOrder = this.drawOrder;
    this.drawOrder = modelNodes.concat(depthRanks, overlays);
    return (
      !placementPreview.request &&
      overlays.every(overlay => overlay.setCamera) &&
      this.drawOrder.length === previousOrder.length &&
      this.drawOrder.every((item, index) => item === previousOrder[index])
    );
  }
}
