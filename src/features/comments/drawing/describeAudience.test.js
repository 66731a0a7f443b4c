import {describeAudience} from './describeAudience';

test.each([
  [false, [], /sees this picture\.$/],
  [true, [], /shows of your room\.$/],
  [false, ['Bench'], /shows of Bench\.$/],
  [true, ['Bench', 'Press'], /shows of your room, Bench and Press\.$/],
])('describes showsRoom %s with %j', (showsRoom, otherModelNames, expected) => {
  expect(
    describeAudience({showsRoom, otherModelNames, omittedModelNames: []}),
  ).toMatch(expected);
});

test('names the models that the picture omits', () => {
  const snapshot = {
    showsRoom: false,
    otherModelNames: [],
    omittedModelNames: ['Bench'],
  };

  expect(describeAudience(snapshot)).toMatch(
    /leaves out measurements and Bench,/,
  );
});
