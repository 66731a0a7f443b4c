import * as fc from 'fast-check';
import {Box3, Euler, Quaternion, Vector3} from 'three';

import {expectVectorCloseTo} from '../scene/__fixtures__/testScene';
import {getFootprint, getPivotPoint} from './footprint';
import {getModelToSpaceMatrix, getSpaceToWorldMatrix} from './layoutMatrix';
import {
  getViewerHeadingDegrees,
  planAdjacentPlacement,
  planModelPlacement,
  planOriginPlacement,
} from './planPlacement';

fc.configureGlobal({seed: 20270109});

const UP = new Vector3(0, 1, 0);
const NEW_LAYOUT = {scale: 1, upAxis: '+z', surfaceNormal: {x: 0, y: 1, z: 0}};

const createNumbers = (min, max) => fc.double({min, max, noNaN: true});
const createVectors = (min, max) =>
  fc
    .array(createNumbers(min, max), {minLength: 3, maxLength: 3})
    .map(values => new Vector3(...values));
const getDirection = degrees =>
  new Vector3(
    Math.sin((degrees * Math.PI) / 180),
    0,
    Math.cos((degrees * Math.PI) / 180),
  );

const headings = createNumbers(-180, 180);
const placements = fc.record({
  layout: fc.record({
    scale: createNumbers(0.01, 1),
    upAxis: fc.constantFrom('+x', '-x', '+y', '-y', '+z', '-z'),
    surfaceNormal: fc.constant(UP),
  }),
  restBounds: fc
    .tuple(createVectors(-10, 10), createVectors(0.01, 6))
    .map(([center, size]) => new Box3().setFromCenterAndSize(center, size)),
  origin: fc.option(
    fc.record({
      position: createVectors(-5, 5).map(vector => vector.toArray()),
      headingDegrees: headings,
    }),
  ),
  hit: fc.record({
    point: createVectors(-5, 5),
    normal: fc.oneof(fc.constant(UP), headings.map(getDirection)),
  }),
  viewerHeadingDegrees: headings,
});

function getModelToWorldMatrix({origin, layout}) {
  return getSpaceToWorldMatrix(origin).multiply(getModelToSpaceMatrix(layout));
}

function placeModel(placement) {
  const {origin, changes} = planModelPlacement(placement);
  return {origin, layout: {...placement.layout, ...changes}};
}

function getGapToSurfaceMeters(placed, {restBounds: {min, max}, hit}) {
  const heights = [min.x, max.x].flatMap(x =>
    [min.y, max.y].flatMap(y =>
      [min.z, max.z].map(z =>
        new Vector3(x, y, z)
          .applyMatrix4(getModelToWorldMatrix(placed))
          .sub(hit.point)
          .dot(hit.normal),
      ),
    ),
  );
  return Math.min(...heights);
}

function getWorldDirection(placed, modelDirection) {
  return new Vector3(...modelDirection).transformDirection(
    getModelToWorldMatrix(placed),
  );
}

function checkPlacements(assertPlacement) {
  fc.assert(fc.property(placements, assertPlacement));
}

describe('planModelPlacement', () => {
  test('rests the bounding box on the surface wherever the CAD origin is', () => {
    checkPlacements(placement => {
      expect(
        getGapToSurfaceMeters(placeModel(placement), placement),
      ).toBeCloseTo(0, 8);
    });
  });

  test('centres the footprint on the tapped point', () => {
    checkPlacements(placement => {
      const {hit, restBounds} = placement;
      const sideways = restBounds
        .getCenter(new Vector3())
        .applyMatrix4(getModelToWorldMatrix(placeModel(placement)))
        .sub(hit.point)
        .projectOnPlane(hit.normal);
      expect(sideways.length()).toBeCloseTo(0, 8);
    });
  });

  test('stands a new model upright on a floor and on a wall', () => {
    checkPlacements(placement => {
      const placed = placeModel({...placement, layout: NEW_LAYOUT});
      expectVectorCloseTo(getWorldDirection(placed, [0, 0, 1]), [0, 1, 0]);
    });
  });

  test('turns the CAD front to the viewer, or away from a wall', () => {
    checkPlacements(placement => {
      const {hit, viewerHeadingDegrees} = placement;
      const expected =
        hit.normal === UP ? getDirection(viewerHeadingDegrees) : hit.normal;
      const placed = placeModel({...placement, layout: NEW_LAYOUT});
      expectVectorCloseTo(
        getWorldDirection(placed, [0, -1, 0]),
        expected.toArray(),
      );
    });
  });

  test('keeps an origin that exists', () => {
    checkPlacements(placement => {
      fc.pre(placement.origin !== null);
      expect(placeModel(placement).origin).toBe(placement.origin);
    });
  });
});

test('planOriginPlacement rests a saved layout on a surface of the same kind', () => {
  fc.assert(
    fc.property(
      placements,
      placements,
      (first, {hit, viewerHeadingDegrees}) => {
        fc.pre((first.hit.normal === UP) === (hit.normal === UP));
        const {layout} = placeModel(first);
        const origin = planOriginPlacement({layout, hit, viewerHeadingDegrees});
        expect(
          getGapToSurfaceMeters({origin, layout}, {...first, hit}),
        ).toBeCloseTo(0, 8);
      },
    ),
  );
});

test.each(['+x', '-x', '+y', '-y', '+z', '-z'])(
  'a model turned to upAxis %s stays on its surface',
  upAxis => {
    checkPlacements(placement => {
      const {origin, layout} = placeModel(placement);
      const pivotPoint = getPivotPoint(placement.restBounds, upAxis);
      const turned = {...layout, upAxis, pivotPoint};
      expect(
        getGapToSurfaceMeters({origin, layout: turned}, placement),
      ).toBeCloseTo(0, 8);
    });
  },
);

test('planAdjacentPlacement leaves a gap to a placed model', () => {
  fc.assert(
    fc.property(placements, placements, (first, second) => {
      const placedModel = {...first, layout: placeModel(first).layout};
      const changes = planAdjacentPlacement({
        ...second,
        placedModels: [placedModel],
      });
      const [firstBox, secondBox] = [
        placedModel,
        {...second, layout: {...second.layout, ...changes}},
      ].map(({layout, restBounds}) =>
        restBounds.clone().applyMatrix4(getModelToSpaceMatrix(layout)),
      );
      expect(firstBox.intersectsBox(secondBox)).toBe(false);
    }),
  );
});

test('getViewerHeadingDegrees gives the yaw at any pitch down to vertical', () => {
  fc.assert(
    fc.property(
      createNumbers(-3, 3),
      createNumbers(-Math.PI / 2, 0),
      (yaw, pitch) => {
        const quaternion = new Quaternion().setFromEuler(
          new Euler(pitch, yaw, 0, 'YXZ'),
        );
        expect(getViewerHeadingDegrees(quaternion)).toBeCloseTo(
          (yaw * 180) / Math.PI,
          6,
        );
      },
    ),
  );
});

test.each([
  ['+z', 1, 2],
  ['-y', 1, 3],
  ['+x', 2, 3],
])(
  'the footprint of a 1 × 2 × 3 box with %s up is %d × %d',
  (upAxis, width, depth) => {
    const bounds = new Box3(new Vector3(), new Vector3(1, 2, 3));
    expect(getFootprint(bounds, upAxis)).toEqual({
      widthMeters: expect.closeTo(width),
      depthMeters: expect.closeTo(depth),
    });
  },
);
