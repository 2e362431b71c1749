import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  /** Rendered under the message. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  error,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      visible={visible}
      title={title}
      onClose={onCancel}
      hasCloseButton={false}
      footer={
        <>
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.actions.cancel')}
            disabled={loading}
            onPress={onCancel}
          />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
      {!!error && <Notice tone="danger" message={error} />}
    </BottomSheet>
  );
}
