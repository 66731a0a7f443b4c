import {groupBy, mapValues} from 'es-toolkit';
import {darkColors} from '../../../theme';
import {COLLISION_COLOR} from '../fit/fitMarks';
import {createBoxAnnotation} from '../room/roomAnnotations';
import {formatGap} from './travelText';

/** As createFitMarks, for the TravelFinding whose pose the model is in, or for null. */
export function createTravelMarks(finding, {modelId, result, boxes, units}) {
  const annotations = boxes.map(box => {
    const isHit = result?.contacts.some(
      ({subjects}) => subjects[1].id === box.id,
    );
    return createBoxAnnotation(box, isHit ? COLLISION_COLOR : darkColors.label);
  });
  const marks = {annotations, effectsByModelId: {}};
  if (result?.contacts.includes(finding)) {
    const parts = finding.subjects.filter(subject => subject.modelId);
    marks.effectsByModelId = mapValues(
      groupBy(parts, part => part.modelId),
      modelParts => ({
        tints: [
          {
            color: COLLISION_COLOR,
            partIndices: modelParts.map(part => part.partIndex),
          },
        ],
      }),
    );
  } else if (finding?.points) {
    marks.annotations.push({
      label: formatGap(finding, {result, units}),
      color: darkColors.positive,
      anchors: finding.points.map(point => ({modelId, point: point.toArray()})),
      outlines: [],
    });
  }
  return marks;
}
