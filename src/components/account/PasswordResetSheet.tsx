import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ConfirmationSheet } from '../ConfirmationSheet';

interface Props {
  visible: boolean;
  email: string;
  title: string;
  message: string;
  cancelLabel?: string;
  onClose: () => void;
}

/** Mails a reset code to `email` on confirmation, then opens the new password form. */
export function PasswordResetSheet({ email, onClose, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestPasswordReset } = useAccount();
  const { isRunning, errorMessage, runAction } = useAsyncAction();

  async function startReset(): Promise<void> {
    await requestPasswordReset({ email });
    onClose();
    navigation.navigate('ResetPassword', { email });
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      confirmLabel={t('account.code.send')}
      loading={isRunning}
      error={errorMessage}
      onConfirm={() => runAction(startReset)}
      onCancel={onClose}
    />
  );
}
