import {Box3, Matrix4, Vector3} from 'three';
import {createMoveMatrix} from './createMoveMatrix';
import {readExplodeOffset} from './explodePlan';
import {getDequantizationMatrix} from './partGeometry';
import {TEXELS_PER_RECORD, readBox} from './PartTable';

const IDENTITY_MATRIX = new Matrix4();
const center = new Vector3();
const offset = new Vector3();
const partBox = new Box3();

/**
 * Writes the record and the box of each of `parts` after the motion `matrix`, and
 * their union to `bounds`. A drag runs it for every moving part, so it calls nothing.
 */
function writeBodyParts(parts, matrix, {records, boxes, bounds}) {
  const {elements} = matrix;
  for (let axis = 0; axis < 3; axis++) {
    const rowX = elements[axis];
    const rowY = elements[axis + 4];
    const rowZ = elements[axis + 8];
    const shift = elements[axis + 12];
    let bodyMin = Infinity;
    let bodyMax = -Infinity;
    for (let index = parts.length - 1; index >= 0; index--) {
      const part = parts[index];
      const {rest} = part;
      const x = rowX * rest[0] + rowY * rest[1] + rowZ * rest[2];
      const y = rowX * rest[4] + rowY * rest[5] + rowZ * rest[6];
      const z = rowX * rest[8] + rowY * rest[9] + rowZ * rest[10];
      const corner =
        rowX * rest[12] + rowY * rest[13] + rowZ * rest[14] + shift;
      const record = part.recordOffset + axis * 4;
      records[record] = x;
      records[record + 1] = y;
      records[record + 2] = z;
      records[record + 3] = corner;
      const halfX = x * part.halfSizeX;
      const halfY = y * part.halfSizeY;
      const halfZ = z * part.halfSizeZ;
      const middle = corner + halfX + halfY + halfZ;
      const radius =
        (halfX < 0 ? -halfX : halfX) +
        (halfY < 0 ? -halfY : halfY) +
        (halfZ < 0 ? -halfZ : halfZ);
      const min = middle - radius;
      const max = middle + radius;
      boxes[part.boxOffset + axis] = min;
      boxes[part.boxOffset + axis + 3] = max;
      bodyMin = min < bodyMin ? min : bodyMin;
      bodyMax = max > bodyMax ? max : bodyMax;
    }
    bounds.min.setComponent(axis, bodyMin);
    bounds.max.setComponent(axis, bodyMax);
  }
}

/**
 * Where the parts of a PartTable are before explode. A part is "posed" by the motion
 * of its mechanism's rigid body, and then "moved" by hand.
 */
export class PartPoses {
  constructor(partTable) {
    this.partTable = partTable;
    // As partTable.restBoxes, but posed and moved.
    this.boxes = partTable.restBoxes.slice();
    this.transforms = new Map();
    this.movedMatrices = new Map();
    this.mechanism = null;
    // By body index: `{parts, matrix, bounds}` of each body that has ever moved.
    this.bodies = new Map();
  }

  getRestMatrix(partIndex, target = new Matrix4()) {
    const {restMatrices} = this.partTable;
    const {elements} = target.identity();
    for (let i = 0; i < 12; i++) {
      elements[i] = restMatrices[partIndex * 12 + i];
    }
    return target.transpose();
  }

  /** The motion of a part's body from rest. For reading only. */
  getBodyMatrix(partIndex) {
    const bodyIndex = this.mechanism?.partBodyIndices[partIndex];
    return this.bodies.get(bodyIndex)?.matrix ?? IDENTITY_MATRIX;
  }

  isPartPosed(partIndex) {
    return this.getBodyMatrix(partIndex) !== IDENTITY_MATRIX;
  }

  getPosedMatrix(partIndex, target = new Matrix4()) {
    this.getRestMatrix(partIndex, target);
    return this.isPartPosed(partIndex)
      ? target.premultiply(this.getBodyMatrix(partIndex))
      : target;
  }

  getPosedBounds(partIndex, target = new Box3()) {
    const geometry = this.partTable.getGeometry(partIndex);
    if (!this.isPartPosed(partIndex) || !geometry?.vertexCount) {
      return readBox(this.partTable.restBoxes, partIndex, target);
    }
    target.min.fromArray(geometry.boundsMin);
    target.max.fromArray(geometry.boundsMax);
    return target.applyMatrix4(this.getPosedMatrix(partIndex));
  }

