import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { AppearanceProvider, type AppearanceProps } from '../AppearanceProvider';
import { RecoveryView } from './RecoveryView';

interface Props extends AppearanceProps {
  supportEmail: string;
  onError: (error: unknown) => void;
}

interface State {
  hasFailed: boolean;
}

/** Replaces children that throw with the recovery screen. It needs no provider above it. */
export class CrashBoundary extends Component<Props, State> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    SplashScreen.hide();
    this.props.onError(error);
  }

  override render(): ReactNode {
    const { language, appearance, supportEmail, children } = this.props;
    if (!this.state.hasFailed) return children;
    return (
      <AppearanceProvider language={language} appearance={appearance}>
        <RecoveryView
          supportEmail={supportEmail}
          onRestart={() => this.setState({ hasFailed: false })}
        />
      </AppearanceProvider>
    );
  }
}
