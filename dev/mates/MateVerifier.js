// Judges part transforms against a definition. It shares no code with the solver.
import {isEqual, sumBy} from 'es-toolkit';
import {MathUtils, Matrix4, Quaternion, Vector3} from 'three';
import {countRestFreedoms} from './countRestFreedoms.js';
import {listFreeMates} from './listFreeMates.js';
import {
  createEquation,
  measureMate,
  TURN_RADIANS,
  wrapAngle,
} from './mateEquations.js';
import {readDefinition} from './readDefinition.js';

const TOLERANCE_METERS = 0.05e-3;
const TOLERANCE_RADIANS = MathUtils.degToRad(0.05);

const FREEDOMS_BY_TYPE = {
  REVOLUTE: ['rotationZ'],
  SLIDER: ['translationZ'],
  CYLINDRICAL: ['rotationZ', 'translationZ'],
  PLANAR: ['rotationZ', 'translationX', 'translationY'],
  PARALLEL: ['rotationZ', 'translationX', 'translationY', 'translationZ'],
  BALL: ['rotationZ', 'tilt'],
};
const LIMIT_PREFIXES = {
  translationX: 'limitX',
  translationY: 'limitY',
  translationZ: 'limitZ',
  rotationZ: 'limitAxialZ',
};
const ALIGNED_STATE = {
  translationX: 0,
  translationY: 0,
  translationZ: 0,
  zAxis: new Vector3(0, 0, 1),
  quaternion: new Quaternion(),
};

const isAngle = name => !name.startsWith('translation');
const getTolerance = name =>
  isAngle(name) ? TOLERANCE_RADIANS : TOLERANCE_METERS;

export class MateVerifier {
  /** A subassembly's mate is locked if Onshape's `mateValues` omit that subassembly. */
  constructor(definition, mateValues = []) {
    const {restMatrices, copyIds, mates, groups, relations} =
      readDefinition(definition);
    const isLocked = ({ownerPath = []}) =>
      mateValues.length > 0 &&
      ownerPath.length > 0 &&
      !ownerPath.some(id => copyIds.has(id)) &&
      !mateValues.some(entry => isEqual(entry.ownerOccurrencePath, ownerPath));
    const groupMates = groups.flatMap(({name, ids}) => {
      const ends = ids
        .filter(id => restMatrices.has(id))
        .map(id => ({id, connector: restMatrices.get('')}));
      return ends.slice(1).map(end => ({name, ends: [ends[0], end]}));
    });
    this.restMatrices = restMatrices;
    this.relations = relations;
    this.mateCount = mates.length;
    this.mates = [...mates, ...groupMates].map(mate => {
      const rest = measureMate(mate, restMatrices);
      const freedoms = isLocked(mate)
        ? []
        : (FREEDOMS_BY_TYPE[mate.mateType] ?? []);
      return {...mate, freedoms, rest, state: rest};
    });
    this.matesById = new Map(this.mates.map(mate => [mate.id, mate]));
    this.equations = relations.flatMap(
      relation => createEquation(relation, this.matesById) ?? [],
    );
    this.movedMates = new Set();
    this.violations = new Map();
    this.errorMeters = 0;
    this.errorRadians = 0;
  }

  recordError(subject, valueName, error) {
    const size = Math.abs(error);
    const field = isAngle(valueName) ? 'errorRadians' : 'errorMeters';
    this[field] = Math.max(this[field], size);
    if (!(size <= getTolerance(valueName)) && !this.violations.has(subject)) {
      const amount = isAngle(valueName)
        ? `${MathUtils.radToDeg(size).toFixed(3)}°`
        : `${(size * 1000).toFixed(3)} mm`;
      this.violations.set(
        subject,
        `${subject}: ${valueName} is off by ${amount}`,
      );
    }
  }

  /** The origin of one of a part's mate connectors, in the part's frame. */
  findMatedPoint(partId) {
    const end = this.mates
      .flatMap(mate => mate.ends)
      .find(({id}) => id === partId);
    return new Vector3().applyMatrix4(end?.connector ?? new Matrix4());
  }

  /** Checks that a Map of part id to transform equals the definition's. */
  verifyRest(partMatrices) {
    partMatrices.forEach((matrix, id) => {
      const change = this.restMatrices
        .get(id)
        .clone()
        .invert()
        .multiply(matrix);
      const rotation = new Quaternion()
        .setFromRotationMatrix(change)
        .normalize();
      const subject = `part ${id} after loading`;
      this.recordError(subject, 'rotation', rotation.angleTo(new Quaternion()));
      this.recordError(
        subject,
        'translation',
        new Vector3().setFromMatrixPosition(change).length(),
      );
    });
  }

  /**
   * Checks that the definition's own transforms satisfy its movable mates. Onshape
   * reports some fastened mates with their connectors apart, so those are exempt.
   */
  verifyDefinition() {
    for (const {name, mateType, rest} of this.mates) {
      const freedoms = FREEDOMS_BY_TYPE[mateType];
      if (freedoms) {
        this.verifyMate({name, freedoms, rest: ALIGNED_STATE, state: rest});
      }
    }
  }

