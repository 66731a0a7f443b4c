import {round} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useToast} from '../../../../components';
import {getLevelDistance, intersectUprightPlane} from '../../../../engine/room';
import {useBackButton, useServices} from '../../../../services';
import {darkColors} from '../../../../theme';
import {
  createLineAnnotation,
  createRoomAnchor,
  createSurfaceAnnotation,
} from '../../room/roomAnnotations';
import {useRoomDraft} from '../../room/roomHooks';
import {OPENING_SIDE_RANGE} from '../../room/roomSchemas';
import {useReticle} from '../../room/useReticle';
import {ControlRow, PillButton, ToolLayout} from '../tools/ToolLayout';

const STEPS = [
  {title: 'Aim at one side', detail: 'Inside the frame, at its foot · 1 of 3'},
  {title: 'Aim at the other side', detail: 'Again at its foot · 2 of 3'},
  {title: 'Aim at the top', detail: 'At the frame’s lower edge · 3 of 3'},
];

const getSillY = ([first, second]) => Math.max(first[1], second[1]);

/** The width for two points, and also the height for three, in whole centimetres. */
function listSides(points) {
  const [first, second, top] = points;
  return [
    second && getLevelDistance(first, second),
    top && top[1] - getSillY(points),
  ]
    .slice(0, points.length - 1)
    .map(meters => round(meters, 2));
}

function createDraftAnnotation(points) {
  const color = darkColors.primary;
  if (points.length < 3) {
    return createLineAnnotation(points.map(createRoomAnchor), {color});
  }
  const [first, second, [, topY]] = points;
  const topCorners = [second, first].map(([x, , z]) => [x, topY, z]);
  return createSurfaceAnnotation([[first, second, ...topCorners]], color);
}

/** Measures an opening's width and height with the reticle. */
export function OpeningMeasuring({scene, onMeasured, onCancel}) {
  const showToast = useToast();
  const {haptics} = useServices();
  const [points, setPoints] = useState([]);
  useBackButton(onCancel);
  // A ray just under the frame would hit whatever lies beyond the opening.
  const {point: reticlePoint, readPoint} = useReticle(
    scene,
    points.length === 2 ? ray => intersectUprightPlane(ray, points) : null,
  );
  useRoomDraft(
    useMemo(
      () => ({
        annotations: [
          createDraftAnnotation(
            points.length > 0 && reticlePoint
              ? [...points, reticlePoint]
              : points,
          ),
        ],
        reticleStatus: reticlePoint ? 'found' : 'searching',
      }),
      [points, reticlePoint],
    ),
  );

  function addPoint() {
    const nextPoints = [...points, readPoint() ?? reticlePoint];
    const sides = listSides(nextPoints);
    const {minMeters, maxMeters} = OPENING_SIDE_RANGE;
    if (sides.some(meters => meters < minMeters || meters > maxMeters)) {
      showToast({message: 'Move the dot to the next edge of the frame first.'});
      return;
    }
    haptics.playSelection();
    if (nextPoints.length < STEPS.length) {
      setPoints(nextPoints);
    } else {
      onMeasured({widthMeters: sides[0], heightMeters: sides[1]});
    }
  }

  return (
    <ToolLayout {...STEPS[points.length]}>
      <ControlRow>
        <PillButton title="Cancel" onPress={onCancel} />
        <PillButton
          title="Undo"
          aria-label="Undo last point"
          icon="undo"
          disabled={points.length === 0}
          onPress={() => setPoints(points.slice(0, -1))}
        />
        <PillButton
          title="Add point"
          icon="plus"
          isPrimary
          disabled={!reticlePoint}
          onPress={addPoint}
        />
      </ControlRow>
    </ToolLayout>
  );
}
