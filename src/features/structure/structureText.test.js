import {formatNotes, formatPartColor} from './structureText';

const createNote = (kind, partName, count = 1) => ({kind, partName, count});

test.each([
  [
    '1 decal on Motor could not be loaded.',
    [createNote('missingDecal', 'Motor')],
  ],
  [
    '3 decals on Motor and 1 other part could not be loaded.',
    [
      createNote('missingDecal', 'Motor'),
      createNote('missingDecal', 'Cover', 2),
    ],
  ],
  [
    'Shaft could not be loaded. Key was deleted in Onshape.',
    [createNote('deletedPart', 'Key'), createNote('failedPart', 'Shaft')],
  ],
  [
    'Onshape sent no details for Arm, so it is not shown.',
    [createNote('unresolvedInstance', 'Arm')],
  ],
])('writes %j', (expected, notes) => {
  expect(formatNotes(notes)).toBe(expected);
});

test("a part's colour is that of its longest run", () => {
  const colorRuns = Uint32Array.of(
    4,
    0xff0000ff,
    20,
    0xff302010,
    24,
    0xff00ff00,
  );
  expect(formatPartColor({colorRuns})).toBe('rgb(16, 32, 48)');
});
