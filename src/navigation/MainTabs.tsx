import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { PasswordRemovedSheet } from '../components/account/PasswordRemovedSheet';
import { TabBar } from './TabBar';
import {
  CasesTabStack,
  FlashTabStack,
  HomeTabStack,
  QuizTabStack,
  SheetsTabStack,
} from './tabStacks';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactElement {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="HomeTab" component={HomeTabStack} />
        <Tab.Screen name="CasesTab" component={CasesTabStack} />
        <Tab.Screen name="FlashTab" component={FlashTabStack} />
        <Tab.Screen name="SheetsTab" component={SheetsTabStack} />
        <Tab.Screen name="QuizTab" component={QuizTabStack} />
      </Tab.Navigator>
      <PasswordRemovedSheet />
    </>
  );
}
