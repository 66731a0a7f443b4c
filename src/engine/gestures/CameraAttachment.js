import {Box3, Euler, Quaternion, Vector3} from 'three';

import {serializeVector} from '../placement';
import {EASE_DURATION_MS, IDENTITY_PART_TRANSFORM, Tween} from '../scene';

const MIN_DISTANCE_METERS = 0.05;
const VIEW_FILL_RATIO = 0.85;
const RADIANS_PER_POINT = 0.012;

/**
 * Keeps a part, or the whole model when `partId` is null, in front of the
 * camera. It writes only a draft, so the stored layout is unchanged.
 */
export class CameraAttachment {
  constructor({scene, node, partId}) {
    this.scene = scene;
    this.node = node;
    this.partId = partId;
    this.viewMode = scene.viewMode;

    const {camera} = scene;
    const {batchedModel} = node;
    this.viewQuaternion = camera.quaternion
      .clone()
      .invert()
      .multiply(batchedModel.getWorldQuaternion(new Quaternion()))
      .multiply(new Quaternion(...this.getAppliedTransform().rotation));
    this.viewPosition = new Tween(
      camera.worldToLocal(batchedModel.localToWorld(this.getCenter())),
      (start, end, fraction) => start.clone().lerp(end, fraction),
    );
    this.viewPosition.setTarget(
      new Vector3(0, 0, -this.getFittingDistanceMeters()),
      EASE_DURATION_MS,
    );
  }

  get partIndex() {
    return this.node.partTree.getPartIndex(this.partId);
  }

  /**
   * False once placing starts, the view mode changes, the model is removed, or
   * the part is hidden or deleted.
   */
  get isValid() {
    const {node, partId, scene} = this;
    if (
      scene.placementPreview.request ||
      scene.viewMode !== this.viewMode ||
      !scene.modelNodes.includes(node)
    ) {
      return false;
    }
    return (
      partId === null ||
      (this.partIndex >= 0 && !node.batchedModel.isPartHidden(this.partIndex))
    );
  }

  getAppliedTransform() {
    const {partTransforms} = this.node.appliedKeyframe;
    return partTransforms[this.partId] ?? IDENTITY_PART_TRANSFORM;
  }

  getCenter() {
    return this.partId === null
      ? this.node.explodedBounds.getCenter(new Vector3())
      : this.node.getPartCenter(this.partIndex);
  }

  getFittingDistanceMeters() {
    const {batchedModel, explodedBounds, layout} = this.node;
    const bounds =
      this.partId === null
        ? explodedBounds
        : batchedModel.getPartRestBounds(this.partIndex, new Box3());
    const diameterMeters = bounds.min.distanceTo(bounds.max) * layout.scale;
    const {left, right, top, bottom} = this.scene.cameraRig.frustum;
    const viewExtent = Math.min(right - left, top - bottom) * VIEW_FILL_RATIO;
    return Math.max(MIN_DISTANCE_METERS, diameterMeters / viewExtent);
  }

  rotateByPoints(deltaX, deltaY) {
    const rotation = new Euler(
      deltaY * RADIANS_PER_POINT,
      deltaX * RADIANS_PER_POINT,
    );
    this.viewQuaternion
      .premultiply(new Quaternion().setFromEuler(rotation))
      .normalize();
  }

  /** Returns the layout changes that show the attachment at the camera's current pose. */
  getChanges() {
    const {node, partId, scene} = this;
    const parent = partId === null ? scene.spaceRoot : node.batchedModel;
    const position = parent.worldToLocal(
      scene.camera.localToWorld(this.viewPosition.value.clone()),
    );
    const quaternion = parent
      .getWorldQuaternion(new Quaternion())
      .invert()
      .multiply(scene.camera.quaternion)
      .multiply(this.viewQuaternion);

    if (partId === null) {
      const pivotPoint = this.getCenter().add(node.batchedModel.position);
      return {offset: serializeVector(position), quaternion, pivotPoint};
    }
    const translation = position
      .sub(this.getCenter())
      .add(new Vector3(...this.getAppliedTransform().translation));
    const transform = {
      translation: translation.toArray(),
      rotation: quaternion.toArray(),
    };
    return {
      partTransforms: {
        ...node.storedLayout.partTransforms,
        [partId]: transform,
      },
    };
  }
}
