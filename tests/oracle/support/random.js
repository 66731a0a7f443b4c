import {MathUtils, Matrix4, Vector3} from 'three';

const DRAWS_PER_SEED = 10_000;

/** A sequence of random values that depends only on the integer `seed`. */
export class Random {
  constructor(seed) {
    this.drawIndex = seed * DRAWS_PER_SEED;
  }

  drawFloat(min = 0, max = 1) {
    return MathUtils.lerp(min, max, MathUtils.seededRandom(this.drawIndex++));
  }

  /** Each factor of ten between `min` and `max` is equally likely. */
  drawLogarithmic(min, max) {
    return Math.exp(this.drawFloat(Math.log(min), Math.log(max)));
  }

  /** A length in millimetres, as a multiple of 0.5. */
  drawDimension(min, max = min) {
    return Math.round(2 * this.drawFloat(min, max)) / 2;
  }

  drawBoolean(probability = 0.5) {
    return this.drawFloat() < probability;
  }

  drawItem(items) {
    return items[Math.floor(this.drawFloat(0, items.length))];
  }

  drawDirection() {
    return new Vector3().setFromSphericalCoords(
      1,
      Math.acos(this.drawFloat(-1, 1)),
      this.drawFloat(0, 2 * Math.PI),
    );
  }

  /** A rigid matrix with a translation of at most `maxDistance`. */
  drawPose(maxDistance) {
    return new Matrix4()
      .makeRotationAxis(this.drawDirection(), this.drawFloat(0, Math.PI))
      .setPosition(
        this.drawDirection().multiplyScalar(this.drawFloat(0, maxDistance)),
      );
  }
}
