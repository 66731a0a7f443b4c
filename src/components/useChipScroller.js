import {useEffect, useEffectEvent, useRef} from 'react';

/**
 * Keeps the chip `selectedKey` centred in a horizontal ScrollView. Spread
 * `scrollerProps` on the ScrollView, and `getChipProps(key)` on each chip.
 */
export function useChipScroller(selectedKey) {
  const scrollerRef = useRef(null);
  const scrollerWidthRef = useRef(0);
  const chipLayoutsRef = useRef(new Map());

  function centerSelectedChip({animated}) {
    const layout = chipLayoutsRef.current.get(selectedKey);
    if (layout && scrollerWidthRef.current > 0) {
      const x = layout.x + (layout.width - scrollerWidthRef.current) / 2;
      scrollerRef.current?.scrollTo({x: Math.max(0, x), animated});
    }
  }

  const handleSelection = useEffectEvent(centerSelectedChip);
  useEffect(() => {
    handleSelection({animated: true});
  }, [selectedKey]);

  function handleScrollerLayout({nativeEvent: {layout}}) {
    scrollerWidthRef.current = layout.width;
    centerSelectedChip({animated: false});
  }

  function handleChipLayout(key, {nativeEvent: {layout}}) {
    chipLayoutsRef.current.set(key, layout);
    if (key === selectedKey) {
      centerSelectedChip({animated: false});
    }
  }

  return {
    scrollerProps: {ref: scrollerRef, onLayout: handleScrollerLayout},
    getChipProps: key => ({onLayout: event => handleChipLayout(key, event)}),
  };
}