  /** A box around the parts that are posed away from rest, at the value `explode`. */
  getBounds({explode, explodePlan}) {
    const {boxes} = this;
    const bounds = new Box3();
    this.bodies.forEach(body => {
      if (body.matrix === IDENTITY_MATRIX) {
        return;
      }
      bounds.union(body.bounds);
      for (const {boxOffset} of explode > 0 ? body.parts : []) {
        const partIndex = boxOffset / 6;
        readExplodeOffset(explodePlan, partIndex, explode, offset);
        readBox(boxes, partIndex, partBox);
        bounds.union(partBox.translate(offset));
      }
    });
    return bounds;
  }

  getMovedMatrix(partIndex, target) {
    return this.movedMatrices.has(partIndex)
      ? target.copy(this.movedMatrices.get(partIndex))
      : this.getPosedMatrix(partIndex, target);
  }

  /** See BatchedModel's `setPartTransform`. */
  setTransform(partIndex, transform) {
    const matrix = this.getPosedMatrix(partIndex);
    this.getPosedBounds(partIndex, partBox);
    if (transform) {
      const moveMatrix = createMoveMatrix(transform, partBox.getCenter(center));
      partBox.applyMatrix4(moveMatrix);
      this.transforms.set(partIndex, transform);
      this.movedMatrices.set(partIndex, matrix.premultiply(moveMatrix).clone());
    } else {
      this.transforms.delete(partIndex);
      this.movedMatrices.delete(partIndex);
    }
    partBox.min.toArray(this.boxes, partIndex * 6);
    partBox.max.toArray(this.boxes, partIndex * 6 + 3);
    const geometry = this.partTable.getGeometry(partIndex);
    this.partTable.setMatrix(
      partIndex,
      matrix.multiply(getDequantizationMatrix(geometry)),
    );
  }

  /** What `writeBodyParts` needs of a part, as plain values, which Hermes reads fastest. */
  describePart(partIndex) {
    const {partTable} = this;
    const geometry = partTable.getGeometry(partIndex);
    const {boundsMin, boundsMax, quantizationStep} = geometry;
    const getHalfSize = axis =>
      (boundsMax[axis] - boundsMin[axis]) / quantizationStep / 2;
    return {
      rest: this.getRestMatrix(partIndex).multiply(
        getDequantizationMatrix(geometry),
      ).elements,
      halfSizeX: getHalfSize(0),
      halfSizeY: getHalfSize(1),
      halfSizeZ: getHalfSize(2),
      recordOffset: partTable.recordIndices[partIndex] * TEXELS_PER_RECORD * 4,
      boxOffset: partIndex * 6,
    };
  }

  addBody(bodyIndex) {
    const parts = this.mechanism.bodyPartIndices[bodyIndex]
      .filter(partIndex => this.partTable.getGeometry(partIndex)?.vertexCount)
      .map(partIndex => this.describePart(partIndex));
    const body = {parts, matrix: IDENTITY_MATRIX, bounds: new Box3()};
    this.bodies.set(bodyIndex, body);
  }

  /** Applies a MechanismPose, or rest for null. Returns whether any part moved. */
  setMechanismPose(pose) {
    const {bodies, boxes, partTable} = this;
    const matrices = pose?.getBodyMatrices() ?? new Map();
    this.mechanism = pose?.mechanism ?? this.mechanism;
    matrices.forEach((_matrix, bodyIndex) => {
      if (!bodies.has(bodyIndex)) {
        this.addBody(bodyIndex);
      }
    });
    let hasMoved = false;
    bodies.forEach((body, bodyIndex) => {
      const {parts, bounds} = body;
      const matrix = matrices.get(bodyIndex) ?? IDENTITY_MATRIX;
      if (!matrix.equals(body.matrix)) {
        const {records} = partTable;
        writeBodyParts(parts, matrix, {records, boxes, bounds});
        hasMoved = true;
      }
      body.matrix = matrix;
    });
    if (hasMoved) {
      partTable.texture.needsUpdate = true;
      this.transforms.forEach((transform, partIndex) =>
        this.setTransform(partIndex, transform),
      );
    }
    return hasMoved;
  }
}
