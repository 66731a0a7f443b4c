import {useWatch} from 'react-hook-form';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {
  AppText,
  Avatar,
  Banner,
  Screen,
  ScreenHeader,
  ScrollArea,
  useToast,
} from '../../../components';
import {useIsOnline, useServices} from '../../../services';
import {spacing} from '../../../theme';
import {NameField} from '../components/AuthFields';
import {SubmitButton} from '../components/SubmitButton';
import {profileSchema} from '../formSchemas';
import {useAuthForm} from '../hooks/useAuthForm';
import {useAuthUser} from '../hooks/useAuthUser';
import {useFormExit} from '../hooks/useFormExit';

// In a shorter window the avatar would push the field under the keyboard.
const MIN_HEIGHT_FOR_AVATAR = 500;

export function DisplayNameScreen({navigation}) {
  const {auth} = useServices();
  const {user} = useAuthUser();
  const isOnline = useIsOnline();
  const hasAvatar = useWindowDimensions().height >= MIN_HEIGHT_FOR_AVATAR;
  const showToast = useToast();
  const form = useAuthForm({
    schema: profileSchema,
    defaultValues: {displayName: user.displayName},
    async onSubmit({displayName}) {
      await auth.changeDisplayName(displayName);
      showToast({
        tone: 'positive',
        message: 'Your name is saved.',
        outlivesScreen: true,
      });
    },
  });
  const typedName = useWatch({
    control: form.control,
    name: 'displayName',
  }).trim();
  useFormExit(navigation, {
    hasChanges: typedName !== user.displayName,
    isSaved: form.isSubmitSuccessful,
  });

  return (
    <Screen>
      <ScreenHeader title="Your name" onBack={navigation.goBack} />
      <ScrollArea contentContainerStyle={styles.form}>
        {hasAvatar && (
          <View style={styles.identity}>
            <Avatar name={typedName || user.displayName} size={72} />
            <AppText
              variant="secondary"
              color="secondaryLabel"
              style={styles.email}>
              {user.email}
            </AppText>
          </View>
        )}
        <NameField
          control={form.control}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
        />
        <AppText variant="secondary" color="secondaryLabel">
          Colleagues see this name from your next session. Comments carry your
          Onshape name.
        </AppText>
        {!isOnline && (
          <Banner
            icon="cloud-off-outline"
            message="You’re offline. A new name reaches your account when you reconnect."
          />
        )}
        <SubmitButton title="Save" form={form} />
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm},
  identity: {alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm},
  email: {textAlign: 'center'},
});
