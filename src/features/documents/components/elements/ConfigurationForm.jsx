import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {Banner, Button, Card, SectionLabel} from '../../../../components';
import {getErrorMessage} from '../../../../errors';
import {useConfigurationEncoding} from '../../../../queries';
import {spacing} from '../../../../theme';
import {
  createFormSchema,
  describeConfiguration,
  getDefaultFormValues,
} from '../../configurationValues';
import {listVisibilityFlags} from '../../configurationVisibility';
import {ConfigurationField} from './ConfigurationField';

export function ConfigurationForm({elementRef, parameters, onOpen, onAdd}) {
  const encoding = useConfigurationEncoding(elementRef);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(createFormSchema(parameters)),
    defaultValues: getDefaultFormValues(parameters),
  });
  const visibilityFlags = listVisibilityFlags(
    parameters,
    useWatch({control, name: 'values'}),
  );

  function createSubmitHandler(onConfigured) {
    return handleSubmit(({values}) => {
      const {valuesById, name} = describeConfiguration(parameters, values);
      encoding.mutate(valuesById, {
        onSuccess: ({configuration}) =>
          onConfigured({...elementRef, configuration, configurationName: name}),
      });
    });
  }

  return (
    <>
      <SectionLabel>Configuration</SectionLabel>
      <Card hasDividers>
        {parameters.map(
          (parameter, index) =>
            visibilityFlags[index] && (
              <ConfigurationField
                key={parameter.id}
                parameter={parameter}
                control={control}
                name={`values.${index}`}
              />
            ),
        )}
      </Card>
      <View style={styles.actions}>
        {encoding.error && (
          <Banner tone="error" message={getErrorMessage(encoding.error)} />
        )}
        {onOpen && (
          <Button
            title="Open"
            aria-label="Open this configuration"
            isLoading={encoding.isPending}
            onPress={createSubmitHandler(onOpen)}
          />
        )}
        <Button
          title="Add to space"
          aria-label="Add this configuration to space"
          variant={onOpen ? 'tinted' : 'primary'}
          icon="plus"
          disabled={encoding.isPending}
          onPress={createSubmitHandler(onAdd)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.md, marginTop: spacing.lg},
});
