import {createHash} from 'node:crypto';

const MAX_LISTED_VALUE_COUNT = 48;

/**
 * Tracks the state of a GL context from its calls: switches, bindings, the uniforms of
 * each program, and the content and deletion of each object. Each draw call or clear
 * logs what has changed since the last, so equal logs mean equal states throughout.
 */
export class GlStateLog {
  constructor() {
    this.objectIds = new Map();
    this.state = {};
    this.drawnState = {};
    this.changedKeys = new Set();
    this.entries = [];
  }

  handleCall(name, args) {
    if (/^(get|create)/.test(name)) {
      return;
    }
    const values = args.map(value => this.serializeArgument(value));
    const call = `${name}(${values.join()})`;
    if (/^(draw(Arrays|Elements)|clear$)/.test(name)) {
      this.entries.push({call, changes: this.takeChanges()});
    } else {
      const key = this.getStateKey(name, values[0]);
      this.state[key] = call;
      this.changedKeys.add(key);
    }
  }

  /** Returns the entries since the last call. */
  takeEntries() {
    return this.entries.splice(0);
  }

  takeChanges() {
    const changes = Object.fromEntries(
      [...this.changedKeys]
        .filter(key => this.state[key] !== this.drawnState[key])
        .map(key => [key, this.state[key]]),
    );
    Object.assign(this.drawnState, changes);
    this.changedKeys.clear();
    return changes;
  }

  /** Names the piece of state that the method `name` sets. */
  getStateKey(name, firstValue) {
    const {state} = this;
    const textureKey = `texture of ${state.activeTexture}`;
    const keysByPattern = [
      [/^(enable|disable)$/, `capability ${firstValue}`],
      [/^uniform/, `${firstValue} of ${state.useProgram}`],
      [/^bindTexture/, textureKey],
      [/^tex/, `${name} of ${state[textureKey]}`],
      [/^buffer/, `data of ${state[`bindBuffer ${firstValue}`]}`],
      [/VertexAttrib/i, `${name} ${firstValue} of ${state.bindVertexArray}`],
      [/^(bindBuffer|delete|pixelStore)/, `${name} ${firstValue}`],
    ];
    const match = keysByPattern.find(([pattern]) => pattern.test(name));
    return match?.[1] ?? name.replace('Separate', '');
  }

  serializeArgument(value) {
    if (typeof value !== 'object' || value === null) {
      return value;
    }
    if ('length' in value) {
      return value.length > MAX_LISTED_VALUE_COUNT
        ? createHash('sha1').update(value).digest('hex')
        : value.join();
    }
    if (!this.objectIds.has(value)) {
      this.objectIds.set(value, this.objectIds.size);
    }
    // A uniform location has a name.
    return value.name ?? `object ${this.objectIds.get(value)}`;
  }
}
