import {createPartTree} from 'dryfit-functions/shared/partTree';
import {createTestManifest} from '../../models/__fixtures__/testManifests';

export const GEAR_DRIVE_CHILDREN = [
  {name: 'Base plate'},
  {
    name: 'Output stage',
    children: [{name: 'Bracket L'}, {name: 'Bracket R'}, {name: 'Shaft'}],
  },
  {
    name: 'Input stage',
    children: [
      {name: 'Motor unit', children: [{name: 'Motor'}, {name: 'Pinion'}]},
    ],
  },
];

export function createTestPartTree(children = GEAR_DRIVE_CHILDREN) {
  return createPartTree(createTestManifest(children, {name: 'Gear drive'}));
}
