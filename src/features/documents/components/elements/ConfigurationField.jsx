import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {
  AppText,
  Chip,
  FormTextField,
  ListRow,
  Toggle,
} from '../../../../components';
import {spacing} from '../../../../theme';
import {formatRange} from '../../../preferences';
import {QuantityInput} from '../../../quantityFields';
import {getQuantityRange} from '../../configurationValues';

const FIELDS_BY_KIND = {
  boolean: BooleanField,
  enum: EnumField,
  quantity: QuantityField,
  string: StringField,
};

export function ConfigurationField({parameter, control, name}) {
  const Field = FIELDS_BY_KIND[parameter.kind];
  return <Field parameter={parameter} control={control} name={name} />;
}

function BooleanField({parameter, ...controllerProps}) {
  const {value, onChange} = useController(controllerProps).field;
  return (
    <ListRow
      title={parameter.name}
      trailing={
        <Toggle label={parameter.name} value={value} onValueChange={onChange} />
      }
      style={styles.toggleRow}
    />
  );
}

function EnumField({parameter, ...controllerProps}) {
  const {value, onChange} = useController(controllerProps).field;
  return (
    <LabelledField label={parameter.name}>
      <View style={styles.options}>
        {parameter.options.map(option => (
          <Chip
            key={option.value}
            title={option.name}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.option}
          />
        ))}
      </View>
    </LabelledField>
  );
}

function QuantityField({parameter, ...controllerProps}) {
  const range = getQuantityRange(parameter);
  return (
    <LabelledField label={parameter.name}>
      <QuantityInput
        label={parameter.name}
        placeholder={formatRange(range)}
        unit={range.unit}
        {...controllerProps}
      />
    </LabelledField>
  );
}

function StringField({parameter, ...controllerProps}) {
  return (
    <LabelledField label={parameter.name}>
      <FormTextField
        label={parameter.name}
        placeholder="Text"
        {...controllerProps}
      />
    </LabelledField>
  );
}

function LabelledField({label, children}) {
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{label}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm, padding: 14},
  toggleRow: {paddingVertical: 6},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  option: {maxWidth: '100%', paddingHorizontal: spacing.lg},
});
