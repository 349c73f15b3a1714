import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { RecordingBar } from '@features/recording/RecordingBar';

import { TabBar } from './TabBar';

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => (
        <>
          <RecordingBar />
          <TabBar {...tabBarProps} />
        </>
      )}
    />
  );
}
