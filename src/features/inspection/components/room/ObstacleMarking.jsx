import {useBackButton} from '../../../../services';
import {LengthField} from '../../../quantityFields';
import {
  MAX_BOX_HEIGHT_METERS,
  MIN_BOX_SIDE_METERS,
  useObstacleMarking,
} from '../../room/useObstacleMarking';
import {
  ControlRow,
  FieldGroup,
  PillButton,
  ToolLayout,
} from '../tools/ToolLayout';

const KINDS = {
  box: {title: 'Box', icon: 'cube-outline'},
  wall: {title: 'Wall', icon: 'wall'},
};

// By kind, and by the number of points so far.
const STEPS = {
  box: [
    {
      title: 'Tap a corner',
      detail: 'Where the obstacle meets the floor · 1 of 4',
    },
    {title: 'Tap the next corner', detail: 'Along one side of it · 2 of 4'},
    {title: 'Tap a third corner', detail: 'On its opposite side · 3 of 4'},
    {title: 'Set its height', detail: 'Type it, or tap a top corner · 4 of 4'},
  ],
  wall: [
    {title: 'Tap the wall’s foot', detail: 'Where it meets the floor · 1 of 2'},
    {title: 'Tap further along', detail: 'Again at its foot · 2 of 2'},
  ],
};

export function ObstacleMarking({scene, editedMark, onSaved, onCancel}) {
  const {draft, changeDraft, saveBox} = useObstacleMarking(scene, {
    editedMark,
    onSaved,
  });
  useBackButton(onCancel);
  const {kind, points, heightMeters} = draft;
  const hasBase = points.length === 3;
  return (
    <ToolLayout {...STEPS[kind][points.length]}>
      {hasBase && (
        <FieldGroup>
          <LengthField
            label="Height"
            valueMeters={heightMeters}
            minMeters={MIN_BOX_SIDE_METERS}
            maxMeters={MAX_BOX_HEIGHT_METERS}
            onChange={meters => changeDraft({heightMeters: meters})}
          />
        </FieldGroup>
      )}
      <ControlRow>
        <PillButton title="Cancel" onPress={onCancel} />
        {points.length === 0 ? (
          Object.entries(KINDS).map(([name, labelProps]) => (
            <PillButton
              key={name}
              {...labelProps}
              isSelected={name === kind}
              onPress={() => changeDraft({kind: name})}
            />
          ))
        ) : (
          <PillButton
            title="Undo"
            aria-label="Undo last tap"
            icon="undo"
            onPress={() => changeDraft({points: points.slice(0, -1)})}
          />
        )}
        {hasBase && (
          <PillButton
            title="Save"
            aria-label="Save obstacle"
            icon="check"
            isPrimary
            disabled={heightMeters === null}
            onPress={saveBox}
          />
        )}
      </ControlRow>
    </ToolLayout>
  );
}
