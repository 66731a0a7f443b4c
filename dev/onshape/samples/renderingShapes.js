import {defineStudio} from './authoring.js';
import {buildBlock, buildBox, buildCylinder} from './shapes/basicShapes.js';
import {defineShape} from './shapes/defineShape.js';

const RED = [0.9, 0.1, 0.1, 1];
const BLUE = [0.1, 0.1, 0.9, 1];
const GREY = [0.7, 0.7, 0.7, 1];
const BLACK = [0, 0, 0, 1];
const PANE_ALPHA = 0.6;

function defineBox(name, color, minCorner, maxCorner) {
  return {name, color, shape: defineShape(buildBox, {minCorner, maxCorner})};
}

function defineCylinder(name, color, dimensions) {
  return {name, color, shape: defineShape(buildCylinder, dimensions)};
}

/** A 0.2 mm sheet on the middle of a slab that is `length` long. */
function defineSheetStudio(name, length) {
  const [x, y] = [length / 2, length / 4];
  return defineStudio(name, () => [
    defineBox('Sheet', RED, [-x / 2, -y / 2, 0], [x / 2, y / 2, 0.2]),
    defineBox('Slab', BLUE, [-x, -y, -length / 100], [x, y, 0]),
  ]);
}

export const renderingShapes = {
  name: 'Rendering shapes',
  ageMinutes: 50 * 24 * 60,
  parameters: {},
  elements: [
    defineStudio('Panes', () => [
      defineBox(
        'Red pane',
        RED.with(3, PANE_ALPHA),
        [-50, -22, 0],
        [50, -20, 100],
      ),
      defineBox(
        'Blue pane',
        BLUE.with(3, PANE_ALPHA),
        [-50, 20, 0],
        [50, 22, 100],
      ),
    ]),
    defineSheetStudio('Sheet on 2 m', 2000),
    defineSheetStudio('Sheet on 20 m', 20_000),
    defineStudio('Raised ring', () => [
      defineCylinder('Ring', GREY, {diameter: 100, bore: 64, length: 6}),
      defineBox('Post', GREY, [-1, 40, -50], [1, 42, 0]),
    ]),
    defineStudio('Black cylinder', () => [
      defineCylinder('Cylinder', BLACK, {diameter: 60, length: 80}),
    ]),
    defineStudio('Corner', () => [
      defineBox('Back wall', GREY, [0, 0, 0], [80, 10, 80]),
      defineBox('Side wall', GREY, [-10, -80, 0], [0, 10, 80]),
    ]),
    defineStudio('Screw on beam', () => [
      defineCylinder('Screw', RED, {diameter: 2, length: 8}),
      defineBox('Beam', BLUE, [-19_500, -100, -200], [500, 100, 0]),
    ]),
    defineStudio('Tapped hole', () => [
      defineCylinder('Screw', RED, {diameter: 10, length: 30}),
      {
        name: 'Block',
        color: BLUE,
        shape: defineShape(buildBlock, {
          size: [40, 40, 24],
          holes: [[0, 0, 8.5]],
        }),
      },
    ]),
  ],
};
