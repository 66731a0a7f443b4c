import {Box3, Vector3} from 'three';

/** Boxes that are nearer to each other than this are in contact. */
export const CONTACT_TOLERANCE_METERS = 0.0003;

export const UNIT_AXES = [
  new Vector3(1, 0, 0),
  new Vector3(0, 1, 0),
  new Vector3(0, 0, 1),
];

/** A box with three unit `axes` and a half size along each. */
export class OrientedBox {
  constructor(center, axes, halfSizes) {
    this.center = center;
    this.axes = axes;
    this.halfSizes = halfSizes;
    const [x, y, z] = UNIT_AXES.map(
      axis => this.getRadius(axis) + CONTACT_TOLERANCE_METERS / 2,
    );
    this.bounds = new Box3(
      new Vector3(center.x - x, center.y - y, center.z - z),
      new Vector3(center.x + x, center.y + y, center.z + z),
    );
  }

  /** The box from `lows` to `highs`, which are coordinates along `axes`. */
  static fromRanges(axes, lows, highs) {
    const center = new Vector3();
    axes.forEach((axis, index) =>
      center.addScaledVector(axis, (lows[index] + highs[index]) / 2),
    );
    const halfSizes = axes.map((_, index) => (highs[index] - lows[index]) / 2);
    return new OrientedBox(center, axes, halfSizes);
  }

  /** Half of the box's extent along a unit vector. */
  getRadius({x, y, z}) {
    let radius = 0;
    for (let index = 0; index < 3; index++) {
      const axis = this.axes[index];
      const cosine = x * axis.x + y * axis.y + z * axis.z;
      radius += this.halfSizes[index] * (cosine < 0 ? -cosine : cosine);
    }
    return radius;
  }

  /** The greatest coordinate of the box along a unit `direction`. */
  getExtent(direction) {
    return this.center.dot(direction) + this.getRadius(direction);
  }

  /** How far this box must move along `direction` to be wholly beyond `other`. */
  getExitDistance(other, direction) {
    return (
      other.getExtent(direction) -
      this.center.dot(direction) +
      this.getRadius(direction)
    );
  }

  /** The shorter exit distance along `axis` or against it; negative across a gap. */
  getPenetration(other, axis) {
    const distance = Math.abs(this.center.dot(axis) - other.center.dot(axis));
    return this.getRadius(axis) + other.getRadius(axis) - distance;
  }
}
