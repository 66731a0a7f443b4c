import {Children, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {FloatingPanel, Icon, RAIL_BUTTON_HEIGHT} from '../../../../components';
import {spacing, TOUCH_TARGET_SIZE} from '../../../../theme';
import {RAIL_WIDTH} from '../../controlSizes';

const MIN_VISIBLE_BUTTON_COUNT = 3;
// The panel's vertical padding and borders.
const FRAME_HEIGHT = 2 * (spacing.xs + 1);
const CHEVRON_HEIGHT = 12;
const CHEVRON_ICON_SIZE = 18;

function computeLayout(buttonCount, availableHeight) {
  const innerHeight = availableHeight - FRAME_HEIGHT;
  const isScrollable = innerHeight < buttonCount * TOUCH_TARGET_SIZE;
  const maxViewportHeight = innerHeight - (isScrollable ? CHEVRON_HEIGHT : 0);
  const visibleCount = isScrollable
    ? Math.floor(maxViewportHeight / TOUCH_TARGET_SIZE)
    : buttonCount;
  if (isScrollable && visibleCount < MIN_VISIBLE_BUTTON_COUNT) {
    return {isHidden: true};
  }
  const buttonHeight = Math.min(
    RAIL_BUTTON_HEIGHT,
    Math.floor(maxViewportHeight / visibleCount),
  );
  return {
    isHidden: false,
    isScrollable,
    buttonHeight,
    viewportHeight: visibleCount * buttonHeight,
    contentHeight: buttonCount * buttonHeight,
  };
}

/**
 * A column of RailButtons within `availableHeight`. It shows only whole buttons,
 * with a chevron if it scrolls. Without room it is hidden, but stays mounted.
 */
export function Rail({availableHeight, children}) {
  const [isAtEnd, setIsAtEnd] = useState(false);
  const {isHidden, isScrollable, buttonHeight, viewportHeight, contentHeight} =
    computeLayout(Children.toArray(children).length, availableHeight);

  function handleScroll({nativeEvent: {contentOffset}}) {
    const remainingHeight = contentHeight - viewportHeight - contentOffset.y;
    setIsAtEnd(isScrollable && remainingHeight < buttonHeight / 2);
  }

  return (
    <FloatingPanel
      role="toolbar"
      aria-hidden={isHidden}
      style={[styles.rail, isHidden && styles.hidden]}>
      <ScrollView
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        snapToInterval={buttonHeight}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        style={{height: viewportHeight}}
        contentContainerStyle={{height: contentHeight}}>
        {children}
      </ScrollView>
      {isScrollable && (
        <Icon
          name={isAtEnd ? 'chevron-up' : 'chevron-down'}
          size={CHEVRON_ICON_SIZE}
          color="secondaryLabel"
          style={styles.chevron}
        />
      )}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  rail: {width: RAIL_WIDTH, overflow: 'hidden', paddingVertical: spacing.xs},
  hidden: {height: 0, opacity: 0, pointerEvents: 'none'},
  chevron: {
    alignSelf: 'center',
    marginVertical: (CHEVRON_HEIGHT - CHEVRON_ICON_SIZE) / 2,
  },
});
