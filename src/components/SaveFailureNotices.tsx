import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { Notice } from './Notice';

/** Reports changes that the phone could not store or that the server rejected. */
export function SaveFailureNotices(): ReactElement {
  const { t } = useTranslation();
  const { hasStorageFailure, rejectedCount, syncNow } = useSyncStatus();
  return (
    <>
      {hasStorageFailure && <Notice tone="danger" message={t('settings.sync.storageFailure')} />}
      {rejectedCount > 0 && (
        <Notice
          tone="warning"
          message={t('settings.sync.rejected', { count: rejectedCount })}
          action={{ label: t('common.actions.retry'), onPress: syncNow }}
        />
      )}
    </>
  );
}
