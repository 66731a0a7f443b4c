import {Image} from 'expo-image';
import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, View} from 'react-native';

import workbenchImage from '../../../assets/workbench.png';
import {
  AppText,
  Button,
  Card,
  IconTile,
  ListRow,
  Screen,
  ScrollArea,
} from '../../../components';
import {radii, spacing, heroGradients} from '../../../theme';
import {LinkStatusBanner} from '../components/LinkStatusBanner';
import {useCadAuthorization} from '../hooks/useCadAuthorization';

const ACCESS_ROWS = [
  {
    icon: 'cube-scan',
    title: 'Read your documents',
    subtitle: 'To show your models and keep them live',
  },
  {
    icon: 'comment-text-outline',
    title: 'Post your comments',
    subtitle: 'Saved to the matching document',
  },
  {
    icon: 'shield-check-outline',
    title: 'Your designs stay as they are',
    subtitle: 'Unlink at any time in Settings',
  },
];

const BUTTON_TITLES_BY_STEP = {
  idle: 'Continue to Onshape',
  opening: 'Opening Onshape',
  waiting: 'Continue to Onshape',
  linking: 'Linking your account',
  failed: 'Retry',
};

export function LinkCadScreen({navigation, onSignOut}) {
  const {step, error, startAuthorization} = useCadAuthorization();
  const isLoading = step === 'opening' || step === 'linking';

  return (
    <Screen maxWidth={520}>
      <ScrollArea contentContainerStyle={styles.content}>
        <LinearGradient
          colors={heroGradients.green}
          start={{x: 0, y: 0}}
          end={{x: 1, y: 1}}
          style={styles.hero}>
          <Image
            source={workbenchImage}
            alt=""
            contentFit="contain"
            style={styles.illustration}
          />
        </LinearGradient>
        <View>
          <AppText role="heading" variant="title">
            Link your Onshape account
          </AppText>
          <AppText color="secondaryLabel">
            You approve this on Onshape’s own page. Dryfit never sees your
            password.
          </AppText>
        </View>
        <Card hasDividers>
          {ACCESS_ROWS.map(({icon, ...text}) => (
            <ListRow key={icon} leading={<IconTile name={icon} />} {...text} />
          ))}
        </Card>
      </ScrollArea>
      <View style={styles.footer}>
        <LinkStatusBanner step={step} error={error} />
        <Button
          title={BUTTON_TITLES_BY_STEP[step]}
          trailingIcon={!isLoading && 'open-in-new'}
          isLoading={isLoading}
          onPress={startAuthorization}
        />
        <View style={styles.secondaryActions}>
          <SecondaryAction
            title="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
          <SecondaryAction title="Sign out" onPress={onSignOut} />
        </View>
      </View>
    </Screen>
  );
}

function SecondaryAction(props) {
  return <Button variant="plain" color="secondaryLabel" isCompact {...props} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  hero: {flexGrow: 1, minHeight: 110, maxHeight: 360, borderRadius: radii.card},
  illustration: {position: 'absolute', inset: spacing.md},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  secondaryActions: {flexDirection: 'row', justifyContent: 'center'},
});
