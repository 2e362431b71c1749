import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';
import { StateView } from './StateView';

const SKELETON_TIMEOUT_MS = 10_000;
const INLINE_ROW_COUNT = 2;

interface Props {
  /** Set when other content shares the screen. */
  inline?: boolean;
}

/** Replaces the learner's figures on a new phone, until the first pull has arrived. */
export function PendingRecordsView({ inline }: Props): ReactElement {
  const { t } = useTranslation();
  const { isOnline, syncNow } = useSyncStatus();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), SKELETON_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isOnline && !hasTimedOut)
    return <Skeleton rowCount={inline ? INLINE_ROW_COUNT : undefined} />;

  const action = { label: t('common.actions.retry'), onPress: syncNow };
  if (inline)
    return (
      <Notice
        tone="info"
        icon="cloud-download"
        message={t('progress.pending.message')}
        action={action}
      />
    );
  return (
    <StateView
      icon="cloud-download-outline"
      tone="info"
      title={t('progress.pending.title')}
      message={t('progress.pending.message')}
      action={action}
    />
  );
}
