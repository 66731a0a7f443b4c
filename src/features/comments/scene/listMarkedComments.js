// Each marker is projected on every frame.
const MAX_MARKER_COUNT = 20;

/** Returns the newest open threads attached to parts of an element, one per point. */
export function listMarkedComments(comments, elementId) {
  const commentsByPoint = new Map();
  for (const comment of [...comments].reverse()) {
    if (commentsByPoint.size === MAX_MARKER_COUNT) {
      break;
    }
    const isOnElement =
      comment.partId !== null && comment.elementId === elementId;
    if (isOnElement && !comment.resolution) {
      const pointKey = `${comment.partId}@${comment.partPoint}`;
      commentsByPoint.set(pointKey, commentsByPoint.get(pointKey) ?? comment);
    }
  }
  return [...commentsByPoint.values()].reverse();
}
