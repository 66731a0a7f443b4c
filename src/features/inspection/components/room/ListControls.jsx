import {useBackButton} from '../../../../services';
import {ControlRow, PillButton} from '../tools/ToolLayout';

/** The buttons under one of Fit check's lists. */
export function ListControls({addTitle, canAdd = true, onAdd, onClose}) {
  useBackButton(onClose);
  return (
    <ControlRow>
      <PillButton
        title="Back"
        aria-label="Back to Fit check"
        icon="arrow-left"
        onPress={onClose}
      />
      <PillButton
        title={addTitle}
        icon="plus"
        disabled={!canAdd}
        onPress={onAdd}
      />
    </ControlRow>
  );
}
