import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '../i18n/errorMessages';

type ActionState =
  { status: 'idle' | 'running' | 'succeeded' } | { status: 'failed'; error: unknown };

interface AsyncAction {
  isRunning: boolean;
  hasSucceeded: boolean;
  errorMessage: string | null;
  /** Never rejects: a failure of `action` sets `errorMessage`. */
  runAction: (action: () => Promise<unknown>) => Promise<void>;
}

/** Tracks the progress and the failure of a network action that has no form. */
export function useAsyncAction(): AsyncAction {
  const { t } = useTranslation();
  const [state, setState] = useState<ActionState>({ status: 'idle' });

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    setState({ status: 'running' });
    try {
      await action();
      setState({ status: 'succeeded' });
    } catch (error) {
      setState({ status: 'failed', error });
    }
  }

  return {
    isRunning: state.status === 'running',
    hasSucceeded: state.status === 'succeeded',
    errorMessage: state.status === 'failed' ? translateError(t, state.error) : null,
    runAction,
  };
}
