import {EventEmitter} from 'eventemitter3';
import {useEffect, useRef} from 'react';
import {View} from 'react-native';

const boundsByView = new Map();
const events = new EventEmitter();
let stageShift = {x: 0, y: 0};

// onLayout does not report a parent's move, so one change measures every control.
function measureControls() {
  for (const view of boundsByView.keys()) {
    view.measure((_x, _y, width, height, screenX, screenY) => {
      if (boundsByView.has(view)) {
        const left = screenX - stageShift.x;
        const top = screenY - stageShift.y;
        const bounds = {left, top, right: left + width, bottom: top + height};
        boundsByView.set(view, height > 0 ? bounds : null);
        events.emit('change');
      }
    });
  }
}

/** `shift` is the `{x, y}` of the scene's top left corner, in screen points. */
export function setStageShift(shift) {
  stageShift = shift;
  measureControls();
}

/** The `{left, top, right, bottom}` of each visible ControlView, in the scene's viewport points. */
export function listControlBounds() {
  return Array.from(boundsByView.values()).filter(Boolean);
}

/** Calls `listener` when listControlBounds changes. Returns the function that unsubscribes. */
export function subscribeToControlBounds(listener) {
  events.on('change', listener);
  return () => {
    events.off('change', listener);
  };
}

/** A View over the scene that the scene's labels keep clear of, unless it is `aria-hidden`. */
export function ControlView({onLayout, ...props}) {
  const viewRef = useRef(null);
  const isHidden = props['aria-hidden'];

  useEffect(() => {
    if (isHidden) {
      return;
    }
    const view = viewRef.current;
    boundsByView.set(view, null);
    measureControls();
    return () => {
      boundsByView.delete(view);
      measureControls();
    };
  }, [isHidden]);

  function handleLayout(event) {
    onLayout?.(event);
    measureControls();
  }

  return <View {...props} ref={viewRef} onLayout={handleLayout} />;
}
