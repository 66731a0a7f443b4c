import {describeAudience} from './describeAudience';

test.each([
  [false, [], /sees this picture\.$/],
  [true, [], /shows of your room\.$/],
  [false, ['Bench'], /shows of Bench\.$/],
  [true, ['Bench', 'Press'], /shows of your room, Bench and Press\.$/],
])('describes showsRoom %s with %j', (showsRoom, otherModelNames, expected) => {
  expect(describeAudience({showsRoom, otherModelNames})).toMatch(expected);
});
