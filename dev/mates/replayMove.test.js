import {
  createMate,
  createMechanism,
} from '../../functions/cad/manifest/__fixtures__/testMechanisms.js';
import {replayMove} from './replayMove.js';

const createSlide = baseZ =>
  createMechanism(
    [{id: 'Base', position: [0, 0, baseZ]}, {id: 'Rack'}],
    [createMate('Slide', 'SLIDER', ['Rack', 'Base'])],
  );

test.each([
  [0.03, true],
  [0.03002, false],
])(
  'a base that moved by 30 mm, for a value of %d m: isAccepted is %s',
  (translationZ, isAccepted) => {
    const mateValues = [
      {featureId: 'Slide', ownerOccurrencePath: [], translationZ},
    ];

    expect(
      replayMove(createSlide(0), createSlide(-0.03), {mateValues}),
    ).toMatchObject({isAccepted});
  },
);
