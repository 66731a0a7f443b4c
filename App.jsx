import {Oswald_500Medium} from '@expo-google-fonts/oswald/500Medium';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {useFonts} from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ConfirmProvider, ToastProvider} from './src/components';
import {ErrorBoundary} from './src/features/settings';
import {RootNavigator} from './src/navigation';
import {ServicesContext} from './src/services';
import {createThemedStyles, fonts, ThemeProvider} from './src/theme';

const FONT_SOURCES = {
  [fonts.display]: Oswald_500Medium,
  ...MaterialCommunityIcons.font,
};

SplashScreen.preventAutoHideAsync();

export function App({services}) {
  const scheme = useColorScheme();
  return (
    <ServicesContext value={services}>
      <ThemeProvider scheme={scheme}>
        <AppContent />
      </ThemeProvider>
    </ServicesContext>
  );
}

function AppContent() {
  const styles = useStyles();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ErrorBoundary onError={SplashScreen.hide}>
          <ToastProvider>
            <ConfirmProvider>
              {(areFontsLoaded || fontError) && <RootNavigator />}
            </ConfirmProvider>
          </ToastProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: {flex: 1, backgroundColor: colors.background},
}));
