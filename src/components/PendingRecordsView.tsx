import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

const SKELETON_TIMEOUT_MS = 10_000;

interface Props {
  rowCount?: number;
}

/** Replaces the learner's figures on a new phone, until the first pull has arrived. */
export function PendingRecordsView({ rowCount }: Props): ReactElement {
  const { t } = useTranslation();
  const { isOnline, syncNow } = useSyncStatus();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), SKELETON_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isOnline && !hasTimedOut) return <Skeleton rowCount={rowCount} />;
  return (
    <Notice
      tone="info"
      icon="cloud-download"
      message={t('progress.pending')}
      action={{ label: t('progress.fetchNow'), onPress: syncNow }}
    />
  );
}
