import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { ExternalLink } from '../ExternalLink';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function SignOutGroup(): ReactElement {
  const { t } = useTranslation();
  const { signOut, deleteAccount } = useAccount();
  const { pendingCount, rejectedCount } = useSyncStatus();
  const deleteAction = useAsyncAction();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const unsyncedCount = pendingCount + rejectedCount;

  return (
    <SettingsGroup>
      <SettingsRow
        icon="log-out-outline"
        label={t('settings.signOut.label')}
        onPress={() => setOpenSheet('signOut')}
      />
      <SettingsRow
        icon="trash-outline"
        tone="danger"
        label={t('settings.deletion.label')}
        onPress={() => setOpenSheet('delete')}
      />
      <ConfirmationSheet
        visible={openSheet === 'signOut'}
        title={t('settings.signOut.title')}
        message={
          unsyncedCount > 0
            ? t('settings.signOut.unsynced', { count: unsyncedCount })
            : t('settings.signOut.message')
        }
        confirmLabel={t('settings.signOut.confirm')}
        onConfirm={signOut}
        onCancel={() => setOpenSheet(null)}
      />
      <ConfirmationSheet
        visible={openSheet === 'delete'}
        destructive
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
        confirmLabel={t('settings.deletion.confirm')}
        cancelLabel={t('settings.deletion.cancel')}
        loading={deleteAction.isRunning}
        error={deleteAction.errorMessage}
        onConfirm={() => deleteAction.runAction(deleteAccount)}
        onCancel={() => setOpenSheet(null)}
      >
        <ExternalLink page="storeSubscriptions" label={t('paywall.manage')} />
      </ConfirmationSheet>
    </SettingsGroup>
  );
}
