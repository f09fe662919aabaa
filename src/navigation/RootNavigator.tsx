import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactNode } from 'react';

import type { Settings } from '../domain/settings';
import { t } from '../i18n';
import { useSetting, useSettingsStore } from '../providers/SettingsProvider';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { DisclaimerReviewScreen, DisclaimerScreen } from '../screens/disclaimer/DisclaimerScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { HandoverLogScreen } from '../screens/handoverLog/HandoverLogScreen';
import { PackScreen } from '../screens/pack/PackScreen';
import { RecordsScreen } from '../screens/records/RecordsScreen';
import { ServerScreen } from '../screens/server/ServerScreen';
import { CompanyScreen } from '../screens/settings/CompanyScreen';
import { DefaultLimitsScreen } from '../screens/settings/DefaultLimitsScreen';
import { DeleteAllDataScreen } from '../screens/settings/DeleteAllDataScreen';
import { InstrumentsScreen } from '../screens/settings/InstrumentsScreen';
import { QaTemplateScreen } from '../screens/settings/QaTemplateScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useColors } from '../theme/themedStyles';
import type { RootRoutes } from './routes';

const Stack = createNativeStackNavigator<RootRoutes>();

/** If Android killed the app behind the camera, it reopens on the sheet that awaits the photo. */
function getInitialState({ pendingPhoto }: Settings): InitialState | undefined {
  if (!pendingPhoto) return undefined;
  return {
    routes: [{ name: 'Records' }, { name: 'Editor', params: { sheetId: pendingPhoto.sheetId } }],
  };
}

export function RootNavigator(): ReactNode {
  const colors = useColors();
  const settingsStore = useSettingsStore();
  const disclaimerAccepted = useSetting('disclaimerAccepted');
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  const [initialState] = useState(() => getInitialState(settingsStore.getState().settings));

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {disclaimerAccepted ? (
          <>
            <Stack.Screen name="Records" component={RecordsScreen} />
            <Stack.Screen name="Editor" component={EditorScreen} />
            <Stack.Screen name="Pack" component={PackScreen} />
            <Stack.Screen name="HandoverLog" component={HandoverLogScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Company" component={CompanyScreen} />
            <Stack.Screen name="Instruments" component={InstrumentsScreen} />
            <Stack.Screen name="DefaultLimits" component={DefaultLimitsScreen} />
            <Stack.Screen name="QaTemplate" component={QaTemplateScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Server" component={ServerScreen} />
            <Stack.Screen name="DisclaimerReview" component={DisclaimerReviewScreen} />
            <Stack.Screen name="DeleteAllData" component={DeleteAllDataScreen} />
          </>
        ) : (
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
