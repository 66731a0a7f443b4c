import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {ModalLayer} from './ModalLayer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createLayer(contentKey) {
  return (
    <ModalLayer label="Question" contentKey={contentKey}>
      <Text>Content</Text>
    </ModalLayer>
  );
}

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

// Of overlapping siblings, the last receives a touch.
const getTopView = () => screen.toJSON().children.at(-1);

test('covers its content for the 300 ms of a double tap', () => {
  render(createLayer('first'));
  advanceTime(300);
  expect(getTopView().props.style).toMatchObject({position: 'absolute'});
});

test('uncovers its content within 500 ms', () => {
  render(createLayer('first'));
  advanceTime(500);
  expect(getTopView().children).toEqual(['Content']);
});

test('covers its content again when contentKey changes', () => {
  render(createLayer('first'));
  advanceTime(500);
  screen.rerender(createLayer('second'));
  expect(getTopView().props.style).toMatchObject({position: 'absolute'});
});
