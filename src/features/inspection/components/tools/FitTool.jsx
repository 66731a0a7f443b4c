import {partition} from 'es-toolkit';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useIsShortLayout} from '../../../../components';
import {FULL_SCALE} from '../../../../engine/placement';
import {selectCanEditLayout} from '../../../models';
import {selectUnits} from '../../../preferences';
import {selectDisplayedModels} from '../../displaySelectors';
import {
  listClearanceRows,
  listObstacleRows,
  listOpeningRows,
  listScopeRows,
  listSizeRows,
  listWallRows,
} from '../../fit/fitRows';
import {getFitVerdict} from '../../fit/fitVerdict';
import {useFitCheck} from '../../fit/useFitCheck';
import {useFitResultPublisher} from '../../fit/useFitResultPublisher';
import {useFitScope} from '../../fit/useFitScope';
import {selectWorldFrameNumber} from '../../room/roomSelectors';
import {ObstaclePanel} from '../room/ObstaclePanel';
import {OpeningPanel} from '../room/OpeningPanel';
import {ControlRow, DetailRows, PillButton, ToolLayout} from './ToolLayout';

const SCOPES = {
  whole: {title: 'Whole model', icon: 'cube-outline'},
  shown: {title: 'As arranged', icon: 'eye-outline'},
};

const NO_VERDICT = {title: 'No verdict', detail: 'Nothing to check against'};

// In points. Results arrive one by one, and must not move the panel's Close button.
const TOOL_HEIGHTS = {short: 188, regular: 228};

const PANELS = {
  obstacle: {title: 'Obstacle', icon: 'plus', Panel: ObstaclePanel},
  opening: {title: 'Opening', icon: 'door', Panel: OpeningPanel},
};

/** What to do next while there is nothing to measure against. */
function getGuidance({scale}, {canMeasureRoom, wallGaps}) {
  if (wallGaps.length > 0) {
    return {
      title: 'Only its wall found',
      detail: 'Point the phone at what is near the model, or mark an obstacle',
    };
  }
  if (canMeasureRoom) {
    return {
      title: 'No wall found yet',
      detail: 'Point the phone at a wall near the model, or mark an obstacle',
    };
  }
  return {
    title: 'Will it fit?',
    detail:
      scale === FULL_SCALE
        ? 'Place it in the room to check walls'
        : 'The room is checked at full size',
  };
}

export function FitTool({scene, model, onOpenPosition, onRequestFullScale}) {
  const units = useSelector(selectUnits);
  const canEditLayout = useSelector(selectCanEditLayout);
  const models = useSelector(selectDisplayedModels);
  const {scope, isRearranged, setScope} = useFitScope();
  const isAsShown = isRearranged && scope === 'shown';
  const fitCheck = useFitCheck(scene, model, {isAsShown});
  const {group, partCounts} = fitCheck;
  const isShort = useIsShortLayout();
  const worldFrameNumber = useSelector(selectWorldFrameNumber);
  const [panelName, setPanelName] = useState(null);
  const unloadedModelCount = models.filter(other => !other.sizeMeters).length;
  const verdict = getFitVerdict({...fitCheck, unloadedModelCount}, units);
  const modelCount = group.members.length;
  const gapRows = [
    ...listWallRows(fitCheck, scene.getCamera(), units),
    ...listObstacleRows(fitCheck, scene.getCamera(), units),
    ...listClearanceRows(fitCheck, {model, models}, units),
  ];
  const rows = [
    // Collisions come first, because a small panel shows only two rows.
    ...partition(gapRows, row => row.color === 'error').flat(),
    ...listOpeningRows(fitCheck, units),
    ...(partCounts ? listScopeRows(partCounts, {isAsShown, modelCount}) : []),
    ...listSizeRows(fitCheck, model, units),
  ];
  useFitResultPublisher(model, verdict ?? NO_VERDICT, rows);

  if (panelName) {
    const {Panel} = PANELS[panelName];
    return (
      <Panel
        key={worldFrameNumber}
        scene={scene}
        fitCheck={fitCheck}
        onClose={() => setPanelName(null)}
      />
    );
  }

  const offersFullScale = canEditLayout && model.placement.scale !== FULL_SCALE;
  return (
    <ToolLayout
      {...(verdict ?? getGuidance(model.placement, fitCheck))}
      minHeight={TOOL_HEIGHTS[isShort ? 'short' : 'regular']}>
      <DetailRows rows={rows} maxRowCount={2} />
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
      {offersFullScale && (
        <ControlRow>
          <PillButton
            title="Check walls at 1:1"
            icon="resize"
            onPress={() => onRequestFullScale(model.id)}
          />
        </ControlRow>
      )}
      <ControlRow>
        {canEditLayout && (
          <PillButton
            title="Position"
            icon="axis-arrow"
            onPress={onOpenPosition}
          />
        )}
        {Object.entries(PANELS).map(([name, {title, icon}]) => (
          <PillButton
            key={name}
            title={title}
            icon={icon}
            onPress={() => setPanelName(name)}
          />
        ))}
      </ControlRow>
    </ToolLayout>
  );
}
