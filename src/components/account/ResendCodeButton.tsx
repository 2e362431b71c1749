import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface Props {
  onResend: () => Promise<unknown>;
}

export function ResendCodeButton({ onResend }: Props): ReactElement {
  const { t } = useTranslation();
  const { isRunning, hasSucceeded, errorMessage, runAction } = useAsyncAction();
  return (
    <>
      <Button
        variant="text"
        icon="refresh"
        label={t('account.code.resend')}
        loading={isRunning}
        onPress={() => runAction(onResend)}
      />
      {hasSucceeded && <Notice tone="success" message={t('account.code.resent')} />}
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
    </>
  );
}
