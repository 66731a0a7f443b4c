import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {Button, Card, Dialog, Icon, ListRow} from '../../../components';
import {formatSize, selectUnits, unitsChanged} from '../../preferences';

const UNIT_NAMES = {mm: 'Millimetres', in: 'Inches'};
const EXAMPLE_SIZE_METERS = [0.254, 0.127, 0.0508];

export function UnitsRow() {
  const dispatch = useDispatch();
  const selectedUnits = useSelector(selectUnits);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);

  function changeUnits(units) {
    dispatch(unitsChanged(units));
    closeDialog();
  }

  return (
    <>
      <ListRow
        icon="ruler"
        title="Units"
        value={UNIT_NAMES[selectedUnits]}
        hasChevron
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title="Units"
          message="For sizes and measurements."
          onClose={closeDialog}>
          <Card hasDividers role="radiogroup">
            {Object.entries(UNIT_NAMES).map(([units, name]) => (
              <ListRow
                key={units}
                role="radio"
                aria-label={name}
                aria-checked={units === selectedUnits}
                title={name}
                subtitle={formatSize(EXAMPLE_SIZE_METERS, units)}
                trailing={
                  units === selectedUnits && <Icon name="check" color="link" />
                }
                onPress={() => changeUnits(units)}
              />
            ))}
          </Card>
          <Button title="Cancel" variant="secondary" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
