import {groupBy, mapValues} from 'es-toolkit';
import {darkColors} from '../../../theme';
import {COLLISION_COLOR} from '../fit/fitMarks';
import {formatGap} from './travelText';

/** As createFitMarks, for the TravelFinding whose pose the model is in, or for null. */
export function createTravelMarks(finding, {modelId, result, units}) {
  const marks = {annotations: [], effectsByModelId: {}};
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
