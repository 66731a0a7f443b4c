import {getAxisVector} from '../placement';

/** How far a ModelNode rises along `upAxis`, so that no exploded part is below its surface. */
export function getLiftMeters({batchedModel, explodedBounds}, upAxis) {
  const {explode, explodePlan, partPoses, restBounds} = batchedModel;
  const upVector = getAxisVector(upAxis);
  const getBottomMeters = ({min, max}) =>
    Math.min(min.dot(upVector), max.dot(upVector));
  const getPosedBottomMeters = value =>
    getBottomMeters(
      partPoses.getBounds({explode: value, explodePlan}).union(restBounds),
    );
  return Math.max(
    0,
    getBottomMeters(restBounds) - getBottomMeters(explodedBounds),
    // A mechanism may reach below the surface; only what explode adds is lifted.
    explode > 0 ? getPosedBottomMeters(0) - getPosedBottomMeters(explode) : 0,
  );
}
