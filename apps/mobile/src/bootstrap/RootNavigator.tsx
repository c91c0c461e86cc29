import { colors, useIsReducedMotion } from '@orbitling/ui';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useIsLocked } from '../features/access/useEntitlement';
import { useOptionalActiveProfile } from '../features/profiles/useActiveProfile';
import type { RootParamList } from '../platform/navigation.types';
import { navigationRef } from './navigation-ref';
import { RouteGuard } from './RouteGuard';
import { SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background.page } };

export function RootNavigator(): ReactElement {
  const hasProfile = useOptionalActiveProfile() !== null;
  const isLocked = useIsLocked();
  const animation = useIsReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer ref={navigationRef} theme={THEME}>
      <Stack.Navigator
        initialRouteName={hasProfile && !isLocked ? 'Tabs' : 'Profiles'}
        // By default iOS 26 swipes back from anywhere, which competes with sliders, scene drags and page turns.
        screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
        screenLayout={({ route, children }) => <RouteGuard routeName={route.name}>{children}</RouteGuard>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {SCREENS.map(({ name, load }) => (
          <Stack.Screen key={name} name={name} getComponent={load} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
