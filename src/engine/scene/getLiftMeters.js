import {Vector3} from 'three';

import {getAxisVector, getPivotPoint} from '../placement';

/** How far a ModelNode rises along `upAxis`, so that no exploded part is below its surface. */
export function getLiftMeters({batchedModel, explodedBounds}, upAxis) {
  const {explode, explodePlan, partPoses, restBounds} = batchedModel;
  const getDepthMeters = bounds =>
    new Vector3()
      .copy(getPivotPoint(restBounds, upAxis))
      .sub(getPivotPoint(bounds, upAxis))
      .dot(getAxisVector(upAxis));
  const getPosedDepthMeters = value =>
    getDepthMeters(
      partPoses.getBounds({explode: value, explodePlan}).union(restBounds),
    );
  return Math.max(
    0,
    getDepthMeters(explodedBounds),
    // A mechanism may reach below the surface; only what explode adds is lifted.
    explode > 0 ? getPosedDepthMeters(explode) - getPosedDepthMeters(0) : 0,
  );
}
