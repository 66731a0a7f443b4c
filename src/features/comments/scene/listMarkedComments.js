// Each marked point is projected on every frame.
const MAX_MARKED_COUNT = 50;

/** Returns the newest open threads that are attached to parts of an element. */
export function listMarkedComments(threads, elementId) {
  return threads
    .filter(
      thread =>
        thread.partId !== null &&
        thread.elementId === elementId &&
        !thread.resolution,
    )
    .slice(-MAX_MARKED_COUNT);
}
