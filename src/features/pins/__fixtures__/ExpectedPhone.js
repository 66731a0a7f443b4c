import {ELEMENT_REFS} from './testModels';

/** The arrangement of a set that this model does not predict, as after concurrent edits. */
export const UNKNOWN = 'unknown';

const getDocumentName = name => ELEMENT_REFS[name].documentName;

/**
 * What the user guide promises about one phone. It keeps RoomPoses by model
 * name, and has none of the app's frames, origins, drafts or field keys.
 */
export class ExpectedPhone {
  /** `remoteSets` is shared by the phones, and maps a set to `{poses}`. */
  constructor(remoteSets) {
    this.remoteSets = remoteSets;
    this.downloadedSets = new Map();
    this.unsentPosesBySet = new Map();
    this.pinsByDocumentName = new Map();
    this.isOnline = true;
    this.openSet([]);
  }

  openSet(names) {
    this.openNames = names;
    this.foundAnchor = null;
    // After a removal the models stay where they are, whatever was saved.
    this.isCarriedOver = false;
  }

  getSetKey() {
    return [...this.openNames].sort().join();
  }

  /** The saved RoomPoses of the open set, UNKNOWN, or undefined if it is not fully placed. */
  getArrangement() {
    const key = this.getSetKey();
    return this.unsentPosesBySet.has(key)
      ? this.unsentPosesBySet.get(key)
      : this.downloadedSets.get(key)?.poses;
  }

  isComplete(poses) {
    return poses === UNKNOWN || this.openNames.every(name => poses[name]);
  }

  saveArrangement(poses) {
    this.unsentPosesBySet.set(
      this.getSetKey(),
      this.isComplete(poses) ? poses : undefined,
    );
    this.isCarriedOver = false;
  }

  syncArrangements() {
    if (!this.isOnline) {
      return;
    }
    for (const [key, poses] of this.unsentPosesBySet) {
      const isConcurrent =
        this.remoteSets.get(key) !== this.downloadedSets.get(key);
      this.remoteSets.set(key, {poses: isConcurrent ? UNKNOWN : poses});
    }
    this.unsentPosesBySet.clear();
    this.downloadedSets = new Map(this.remoteSets);
  }

  getPin(name) {
    return this.pinsByDocumentName.get(getDocumentName(name));
  }

  /** The first open model whose document is pinned. */
  getFirstPinnedName() {
    return this.openNames.find(name => this.getPin(name));
  }

  /** The RoomPoses that the found pin holds for the document of `name`. */
  getFoundPoses(name) {
    const pin = this.getPin(name);
    return pin?.anchor === this.foundAnchor ? pin.poses : undefined;
  }

  listPinnedNames() {
    return this.openNames.filter(name => this.getFoundPoses(name)?.[name]);
  }

  addPin(roomPoses) {
    this.foundAnchor = Symbol('anchor');
    for (const [name, pose] of Object.entries(roomPoses)) {
      this.pinsByDocumentName.set(getDocumentName(name), {
        anchor: this.foundAnchor,
        poses: {...this.getFoundPoses(name), [name]: pose},
      });
    }
  }

  removePin() {
    const {anchor} = this.getPin(this.getFirstPinnedName());
    this.openNames
      .filter(name => this.getPin(name)?.anchor === anchor)
      .forEach(name => this.pinsByDocumentName.delete(getDocumentName(name)));
  }
}
