import {Box3, Group, Matrix4, Vector3} from 'three';
import {chooseXrayMode} from './chooseXrayMode';
import {createDecalMeshes} from './createDecalMeshes';
import {disposeDrawObject} from './drawObject';
import {readExplodeOffset} from './explodePlan';
import {ExplodeTrails} from './ExplodeTrails';
import {countTriangles} from './mergeBatch';
import {createExplodedBoundsQuery} from './modelBounds';
import {PartMaterials} from './PartMaterials';
import {PartPoses} from './PartPoses';
import {PartFlag, readBox} from './PartTable';
import {pickPart, pickParts} from './pickPart';
import {RenderPasses} from './RenderPasses';
import {XrayMode} from './shaders/declarations';

const offset = new Vector3();
const partBox = new Box3();

/**
 * A CAD model in a few draw calls; see createBatchedModel. Its local frame is
 * the model frame: CAD axes, metres. "At rest" means as in CAD. A part is posed by
 * its mechanism, then moved by hand, then exploded. Every setter dispatches the event 'change'.
 */
export class BatchedModel extends Group {
  constructor({
    partTable,
    batches,
    restBounds,
    radialPlan,
    cadHiddenPartIndices = [],
  }) {
    super();
    this.partTable = partTable;
    this.batches = batches;
    this.restBounds = restBounds;
    this.partCount = partTable.partCount;
    this.triangleCount = countTriangles(batches);
    this.explode = 0;
    this.radialPlan = radialPlan;
    this.explodePlan = radialPlan;
    this.explodeTrails = new ExplodeTrails(this);
    this.sectionPlane = null;
    this.partPoses = new PartPoses(partTable);
    this.partBoxes = this.partPoses.boxes;
    // Increments whenever a part moves, hides or shows.
    this.partChangeCount = 0;
    // Increments whenever the section or X-ray changes.
    this.styleChangeCount = 0;
    this.cadHiddenPartIndices = cadHiddenPartIndices;
    this.shownCadHiddenIndices = cadHiddenPartIndices;
    this.hasSelection = false;
    this.xrayReasons = new Set();
    this.xrayMode = XrayMode.OFF;
    this.hasTints = false;
    this.decalMeshes = [];
    this.decalTextures = new Set();
    this.queryExplodedBounds = null;
    this.materials = new PartMaterials(partTable);
    this.renderPasses = new RenderPasses({
      parent: this,
      batches,
      partTable,
      materials: this.materials,
      modelCenter: restBounds.getCenter(new Vector3()),
    });
    this.updatePasses();
  }

  get isXray() {
    return this.xrayReasons.size > 0;
  }

  /** Increments whenever shadows and ambient occlusion become outdated. */
  get shapeChangeCount() {
    return this.partChangeCount + this.styleChangeCount;
  }

  /** The part's PartGeometry, or null if it failed to load. */
  getPartGeometry(partIndex) {
    return this.partTable.getGeometry(partIndex);
  }

  getPartRestMatrix(partIndex, target) {
    return this.partPoses.getRestMatrix(partIndex, target);
  }

  /** The part-to-model matrix as drawn: moved and exploded. */
  getPartMatrix(partIndex, target = new Matrix4()) {
    const {elements} = this.partPoses.getMovedMatrix(partIndex, target);
    this.getExplodeOffset(partIndex, offset);
    elements[12] += offset.x;
    elements[13] += offset.y;
    elements[14] += offset.z;
    return target;
  }

  getExplodeOffset(partIndex, target) {
    return readExplodeOffset(this.explodePlan, partIndex, this.explode, target);
  }

  getPartRestBounds(partIndex, target = new Box3()) {
    return readBox(this.partTable.restBoxes, partIndex, target);
  }

  /** The part's box in the model frame as drawn: moved and exploded. */
  getPartBounds(partIndex, target = new Box3()) {
    return readBox(this.partBoxes, partIndex, target).translate(
      this.getExplodeOffset(partIndex, offset),
    );
  }

  /** The model's box at the current explode value, without the pose and manual moves. */
  getExplodedBounds(target = new Box3()) {
    if (this.explode === 0) {
      return target.copy(this.restBounds);
    }
    this.queryExplodedBounds ??= createExplodedBoundsQuery(this);
    return this.queryExplodedBounds(this.explode, target);
  }

  /** A box around everything drawn, with moved parts and those hidden in CAD. */
  getDrawnBounds(target = new Box3()) {
    const addPart = partIndex =>
      target.union(this.getPartBounds(partIndex, partBox));
    this.getExplodedBounds(target).union(this.partPoses.getBounds(this));
    this.partPoses.transforms.forEach((_, partIndex) => addPart(partIndex));
    this.shownCadHiddenIndices.forEach(addPart);
    return target;
  }

  setExplode(explode) {
    this.explode = explode;
    this.materials.setExplode(explode);
    this.explodeTrails.updateMesh();
    this.partChangeCount++;
    this.dispatchChange({isReplayable: true});
  }

