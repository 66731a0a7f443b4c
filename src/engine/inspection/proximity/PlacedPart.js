import {Box3, Vector3} from 'three';
import {getDequantizationMatrix} from '../../model';
import {CHORD_ERROR_METERS} from '../accuracy';
import {transformBox} from './distanceBounds';
import {isInsideMesh, hasTriangleInBox} from './gridQueries';
import {listFacets} from './listFacets';
import {PartTriangle} from './PartTriangle';

/** A part in a target frame. All but its box is computed when first needed. */
export class PlacedPart {
  constructor(placement, partIndex, geometry) {
    const {model, modelToTargetMatrix, isAsShown} = placement;
    this.placement = placement;
    this.partIndex = partIndex;
    this.geometry = geometry;
    this.box = transformBox(
      isAsShown
        ? model.getPartBounds(partIndex)
        : model.partPoses.getPosedBounds(partIndex),
      modelToTargetMatrix,
    );
    this.frame = null;
  }

  /** The matrices between the target, part and grid frames, and the part's unit `axes`. */
  getFrame() {
    if (!this.frame) {
      const {model, modelToTargetMatrix, isAsShown} = this.placement;
      const fromPart = (
        isAsShown
          ? model.getPartMatrix(this.partIndex)
          : model.partPoses.getPosedMatrix(this.partIndex)
      ).premultiply(modelToTargetMatrix);
      const fromGrid = getDequantizationMatrix(this.geometry).premultiply(
        fromPart,
      );
      this.frame = {
        fromPart,
        fromGrid,
        toGrid: fromGrid.clone().invert(),
        axes: [0, 1, 2].map(axis =>
          new Vector3().setFromMatrixColumn(fromPart, axis),
        ),
        isMirrored: fromPart.determinant() < 0,
      };
    }
    return this.frame;
  }

  getVertex(vertexIndex) {
    return new Vector3()
      .fromArray(this.geometry.vertices, vertexIndex * 4)
      .applyMatrix4(this.getFrame().fromGrid);
  }

  /** Its front faces out of the part, also when the part is mirrored. */
  getTriangle(triangleIndex) {
    const {indices} = this.geometry;
    const {isMirrored} = this.getFrame();
    const a = indices[triangleIndex * 3];
    const b = indices[triangleIndex * 3 + (isMirrored ? 2 : 1)];
    const c = indices[triangleIndex * 3 + (isMirrored ? 1 : 2)];
    return new PartTriangle(
      this.getVertex(a),
      this.getVertex(b),
      this.getVertex(c),
      {
        part: this,
        vertexIndices: [a, b, c],
      },
    );
  }

  /** Whether `point` is in the material of the part's mesh. */
  containsPoint(point) {
    return (
      this.geometry.isClosed &&
      this.box.containsPoint(point) &&
      isInsideMesh(
        this.geometry,
        point.clone().applyMatrix4(this.getFrame().toGrid),
      )
    );
  }

  /** Whether the mesh, or with `isCurved` the CAD surface, is that near to `point`. */
  hasSurfaceWithin(point, distanceMeters, isCurved) {
    const {geometry} = this;
    const gridPoint = point.clone().applyMatrix4(this.getFrame().toGrid);
    const gridBox = new Box3(gridPoint, gridPoint.clone()).expandByScalar(
      (distanceMeters + (isCurved ? CHORD_ERROR_METERS : 0)) /
        geometry.quantizationStep,
    );
    const isNear = triangle =>
      triangle.getPointDistance(point) < distanceMeters;
    return hasTriangleInBox(geometry, gridBox, triangleIndex => {
      const triangle = this.getTriangle(triangleIndex);
      return isCurved ? listFacets(triangle).some(isNear) : isNear(triangle);
    });
  }
}
