import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAccount } from '../hooks/useAccount';
import { CaseDebriefScreen } from '../screens/CaseDebriefScreen';
import { CasePlayerScreen } from '../screens/CasePlayerScreen';
import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PracticeResultsScreen } from '../screens/PracticeResultsScreen';
import { PracticeRunScreen } from '../screens/PracticeRunScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SheetDetailScreen } from '../screens/SheetDetailScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { VerifyCodeScreen } from '../screens/VerifyCodeScreen';
import { MainTabs } from './MainTabs';
import type { RouteParams } from './types';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootStack(): ReactElement {
  const { user } = useAccount();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {user ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen
            name="CasePlayer"
            component={CasePlayerScreen}
            getId={({ params }) => params.caseId}
          />
          <Stack.Screen name="CaseDebrief" component={CaseDebriefScreen} />
          <Stack.Screen name="PracticeRun" component={PracticeRunScreen} />
          <Stack.Screen name="PracticeResults" component={PracticeResultsScreen} />
          <Stack.Screen name="SheetDetail" component={SheetDetailScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        </Stack.Group>
      )}
      {/* A new navigationKey removes these routes when the learner signs in or out. */}
      <Stack.Group navigationKey={user?.id ?? 'signedOut'}>
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
