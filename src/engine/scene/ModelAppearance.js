import {range} from 'es-toolkit/math';
import {isEqual} from 'es-toolkit/predicate';
import {Plane, Vector3} from 'three';

import {getSectionPlane} from '../inspection';

const NO_DECALS = [];

/**
 * A temporary change to how a model is drawn. Every field is optional.
 *
 * @typedef {object} ModelEffect
 * @property {{color, partIndices}[]} tints '#rrggbb' colours. Null `partIndices`
 *   means every part, and a later tint covers an earlier one. A tint can instead have
 *   the `partIds` of parts and assemblies.
 * @property {number[]} isolatedPartIndices Hides every other part.
 * @property {boolean} isXray Makes every unselected part translucent.
 * @property {{normal, constant}[]} wallPlanes Tints what lies behind these planes
 *   in the world frame. `normal` is an array.
 */

/** Writes the difference between successive appearances to one BatchedModel. */
export class ModelAppearance {
  constructor(batchedModel, partTree) {
    this.batchedModel = batchedModel;
    this.partTree = partTree;
    this.decals = NO_DECALS;
    this.appliedInputs = {};
  }

  /** Calls `applyInput` unless `input` equals the last one of that `name`. */
  applyIfChanged(name, input, applyInput) {
    if (!isEqual(this.appliedInputs[name], input)) {
      applyInput(input);
    }
    this.appliedInputs[name] = input;
  }

  setDecals(decals = NO_DECALS) {
    if (decals !== this.decals) {
      this.decals = decals;
      this.batchedModel.setDecals(decals);
    }
  }

  setSection(section) {
    const {batchedModel} = this;
    this.applyIfChanged('section', section, () =>
      batchedModel.setSectionPlane(
        section && getSectionPlane(section, batchedModel.restBounds),
      ),
    );
  }

  /** Combines the view state in `layout` with a list of ModelEffects. */
  setParts(layout, effects) {
    const {batchedModel} = this;
    const isolations = effects
      .map(effect => effect.isolatedPartIndices)
      .filter(Boolean);
    this.applyIfChanged('hiddenParts', [layout.hiddenPartIds, isolations], () =>
      this.hideParts(layout.hiddenPartIds, isolations),
    );
    this.applyIfChanged(
      'isXray',
      [layout, ...effects].some(source => source.isXray),
      isXray => batchedModel.setXray('appearance', isXray),
    );
    this.applyIfChanged(
      'tints',
      effects.flatMap(effect => effect.tints ?? []),
      tints => this.tintParts(tints),
    );
    this.applyIfChanged(
      'wallPlanes',
      effects.flatMap(effect => effect.wallPlanes ?? []),
      planes =>
        batchedModel.setWallPlanes(
          planes.map(
            ({normal, constant}) => new Plane(new Vector3(...normal), constant),
          ),
        ),
    );
  }

  hideParts(hiddenPartIds, isolations) {
    const {batchedModel, partTree} = this;
    const excludedIndices = isolations.flatMap(partIndices => {
      const isolatedIndices = new Set(partIndices);
      return range(batchedModel.partCount).filter(
        partIndex => !isolatedIndices.has(partIndex),
      );
    });
    batchedModel.setHiddenParts([
      ...partTree.collectPartIndices(hiddenPartIds),
      ...excludedIndices,
    ]);
  }

  tintParts(tints) {
    const {batchedModel} = this;
    const colorsByPartIndex = new Map();
    for (const {color, partIds, partIndices} of tints) {
      const indices = partIds
        ? this.partTree.collectPartIndices(partIds)
        : partIndices;
      for (const partIndex of indices ?? range(batchedModel.partCount)) {
        colorsByPartIndex.set(partIndex, color);
      }
    }
    batchedModel.setPartTints(colorsByPartIndex);
  }
}
