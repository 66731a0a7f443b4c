// The rectangles that labels occupy on the stage, in order of priority.
const rectanglesByOwner = new Map([['annotations', []]]);

export function setLabelBounds(ownerId, rectangles) {
  rectanglesByOwner.set(ownerId, rectangles);
}

export function removeLabelBounds(ownerId) {
  rectanglesByOwner.delete(ownerId);
}

export function setAnnotationBounds(rectangles) {
  setLabelBounds('annotations', rectangles);
}

/** The rectangles of the annotations, and of the owners that were set before `ownerId`. */
export function listPrecedingBounds(ownerId) {
  const rectangles = [];
  for (const [id, ownerRectangles] of rectanglesByOwner) {
    if (id === ownerId) {
      break;
    }
    rectangles.push(...ownerRectangles);
  }
  return rectangles;
}
