import {layoutEntrySchema} from '../../../functions/shared/layoutSchema.js';

const CAD_ID = 'a'.repeat(24);

/** Returns a LayoutEntry with every optional value, as the app's schema outputs it. */
export function createLayoutEntry() {
  return layoutEntrySchema.parse({
    id: `${CAD_ID}:${CAD_ID}:${CAD_ID}:`,
    elementRef: {
      documentId: CAD_ID,
      documentName: 'Gear drive',
      workspaceId: CAD_ID,
      versionId: null,
      elementId: CAD_ID,
      kind: 'assembly',
      name: 'Gear drive',
    },
    placement: {
      scale: 0.25,
      offset: {x: 0.1, y: 0, z: -0.3},
      rotationY: 90,
      upAxis: '+z',
      surfaceNormal: {x: 0, y: 1, z: 0},
      pivotPoint: {x: 0.13, y: 0.09, z: 0},
      elevationMeters: 0.2,
      mountPoint: {partId: 'Worktop', partPoint: [0, 0, 0.04]},
      parentModelId: 'parent-model',
    },
    viewState: {
      explode: 0.5,
      explodeStyle: 'assembly',
      hiddenPartIds: ['M8NY/j+2'],
      cadHiddenPartIds: [],
      partTransforms: {
        'M8NY/j+2.Mgl9': {translation: [0, 0, 0.1], rotation: [0, 0, 0, 1]},
      },
      mateValues: {'M8NY/j+2.MhQx': [0.45]},
      fixedPartIds: ['M8NY/j+2.Mgl9'],
      section: {
        normal: {x: 0.6, y: 0.8, z: 0},
        offsetMeters: 0.1,
        isFlipped: false,
      },
      isXray: true,
    },
  });
}
