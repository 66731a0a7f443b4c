import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';

import {ToastScope} from '../components';
import {useTheme} from '../theme';

export const Stack = createNativeStackNavigator();

function ScreenLayout({children}) {
  return <ToastScope isActive={useIsFocused()}>{children}</ToastScope>;
}

/** The themed native stack. The splash screen stays until it is ready. */
export function AppStack({children}) {
  const {colors, isDark} = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: {...baseTheme.colors, background: colors.background},
  };
  return (
    <NavigationContainer theme={theme} onReady={SplashScreen.hide}>
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={props => <ScreenLayout {...props} />}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
