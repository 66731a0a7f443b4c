import {useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useBackButton} from '../../../../services';
import {selectUnits} from '../../../preferences';
import {LengthField} from '../../../quantityFields';
import {describeOpening} from '../../fit/passageText';
import {usePassages} from '../../fit/usePassages';
import {useIsRoomView} from '../../room/roomHooks';
import {OPENING_SIDE_RANGE} from '../../room/roomSchemas';
import {saveOpening} from '../../room/roomThunks';
import {
  ControlRow,
  FieldGroup,
  PillButton,
  ToolLayout,
} from '../tools/ToolLayout';
import {OpeningMeasuring} from './OpeningMeasuring';

const EMPTY_HEADER = {
  title: 'Will it go through?',
  detail: 'Give the clear size of a door or hatch',
};

/** Edits the size of `opening`, and shows its result before it is saved. */
export function OpeningEditor({scene, fitCheck, opening, onSaved, onCancel}) {
  const dispatch = useDispatch();
  const units = useSelector(selectUnits);
  const isRoomView = useIsRoomView(scene);
  const [draft, setDraft] = useState(opening);
  const [isMeasuring, setIsMeasuring] = useState(false);
  const hasSize = draft.widthMeters !== null && draft.heightMeters !== null;
  const openings = useMemo(() => (hasSize ? [draft] : []), [draft, hasSize]);
  const {group, options} = fitCheck;
  const passages = usePassages(scene, {group, openings}, options);
  const changeDraft = changes => setDraft({...draft, ...changes});
  useBackButton(onCancel);

  function applyMeasuredSize(size) {
    changeDraft({...size, isWidthEstimated: true, isHeightEstimated: true});
    setIsMeasuring(false);
  }

  function saveDraft() {
    dispatch(saveOpening(draft));
    onSaved();
  }

  if (isMeasuring && isRoomView) {
    return (
      <OpeningMeasuring
        scene={scene}
        onMeasured={applyMeasuredSize}
        onCancel={() => setIsMeasuring(false)}
      />
    );
  }

  const header = hasSize
    ? describeOpening(draft, {...fitCheck, passages}, units)
    : EMPTY_HEADER;
  return (
    <ToolLayout {...header}>
      <FieldGroup>
        <LengthField
          {...OPENING_SIDE_RANGE}
          label="Width"
          valueMeters={draft.widthMeters}
          onChange={widthMeters =>
            changeDraft({widthMeters, isWidthEstimated: false})
          }
        />
        <LengthField
          {...OPENING_SIDE_RANGE}
          label="Height"
          valueMeters={draft.heightMeters}
          onChange={heightMeters =>
            changeDraft({heightMeters, isHeightEstimated: false})
          }
        />
      </FieldGroup>
      <ControlRow>
        <PillButton title="Cancel" onPress={onCancel} />
        {isRoomView && (
          <PillButton
            title="Measure"
            aria-label="Measure the opening"
            icon="tape-measure"
            onPress={() => setIsMeasuring(true)}
          />
        )}
        <PillButton
          title="Save"
          aria-label="Save opening"
          icon="check"
          isPrimary
          disabled={!hasSize}
          onPress={saveDraft}
        />
      </ControlRow>
    </ToolLayout>
  );
}