  setExplodePlan(explodePlan) {
    this.explodePlan = explodePlan;
    this.partTable.writeExplodeOffsets(explodePlan);
    this.queryExplodedBounds = null;
    this.setExplode(this.explode);
    this.dispatchChange();
  }

  /**
   * Moves a part by `{translation, rotation}` (arrays; model frame; about the
   * part's centre), or back to rest for null.
   */
  setPartTransform(partIndex, transform) {
    if (this.getPartGeometry(partIndex)) {
      this.partPoses.setTransform(partIndex, transform);
      this.partChangeCount++;
      this.dispatchChange();
    }
  }

  /** Poses the parts by a MechanismPose, or returns them to rest for null. */
  setMechanismPose(pose) {
    if (this.partPoses.setMechanismPose(pose)) {
      this.partChangeCount++;
      this.dispatchChange();
    }
  }

  /** Hides the parts in `partIndices`, and shows all others. */
  setHiddenParts(partIndices) {
    this.partTable.setFlag(PartFlag.HIDDEN, partIndices);
    this.shownCadHiddenIndices = this.cadHiddenPartIndices.filter(
      partIndex => !this.isPartHidden(partIndex),
    );
    this.partChangeCount++;
    this.dispatchChange();
  }

  isPartHidden(partIndex) {
    const record = this.partTable.recordIndices[partIndex];
    return this.partTable.hasFlag(PartFlag.HIDDEN, record);
  }

  setSelectedParts(partIndices) {
    this.hasSelection = partIndices.length > 0;
    this.partTable.setFlag(PartFlag.SELECTED, partIndices);
    this.updatePasses();
  }

  /** All but the selection is translucent while any `reason` is enabled. */
  setXray(reason, isEnabled) {
    if (isEnabled) {
      this.xrayReasons.add(reason);
    } else {
      this.xrayReasons.delete(reason);
    }
    this.updatePasses();
  }

  /** Replaces the tints with a Map of part index to '#rrggbb'. */
  setPartTints(colorsByPartIndex) {
    colorsByPartIndex.forEach((hexColor, partIndex) =>
      this.partTable.setTint(partIndex, hexColor),
    );
    this.partTable.setFlag(PartFlag.TINTED, [...colorsByPartIndex.keys()]);
    this.hasTints = colorsByPartIndex.size > 0;
    this.updatePasses();
  }

  /** Fades the model as one layer against what is behind the canvas. */
  setOpacity(opacity) {
    this.materials.setOpacity(opacity);
    this.dispatchChange();
  }

  /** Removes the negative side of `plane` (model frame) and fills the cut. */
  setSectionPlane(plane) {
    this.sectionPlane = plane?.clone() ?? null;
    this.materials.setSectionPlane(plane);
    this.styleChangeCount++;
    this.updatePasses();
  }

  /** Tints what is on the negative side of any of the first four planes. */
  setWallPlanes(worldPlanes) {
    this.materials.setWallPlanes(worldPlanes);
    this.dispatchChange();
  }

  /** Replaces the decals. The model disposes of each `texture` that it drops. */
  setDecals(decals) {
    const textures = new Set(decals.map(decal => decal.texture));
    this.decalMeshes.forEach(disposeDrawObject);
    this.decalTextures.forEach(texture => {
      if (!textures.has(texture)) {
        texture.dispose();
      }
    });
    this.decalTextures = textures;
    this.decalMeshes = createDecalMeshes(decals, this);
    this.decalMeshes.forEach(mesh => this.add(mesh));
    this.dispatchChange();
  }

  /**
   * The nearest visible surface on `worldRay` as `{partIndex, distanceMeters,
   * worldPoint, partPoint, partNormal, triangleIndex, isTranslucent}`, or null.
   * Points are Vector3. `triangleIndex` is null on the cut face of a section,
   * which belongs to the smallest solid around that point. With
   * `options.partIndices`, a Set, all other parts are ignored.
   */
  pickPart(worldRay, options) {
    return pickPart(this, worldRay, options);
  }

  /** As pickPart, with one hit for each part on `worldRay`, nearest first. */
  pickParts(worldRay) {
    return pickParts(this, worldRay);
  }

  dispose() {
    this.setDecals([]);
    this.explodeTrails.dispose();
    this.renderPasses.dispose();
    this.partTable.texture.dispose();
    super.dispose();
  }

  updatePasses() {
    const xrayMode = chooseXrayMode(this);
    if (xrayMode !== this.xrayMode) {
      this.xrayMode = xrayMode;
      this.materials.setXrayMode(xrayMode);
      this.styleChangeCount++;
    }
    this.renderPasses.updatePasses({
      xrayMode,
      hasSelection: this.hasSelection,
      hasSection: this.sectionPlane !== null,
    });
    this.dispatchChange();
  }

  dispatchStyleChange() {
    this.styleChangeCount++;
    this.dispatchChange();
  }

  /** A change `isReplayable` if it only writes to the array of a uniform. */
  dispatchChange({isReplayable = false} = {}) {
    this.dispatchEvent({type: 'change', isReplayable});
  }
}
