import {compact, minBy, range, sortBy, uniq} from 'es-toolkit';
import {Ray} from 'three';
import {listRayCandidates} from '../../model';
import {createBasis} from '../fitting';
import {PartView} from './PartView';

// Rays around the tap find the parts next to it.
const PROBE_RADIUS_POINTS = 9;
const PROBE_COUNT = 6;
const MAX_CROSSED_PART_COUNT = 8;

/**
 * What lies under and around one tap. `modelsById` is a Map of BatchedModels, and
 * `radiansPerPoint` is the angle of one screen point at `worldRay`. With
 * `partIndices`, a Set, all other parts are ignored.
 */
export class TapQuery {
  constructor({modelsById, worldRay, radiansPerPoint, partIndices}) {
    Object.assign(this, {modelsById, worldRay, radiansPerPoint, partIndices});
    this.viewByKey = new Map();
    this.tapHit = this.pickPart(worldRay.direction);
    this.probeHits = this.castProbes();
  }

  /** The nearest hit from the camera along `worldDirection`, with its `modelId`. */
  pickPart(worldDirection) {
    const ray = new Ray(this.worldRay.origin, worldDirection);
    const hits = Array.from(this.modelsById, ([modelId, model]) => {
      const hit = model.pickPart(ray, {partIndices: this.partIndices});
      return hit && {...hit, modelId};
    });
    return minBy(compact(hits), hit => hit.distanceMeters) ?? null;
  }

  castProbes() {
    const {direction} = this.worldRay;
    const [u, v] = createBasis(direction);
    const radius = PROBE_RADIUS_POINTS * this.radiansPerPoint;
    const hits = range(PROBE_COUNT).map(index => {
      const angle = (2 * Math.PI * index) / PROBE_COUNT;
      return this.pickPart(
        direction
          .clone()
          .addScaledVector(u, radius * Math.cos(angle))
          .addScaledVector(v, radius * Math.sin(angle))
          .normalize(),
      );
    });
    return compact(hits);
  }

  getPartView({modelId, partIndex}) {
    const key = `${modelId}/${partIndex}`;
    if (!this.viewByKey.has(key)) {
      this.viewByKey.set(key, new PartView(this, modelId, partIndex));
    }
    return this.viewByKey.get(key);
  }

  /** Views of the parts at and beside the tap, and of those that it passes through. */
  listPartViews() {
    const crossedParts = sortBy(
      Array.from(this.modelsById.keys()).flatMap(modelId =>
        this.listCrossedParts(modelId),
      ),
      ['distanceMeters'],
    ).slice(0, MAX_CROSSED_PART_COUNT);
    const parts = compact([this.tapHit, ...this.probeHits, ...crossedParts]);
    return uniq(parts.map(part => this.getPartView(part)));
  }

  /** The visible parts of a model whose box the ray enters before `tapHit`. */
  listCrossedParts(modelId) {
    const model = this.modelsById.get(modelId);
    const ray = this.worldRay
      .clone()
      .applyMatrix4(model.matrixWorld.clone().invert());
    const scale = model.matrixWorld.getMaxScaleOnAxis();
    const far = (this.tapHit?.distanceMeters ?? Infinity) / scale;
    return listRayCandidates(model, ray, {near: 0, far})
      .filter(({partIndex}) => this.partIndices?.has(partIndex) ?? true)
      .map(({partIndex, distance}) => ({
        modelId,
        partIndex,
        distanceMeters: distance * scale,
      }));
  }
}
