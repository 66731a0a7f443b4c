import {sumBy} from 'es-toolkit';
import {Vector3} from 'three';
import {CHORD_ERROR_METERS, getCoordinateError} from '../accuracy';
import {FACET_TOLERANCE_METERS} from '../proximity/listFacets';
import {MeshNode} from '../proximity/MeshNode';
import {searchTriangles} from '../proximity/searchTriangles';
import {visitNearPairs} from '../proximity/visitNearPairs';

// A search skips geometry that could shorten the gap by less than its tolerance.
const MESH_TOLERANCE_METERS = 4e-5;
const CURVED_TOLERANCE_METERS = 1e-5;

/** Finds the smallest gap between the meshes of two models, or with `isCurved` between their CAD surfaces. */
export class GapSearch {
  constructor({isCurved = false} = {}) {
    this.isCurved = isCurved;
    this.toleranceMeters = isCurved
      ? CURVED_TOLERANCE_METERS
      : MESH_TOLERANCE_METERS;
    // Once the search ends, no two of its surfaces can be nearer than this.
    this.radiusMeters = Infinity;
    this.direction = null;
    this.gapMeters = Infinity;
    this.points = null;
    this.parts = [];
  }

  /** A search of the CAD surfaces that starts from this search's result on the meshes. */
  createCurvedSearch() {
    return Object.assign(new GapSearch({isCurved: true}), {
      radiusMeters: this.gapMeters + 2 * this.getError(),
      direction: this.direction,
    });
  }

  isTouching() {
    return this.gapMeters <= this.toleranceMeters;
  }

  /** The error bound of `gapMeters` against the CAD surfaces, for parts at full detail. */
  getError() {
    const surfaceErrorMeters = this.isCurved
      ? FACET_TOLERANCE_METERS
      : CHORD_ERROR_METERS;
    return (
      this.gapMeters -
      this.radiusMeters +
      sumBy(
        this.parts,
        ({geometry}) =>
          surfaceErrorMeters + Math.sqrt(3) * getCoordinateError(geometry),
      )
    );
  }

  /** A generator that searches the parts under two BoxNodes. */
  searchParts(trees) {
    const marginMeters = this.isCurved ? 2 * CHORD_ERROR_METERS : 0;
    return visitNearPairs(
      trees,
      () => this.radiusMeters + marginMeters,
      parts =>
        searchTriangles(
          parts.map(part => new MeshNode(part, this.isCurved)),
          this,
        ),
    );
  }

  /** Shortens the gap to that of two PartTriangles. Returns whether no smaller one can follow. */
  visitPair(first, second) {
    const points = [new Vector3(), new Vector3()];
    const gapMeters = first
      .getShape()
      .distanceToTriangle(second.getShape(), ...points);
    const direction =
      gapMeters > 0
        ? points[1].clone().sub(points[0]).normalize()
        : first.getPlane().normal;
    const marginMeters =
      first.getMarginAlong(direction) + second.getMarginAlong(direction);
    this.radiusMeters = Math.min(
      this.radiusMeters,
      gapMeters - marginMeters - this.toleranceMeters,
    );
    if (gapMeters < this.gapMeters) {
      Object.assign(this, {
        gapMeters,
        direction,
        // The library gives no points for coplanar triangles that touch.
        points: gapMeters > 0 ? points : null,
        parts: [first.source.part, second.source.part],
      });
    }
    return this.isTouching();
  }
}
