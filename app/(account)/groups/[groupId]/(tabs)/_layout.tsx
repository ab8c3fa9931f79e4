import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { FocusedGroupContent } from '@/components/groups/FocusedGroupContent';
import { GroupHeader } from '@/components/groups/GroupHeader';
import { Screen } from '@/components/ui/Screen';

export default function GroupTabsLayout(): ReactElement {
  return (
    <Screen>
      <Tabs
        backBehavior="none"
        screenLayout={({ children }) => <FocusedGroupContent>{children}</FocusedGroupContent>}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        tabBar={({ state, navigation }) => (
          <GroupHeader selectedTab={state.routes[state.index].name} onSelectTab={navigation.navigate} />
        )}
      />
    </Screen>
  );
}
