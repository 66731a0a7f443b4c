import {range} from 'es-toolkit';

const MOVE_STEP_COUNT = 10;
// Chromium gives no velocity to a finger that has not moved for this long.
const STOP_DURATION_MS = 200;
// Of the stage's gesture and of Pressable.
const LONG_PRESS_DURATION_MS = 500;

const sessionsByPage = new WeakMap();

/** Returns the page's DevTools session, through which multi-touch is sent. */
export function getDevToolsSession(page) {
  if (!sessionsByPage.has(page)) {
    sessionsByPage.set(page, page.context().newCDPSession(page));
  }
  return sessionsByPage.get(page);
}

/**
 * Restricts long presses to `holdFinger`, from the next page load. A browser times
 * them with setTimeout, which under load fires before a queued move or release.
 */
export function restrictLongPresses(page) {
  return page.addInitScript(longPressDurationMs => {
    const {setTimeout} = window;
    window.setTimeout = (callback, delayMs, ...args) => {
      const isSuppressed =
        delayMs === longPressDurationMs &&
        ['pointerdown', 'touchstart'].includes(window.event?.type) &&
        !window.isLongPressAllowed;
      return setTimeout(isSuppressed ? () => {} : callback, delayMs, ...args);
    };
  }, LONG_PRESS_DURATION_MS);
}

/**
 * Delivers a tap to the button that it began on, as a phone does, from the next
 * page load. A browser hit-tests again, and misses a button that has just moved.
 */
export function retainTapTargets(page) {
  return page.addInitScript(() => {
    let touchedButton = null;
    document.addEventListener(
      'pointerdown',
      ({target}) => {
        touchedButton = target.closest('button');
      },
      {capture: true},
    );
    document.addEventListener(
      'click',
      event => {
        const button = touchedButton;
        touchedButton = null;
        const isTap = event.pointerType === 'touch';
        if (isTap && button?.isConnected && !button.contains(event.target)) {
          event.stopPropagation();
          button.click();
        }
      },
      {capture: true},
    );
  });
}

function setLongPressAllowed(page, isAllowed) {
  return page.evaluate(value => {
    window.isLongPressAllowed = value;
  }, isAllowed);
}

/** A locator's tap waits until nothing covers its target, but a touch at a point does not. */
function waitForTouchBlockers(page) {
  return page.getByTestId('touch-blocker').first().waitFor({state: 'detached'});
}

/** `type` is touchStart, touchMove, touchEnd or touchCancel. Points are `{x, y}`. */
export async function sendTouch(page, type, points = []) {
  if (type === 'touchStart') {
    await waitForTouchBlockers(page);
  }
  const session = await getDevToolsSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type,
    touchPoints: points.map(({x, y}, id) => ({x, y, id})),
  });
}

/**
 * Moves the fingers to each of `pointLists` in turn, and stops them. Lifting a
 * moving finger starts a fling in Chromium, even where nothing scrolls, and the
 * next tap would only cancel that fling.
 */
export async function moveFingersThrough(page, pointLists) {
  for (const points of pointLists) {
    await sendTouch(page, 'touchMove', points);
  }
  await page.waitForTimeout(STOP_DURATION_MS);
}

export function moveFingers(page, startPoints, endPoints) {
  const pointLists = range(1, MOVE_STEP_COUNT + 1).map(step => {
    const fraction = step / MOVE_STEP_COUNT;
    return startPoints.map(({x, y}, index) => ({
      x: x + (endPoints[index].x - x) * fraction,
      y: y + (endPoints[index].y - y) * fraction,
    }));
  });
  return moveFingersThrough(page, pointLists);
}

export async function tapAt(page, {x, y}) {
  await waitForTouchBlockers(page);
  await page.touchscreen.tap(x, y);
}

/** Moves two fingers at once, which pinches, rotates or both. */
export async function pinchFingers(page, startPoints, endPoints) {
  await sendTouch(page, 'touchStart', startPoints);
  await moveFingers(page, startPoints, endPoints);
  await sendTouch(page, 'touchEnd');
}

export function dragFinger(page, startPoint, endPoint) {
  return pinchFingers(page, [startPoint], [endPoint]);
}

/** Starts a long press, and returns the function that lifts the finger. */
export async function holdFinger(page, point) {
  await setLongPressAllowed(page, true);
  await sendTouch(page, 'touchStart', [point]);
  return async () => {
    await sendTouch(page, 'touchEnd');
    await setLongPressAllowed(page, false);
  };
}

/** Drags the slider named `label` to `fraction` of its range. */
export async function dragSlider(page, label, fraction) {
  const thumbSize = 24;
  const slider = page.getByRole('slider', {name: label});
  await slider.tap({trial: true});
  const {x, y, width, height} = await slider.boundingBox();
  const centerY = y + height / 2;
  const endX = x + thumbSize / 2 + fraction * (width - thumbSize);
  await dragFinger(page, {x: x + width / 2, y: centerY}, {x: endX, y: centerY});
}
