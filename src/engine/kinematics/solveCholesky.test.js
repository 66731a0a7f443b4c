import {solveCholesky} from './solveCholesky';

test('solves a system from its lower triangle', () => {
  // The full matrix times [1, -2, 3].
  const values = [3, -2, 15];

  solveCholesky([[4], [2, 5], [1, 2, 6]], values);

  expect(values).toEqual([1, -2, 3].map(value => expect.closeTo(value, 12)));
});
