/** Updates the draft of a Placement that is mounted on a part of `modelId` with a new id. */
export function renameMountPart(
  {parentModelId, mountPoint},
  {modelId, newPartIds},
) {
  if (parentModelId === modelId && mountPoint) {
    mountPoint.partId = newPartIds[mountPoint.partId] ?? mountPoint.partId;
  }
}
