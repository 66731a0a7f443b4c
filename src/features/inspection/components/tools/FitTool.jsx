import {useSelector} from 'react-redux';
import {FULL_SCALE} from '../../../../engine/placement';
import {selectCanEditLayout} from '../../../models';
import {selectUnits} from '../../../preferences';
import {selectDisplayedModels} from '../../displaySelectors';
import {
  listClearanceRows,
  listScopeRows,
  listSizeRows,
  listWallRows,
} from '../../fit/fitRows';
import {getFitVerdict} from '../../fit/fitVerdict';
import {useFitCheck} from '../../fit/useFitCheck';
import {useFitResultPublisher} from '../../fit/useFitResultPublisher';
import {useFitScope} from '../../fit/useFitScope';
import {ControlRow, DetailRows, PillButton, ToolLayout} from './ToolLayout';

const SCOPES = {
  whole: {title: 'Whole model', icon: 'cube-outline'},
  shown: {title: 'As arranged', icon: 'eye-outline'},
};

const NO_VERDICT = {title: 'No verdict', detail: 'Nothing to check against'};

/** What to do next while there is no wall or model to measure against. */
function getGuidance({scale}, {canMeasureWalls}) {
  if (canMeasureWalls) {
    return {
      title: 'No wall found yet',
      detail: 'Point the phone at a wall near the model',
    };
  }
  return {
    title: 'Will it fit?',
    detail:
      scale === FULL_SCALE
        ? 'Place it in the room to check walls'
        : 'Walls are checked at full size',
  };
}

export function FitTool({scene, model, onRequestFullScale}) {
  const units = useSelector(selectUnits);
  const canEditLayout = useSelector(selectCanEditLayout);
  const otherModels = useSelector(selectDisplayedModels).filter(
    ({id}) => id !== model.id,
  );
  const {scope, isRearranged, setScope} = useFitScope();
  const isAsShown = isRearranged && scope === 'shown';
  const fitCheck = useFitCheck(scene, model, {isAsShown});
  const {wallGaps, clearances, partCounts} = fitCheck;
  const unloadedModelCount = otherModels.filter(
    other => !other.sizeMeters,
  ).length;
  const verdict = getFitVerdict({...fitCheck, unloadedModelCount}, units);
  const rows = [
    ...listWallRows(wallGaps ?? [], scene.getCamera(), units),
    ...listClearanceRows({model, otherModels, clearances}, units),
    ...(partCounts ? listScopeRows(partCounts, {isAsShown}) : []),
    ...listSizeRows(model, units),
  ];
  useFitResultPublisher(model, verdict ?? NO_VERDICT, rows);

  return (
    <ToolLayout {...(verdict ?? getGuidance(model.placement, fitCheck))}>
      <DetailRows rows={rows} minRowCount={3} />
      {isRearranged && (
        <ControlRow>
          {Object.entries(SCOPES).map(([name, labelProps]) => (
            <PillButton
              key={name}
              {...labelProps}
              isSelected={name === scope}
              onPress={() => setScope(name)}
            />
          ))}
        </ControlRow>
      )}
      {canEditLayout && model.placement.scale !== FULL_SCALE && (
        <ControlRow>
          <PillButton
            title="Check walls at 1:1"
            icon="resize"
            onPress={() => onRequestFullScale(model.id)}
          />
        </ControlRow>
      )}
    </ToolLayout>
  );
}
