import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useCurrentUser } from '@/api/currentUser';
import { FloatingTabBar } from './FloatingTabBar';
import { signedInScreens } from './screens';
import { tabsByRole } from './tabs';

const Tab = createBottomTabNavigator();

export function RoleTabs() {
  const { role } = useCurrentUser();
  const tabs = tabsByRole[role];
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <FloatingTabBar
          tabs={tabs}
          selectedIndex={state.index}
          onSelect={tab => navigation.navigate(tab, undefined, { merge: true })}
        />
      )}
    >
      {tabs.map(name => (
        <Tab.Screen key={name} name={name} component={signedInScreens[name] as ComponentType} />
      ))}
    </Tab.Navigator>
  );
}
