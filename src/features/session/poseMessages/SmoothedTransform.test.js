import {Vector3} from 'three';

import {SmoothedTransform} from './SmoothedTransform';

const START = {position: new Vector3(1, 0, 0)};
const TARGET = {position: new Vector3(2, 0, 0)};

function createRestingTransform() {
  const transform = new SmoothedTransform();
  transform.moveTowards(START, 0);
  return transform;
}

test('takes its first target without easing', () => {
  expect(createRestingTransform()).toMatchObject({...START, isMoving: false});
});

test('eases towards a target that arrives after a long rest', () => {
  const transform = createRestingTransform();

  transform.moveTowards(TARGET, 60_000);

  expect(transform.position.x).toBeGreaterThan(1);
  expect(transform.position.x).toBeLessThan(1.5);
});

test('comes to rest exactly on the target', () => {
  const transform = createRestingTransform();

  for (let nowMs = 16; nowMs < 1000; nowMs += 16) {
    transform.moveTowards(TARGET, nowMs);
  }

  expect(transform).toMatchObject({...TARGET, isMoving: false});
});

test('recovers from a target that is not a number', () => {
  const transform = createRestingTransform();
  transform.moveTowards({position: new Vector3(NaN, 0, 0)}, 16);

  transform.moveTowards(TARGET, 32);

  expect(transform.position).toEqual(TARGET.position);
});
