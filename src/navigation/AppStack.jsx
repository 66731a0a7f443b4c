import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';

import {useTheme} from '../theme';

export const Stack = createNativeStackNavigator();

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
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
