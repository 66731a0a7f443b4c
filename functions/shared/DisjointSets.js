/** Union-find over 0..count-1. A set's root is its smallest member. */
export class DisjointSets {
  constructor(count) {
    this.parents = new Uint32Array(count);
    for (let member = 0; member < count; member++) {
      this.parents[member] = member;
    }
  }

  findRoot(member) {
    const {parents} = this;
    let root = member;
    while (parents[root] !== root) {
      parents[root] = parents[parents[root]];
      root = parents[root];
    }
    return root;
  }

  mergeSets(memberA, memberB) {
    const rootA = this.findRoot(memberA);
    const rootB = this.findRoot(memberB);
    this.parents[Math.max(rootA, rootB)] = Math.min(rootA, rootB);
  }

  /** Numbers the sets from 0, in the order of their smallest members. */
  labelSets() {
    const labels = new Uint32Array(this.parents.length);
    let setCount = 0;
    for (let member = 0; member < labels.length; member++) {
      const root = this.findRoot(member);
      labels[member] = root === member ? setCount++ : labels[root];
    }
    return {labels, setCount};
  }
}
