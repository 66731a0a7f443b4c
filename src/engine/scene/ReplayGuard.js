import {Vector3} from 'three';

const viewPoint = new Vector3();

const isDrawn = ({visible, material, children}) =>
  visible && (Boolean(material) || children.some(isDrawn));

function getViewZ({batchedModel: {restBounds, matrixWorld}}, camera) {
  return restBounds
    .getCenter(viewPoint)
    .applyMatrix4(matrixWorld)
    .applyMatrix4(camera.matrixWorldInverse).z;
}

/** Detects the frames of a SpaceScene in which a move of the camera changes the GL calls. */
export class ReplayGuard {
  constructor(scene) {
    this.scene = scene;
    this.sortedNodes = [];
  }

  /** Call it once a frame. */
  canReplay(camera) {
    const {children, modelNodes, placementPreview, spaceRoot} = this.scene;
    const previousNodes = this.sortedNodes;
    // three blends the translucent faces of the farthest model first.
    this.sortedNodes = [...modelNodes].sort(
      (first, second) => getViewZ(first, camera) - getViewZ(second, camera),
    );
    // Only the models read the camera from ViewUniforms.
    const hasOtherObjects =
      placementPreview.request ||
      children.some(child => child !== spaceRoot && isDrawn(child));
    return (
      !hasOtherObjects &&
      this.sortedNodes.every((node, index) => node === previousNodes[index])
    );
  }
}
