const COLLISION_COLOR = '#FF4D4A';
// A gap that rounds to 0 cm is contact, and is not tinted.
const WALL_TOLERANCE_METERS = 0.005;

function createCollisionEffect(partIndices) {
  return {
    tints: [{color: COLLISION_COLOR, partIndices}],
    // A colliding part can be wholly inside another.
    isXray: partIndices.length > 0,
  };
}

/** The ModelEffects, by model id, that show the fit check of the model `modelId`. */
export function createFitEffects({modelId, wallGaps, clearances}) {
  const otherEffects = clearances.map(clearance => [
    clearance.modelId,
    createCollisionEffect([...clearance.collidingIndices[1]]),
  ]);
  return {
    ...Object.fromEntries(otherEffects),
    [modelId]: {
      ...createCollisionEffect(
        clearances.flatMap(clearance => clearance.collidingIndices[0]),
      ),
      wallPlanes: wallGaps.map(({plane}) => ({
        normal: plane.normal.toArray(),
        constant: plane.constant + WALL_TOLERANCE_METERS,
      })),
    },
  };
}
