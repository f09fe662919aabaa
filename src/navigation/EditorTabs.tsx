import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';

import { getInitialSection, SECTIONS, type Section } from '../domain/sections';
import { useEditorStore } from '../providers/EditorProvider';
import { DefectsTab } from '../screens/defects/DefectsTab';
import { EditorHeader } from '../screens/editor/EditorHeader';
import { EditorTabBar } from '../screens/editor/EditorTabBar';
import { SectionInputs } from '../screens/editor/SectionInputs';
import { EstimateTab } from '../screens/estimate/EstimateTab';
import { IdentityTab } from '../screens/identity/IdentityTab';
import { LabelsTab } from '../screens/labels/LabelsTab';
import { PhotosTab } from '../screens/photos/PhotosTab';
import { usePendingPhotoRecovery } from '../screens/photos/usePendingPhotoRecovery';
import { QaTab } from '../screens/qa/QaTab';
import { ReadingsTab } from '../screens/readings/ReadingsTab';
import { SafetyTab } from '../screens/safety/SafetyTab';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_COMPONENTS: Record<Section, ComponentType> = {
  Identity: IdentityTab,
  Safety: SafetyTab,
  Readings: ReadingsTab,
  Defects: DefectsTab,
  Labels: LabelsTab,
  Photos: PhotosTab,
  Estimate: EstimateTab,
  QA: QaTab,
};

export function EditorTabs(): ReactNode {
  const store = useEditorStore();
  const isRecoveringPhoto = usePendingPhotoRecovery();
  return (
    <>
      <EditorHeader />
      <Tabs.Navigator
        initialRouteName={isRecoveringPhoto ? 'Photos' : getInitialSection(store.getState().sheet)}
        // Android's back button leaves the editor instead of walking through the tabs.
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <SectionInputs section={route.name}>{children}</SectionInputs>
        )}
        tabBar={(props) => <EditorTabBar {...props} />}
      >
        {SECTIONS.map((section) => (
          <Tabs.Screen key={section} name={section} component={TAB_COMPONENTS[section]} />
        ))}
      </Tabs.Navigator>
    </>
  );
}
