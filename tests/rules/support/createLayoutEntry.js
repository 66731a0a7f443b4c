/** Returns one model of a space or session layout, with every optional value. */
export function createLayoutEntry(overrides) {
  return {
    elementRef: {documentId: 'a'.repeat(24), name: 'Gear drive'},
    scale: 0.25,
    explode: 0.5,
    offset: {x: 0.1, y: 0, z: -0.3},
    rotationY: 90,
    upAxis: '+z',
    surfaceNormal: {x: 0, y: 1, z: 0},
    pivotPoint: {x: 0.13, y: 0.09, z: 0},
    partTransforms: {
      'M8NY/j+2.Mgl9': {translation: [0, 0, 0.1], rotation: [0, 0, 0, 1]},
    },
    hiddenPartIds: ['M8NY/j+2'],
    cadHiddenPartIds: [],
    ...overrides,
  };
}
