import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/features/shell/tab-bar';

export default function TabsLayout() {
  return (
    <Tabs activityEnabled screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="hand" />
      <Tabs.Screen name="saved" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
