import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  DarkTheme,
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTheme } from '../ui/theme';
import { DrawerContent } from './DrawerContent';
import type { Routes } from './routes';
import { StackNavigator } from './StackNavigator';

const DRAWER_WIDTH = 304;

const Drawer = createDrawerNavigator<{ Main: NavigatorScreenParams<Routes> }>();

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, card: colors.surface },
  };
  return (
    <NavigationContainer theme={theme}>
      <Drawer.Navigator
        drawerContent={({ navigation }) => <DrawerContent navigation={navigation} />}
        screenOptions={({ route }) => ({
          headerShown: false,
          drawerType: 'front',
          drawerStyle: { width: DRAWER_WIDTH, overflow: 'hidden' },
          overlayColor: colors.scrim,
          // On other screens the same swipe goes back.
          swipeEnabled: (getFocusedRouteNameFromRoute(route) ?? 'Home') === 'Home',
        })}
      >
        <Drawer.Screen name="Main" component={StackNavigator} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
