import {listManifestNotes} from './listManifestNotes';

test('counts deleted and unresolved instances by name', () => {
  expect(
    listManifestNotes({
      deletedPartNames: ['Key'],
      unresolvedInstanceNames: ['Arm', 'Arm'],
    }),
  ).toEqual([
    {kind: 'deletedPart', partId: null, partName: 'Key', count: 1},
    {kind: 'unresolvedInstance', partId: null, partName: 'Arm', count: 2},
  ]);
});
