// A tap this near the previous one repeats it.
const REPEAT_RADIUS_POINTS = 16;

/** Chooses the part that a touch acts on, also behind translucent parts. */
export class PartPicker {
  constructor(scene) {
    this.scene = scene;
    this.previousTapPoint = null;
  }

  /** Returns the nearest hit, or for a repeated tap the one behind the selection, or null. */
  pickTapTarget(point) {
    const previous = this.previousTapPoint;
    this.previousTapPoint = point;
    const isRepeated =
      previous !== null &&
      Math.hypot(point.x - previous.x, point.y - previous.y) <=
        REPEAT_RADIUS_POINTS;
    const hits = this.listVisibleHits(point);
    const nextIndex = isRepeated ? this.findSelectedIndex(hits) + 1 : 0;
    return hits[nextIndex] ?? hits[0] ?? null;
  }

  /** Returns the hit on the selection where it is visible, else the nearest, or null. */
  pickDragTarget(point) {
    const hits = this.listVisibleHits(point);
    return hits[this.findSelectedIndex(hits)] ?? hits[0] ?? null;
  }

  findSelectedIndex(hits) {
    const {selection} = this.scene.sceneSelection;
    return hits.findIndex(
      hit =>
        hit.modelId === selection?.modelId && hit.partId === selection.partId,
    );
  }

  /** The hits of all models at a viewport point, up to the first opaque one. */
  listVisibleHits({x, y}) {
    const worldRay = this.scene.getRay(x, y);
    const hits = this.scene
      .getPlacedNodes()
      .flatMap(({modelId, batchedModel, partTree}) =>
        batchedModel.pickParts(worldRay).map(hit => ({
          ...hit,
          modelId,
          partId: partTree.getPartId(hit.partIndex),
        })),
      )
      .sort((a, b) => a.distanceMeters - b.distanceMeters);
    const opaqueIndex = hits.findIndex(hit => !hit.isTranslucent);
    return opaqueIndex < 0 ? hits : hits.slice(0, opaqueIndex + 1);
  }
}