  /** The number of fastened mates whose connectors are apart in the definition. */
  countOffsetMates() {
    return this.mates.filter(
      ({mateType, rest}) =>
        mateType === 'FASTENED' &&
        (Math.hypot(rest.translationX, rest.translationY, rest.translationZ) >
          TOLERANCE_METERS ||
          rest.quaternion.angleTo(ALIGNED_STATE.quaternion) >
            TOLERANCE_RADIANS),
    ).length;
  }

  recordMotion(mate) {
    const {freedoms, state, rest} = mate;
    if (
      freedoms.some(
        name => Math.abs(state[name] - rest[name]) > getTolerance(name),
      )
    ) {
      this.movedMates.add(mate);
    }
  }

  /** Checks that something has moved if it can, and so has each unrestrained mate. */
  verifyMobility(partMatrices) {
    const matrices = this.completeMatrices(partMatrices);
    for (const mate of listFreeMates(this)) {
      if (measureMate(mate, matrices) && !this.movedMates.has(mate)) {
        this.violations.set(mate.id, `mate "${mate.name}" never moved`);
      }
    }
    if (this.movedMates.size === 0 && countRestFreedoms(this) > 0) {
      this.violations.set(
        'mobility',
        'the mates leave freedom, but none moved',
      );
    }
  }

  /** Adds the transforms of subassemblies and sketches that are fastened to parts. */
  completeMatrices(partMatrices) {
    const matrices = new Map([
      ['', this.restMatrices.get('')],
      ...partMatrices,
    ]);
    const rigidMates = this.mates.filter(mate => mate.freedoms.length === 0);
    for (let previousSize = 0; previousSize < matrices.size;) {
      previousSize = matrices.size;
      for (const {ends} of rigidMates) {
        const known = ends.find(({id}) => matrices.has(id));
        const unknown = ends.find(({id}) => !matrices.has(id));
        if (known && unknown) {
          const matrix = this.restMatrices
            .get(known.id)
            .clone()
            .invert()
            .premultiply(matrices.get(known.id))
            .multiply(this.restMatrices.get(unknown.id));
          matrices.set(unknown.id, matrix);
        }
      }
    }
    return matrices;
  }

  verifyMate({name, freedoms, rest, state}) {
    const subject = `mate "${name}"`;
    for (const valueName of ['translationX', 'translationY', 'translationZ']) {
      if (!freedoms.includes(valueName)) {
        this.recordError(
          subject,
          valueName,
          state[valueName] - rest[valueName],
        );
      }
    }
    if (!freedoms.includes('rotationZ')) {
      const angle = state.quaternion.angleTo(rest.quaternion);
      this.recordError(subject, 'rotation', angle);
    } else if (!freedoms.includes('tilt')) {
      this.recordError(subject, 'tilt', state.zAxis.angleTo(rest.zAxis));
    }
  }

  /** Where CAD rests beyond a limit, the rest value is the limit. */
  verifyLimits({name, mateLimits, rest, state}) {
    const subject = `limit of "${name}"`;
    for (const [valueName, prefix] of Object.entries(LIMIT_PREFIXES)) {
      const min = mateLimits?.[`${prefix}Min`] ?? -Infinity;
      const max = mateLimits?.[`${prefix}Max`] ?? Infinity;
      const getExcess = value => Math.max(min - value, value - max, 0);
      const [shift] = (isAngle(valueName) ? [0, 1, -1, 2, -2] : [0])
        .map(turnCount => turnCount * TURN_RADIANS)
        .sort(
          (a, b) =>
            Math.round(getExcess(rest[valueName] + a) / TOLERANCE_RADIANS) -
            Math.round(getExcess(rest[valueName] + b) / TOLERANCE_RADIANS),
        );
      const excess =
        getExcess(state[valueName] + shift) -
        getExcess(rest[valueName] + shift);
      this.recordError(subject, valueName, Math.max(excess, 0));
    }
    const maxTilt = mateLimits?.limitEulerConeAngleMax ?? Infinity;
    const excessTilt = state.tilt - Math.max(maxTilt, rest.tilt);
    this.recordError(subject, 'tilt', Math.max(excessTilt, 0));
  }

  verifyRelation({name, terms}) {
    const error = sumBy(
      terms,
      ({mate, valueName, factor}) =>
        factor * (mate.state[valueName] - mate.rest[valueName]),
    );
    this.recordError(`relation "${name}"`, terms[1].valueName, error);
  }

  /**
   * Checks one pose, a Map of part id to its transform. Whole turns are counted from
   * the previous pose, so no mate may turn by half a turn between two calls.
   */
  verifyPose(partMatrices) {
    const matrices = this.completeMatrices(partMatrices);
    for (const mate of this.mates) {
      const state = measureMate(mate, matrices);
      if (state) {
        const previousAngle = mate.state.rotationZ;
        state.rotationZ =
          previousAngle + wrapAngle(state.rotationZ - previousAngle);
        mate.state = state;
        this.verifyMate(mate);
        if (mate.freedoms.length > 0) {
          this.verifyLimits(mate);
          this.recordMotion(mate);
        }
      }
    }
    this.equations.forEach(equation => this.verifyRelation(equation));
  }
}
