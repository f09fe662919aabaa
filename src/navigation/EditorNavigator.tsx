import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AddCircuitsScreen } from '../screens/circuits/AddCircuitsScreen';
import { CircuitScreen } from '../screens/circuits/CircuitScreen';
import { SheetProtectionScreen } from '../screens/circuits/SheetProtectionScreen';
import { DefectScreen } from '../screens/defects/DefectScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { PhotoScreen } from '../screens/photos/PhotoScreen';
import { OverrideScreen } from '../screens/readingEntry/OverrideScreen';
import { ReadingDetailsScreen } from '../screens/readingEntry/ReadingDetailsScreen';
import { ReadingLimitScreen } from '../screens/readingEntry/ReadingLimitScreen';
import { ReadingScreen } from '../screens/readingEntry/ReadingScreen';
import { SignatureScreen } from '../screens/signature/SignatureScreen';
import { EditorTabs } from './EditorTabs';
import type { EditorRoutes } from './routes';

const Stack = createNativeStackNavigator<EditorRoutes>();

export function EditorNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={EditorTabs} />
      <Stack.Screen name="Reading" component={ReadingScreen} />
      <Stack.Screen name="ReadingDetails" component={ReadingDetailsScreen} />
      <Stack.Screen name="ReadingLimit" component={ReadingLimitScreen} />
      <Stack.Screen name="Override" component={OverrideScreen} />
      <Stack.Screen name="AddCircuits" component={AddCircuitsScreen} />
      <Stack.Screen name="Circuit" component={CircuitScreen} />
      <Stack.Screen name="SheetProtection" component={SheetProtectionScreen} />
      <Stack.Screen name="Defect" component={DefectScreen} />
      <Stack.Screen name="Photo" component={PhotoScreen} />
      <Stack.Screen name="Signature" component={SignatureScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
    </Stack.Navigator>
  );
}
