import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { Notice } from './Notice';

/** Renders nothing while the phone is online. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { isOnline, pendingCount } = useSyncStatus();

  if (isOnline) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={t('common.offline.title')}
      message={pendingCount > 0 ? t('common.offline.pending', { count: pendingCount }) : undefined}
    />
  );
}
