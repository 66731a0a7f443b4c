import {Box3, Vector3} from 'three';
import {transformBox} from '../proximity/distanceBounds';
import {PlacedPart} from '../proximity/PlacedPart';

/** The `bodyIndex` of what no joint moves. */
export const NO_BODY_INDEX = -1;

/**
 * A part of any model, in the frame of the checked one. It is at `restMatrix` while the
 * mechanism is at rest, and moves with the body `bodyIndex`.
 */
export class SweptPart {
  constructor(
    {modelId, partIndex, geometry, restMatrix, bodyIndex},
    startPose,
  ) {
    this.modelId = modelId;
    this.partIndex = partIndex;
    this.geometry = geometry;
    this.restMatrix = restMatrix;
    this.bodyIndex = bodyIndex;
    this.restBox = transformBox(
      new Box3(
        new Vector3().fromArray(geometry.boundsMin),
        new Vector3().fromArray(geometry.boundsMax),
      ),
      restMatrix,
    );
    this.startPart = this.placeAt(startPose);
    this.box = this.startPart.box;
    this.pieceCount = geometry.triangleCount;
  }

  /** Its PlacedPart in a MechanismPose, which reads the next two methods and not the scene. */
  placeAt(pose) {
    const modelToTargetMatrix = pose.getBodyMotion(this.bodyIndex);
    return new PlacedPart(
      {model: this, modelToTargetMatrix, isAsShown: true},
      this.partIndex,
      this.geometry,
    );
  }

  getPartBounds() {
    return this.restBox.clone();
  }

  getPartMatrix() {
    return this.restMatrix.clone();
  }

  /** The corners of one convex piece of its surface, in the start pose. */
  getPiece(triangleIndex) {
    return [0, 1, 2].map(corner =>
      this.startPart.getVertex(
        this.geometry.indices[triangleIndex * 3 + corner],
      ),
    );
  }

  getSubject() {
    return {modelId: this.modelId, partIndex: this.partIndex};
  }
}
