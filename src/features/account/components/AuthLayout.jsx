import {Image} from 'expo-image';
import {LinearGradient} from 'expo-linear-gradient';
import {StatusBar} from 'expo-status-bar';
import {useState} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import gearDriveImage from '../../../assets/gear-drive.png';
import {AppText, IconButton, ScrollArea} from '../../../components';
import {
  createThemedStyles,
  radii,
  spacing,
  ThemeProvider,
  heroGradients,
} from '../../../theme';

const MIN_ILLUSTRATION_HEIGHT = 130;

/** A hero above a form. The hero shrinks when the keyboard opens. */
export function AuthLayout({title, subtitle, onBack, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar style="light" />
      <ScrollArea bounces={false} contentContainerStyle={styles.content}>
        <LinearGradient
          colors={heroGradients.blue}
          start={{x: 0, y: 0}}
          end={{x: 0.8, y: 1}}
          style={[styles.hero, {paddingTop: insets.top + spacing.lg}]}>
          <ThemeProvider scheme="dark">
            <View style={[styles.column, styles.heading]}>
              <View style={styles.titleRow}>
                {onBack && (
                  <IconButton
                    icon="arrow-left"
                    label="Back"
                    variant="floating"
                    onPress={onBack}
                  />
                )}
                <AppText
                  role="heading"
                  variant="title"
                  style={onBack ? styles.title : styles.wordmark}>
                  {title}
                </AppText>
              </View>
              <AppText style={styles.subtitle}>{subtitle}</AppText>
            </View>
          </ThemeProvider>
          <HeroIllustration />
        </LinearGradient>
        <View style={[styles.panel, {paddingBottom: insets.bottom}]}>
          <View style={[styles.column, styles.form]}>{children}</View>
        </View>
      </ScrollArea>
    </KeyboardAvoidingView>
  );
}

/** Takes the hero's spare height, and is hidden below a minimum height. */
function HeroIllustration() {
  const styles = useStyles();
  const [hasRoom, setHasRoom] = useState(true);
  return (
    <View
      onLayout={({nativeEvent: {layout}}) =>
        setHasRoom(layout.height >= MIN_ILLUSTRATION_HEIGHT)
      }
      style={styles.illustrationArea}>
      {hasRoom && (
        <Image
          source={gearDriveImage}
          alt=""
          contentFit="contain"
          style={styles.illustration}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1},
  column: {alignSelf: 'center', width: '100%', maxWidth: 460},
  hero: {flexGrow: 1, overflow: 'hidden'},
  heading: {gap: spacing.xs, paddingHorizontal: 20},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
  wordmark: {fontSize: 44, lineHeight: 60},
  subtitle: {opacity: 0.85},
  illustrationArea: {flexGrow: 1, alignItems: 'center', minHeight: 40},
  illustration: {
    position: 'absolute',
    top: spacing.xl,
    width: '84%',
    maxWidth: 600,
    height: '92%',
  },
  panel: {
    marginTop: -radii.panel,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.background,
  },
  form: {gap: spacing.md, padding: 20, paddingTop: spacing.xl},
}));
