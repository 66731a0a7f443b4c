import {filterByName} from './filterByName';

const ITEMS = ["René's jig", 'Gear drive', 'Кронштейн', '1/4-20 (SHCS)'].map(
  name => ({name}),
);

test.each([
  ['  GEAR   dr ', 'Gear drive'],
  ['drive gear', 'Gear drive'],
  ['rene’s', "René's jig"],
  ['кронш', 'Кронштейн'],
  ['1/4-20 (', '1/4-20 (SHCS)'],
])('a search for "%s" finds only %s', (typedText, name) => {
  expect(filterByName(ITEMS, typedText)).toEqual([{name}]);
});
