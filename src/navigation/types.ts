import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PracticeMode } from '../domain/practice/run';

export type LockedItem =
  { kind: 'case' | 'sheet'; id: string } | { kind: 'vignettes' | 'questions' };

/** `code` is set when a mail link opened the screen. */
export interface MailCodeParams {
  email?: string;
  code?: string;
}

interface PracticeParams {
  mode: PracticeMode;
  runId: string;
  /** The results of a review offer the items that are still due. */
  isReview?: boolean;
}

type HomeStackParams = {
  Home: undefined;
  Progress: undefined;
  Settings: undefined;
};

type CasesStackParams = { CaseLibrary: undefined };

type FlashStackParams = { FlashStart: undefined };

type SheetsStackParams = {
  SheetList: undefined;
  SheetDetail: { sheetId: string };
};

type QuizStackParams = { QuizStart: undefined };

export type TabParams = {
  HomeTab: NavigatorScreenParams<HomeStackParams> | undefined;
  CasesTab: NavigatorScreenParams<CasesStackParams> | undefined;
  FlashTab: NavigatorScreenParams<FlashStackParams> | undefined;
  SheetsTab: NavigatorScreenParams<SheetsStackParams> | undefined;
  QuizTab: NavigatorScreenParams<QuizStackParams> | undefined;
};

export type RootStackParams = {
  // Signed out
  SignIn: undefined;
  SignUp: { email: string };
  ForgotPassword: { email: string };
  // Signed out or signed in
  VerifyCode: MailCodeParams | undefined;
  ResetPassword: MailCodeParams | undefined;
  // Signed in
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  CasePlayer: { caseId: string };
  CaseDebrief: { attemptId: string };
  PracticeRun: PracticeParams;
  PracticeResults: PracticeParams;
  SheetDetail: SheetsStackParams['SheetDetail'];
  Paywall: { lockedItem?: LockedItem } | undefined;
};

/** An action that a stack cannot handle bubbles up, so a screen also reaches the outer routes. */
export type RouteParams = RootStackParams &
  TabParams &
  HomeStackParams &
  CasesStackParams &
  FlashStackParams &
  SheetsStackParams &
  QuizStackParams;

export type ScreenProps<RouteName extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends RootStackParams {}
  }
}
