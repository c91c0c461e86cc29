import { FloatingBarHeightContext } from '@orbitling/ui';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { TabParamList } from '../platform/navigation.types';
import { TAB_SCREENS } from './screens';
import { TAB_BAR_HEIGHT, TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <FloatingBarHeightContext value={TAB_BAR_HEIGHT}>
      <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TAB_SCREENS.map(({ name, load }) => (
          <Tabs.Screen key={name} name={name} getComponent={load} />
        ))}
      </Tabs.Navigator>
    </FloatingBarHeightContext>
  );
}
