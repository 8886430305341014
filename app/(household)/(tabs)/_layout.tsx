import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { ScreenViewProvider } from '@/components/navigation/ScreenViewProvider';
import { TabBar } from '@/components/navigation/TabBar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenLayout={({ children }) => <ScreenViewProvider>{children}</ScreenViewProvider>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
