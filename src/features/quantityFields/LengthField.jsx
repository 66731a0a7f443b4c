import {round} from 'es-toolkit';
import {useSelector} from 'react-redux';

import {selectUnits, UNITS} from '../preferences';
import {QuantityField} from './QuantityField';

const SETTINGS_BY_UNIT = {
  mm: {
    step: 10,
    decimalCount: 1,
    hint: 'Any unit works: 50, 5\u00A0cm or 1\u00A01/2\u00A0in.',
  },
  in: {
    step: 0.5,
    decimalCount: 3,
    hint: `Any unit works: 1\u00A01/2, 2'\u00A06" or 5\u00A0cm.`,
  },
};

/** A QuantityField for a length in the user's units. `onChange` receives meters. */
export function LengthField({
  valueMeters,
  minMeters = 0,
  maxMeters,
  onChange,
  ...props
}) {
  const unit = useSelector(selectUnits);
  const {step, decimalCount, hint} = SETTINGS_BY_UNIT[unit];
  const convertMeters = meters =>
    round(meters / UNITS[unit].size, decimalCount);
  return (
    <QuantityField
      hint={hint}
      value={valueMeters === null ? null : convertMeters(valueMeters)}
      step={step}
      range={{
        unit,
        minValue: convertMeters(minMeters),
        maxValue: convertMeters(maxMeters),
      }}
      onChange={length => onChange(length * UNITS[unit].size)}
      {...props}
    />
  );
}
