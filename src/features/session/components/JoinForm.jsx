import {zodResolver} from '@hookform/resolvers/zod';
import {sessionCodeSchema} from 'dryfit-functions/shared/sessionSchemas';
import {useEffect, useEffectEvent} from 'react';
import {useController, useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';

import {Button, TextField} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {spacing} from '../../../theme';
import {useSessionCommand} from '../hooks/useSessionCommand';
import {joinSession} from '../state/sessionThunks';

const formSchema = z.object({code: sessionCodeSchema});

/** Takes a code and joins. `submitsOnMount` submits `initialCode` at once. */
export function JoinForm({
  initialCode = '',
  submitsOnMount = false,
  autoFocus = false,
  buttonVariant,
  onJoined,
}) {
  const command = useSessionCommand(joinSession);
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {code: initialCode},
  });
  const {field, fieldState} = useController({control, name: 'code'});

  // Joining can unmount this form, and `mutate` then drops its callbacks.
  const submitForm = handleSubmit(({code}) => {
    if (!command.isPending) {
      command.mutateAsync(code).then(
        () => onJoined(),
        error => setError('code', {message: getErrorMessage(error)}),
      );
    }
  });

  const submitInitialCode = useEffectEvent(() => submitForm());
  useEffect(() => {
    if (submitsOnMount) {
      submitInitialCode();
    }
  }, [submitsOnMount]);

  return (
    <View style={styles.form}>
      <TextField
        label="Session code"
        value={field.value}
        error={fieldState.error?.message}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="go"
        keyboardType="ascii-capable"
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
        style={styles.field}
        inputStyle={Boolean(field.value) && styles.code}
      />
      <Button
        title="Join"
        aria-label="Join with this code"
        variant={buttonVariant}
        isLoading={command.isPending}
        onPress={submitForm}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  field: {flex: 1},
  code: {fontWeight: '600', letterSpacing: 2},
  button: {minWidth: 84, minHeight: 50},
});
