import {range} from 'es-toolkit';
import {runInSlices} from '../model';
import {sortInSteps} from './sortInSteps';

test('gives the order of a stable sort across several steps', async () => {
  const getKey = item => (item * 37) % 11;

  const sortedItems = await runInSlices(sortInSteps(range(1234), getKey));

  expect(sortedItems).toEqual(
    range(1234).sort((a, b) => getKey(a) - getKey(b)),
  );
});
