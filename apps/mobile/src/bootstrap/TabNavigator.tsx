import { FloatingBarHeightContext } from '@orbitling/ui';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AccessGuard } from '../features/access/AccessGuard';
import { useIsLocked } from '../features/access/useEntitlement';
import type { ScreenProps, TabParamList } from '../platform/navigation.types';
import { TAB_SCREENS } from './screens';
import { TabBar } from './TabBar';
import { useTabBarLayout } from './useTabBarLayout';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  const isLocked = useIsLocked();
  const tabBarHeight = useTabBarLayout().height;
  return (
    <FloatingBarHeightContext value={tabBarHeight}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <AccessGuard routeName={route.name} isTab>
            {children}
          </AccessGuard>
        )}
        // The event follows the change of tab, so closing the Paywall reveals the tab that was pressed.
        screenListeners={{ transitionStart: () => isLocked && navigation.navigate('Paywall') }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TAB_SCREENS.map(({ name, load }) => (
          <Tabs.Screen key={name} name={name} getComponent={load} />
        ))}
      </Tabs.Navigator>
    </FloatingBarHeightContext>
  );
}
