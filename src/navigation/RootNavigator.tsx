import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { COLORS } from '../config/theme';
import { useScreenGeometry } from '../hooks/useScreenGeometry';
import type { RouteName, RouteParams } from './routes';
import { SCREEN_LOADERS } from './screenLoaders';

export type InitialRoute = {
  [Name in RouteName]: { name: Name; params?: RouteParams[Name] };
}[RouteName];

interface RootNavigatorProps {
  initialRoute?: InitialRoute;
}

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator({ initialRoute }: RootNavigatorProps) {
  const { defaultOrientation } = useScreenGeometry();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      initialState={initialRoute && { routes: [{ name: 'Home' }, initialRoute] }}
    >
      <Stack.Navigator
        initialRouteName="Home"
        screenOptions={{
          headerShown: false,
          orientation: defaultOrientation,
          animation: isMotionReduced ? 'fade' : 'slide_from_right',
          // From iOS 26 the back swipe would otherwise start anywhere and take over sliders and boards.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: COLORS.launch },
        }}
      >
        {Object.entries(SCREEN_LOADERS).map(([name, loadScreen]) => (
          <Stack.Screen
            key={name}
            name={name as RouteName}
            getComponent={loadScreen as () => ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
