import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CaseLibraryScreen } from '../screens/CaseLibraryScreen';
import { FlashStartScreen } from '../screens/FlashStartScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { ProgressScreen } from '../screens/ProgressScreen';
import { QuizStartScreen } from '../screens/QuizStartScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SheetDetailScreen } from '../screens/SheetDetailScreen';
import { SheetListScreen } from '../screens/SheetListScreen';
import type { RouteParams } from './types';

const Stack = createNativeStackNavigator<RouteParams>();
const screenOptions = { headerShown: false };

export function HomeTabStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Progress" component={ProgressScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}

export function CasesTabStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="CaseLibrary" component={CaseLibraryScreen} />
    </Stack.Navigator>
  );
}

export function FlashTabStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="FlashStart" component={FlashStartScreen} />
    </Stack.Navigator>
  );
}

export function QuizTabStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="QuizStart" component={QuizStartScreen} />
    </Stack.Navigator>
  );
}

export function SheetsTabStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SheetList" component={SheetListScreen} />
      <Stack.Screen name="SheetDetail" component={SheetDetailScreen} />
    </Stack.Navigator>
  );
}
