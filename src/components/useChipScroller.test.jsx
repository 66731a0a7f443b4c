import {renderHook} from '@testing-library/react-native';

import {useChipScroller} from './useChipScroller';

const SCROLLER_WIDTH = 300;
const CHIP_WIDTH = 100;
const CHIP_OFFSETS = {first: 0, last: 400};

function createLayoutEvent(layout) {
  return {nativeEvent: {layout}};
}

function renderScroller(selectedKey) {
  const {result, rerender} = renderHook(useChipScroller, {
    initialProps: selectedKey,
  });
  const {scrollerProps, getChipProps} = result.current;
  const scrollTo = jest.fn();
  scrollerProps.ref.current = {scrollTo};
  for (const [key, x] of Object.entries(CHIP_OFFSETS)) {
    getChipProps(key).onLayout(createLayoutEvent({x, width: CHIP_WIDTH}));
  }
  scrollerProps.onLayout(createLayoutEvent({width: SCROLLER_WIDTH}));
  return {scrollTo, selectChip: rerender};
}

test('centres the initially selected chip without animation', () => {
  const {scrollTo} = renderScroller('last');

  expect(scrollTo.mock.calls).toEqual([[{x: 300, animated: false}]]);
});

test('scrolls to a chip when it becomes selected', () => {
  const {scrollTo, selectChip} = renderScroller('first');

  selectChip('last');

  expect(scrollTo).toHaveBeenLastCalledWith({x: 300, animated: true});
});

test('does not scroll to a negative offset', () => {
  const {scrollTo} = renderScroller('first');

  expect(scrollTo).toHaveBeenLastCalledWith({x: 0, animated: false});
});

test('keeps the scroll offset while the selection is unchanged', () => {
  const {scrollTo, selectChip} = renderScroller('last');
  scrollTo.mockClear();

  selectChip('last');

  expect(scrollTo).not.toHaveBeenCalled();
});
