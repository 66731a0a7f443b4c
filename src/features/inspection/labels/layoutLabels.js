import {clamp} from 'es-toolkit';

// Lengths are screen points, and a rectangle is `{left, top, right, bottom}`.

const GAP = 4;
// From the measured point to the nearest edge of a label above or below it.
const ANCHOR_CLEARANCE = 14;
// A label returns to a better slot only with this much to spare, so that hand
// tremor does not make it alternate between two.
const HYSTERESIS = 8;
// In order of preference. Rows count label heights, and columns label widths.
const SLOTS = [
  [-1, 0],
  [1, 0],
  [-1, -0.6],
  [-1, 0.6],
  [1, -0.6],
  [1, 0.6],
  [-2, 0],
  [2, 0],
  [-1, -1.2],
  [-1, 1.2],
  [1, -1.2],
  [1, 1.2],
  [-2, -1.2],
  [-2, 1.2],
  [2, -1.2],
  [2, 1.2],
  [-3, 0],
  [3, 0],
].map(([row, column]) => ({row, column}));

function getSlotRectangle({x, y, width, height}, {row, column}, area) {
  const distance =
    ANCHOR_CLEARANCE + height / 2 + (Math.abs(row) - 1) * (height + 2 * GAP);
  const left = clamp(
    x + column * width - width / 2,
    area.left + GAP,
    area.right - GAP - width,
  );
  const top = clamp(
    y + Math.sign(row) * distance - height / 2,
    area.top + GAP,
    area.bottom - GAP - height,
  );
  return {left, top, right: left + width, bottom: top + height};
}

function areSeparated(first, second, gap) {
  return (
    first.right + gap <= second.left ||
    second.right + gap <= first.left ||
    first.bottom + gap <= second.top ||
    second.bottom + gap <= first.top
  );
}

function fitsArea({x, y, width, height}, {left, top, right, bottom}) {
  return (
    x === clamp(x, left, right) &&
    y === clamp(y, top, bottom) &&
    width + 2 * GAP <= right - left &&
    height + 2 * GAP <= bottom - top
  );
}

/**
 * Positions `labels` of `{key, x, y, width, height}` near their points `x, y`, inside
 * the rectangle `area` and clear of each other and the rectangles `obstacles`. An
 * earlier label has priority. `previousLayout` is the last frame's result, and
 * `slots` are the `{row, column}` positions to try.
 *
 * Returns the labels that have room, each with its rectangle's fields and `slotIndex`.
 */
export function layoutLabels(
  labels,
  {area, obstacles, previousLayout = [], slots = SLOTS},
) {
  const layout = [];
  for (const label of labels.filter(candidate => fitsArea(candidate, area))) {
    const occupiedRectangles = [...obstacles, ...layout];
    const previousSlotIndex =
      previousLayout.find(({key}) => key === label.key)?.slotIndex ?? 0;
    const slotIndex = slots.findIndex((slot, index) => {
      const rectangle = getSlotRectangle(label, slot, area);
      const gap = index < previousSlotIndex ? GAP + HYSTERESIS : GAP;
      return occupiedRectangles.every(occupied =>
        areSeparated(rectangle, occupied, gap),
      );
    });
    if (slotIndex >= 0) {
      const rectangle = getSlotRectangle(label, slots[slotIndex], area);
      layout.push({...label, ...rectangle, slotIndex});
    }
  }
  return layout;
}

/** The `{x, y}` at which the leader line from its point meets a positioned label. */
export function getLeaderEnd({x, y, left, top, right, bottom}) {
  return {
    x: clamp(x, left + GAP, right - GAP),
    y: clamp(y, top + GAP, bottom - GAP),
  };
}
